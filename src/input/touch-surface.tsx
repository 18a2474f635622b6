import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

/** `x` and `y` are relative to the surface; `timestampMs` is on the `performance.now()` clock. */
export type SurfaceTouch = { x: number; y: number; timestampMs: number };

/**
 * Covers its parent and reports every finger at touch-down. It is one childless view, because Android
 * routes additional fingers to the first finger's view; a screen should therefore have only one.
 */
export function TouchSurface({ onTouch }: { onTouch: (touch: SurfaceTouch) => void }): ReactElement {
  const pageOrigin = useRef({ x: 0, y: 0 });

  // Android finds the location of the first finger only. It derives later ones from the finger at pointer index 0,
  // which is a different finger once the first has lifted. Page coordinates are always correct.
  function handleAndroidTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { touches, pageX, pageY, locationX, locationY, timestamp } = nativeEvent;
    if (touches.length === 1) pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    onTouch({ x: pageX - pageOrigin.current.x, y: pageY - pageOrigin.current.y, timestampMs: timestamp });
  }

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
      onTouchStart={Platform.OS === 'android' ? handleAndroidTouchStart : handleTouchStart}
      style={StyleSheet.absoluteFill}
    />
  );
}
