import { getEffectiveStatus, type Grant, type GrantStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../../components/ui';

const TONES_BY_STATUS: Record<GrantStatus | 'suspended', Tone> = {
  pending: 'warning',
  active: 'success',
  suspended: 'warning',
  declined: 'neutral',
  used: 'neutral',
  expired: 'neutral',
  revoked: 'danger',
};

export function GrantStatusBadge({ grant, now }: { grant: Grant; now: number }) {
  const { t } = useTranslation('sharing');
  const effectiveStatus = getEffectiveStatus(grant, now);
  const isSuspended = effectiveStatus === 'active' && grant.suspendedUserIds.length > 0;
  const status = isSuspended ? 'suspended' : effectiveStatus;
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
