import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

function play(type: NotificationFeedbackType): void {
  // A device without a vibration motor rejects, and that is no fault of the save.
  if (Platform.OS !== 'web') notificationAsync(type).catch(() => undefined);
}

export function confirmHaptic(): void {
  play(NotificationFeedbackType.Success);
}

export function refuseHaptic(): void {
  play(NotificationFeedbackType.Error);
}
