import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { decodeGroove, type GrooveChord } from '@/lib/library/groove-excerpt';
import { getNoteSymbol } from '@/lib/notation/note-symbols';
import { CYMBAL_LANES } from '@/lib/score/lanes';

export const INK_COLOR = '#1D1A16';
const STAFF_LINE_COUNT = 5;
const STAFF_SPACE = 7;
const STEM_TOP = -3.4 * STAFF_SPACE;
const BEAM_THICKNESS = 2.5;
const BEAM_PITCH = 4.5;
const MAX_BEAM_COUNT = 2;
const FLAG_WIDTH = 5;
const HEAD_WIDTH = 7.5;
const HEAD_HEIGHT = 6;

function formatPercentage(ratio: number): `${number}%` {
  return `${100 * ratio}%`;
}

/** Returns one beam per flag level and run of chords in a beat. A run of one chord is a stub. */
function listBeams(chords: readonly GrooveChord[]): ViewStyle[] {
  const beams: ViewStyle[] = [];
  for (let level = 0; level < MAX_BEAM_COUNT; level++) {
    const top = STEM_TOP + level * BEAM_PITCH;
    for (let start = 0, end = 0; start < chords.length; start = ++end) {
      const { beatIndex, position, flagCount } = chords[start];
      if (flagCount <= level) continue;
      while (chords[end + 1]?.beatIndex === beatIndex && chords[end + 1].flagCount > level) end++;
      const left = formatPercentage(position);
      const pointsBack = level > 0 && chords[start - 1]?.beatIndex === beatIndex;
      if (end > start) beams.push({ top, left, width: formatPercentage(chords[end].position - position) });
      else beams.push({ top, left, width: FLAG_WIDTH, marginLeft: pointsBack ? -FLAG_WIDTH : 0 });
    }
  }
  return beams;
}

function Chord({ chord: { position, lanes } }: { chord: GrooveChord }): ReactElement {
  const headOffsets = lanes.map((lane) => getNoteSymbol({ lane }).y * STAFF_SPACE - STEM_TOP);
  return (
    <View style={[styles.stem, { left: formatPercentage(position), height: Math.max(...headOffsets) }]}>
      {lanes.flatMap((lane, index) => {
        const headStyles = CYMBAL_LANES.includes(lane) ? [styles.risingStroke, styles.fallingStroke] : [styles.head];
        return headStyles.map((style, part) => (
          <View key={`${index}:${part}`} style={[style, { top: headOffsets[index] }]} />
        ));
      })}
    </View>
  );
}

/** Draws `LibraryItem.groove` as notation without rests, with views so that a long list creates no canvases. */
export function GrooveStaff({ groove }: { groove: string }): ReactElement {
  const chords = decodeGroove(groove);
  return (
    <View style={styles.staff}>
      {Array.from({ length: STAFF_LINE_COUNT }, (_, index) => (
        <View key={index} style={styles.staffLine} />
      ))}
      <View style={styles.notes}>
        {chords.map((chord, index) => (
          <Chord key={index} chord={chord} />
        ))}
        {listBeams(chords).map((beam, index) => (
          <View key={index} style={[styles.beam, beam]} />
        ))}
      </View>
    </View>
  );
}

const ink = { position: 'absolute', backgroundColor: INK_COLOR } as const;
const stroke = { ...ink, right: -0.5, width: HEAD_WIDTH, height: 1.2, marginTop: -0.6 };

const styles = StyleSheet.create({
  staff: { gap: STAFF_SPACE - 1, marginTop: -STEM_TOP },
  staffLine: { height: 1, backgroundColor: '#B9B2A4' },
  notes: { position: 'absolute', top: 0.5, left: HEAD_WIDTH + 3, right: 0 },
  stem: { ...ink, top: STEM_TOP, width: 1 },
  beam: { ...ink, height: BEAM_THICKNESS },
  head: {
    ...ink,
    right: 0,
    width: HEAD_WIDTH,
    height: HEAD_HEIGHT,
    marginTop: -HEAD_HEIGHT / 2,
    borderRadius: HEAD_HEIGHT / 2,
    transform: [{ rotate: '-20deg' }],
  },
  risingStroke: { ...stroke, transform: [{ rotate: '-45deg' }] },
  fallingStroke: { ...stroke, transform: [{ rotate: '45deg' }] },
});
