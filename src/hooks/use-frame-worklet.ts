// eslint-disable-next-line no-restricted-syntax
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';

/**
 * Runs `worklet` on the UI thread at each frame. React Compiler memoises the argument of this hook, but never that of
 * `useFrameCallback`, which registers each new function again.
 */
export function useFrameWorklet(worklet: (frame: FrameInfo) => void): void {
  useFrameCallback(worklet);
}
