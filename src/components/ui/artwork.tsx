import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './icon';

type Gradient = (typeof GRADIENTS)[keyof typeof GRADIENTS];

/** Returns the gradient that `Artwork` shows for `seed`. */
export function getArtworkGradient(seed: string): Gradient {
  const gradients = Object.values(GRADIENTS);
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return gradients[checksum % gradients.length];
}

type ArtworkProps = {
  /** Selects the gradient; pass the title. */
  seed: string;
  icon?: IconName;
  /** A cover image. The gradient shows while it loads and when it fails. */
  uri?: string | null;
  size?: number;
  radius?: number;
};

export function Artwork({
  seed,
  icon = 'musical-notes',
  uri,
  size = 48,
  radius = RADIUS.sm,
}: ArtworkProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={getArtworkGradient(seed)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: radius,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color="#FFFFFFE6" />
      {uri ? <Image source={{ uri }} recyclingKey={uri} contentFit="cover" style={StyleSheet.absoluteFill} /> : null}
    </LinearGradient>
  );
}
