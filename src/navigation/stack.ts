import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { Routes } from './routes';

export const Stack = createStackNavigator<Routes>();

/** Each screen draws its own bar. */
export const useStackOptions = (): StackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : undefined,
});
