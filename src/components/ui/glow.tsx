import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import glowImage from '@assets/images/glow.png';

type GlowProps = {
  color: string;
  opacity: number;
  /** The centre, as fractions of the parent's width and height. */
  x: number;
  y: number;
  /** As a fraction of the parent's width; in a parent that is taller than wide, vertically of its height. */
  radius: number;
};

/** A radial gradient that fills its parent, behind the parent's content. An image needs no Skia surface. */
export function Glow({ color, opacity, x, y, radius }: GlowProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Image
        source={glowImage}
        tintColor={color}
        contentFit="fill"
        style={{
          position: 'absolute',
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          width: `${200 * radius}%`,
          minHeight: `${200 * radius}%`,
          aspectRatio: 1,
          opacity,
          transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden', pointerEvents: 'none' } });
