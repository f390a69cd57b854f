import Slider from '@react-native-community/slider';
import { MAX_PULSE_MS, MIN_PULSE_MS } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Typography } from '../../../../components/ui';
import { colors, sizes } from '../../../../theme/tokens';

const PULSE_STEP_MS = 100;
const SLIDER_STYLE = { height: sizes.touch };

interface PulseSliderProps {
  pulseMs: number;
  onChange: (pulseMs: number) => void;
}

export function PulseSlider({ pulseMs, onChange }: PulseSliderProps) {
  const { t } = useTranslation('locks');
  const formatPulse = (value: number) => t('setting.pulseValue', { value });

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Typography variant="title" className="flex-1">
          {formatPulse(pulseMs)}
        </Typography>
        <IconButton
          icon="remove"
          label={t('setting.shorterPulse')}
          onPress={() => onChange(Math.max(pulseMs - PULSE_STEP_MS, MIN_PULSE_MS))}
          isDisabled={pulseMs <= MIN_PULSE_MS}
        />
        <IconButton
          icon="add"
          label={t('setting.longerPulse')}
          onPress={() => onChange(Math.min(pulseMs + PULSE_STEP_MS, MAX_PULSE_MS))}
          isDisabled={pulseMs >= MAX_PULSE_MS}
        />
      </View>
      <Slider
        accessibilityLabel={t('setting.pulseMs')}
        accessibilityValue={{ text: formatPulse(pulseMs) }}
        style={SLIDER_STYLE}
        value={pulseMs}
        // The native sliders compute in floating point.
        onValueChange={(value) => onChange(Math.round(value))}
        minimumValue={MIN_PULSE_MS}
        maximumValue={MAX_PULSE_MS}
        step={PULSE_STEP_MS}
        tapToSeek
        minimumTrackTintColor={colors.brand.DEFAULT}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.brand.DEFAULT}
      />
      <View aria-hidden className="flex-row justify-between">
        {[MIN_PULSE_MS, MAX_PULSE_MS].map((limitMs) => (
          <Typography key={limitMs} variant="caption" color="secondary">
            {formatPulse(limitMs)}
          </Typography>
        ))}
      </View>
    </View>
  );
}
