import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getBeatBpm } from '@/lib/score/bars';

import { PERCENT_TEMPO_SCALE, TEMPO_STEP_PERCENT, type TempoScale } from './use-speed-trainer';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

type TempoControlProps = { session: PracticeSession; scale?: TempoScale };

export function TempoControl({ session, scale = PERCENT_TEMPO_SCALE }: TempoControlProps): ReactElement {
  const { score } = session;
  const rate = useSessionState(session, (state) => state.rate);
  const writtenBpm = useSessionState(session, (state) => getBeatBpm(score, score.bars[state.barIndex]));
  const { unit, writtenTempo, minimum, maximum } = scale;
  const tempo = Math.round(rate * writtenTempo);
  return (
    <XStack flex={1} alignItems="center" gap={SPACING.sm}>
      <YStack minWidth={58}>
        <Text variant="card" isNumeric>{`${tempo} ${unit}`}</Text>
        {unit === '%' && (
          <Text variant="label" weight="medium" isMuted isNumeric>{`${Math.round(writtenBpm * rate)} BPM`}</Text>
        )}
      </YStack>
      <Slider
        label="Tempo"
        value={tempo}
        minimum={minimum}
        maximum={maximum}
        step={TEMPO_STEP_PERCENT}
        onChange={(value) => session.setRate(value / writtenTempo)}
        style={{ flex: 1 }}
      />
    </XStack>
  );
}
