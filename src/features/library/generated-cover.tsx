import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArtworkGradient } from '@/components/ui/artwork';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/layout';
import type { LibraryItem } from '@/lib/library/library-item';

const INK_COLOR = '#1D1A16';
const GROOVE_SIZES = ['88%', '76%', '64%', '52%'] as const;
const STAFF_LINE_COUNT = 5;
const STAFF_SPACE = 4;
const NOTES_PER_STAFF = 4;
const STEM_TOP = -8;

/** Cover art for an item without any, drawn with views so that a long list creates no canvases. */
export function GeneratedCover({ item: { kind, title } }: { item: LibraryItem }): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={getArtworkGradient(title)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      {kind === 'chart' ? <VinylRecord title={title} /> : <ScorePage title={title} />}
    </LinearGradient>
  );
}

function VinylRecord({ title }: { title: string }): ReactElement {
  const [initial = ''] = title;
  return (
    <LinearGradient colors={['#2A3038', '#0A0D12', '#232830']} end={{ x: 1, y: 1 }} style={styles.record}>
      {GROOVE_SIZES.map((size) => (
        <View key={size} style={[styles.groove, { width: size, height: size }]} />
      ))}
      <View style={[styles.recordLabel, { backgroundColor: getArtworkGradient(title)[1] }]}>
        <Text variant="header" color="#FFFFFF" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      </View>
    </LinearGradient>
  );
}

function ScorePage({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.page}>
      <Text variant="label" weight="heavy" color={INK_COLOR} align="center" numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
      <Staff seed={title.slice(0, NOTES_PER_STAFF)} />
      <Staff seed={title.slice(-NOTES_PER_STAFF)} />
      <Staff seed={title.slice(0, NOTES_PER_STAFF)} />
    </View>
  );
}

/** One beamed note for each character of `seed`, whose code selects the staff space. */
function Staff({ seed }: { seed: string }): ReactElement {
  return (
    <View style={styles.staff}>
      {Array.from({ length: STAFF_LINE_COUNT }, (_, index) => (
        <View key={index} style={styles.staffLine} />
      ))}
      <View style={styles.beam}>
        {[...seed.padEnd(NOTES_PER_STAFF)].map((character, index) => {
          const spaceIndex = character.charCodeAt(0) % (STAFF_LINE_COUNT - 1);
          return (
            <View key={index} style={[styles.stem, { height: spaceIndex * STAFF_SPACE - STEM_TOP }]}>
              <View style={styles.noteHead} />
            </View>
          );
        })}
      </View>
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
  },
  groove: { position: 'absolute', borderRadius: RADIUS.pill, borderWidth: 1, borderColor: '#FFFFFF1F' },
  recordLabel: {
    width: '38%',
    height: '38%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  page: {
    position: 'absolute',
    top: '14%',
    left: '15%',
    width: '70%',
    height: '100%',
    gap: 20,
    padding: 12,
    borderRadius: 6,
    backgroundColor: '#FFFCF5',
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
    transform: [{ rotate: '-4deg' }],
  },
  staff: { gap: STAFF_SPACE - 1 },
  staffLine: { height: 1, backgroundColor: '#B9B2A4' },
  beam: {
    position: 'absolute',
    top: STEM_TOP,
    left: '20%',
    right: '14%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 3,
    borderColor: INK_COLOR,
  },
  stem: { width: 1, backgroundColor: INK_COLOR },
  noteHead: {
    position: 'absolute',
    right: 0,
    bottom: -2,
    width: 7,
    height: 5,
    borderRadius: 3,
    backgroundColor: INK_COLOR,
  },
});
