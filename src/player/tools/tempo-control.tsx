import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getBeatBpm } from '@/lib/score/bars';

import { PERCENT_TEMPO_SCALE, TEMPO_STEP_PERCENT } from './use-speed-trainer';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

export function TempoControl({ session }: { session: PracticeSession }): ReactElement {
  const { score } = session;
  const rate = useSessionState(session, (state) => state.rate);
  const writtenBpm = useSessionState(session, (state) => getBeatBpm(score, score.bars[state.barIndex]));
  const percent = Math.round(rate * 100);
  const { minimum, maximum } = PERCENT_TEMPO_SCALE;
  return (
    <XStack flex={1} alignItems="center" gap={SPACING.sm}>
      <YStack minWidth={58}>
        <Text variant="card" isNumeric>{`${percent} %`}</Text>
        <Text variant="label" weight="medium" isMuted isNumeric>{`${Math.round(writtenBpm * rate)} BPM`}</Text>
      </YStack>
      <Slider
        label="Tempo"
        value={percent}
        minimum={minimum}
        maximum={maximum}
        step={TEMPO_STEP_PERCENT}
        onChange={(value) => session.setRate(value / 100)}
        style={{ flex: 1 }}
      />
    </XStack>
  );
}
