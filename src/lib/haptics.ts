import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Gives a light tap. A device without a vibration motor rejects the call, which is ignored. */
export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
