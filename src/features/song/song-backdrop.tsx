import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArtworkGradient } from '@/components/ui/artwork';
import { applyOpacity, COVER_SCRIM_OPACITIES } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

const BLUR_RADIUS = 60;

type SongBackdropProps = { title: string; coverUri: string | null };

/** Fills its parent with the blurred album art, which fades into the background towards the bottom. */
export function SongBackdrop({ title, coverUri }: SongBackdropProps): ReactElement {
  const { background, themeName } = useColors();
  const scrimColor = applyOpacity(background, COVER_SCRIM_OPACITIES[themeName]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {coverUri ? (
        <Image source={{ uri: coverUri }} blurRadius={BLUR_RADIUS} contentFit="cover" style={styles.cover} />
      ) : (
        <LinearGradient
          colors={getArtworkGradient(title)}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[scrimColor, scrimColor, background]}
        locations={[0, 0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  // The blur fades the edges of the image, so they lie outside the screen.
  cover: { position: 'absolute', inset: -2 * BLUR_RADIUS },
});
