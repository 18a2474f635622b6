import { useWindowDimensions } from 'react-native';

/** Returns true when the system text size is above its default, so that controls give their padding to the label. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1;
}
