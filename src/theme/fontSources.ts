import Ionicons from '@expo/vector-icons/Ionicons';
import { Mulish_400Regular } from '@expo-google-fonts/mulish/400Regular';
import { Mulish_700Bold } from '@expo-google-fonts/mulish/700Bold';
import { Mulish_800ExtraBold } from '@expo-google-fonts/mulish/800ExtraBold';

import { fonts } from './tokens';

export const fontSources = {
  [fonts.regular]: Mulish_400Regular,
  [fonts.bold]: Mulish_700Bold,
  [fonts.extraBold]: Mulish_800ExtraBold,
  ...Ionicons.font,
};
