import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useKitNotes } from '@/input/kit/use-kit-notes';
import type { DecodedNote } from '@/lib/midi/kit-decoder';
import { MAX_DATA_VALUE } from '@/lib/midi/parse-midi-messages';
import { LANE_LABELS } from '@/lib/score/lanes';

const ROW_HEIGHT = 30;
export const MAX_ROW_COUNT = 16;

const RESULT_LABELS: Record<DecodedNote['kind'], string> = {
  hit: 'Hit',
  pedal: 'Pedal, not a hit',
  belowMinVelocity: 'Too soft',
  retrigger: 'Double trigger',
  unmapped: 'Not assigned',
};

/** Returns the latest notes, newest first. A screen holds them, because a rotation can remount its `MidiMonitor`. */
export function useRecentNotes(): DecodedNote[] {
  const [notes, setNotes] = useState<DecodedNote[]>([]);
  useKitNotes((note) => setNotes((previous) => [note, ...previous].slice(0, MAX_ROW_COUNT)));
  return notes;
}

/** Lists the first `rowCount` of `notes`, with the reason why a note was not a hit. */
export function MidiMonitor({ notes, rowCount }: { notes: readonly DecodedNote[]; rowCount: number }): ReactElement {
  const colors = useColors();
  return (
    <RowGroup title="Live monitor">
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="label" isMuted style={styles.note}>
          Note
        </Text>
        <Text variant="label" isMuted style={styles.lane}>
          Lane
        </Text>
        <Text variant="label" isMuted style={styles.velocity}>
          Velocity
        </Text>
        <Text variant="label" isMuted style={styles.result}>
          Result
        </Text>
      </View>
      <YStack minHeight={rowCount * ROW_HEIGHT} marginVertical={SPACING.sm}>
        {notes.slice(0, rowCount).map((note, age) => (
          <MonitorRow key={age} decodedNote={note} />
        ))}
        {notes.length === 0 && (
          <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={SPACING.sm} padding={SPACING.lg}>
            <Icon name="pulse" size={28} color={colors.labelMuted} />
            <Text isMuted align="center">
              Every note your kit sends shows up here.
            </Text>
          </YStack>
        )}
      </YStack>
    </RowGroup>
  );
}

function MonitorRow({ decodedNote: { kind, note, velocity, target } }: { decodedNote: DecodedNote }): ReactElement {
  const colors = useColors();
  const laneLabel = target ? LANE_LABELS[target.lane] : 'None';
  const laneColor = target ? colors.lanes[target.lane] : colors.labelMuted;
  const ignoredColor = kind === 'pedal' ? colors.labelMuted : colors.good;
  return (
    <View
      accessible
      role="group"
      aria-label={`Note ${note}, lane ${laneLabel}, velocity ${velocity}: ${RESULT_LABELS[kind]}`}
      style={styles.row}
    >
      <Text weight="bold" isNumeric numberOfLines={1} style={styles.note}>
        {note}
      </Text>
      <Text variant="caption" weight="semibold" color={laneColor} style={styles.lane}>
        {laneLabel}
      </Text>
      <XStack alignItems="center" style={styles.velocity}>
        <Text variant="caption" isNumeric style={styles.velocityFigure}>
          {velocity}
        </Text>
        <YStack flex={1}>
          <ProgressBar label="Velocity" progress={velocity / MAX_DATA_VALUE} color={laneColor} />
        </YStack>
      </XStack>
      <Text
        variant="caption"
        weight="semibold"
        color={kind === 'hit' ? colors.perfect : ignoredColor}
        style={styles.result}
      >
        {RESULT_LABELS[kind]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  header: { minHeight: 38 },
  note: { width: 42 },
  lane: { width: 56 },
  velocity: { flexGrow: 1, flexBasis: 0 },
  velocityFigure: { minWidth: 32 },
  result: { width: 104, textAlign: 'right' },
});
