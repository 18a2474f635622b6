import { router } from 'expo-router';

/** Lasts as long as the screen transition. The screen below has its Back button in the same position. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

let isNavigatingBack = false;

/** Returns to the previous screen, or to Home when a link opened this one. A double tap closes one screen. */
export function navigateBack(): void {
  if (isNavigatingBack) return;
  isNavigatingBack = true;
  setTimeout(() => (isNavigatingBack = false), DOUBLE_TAP_TIMEOUT_MS);
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
