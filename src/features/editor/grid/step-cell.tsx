import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { getTintColor } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Cell } from '@/lib/groove/edit-groove';
import { getRowLane, type NoteMarks } from '@/lib/groove/groove';
import { CYMBAL_LANES } from '@/lib/score/lanes';

import { MARK_LABELS, ROW_LABELS } from '../labels';

const LONG_PRESS_MS = 350;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Note options' }];

type StepCellProps = Cell & {
  stepNumber: number;
  note: NoteMarks | undefined;
  /** Space above the tile that still receives touches. */
  topInset: number;
  onPress: (cell: Cell) => void;
  onLongPress: (cell: Cell) => void;
};

/** Memoised on primitive props, so that an edit renders only the cells that it changes. */
export const StepCell = memo(function StepCell(props: StepCellProps): ReactElement {
  const { barIndex, beatIndex, tick, row, stepNumber, note, topInset, onPress, onLongPress } = props;
  const colors = useColors();
  const cell = { barIndex, beatIndex, tick, row };
  const lane = getRowLane(row);
  const laneColor = colors.lanes[lane];
  const isGhost = note?.dynamic === 'ghost';
  const inkColor = note && !isGhost ? colors.onPrimary : laneColor;
  const emptyColor = beatIndex % 2 === 0 ? colors.surface : colors.surfaceRaised;
  const tileStyle = note
    ? { backgroundColor: isGhost ? getTintColor(laneColor, colors.themeName) : laneColor, borderColor: laneColor }
    : { backgroundColor: emptyColor, borderColor: colors.border };
  const markLabels = [note?.dynamic, note?.articulation, note?.ornament, note?.hand].flatMap((mark) =>
    mark ? MARK_LABELS[mark] : [],
  );
  const technique = note?.ornament ?? note?.articulation;
  const caption = [note?.hand, technique && MARK_LABELS[technique]].filter(Boolean).join(' ');

  return (
    <Pressable
      role="checkbox"
      aria-label={[`${ROW_LABELS[row]}, beat ${beatIndex + 1}, step ${stepNumber}`, ...markLabels].join(', ')}
      aria-checked={note !== undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress(cell)}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress(cell)}
      onLongPress={() => onLongPress(cell)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.tile, tileStyle, { marginTop: topInset }]}>
        {note && (
          <View style={styles.symbols}>
            <View
              style={[
                CYMBAL_LANES.includes(lane) ? styles.diamond : styles.bar,
                {
                  borderColor: inkColor,
                  backgroundColor: isGhost || note.articulation === 'open' ? undefined : inkColor,
                },
              ]}
            />
            {note.dynamic === 'accent' && <View style={[styles.accent, { borderColor: inkColor }]} />}
          </View>
        )}
        {caption !== '' && (
          <Text variant="label" color={inkColor} numberOfLines={1} allowFontScaling={false} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, padding: 2 },
  pressed: { opacity: 0.6 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 10, borderWidth: 1 },
  diamond: {
    width: 11,
    height: 11,
    marginVertical: 1,
    borderRadius: 2,
    borderWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
  symbols: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  accent: { width: 9, height: 9, borderTopWidth: 2.5, borderRightWidth: 2.5, transform: [{ rotate: '45deg' }] },
  bar: { width: 18, height: 9, borderRadius: 4, borderWidth: 2 },
  caption: { fontSize: 10, lineHeight: 11, letterSpacing: -0.2, userSelect: 'none' },
});
