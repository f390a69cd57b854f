import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

/** Each screen's template draws its own header. */
export const STACK_OPTIONS = { headerShown: false };
