import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  signalSuccess: () => impactAsync(ImpactFeedbackStyle.Light),
  signalWarning: () => notificationAsync(NotificationFeedbackType.Warning),
};
