import { getGrantDenialReason, isGrantLive, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '../../../components/ui';
import { useSavedKey } from '../../../hooks/opening/useKeys';
import { useGrantLabels } from '../../../hooks/useGrantLabels';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

/** The key's limits, and until when it opens the door without a network. */
export function KeyValidity({ grant, now }: { grant: Grant; now: number }) {
  const { t } = useTranslation('keys');
  const { validity } = useGrantLabels(grant);
  const formatter = useTimeFormatter(grant.timezone);
  const { token, lock } = useSavedKey(grant);

  function describeOfflineValidity(): string | null {
    const offlineUntil = token?.validWindows.at(-1)?.endsAt ?? 0;
    if (offlineUntil > now)
      return t('detail.worksOfflineUntil', { time: formatter.formatDayAndTime(offlineUntil) });
    return lock && !getGrantDenialReason(grant, now) ? t('detail.needsInternet') : null;
  }

  const hasLimits = grant.endsAt !== null || grant.schedule !== null;
  const lines = [hasLimits ? validity : null, describeOfflineValidity()].filter(
    (line) => line !== null
  );
  if (lines.length === 0 || !isGrantLive(grant, now)) return null;
  return (
    <View>
      {lines.map((line) => (
        <Typography key={line} variant="caption" color="secondary" className="text-center">
          {line}
        </Typography>
      ))}
    </View>
  );
}
