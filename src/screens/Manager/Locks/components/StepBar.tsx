import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SETUP_STEPS = ['find', 'pair', 'door', 'wifi', 'calibrate', 'review'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function StepBar({ currentStep }: { currentStep: SetupStep }) {
  const { t } = useTranslation('locks');
  const currentIndex = SETUP_STEPS.indexOf(currentStep);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stepPosition', { number: currentIndex + 1, total: SETUP_STEPS.length })}
      className="flex-row gap-1.5">
      {SETUP_STEPS.map((step, index) => (
        <View
          key={step}
          className={`h-1 flex-1 rounded-full ${index <= currentIndex ? 'bg-brand' : 'bg-secondary/20'}`}
        />
      ))}
    </View>
  );
}
