import { countMissingReceipts, getLockStatus } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { DetailRow } from './DetailRow';
import { LockRow } from './LockRow';
import { Banner, RowGroup } from '../../../../components/ui';
import type { NamedLock } from '../../../../hooks/locks/useLocks';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useNow } from '../../../../hooks/useNow';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { capitalizeText } from '../../../../utils/text';

export function LockHealth({ lock }: { lock: NamedLock }) {
  const { t } = useTranslation('locks');
  const now = useNow();
  const { formatDayAndTime } = useTimeFormatter(useManagedSpace(lock.spaceId).timezone);
  const missingReceiptCount = countMissingReceipts(lock);
  const lastContact =
    lock.lastSeenAt === null ? t('health.noContact') : formatDayAndTime(lock.lastSeenAt);

  return (
    <>
      <RowGroup>
        <LockRow lock={lock} now={now} />
        <DetailRow label={t('health.lastContact')} value={capitalizeText(lastContact)} />
        <DetailRow label={t('health.firmware')} value={lock.firmware} />
      </RowGroup>
      {lock.jammedAt !== null && (
        <Banner
          tone="danger"
          message={t('health.jammed', { time: formatDayAndTime(lock.jammedAt) })}
        />
      )}
      {getLockStatus(lock, now) === 'offline' && (
        <Banner tone="warning" icon="wifi-outline" message={t('health.offline')} />
      )}
      {lock.wifiSsid !== null && lock.lastPolledAt === null && (
        <Banner
          tone="warning"
          icon="wifi-outline"
          message={t('health.noInternet', { ssid: lock.wifiSsid })}
        />
      )}
      {missingReceiptCount > 0 && (
        <Banner tone="navy" message={t('health.missingReceipts', { count: missingReceiptCount })} />
      )}
    </>
  );
}
