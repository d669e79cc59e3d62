import * as Haptics from 'expo-haptics';

// A device without a motor refuses, which is no reason to stop the action.
const feel = (effect: Promise<void>) => void Promise.allSettled([effect]);

export const haptics = {
  picked: () => feel(Haptics.selectionAsync()),
  confirmed: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  warned: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  pieceEnded: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
