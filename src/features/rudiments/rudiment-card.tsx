import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type GradientName, GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { getGraceCount } from '@/lib/engine/strokes';
import { getBestBpm } from '@/lib/progress/rudiment-progress';
import { buildRudimentScore } from '@/lib/rudiments/build-rudiment-score';
import { getRudimentText, listGoalBpms } from '@/lib/rudiments/rudiment-guide';
import type { RudimentFamily } from '@/lib/rudiments/rudiment-patterns';
import { type Rudiment } from '@/lib/rudiments/rudiments';
import { getOtherHand } from '@/lib/score/hands';
import { NotationPreview } from '@/player/notation/notation-preview';
import { useRudimentProgressStore } from '@/stores/progress/progress-stores';

const FAMILY_GRADIENTS: Record<RudimentFamily, GradientName> = {
  roll: 'red',
  diddle: 'blue',
  flam: 'violet',
  drag: 'teal',
};

export function RudimentCard({ rudiment }: { rudiment: Rudiment }): ReactElement {
  const { id, name, family } = rudiment;
  const colors = useColors();
  const score = useMemo(() => buildRudimentScore(rudiment, false), [rudiment]);
  const bestBpm = useRudimentProgressStore((progress) => getBestBpm(progress, id));
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={`Rudiment ${id}`}
      onPress={() => router.navigate(`/play/rudiment/${id}`)}
      style={styles.fill}
    >
      <Card flexGrow={1} gap={SPACING.sm} padding={SPACING.md} borderRadius={RADIUS.lg}>
        <XStack alignItems="center" gap={SPACING.md}>
          <LinearGradient colors={GRADIENTS[FAMILY_GRADIENTS[family]]} end={{ x: 0.6, y: 0.6 }} style={styles.number}>
            <Text variant="section" weight="heavy" color="#FFFFFF" allowFontScaling={false}>
              {id}
            </Text>
          </LinearGradient>
          <YStack flex={1}>
            <Text variant="card" numberOfLines={2}>
              {name}
            </Text>
            <XStack minHeight={24} alignItems="center" justifyContent="space-between" gap={SPACING.sm}>
              <Sticking rudiment={rudiment} />
              {bestBpm !== null && <Badge label={`${bestBpm} BPM`} icon="trophy" color={colors.good} />}
            </XStack>
          </YStack>
        </XStack>
        <YStack padding={SPACING.sm} borderRadius={RADIUS.sm} backgroundColor={colors.background}>
          <NotationPreview score={score} hasClef={false} hasMeter={false} style={styles.notation} />
        </YStack>
        <Text variant="caption" isMuted style={styles.description}>
          {getRudimentText(id)}
        </Text>
        <GoalTempos rudimentId={id} bestBpm={bestBpm ?? 0} />
      </Card>
    </Touchable>
  );
}

/** The goals that `bestBpm` has reached are ticked. */
function GoalTempos({ rudimentId, bestBpm }: { rudimentId: number; bestBpm: number }): ReactElement {
  const colors = useColors();
  return (
    <XStack flexWrap="wrap" alignItems="center" gap={6}>
      <Text variant="label" isMuted>
        Goal BPM
      </Text>
      {listGoalBpms(rudimentId).map((goalBpm) =>
        bestBpm >= goalBpm ? (
          <Badge key={goalBpm} label={String(goalBpm)} icon="checkmark" color={colors.perfect} />
        ) : (
          <Badge key={goalBpm} label={String(goalBpm)} />
        ),
      )}
    </XStack>
  );
}

/** The hands in order, with grace notes in lower case and accents highlighted. */
function Sticking({ rudiment: { sticking, accents, ornaments } }: { rudiment: Rudiment }): ReactElement {
  const colors = useColors();
  return (
    <Text variant="caption" numberOfLines={1} style={styles.sticking}>
      {sticking.map((hand, index) => {
        const graceText = getOtherHand(hand)
          .toLowerCase()
          .repeat(getGraceCount({ ornament: ornaments[index] }));
        return (
          <Text
            key={index}
            variant="caption"
            weight={accents[index] ? 'heavy' : 'semibold'}
            color={accents[index] ? colors.primary : colors.labelMuted}
          >
            {`${graceText}${hand} `}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  description: { flexGrow: 1 },
  sticking: { flexShrink: 1 },
  notation: { height: 64 },
  number: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
});
