import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** For a navy background. */
  isInverse?: boolean;
}

export function ProgressBar({ fraction, label, isInverse = false }: ProgressBarProps) {
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1 overflow-hidden rounded-full ${isInverse ? 'bg-card/20' : 'bg-divider'}`}>
      <View
        className={`h-full rounded-full ${isInverse ? 'bg-card' : 'bg-brand'}`}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
