import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  tap: () => void;
  success: () => void;
}

// A phone with no motor stays still, which is no failure.
const ignore = () => {};

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
