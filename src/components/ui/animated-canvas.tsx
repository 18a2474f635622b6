import { Canvas, Picture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { recordPicture } from './drawing';

/** Skia may still hold a replaced picture for a few frames, so each is disposed this many frames later. */
const RETAINED_PICTURE_COUNT = 8;

type AnimatedCanvasProps<Scene, Frame> = {
  /** A module-level worklet. It may call only other worklets. */
  draw: (canvas: SkCanvas, scene: Scene, frame: Frame) => void;
  /** Plain data and Skia objects, copied to the UI thread when its identity changes. Memoise it. */
  scene: Scene;
  /** Each change redraws on the UI thread without a React render. */
  frame: DerivedValue<Frame>;
};

/** Fills its parent and ignores touches. */
export function AnimatedCanvas<Scene, Frame>({ draw, scene, frame }: AnimatedCanvasProps<Scene, Frame>): ReactElement {
  // Reanimated searches captured objects for shared values, so `scene` is captured through a function.
  const recordFrame = useCallback(
    (currentFrame: Frame) => {
      'worklet';
      return recordPicture((canvas) => draw(canvas, scene, currentFrame));
    },
    [draw, scene],
  );
  // Unlike a reaction, a derived value always updates before its reader, so Skia is never a frame behind.
  const picture = useDerivedValue(() => recordFrame(frame.get()));
  const retainedPictures = useSharedValue<SkPicture[]>([]);

  useAnimatedReaction(
    () => picture.get(),
    (nextPicture) => {
      const retained = retainedPictures.get();
      retained.push(nextPicture);
      if (retained.length > RETAINED_PICTURE_COUNT) retained.shift()?.dispose();
    },
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
