import type { Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner } from './ui';
import { useRevocationDelivery } from '../hooks/sharing/useRevocation';
import { useTimeFormatter } from '../hooks/useTimeFormatter';

/** Says whether the lock refuses a revoked key, or until when the key could still work offline. */
export function RevocationNotice({ grant }: { grant: Grant }) {
  const { t } = useTranslation('sharing');
  const formatter = useTimeFormatter(grant.timezone);
  const delivery = useRevocationDelivery(grant);
  if (!delivery) return null;

  const door = grant.doorName;
  if (delivery.status === 'delivered') {
    return (
      <Banner tone="navy" icon="lock-closed-outline" message={t('revoke.delivered', { door })} />
    );
  }
  const time = formatter.formatDayAndTime(delivery.offlineAccessEndsAt);
  return (
    <Banner tone="warning" icon="time-outline" message={t('revoke.undelivered', { door, time })} />
  );
}
