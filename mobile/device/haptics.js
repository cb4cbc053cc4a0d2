import * as Haptics from "expo-haptics";

export function playSelection() {
  return Haptics.selectionAsync();
}

export function playImpact() {
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playSuccess() {
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
