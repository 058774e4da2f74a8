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

// Not every phone can vibrate.
const ignore = () => {};

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
