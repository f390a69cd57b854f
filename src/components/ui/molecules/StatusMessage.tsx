import { View } from 'react-native';

import { Button, IconTile, Typography, type ButtonProps, type IconName, type Tone } from '../atoms';

export interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message: string;
  action?: ButtonProps;
}

/** Fills a screen or list that has no content: empty, failed or finished. */
export function StatusMessage({ icon, tone, title, message, action }: StatusMessageProps) {
  return (
    <View className="items-center gap-2 px-4 py-12">
      <IconTile icon={icon} tone={tone} isLarge />
      <Typography role="heading" variant="subtitle" className="pt-3 text-center">
        {title}
      </Typography>
      <Typography color="secondary" className="text-center">
        {message}
      </Typography>
      {action && <Button variant="secondary" className="mt-4 min-w-40" {...action} />}
    </View>
  );
}
