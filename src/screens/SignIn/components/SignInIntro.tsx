import { Image } from 'expo-image';
import { View } from 'react-native';

import { Typography } from '../../../components/ui';

const LOGO_STYLE = { width: 64, height: 64 };

interface SignInIntroProps {
  title: string;
  message: string;
}

export function SignInIntro({ title, message }: SignInIntroProps) {
  return (
    <View className="gap-2 pb-4 pt-2">
      <Image source={require('../../../../assets/logo.png')} style={LOGO_STYLE} />
      <Typography role="heading" variant="title" className="pt-3">
        {title}
      </Typography>
      <Typography color="secondary">{message}</Typography>
    </View>
  );
}
