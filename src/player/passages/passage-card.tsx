import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatOccurrences, formatPassageName } from '@/lib/passages/describe-passages';
import type { Passage } from '@/lib/passages/find-passages';
import { buildExcerpt } from '@/lib/passages/passage-loop';
import { isPassageReady, type PassageProgress } from '@/lib/passages/passage-progress';
import type { NoteEvent, Score } from '@/lib/score/score';

import { NotationPreview } from '../notation/notation-preview';

type PassageCardProps = {
  score: Score;
  notes: readonly NoteEvent[];
  passage: Passage;
  progress: PassageProgress;
  onPress: () => void;
};

export function PassageCard({ score, notes, passage, progress, onPress }: PassageCardProps): ReactElement {
  const colors = useColors();
  const excerpt = useMemo(() => buildExcerpt(score, notes, passage.example), [score, notes, passage]);
  const name = formatPassageName(passage);
  const location = formatOccurrences(score.bars, passage);
  const tempoText = progress.cleanTempo === null ? null : `Clean at ${progress.cleanTempo} %`;
  const isReady = isPassageReady(progress);
  return (
    <Touchable
      aria-label={[`Loop ${name}`, location, tempoText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <XStack alignItems="center" gap={SPACING.sm}>
        <YStack flex={1}>
          <XStack alignItems="center" gap={SPACING.sm} minHeight={26}>
            <Text variant="card">{name}</Text>
            {tempoText && (
              <Badge
                label={tempoText}
                icon={isReady ? 'checkmark-circle' : 'speedometer'}
                color={isReady ? colors.perfect : colors.good}
              />
            )}
          </XStack>
          <Text variant="caption" isMuted numberOfLines={1}>
            {location}
          </Text>
        </YStack>
        <Icon name="play-circle" size={36} color={colors.primary} />
      </XStack>
      <NotationPreview
        score={excerpt}
        barCount={excerpt.bars.length}
        hasClef={false}
        hasMeter={false}
        style={styles.notation}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.lg, borderWidth: 1 },
  notation: { height: 92 },
});
