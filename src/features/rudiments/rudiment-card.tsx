import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { GridCard } from '@/components/ui/grid-card';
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
      <GridCard style={styles.card}>
        <View style={styles.header}>
          <LinearGradient colors={GRADIENTS[FAMILY_GRADIENTS[family]]} end={{ x: 0.6, y: 0.6 }} style={styles.number}>
            <Text variant="section" weight="heavy" color="#FFFFFF" allowFontScaling={false}>
              {id}
            </Text>
          </LinearGradient>
          <View style={styles.fill}>
            <Text variant="card" numberOfLines={2}>
              {name}
            </Text>
            <View style={styles.subtitle}>
              <Sticking rudiment={rudiment} />
              {bestBpm !== null && <Badge label={`${bestBpm} BPM`} icon="trophy" color={colors.good} />}
            </View>
          </View>
        </View>
        <View style={[styles.staff, { backgroundColor: colors.background }]}>
          <NotationPreview score={score} hasClef={false} hasMeter={false} style={styles.notation} />
        </View>
        <Text variant="caption" isMuted style={styles.description}>
          {getRudimentText(id)}
        </Text>
        <GoalTempos rudimentId={id} bestBpm={bestBpm ?? 0} />
      </GridCard>
    </Touchable>
  );
}

/** The goals that `bestBpm` has reached are ticked. */
function GoalTempos({ rudimentId, bestBpm }: { rudimentId: number; bestBpm: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.goals}>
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
    </View>
  );
}

/** The hands in order, with grace notes in lower case and accents highlighted. */
function Sticking({ rudiment: { sticking, accents, ornaments } }: { rudiment: Rudiment }): ReactElement {
  const colors = useColors();
  return (
    <Text variant="caption" weight="semibold" isMuted numberOfLines={1} style={styles.sticking}>
      {sticking.map((hand, index) => {
        const graceText = getOtherHand(hand)
          .toLowerCase()
          .repeat(getGraceCount({ ornament: ornaments[index] }));
        const strokeText = `${graceText}${hand} `;
        if (!accents[index]) return strokeText;
        return (
          <Text key={index} variant="caption" weight="heavy" color={colors.primary}>
            {strokeText}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  subtitle: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  staff: { padding: SPACING.sm, borderRadius: RADIUS.sm },
  goals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  description: { flexGrow: 1 },
  sticking: { flexShrink: 1 },
  notation: { height: 64 },
  number: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
});
