import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArtworkGradient } from '@/components/ui/artwork';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import type { LibraryItem } from '@/lib/library/library-item';

import { GrooveStaff, INK_COLOR } from './groove-staff';

const RING_COLOR = '#FFFFFF1F';
/** An outline adds a ring without another view. */
const OUTER_RING = { outlineWidth: 1, outlineStyle: 'solid', outlineColor: RING_COLOR, outlineOffset: 13 } as const;

/** Cover art for an item without any, drawn with views so that a long list creates no canvases. */
export function GeneratedCover({ item: { kind, title, groove = '' } }: { item: LibraryItem }): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={getArtworkGradient(title)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      {kind === 'chart' ? <VinylRecord title={title} /> : <ScorePage title={title} groove={groove} />}
    </LinearGradient>
  );
}

function VinylRecord({ title }: { title: string }): ReactElement {
  const [initial = ''] = title;
  return (
    <View style={styles.record}>
      <View style={styles.ring} />
      <View style={[styles.recordLabel, { backgroundColor: getArtworkGradient(title)[1] }]}>
        <Text variant="header" color="#FFFFFF" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

function ScorePage({ title, groove }: { title: string; groove: string }): ReactElement {
  return (
    <View style={styles.page}>
      <Text variant="label" weight="heavy" color={INK_COLOR} align="center" numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
      <GrooveStaff groove={groove} />
    </View>
  );
}

const styles = StyleSheet.create({
  record: {
    position: 'absolute',
    top: '14%',
    right: '-12%',
    width: '88%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: '#0A0D12',
  },
  ring: {
    ...OUTER_RING,
    position: 'absolute',
    width: '70%',
    height: '70%',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: RING_COLOR,
  },
  recordLabel: {
    ...OUTER_RING,
    width: '38%',
    height: '38%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  page: {
    position: 'absolute',
    top: '20%',
    left: '7%',
    width: '86%',
    height: '100%',
    gap: 10,
    padding: 10,
    borderRadius: 6,
    backgroundColor: '#FFFCF5',
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
    transform: [{ rotate: '-3deg' }],
  },
});
