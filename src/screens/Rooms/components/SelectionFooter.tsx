import {
  formatClockRange,
  formatDuration,
  getDurationMinutes,
  MAX_BOOKING_MINUTES,
} from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconButton, Typography, useAnnouncement } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useLocale } from '../../../hooks/useLocale';
import type { SlotSelection } from '../../../utils/slotSelection';

interface SelectionFooterProps {
  selection: SlotSelection | null;
  timezone: string;
  errorMessage: string | undefined;
  onClear: () => void;
  onContinue: () => void;
}

export function SelectionFooter({
  selection,
  timezone,
  errorMessage,
  onClear,
  onContinue,
}: SelectionFooterProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const isOnline = useIsOnline();
  const locale = useLocale();
  // The grid's title names the zone.
  const clockRange = selection ? formatClockRange(selection, { locale, timezone }) : undefined;
  useAnnouncement(clockRange);

  return (
    <>
      <Banner tone="danger" message={errorMessage} />
      {selection?.restartReason && (
        <Banner
          tone="navy"
          message={t(`selection.restart.${selection.restartReason}`, {
            duration: formatDuration(MAX_BOOKING_MINUTES),
          })}
        />
      )}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Typography variant="heading">{clockRange ?? t('selection.emptyTitle')}</Typography>
          <Typography variant="caption" color="secondary">
            {selection ? formatDuration(getDurationMinutes(selection)) : t('selection.emptyHint')}
          </Typography>
        </View>
        {selection && <IconButton icon="close" label={t('selection.clear')} onPress={onClear} />}
        <Button
          label={t('common:continue')}
          isDisabled={!selection || !isOnline}
          onPress={onContinue}
          className="min-w-[38%]"
        />
      </View>
    </>
  );
}
