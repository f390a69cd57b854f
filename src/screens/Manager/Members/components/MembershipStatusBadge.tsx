import type { MembershipStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/ui';

const TONES_BY_STATUS = { active: 'success', suspended: 'warning', removed: 'neutral' } as const;

export function MembershipStatusBadge({ status }: { status: MembershipStatus }) {
  const { t } = useTranslation('members');
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
