import type { MembershipStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../../components/ui';

const STATUS_TONES = { active: 'success', suspended: 'warning', removed: 'neutral' } as const;

export function StatusBadge({ status }: { status: MembershipStatus }) {
  const { t } = useTranslation('members');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
