import { View } from 'react-native';

import {
  Button,
  Card,
  IconTile,
  Typography,
  type ButtonProps,
  type IconName,
  type Tone,
} from './ui';

interface NoticeCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Explains something that the phone needs, with the button that provides it. */
export function NoticeCard({ icon, tone, title, message, action }: NoticeCardProps) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Typography variant="bodyBold">{title}</Typography>
          <Typography variant="caption" color="secondary">
            {message}
          </Typography>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
