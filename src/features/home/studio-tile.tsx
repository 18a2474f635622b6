import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type GradientName, GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';

/** `art` is the module id of an image. */
export type Tile = { title: string; subtitle: string; href: Href; gradient: GradientName; art: number };

export function StudioTile({ tile, height }: { tile: Tile; height: number }): ReactElement {
  return (
    <Touchable
      aria-label={tile.title}
      accessibilityHint={tile.subtitle}
      onPress={() => router.navigate(tile.href)}
      style={styles.tile}
    >
      <LinearGradient
        colors={GRADIENTS[tile.gradient]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.6, y: 0.9 }}
        style={[styles.gradient, { height }]}
      >
        <Image aria-hidden source={tile.art} contentFit="contain" contentPosition="right" style={styles.art} />
        <Text variant="card" color="#FFFFFF" numberOfLines={1} adjustsFontSizeToFit>
          {tile.title}
        </Text>
        <Text variant="caption" color="#FFFFFF" numberOfLines={1}>
          {tile.subtitle}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  gradient: { padding: SPACING.lg, paddingTop: SPACING.sm, borderRadius: RADIUS.xl, overflow: 'hidden' },
  art: { flex: 1, marginHorizontal: -SPACING.sm },
});
