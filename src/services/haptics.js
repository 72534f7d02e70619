import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

export function createHaptics() {
  return {
    notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
    notifySelection: () => selectionAsync(),
  };
}
