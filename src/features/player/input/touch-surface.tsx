import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

/** `x` and `y` are relative to the surface; `timestampMs` is on the `performance.now()` clock. */
export type SurfaceTouch = { x: number; y: number; timestampMs: number };

/**
 * Covers its parent and reports every finger at touch-down. It is one childless view, because Android
 * routes additional fingers to the first finger's view; a screen should therefore have only one.
 */
export function TouchSurface({ onTouch }: { onTouch: (touch: SurfaceTouch) => void }): ReactElement {
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    for (const { target, locationX, locationY, timestamp } of nativeEvent.changedTouches) {
      // iOS includes simultaneous touches on other views, with locations relative to those views.
      if (target === nativeEvent.target) onTouch({ x: locationX, y: locationY, timestampMs: timestamp });
    }
  }

  return (
    <View
      aria-label="Playing surface"
      collapsable={false}
      onTouchStart={handleTouchStart}
      style={StyleSheet.absoluteFill}
    />
  );
}
