import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatCount, formatInteger } from '@/lib/format-text';
import { DIFFICULTIES } from '@/lib/formats/song/song';
import { formatBestScoreAccuracy } from '@/lib/progress/format-best';
import { getPartReference } from '@/lib/progress/part-reference';
import { findPartProgress, type SongProgress } from '@/lib/progress/song-progress';
import { formatPartName } from '@/lib/score/format-part-name';
import type { DrumPart } from '@/lib/score/score';
import type { SongDocument } from '@/player/recording/song-document';
import type { PlayableChart } from '@/player/recording/use-playable-chart';
import { useSongProgress } from '@/stores/progress/song-progress-store';
import { updateSongPreferences } from '@/stores/song-preferences-store';

import { getLaneVariants, useLaneChoice } from '../lane-variants';

type DifficultyPickerProps = { song: SongDocument; chart: PlayableChart };

/** One tile per difficulty that the chart has, with its best score. */
export function DifficultyPicker({ song: { item, storageKey }, chart }: DifficultyPickerProps): ReactElement {
  const progressEntries = useSongProgress(item);
  const laneChoice = useLaneChoice();
  return (
    <View role="radiogroup" aria-label="Difficulty" style={styles.tiles}>
      {chart.score.drumParts.map((part, index) => (
        <DifficultyTile
          key={part.name}
          part={part}
          progress={findPartProgress(
            progressEntries,
            getPartReference(chart.score, part, getLaneVariants(part, laneChoice)),
          )}
          isSelected={part === chart.part}
          onPress={() => updateSongPreferences(storageKey, { difficulty: chart.difficulties[index] })}
        />
      ))}
    </View>
  );
}

type DifficultyTileProps = { part: DrumPart; progress?: SongProgress; isSelected: boolean; onPress: () => void };

function DifficultyTile({ part, progress, isSelected, onPress }: DifficultyTileProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const best = progress?.bestScore ? progress : null;
  const scoreText = best ? formatInteger(best.bestScore) : 'No score';
  const detail = best ? formatBestScoreAccuracy(best) : formatCount(part.notes.length, 'note');
  const isStepModeCompleted = progress?.isStepModeCompleted ?? false;
  const tileStyle = {
    paddingHorizontal: isTablet ? SPACING.lg : 6,
    paddingVertical: isTablet ? SPACING.lg : SPACING.md,
    borderColor: isSelected ? colors.primary : colors.border,
    backgroundColor: colors.surface,
  };
  return (
    <Touchable
      role="radio"
      aria-label={formatPartName(part)}
      aria-checked={isSelected}
      accessibilityHint={[scoreText, detail, isStepModeCompleted && 'completed note by note']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.tile, tileStyle]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primaryTint }]} />}
      <DifficultyBars difficulty={part.name} color={isSelected ? colors.primary : colors.labelMuted} />
      <Text variant={isTablet ? 'card' : 'body'} weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {formatPartName(part)}
      </Text>
      <Text
        variant="caption"
        weight={best ? 'bold' : 'medium'}
        color={best ? colors.good : colors.labelMuted}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {scoreText}
      </Text>
      <Text variant="label" weight="medium" isMuted numberOfLines={1} adjustsFontSizeToFit>
        {detail}
      </Text>
      {isStepModeCompleted && (
        <View style={styles.completionMark}>
          <Icon name="footsteps" size={14} color={colors.perfect} />
        </View>
      )}
    </Touchable>
  );
}

/** Rising bars, filled up to `difficulty`. */
function DifficultyBars({ difficulty, color }: { difficulty: string; color: string }): ReactElement {
  const colors = useColors();
  const difficultyIndex = DIFFICULTIES.findIndex((name) => name === difficulty);
  return (
    <XStack alignItems="flex-end" gap={3} marginBottom={SPACING.xs}>
      {DIFFICULTIES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.bar,
            { height: 7 + 4 * index, backgroundColor: index <= difficultyIndex ? color : colors.border },
          ]}
        />
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, alignItems: 'center', gap: 2, borderRadius: RADIUS.lg, borderWidth: 1, overflow: 'hidden' },
  bar: { width: 5, borderRadius: 2 },
  completionMark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
