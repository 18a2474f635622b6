import { router } from 'expo-router';

/** Lasts as long as the screen transition. The screen below has its Back button in the same position. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

let doubleTapTimeout: ReturnType<typeof setTimeout> | undefined;

/** Treats the next `navigateBack` as a new tap. */
export function allowBackNavigation(): void {
  clearTimeout(doubleTapTimeout);
  doubleTapTimeout = undefined;
}

/** Returns to the previous screen, or to Home when a link opened this one. A double tap closes one screen. */
export function navigateBack(): void {
  if (doubleTapTimeout !== undefined) return;
  doubleTapTimeout = setTimeout(allowBackNavigation, DOUBLE_TAP_TIMEOUT_MS);
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
