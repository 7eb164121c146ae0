import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticFeedback(): void {
  // Some tablets have no vibration motor.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
