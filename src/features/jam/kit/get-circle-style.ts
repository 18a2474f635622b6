import type { ViewStyle } from 'react-native';

import type { PlacedPad } from '@/lib/jam/pad-geometry';

/** Returns the style of a round view that covers the circle. */
export function getCircleStyle({ x, y, diameter }: Omit<PlacedPad, 'voice'>): ViewStyle {
  const radius = diameter / 2;
  return {
    position: 'absolute',
    left: x - radius,
    top: y - radius,
    width: diameter,
    height: diameter,
    borderRadius: radius,
  };
}
