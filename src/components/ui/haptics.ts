import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Many tablets have no haptic engine, and the control works without it.
  selectionAsync().catch(() => undefined);
}
