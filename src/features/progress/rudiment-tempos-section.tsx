import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import {
  BEST_TEMPO_MIN_HITS,
  BEST_TEMPO_MIN_ON_TIME_PCT,
  listRudimentTempos,
  type RudimentTempo,
} from '@/lib/progress/rudiment-progress';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';
import { useRudimentProgressStore } from '@/stores/progress/progress-stores';

import { ExpandableSection } from './expandable-section';

/** The top of the rudiment player's tempo range. */
const FULL_BAR_BPM = 240;

export function RudimentTemposSection(): ReactElement {
  const tempos = listRudimentTempos(useRudimentProgressStore());
  return (
    <ExpandableSection title="Rudiment tempos" subtitle="Your fastest, played in time" items={tempos}>
      {(visibleTempos) => (
        <RowGroup>
          {visibleTempos.length === 0 && <EmptyTemposRow />}
          {visibleTempos.map((tempo) => (
            <TempoRow key={tempo.rudimentId} tempo={tempo} />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

function TempoRow({ tempo: { rudimentId, bestBpm, bestCleanBpm } }: { tempo: RudimentTempo }): ReactElement {
  const colors = useColors();
  const name = RUDIMENTS.find(({ id }) => id === rudimentId)?.name ?? `Rudiment ${rudimentId}`;
  const labelParts = [name, bestBpm && `best ${bestBpm} BPM`, bestCleanBpm && `speed trainer ${bestCleanBpm} BPM`];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/play/rudiment/${rudimentId}`)}
      style={styles.row}
    >
      <XStack minHeight={24} alignItems="center" gap={SPACING.sm}>
        <Text weight="semibold" style={styles.name}>
          {name}
        </Text>
        {bestCleanBpm !== null && <Badge label={`Trainer ${bestCleanBpm}`} color={colors.perfect} />}
        {bestBpm !== null && <Text weight="bold" isNumeric>{`${bestBpm} BPM`}</Text>}
      </XStack>
      <ProgressBar label={`${name} tempo`} progress={(bestBpm ?? bestCleanBpm ?? 0) / FULL_BAR_BPM} />
    </Touchable>
  );
}

function EmptyTemposRow(): ReactElement {
  return (
    <Row
      icon="speedometer"
      title="Set your first best tempo"
      subtitle={`Play ${BEST_TEMPO_MIN_HITS} strokes, ${BEST_TEMPO_MIN_ON_TIME_PCT}\u00A0% on time.`}
      onPress={() => router.navigate('/rudiments')}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, justifyContent: 'center', gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { flex: 1 },
});
