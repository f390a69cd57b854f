import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography, useAnnouncement } from '../atoms';

interface LabeledFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function LabeledField({ label, hint, errorMessage, children }: LabeledFieldProps) {
  useAnnouncement(errorMessage);
  const note = errorMessage ?? hint;
  return (
    <View className="gap-2">
      <Typography variant="label" color="secondary">
        {label}
      </Typography>
      {children}
      {note ? (
        <Typography variant="caption" color={errorMessage ? 'danger' : 'secondary'}>
          {note}
        </Typography>
      ) : null}
    </View>
  );
}
