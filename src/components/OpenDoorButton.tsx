import type { Grant } from '@soleira/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpeningFailureNotice } from './OpeningFailureNotice';
import { Button, Icon, Typography, useAnnouncement } from './ui';
import { useDoorOpening } from '../hooks/opening/useDoorOpening';

interface OpenDoorButtonProps {
  grant: Grant;
  label: string;
  /** For a label that does not name the door. */
  accessibilityLabel?: string;
  /** The button is active from a tap until its result is no longer shown. */
  onActiveChange?: (isActive: boolean) => void;
}

function OpenedConfirmation() {
  const { t } = useTranslation('keys');
  useAnnouncement(t('open.opened'));
  return (
    <View className="min-h-control flex-row items-center justify-center gap-2 rounded-full bg-success px-5 py-2">
      <Icon name="checkmark-circle" color="inverse" />
      <Typography variant="bodyBold" color="inverse" className="shrink">
        {t('open.opened')}
      </Typography>
    </View>
  );
}

/** Opens the door of `grant`, and shows the progress, the result and the next step. */
export function OpenDoorButton({
  grant,
  label,
  accessibilityLabel,
  onActiveChange,
}: OpenDoorButtonProps) {
  const { t } = useTranslation('keys');
  const { state, startOpening } = useDoorOpening(grant);
  const isActive = state.status !== 'idle';
  const isPending = state.status === 'pending';

  const reportActiveChange = useEffectEvent(() => onActiveChange?.(isActive));
  useEffect(() => reportActiveChange(), [isActive]);

  if (state.status === 'opened') return <OpenedConfirmation />;
  return (
    <View className="gap-3">
      <Button
        icon="lock-open"
        label={isPending ? t('open.pending') : label}
        accessibilityLabel={isPending ? undefined : accessibilityLabel}
        isPending={isPending}
        onPress={startOpening}
      />
      {state.status === 'failed' && <OpeningFailureNotice grant={grant} reason={state.reason} />}
    </View>
  );
}
