import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';

import type { FakeMidiInput } from './fake-midi-input';
import { replayActiveSession } from './replay-active-session';

function parseMilliseconds(text: string): number {
  return Number.isFinite(Number(text)) ? Number(text) : 0;
}

export function ReplayControls({ midiInput }: { midiInput: FakeMidiInput }): ReactElement {
  const [isReplaying, setIsReplaying] = useState(false);
  const [offsetText, setOffsetText] = useState('');
  const [jitterText, setJitterText] = useState('');
  const [offsetLane, setOffsetLane] = useState<LaneId>();
  const offsetMs = parseMilliseconds(offsetText);
  const jitterMs = parseMilliseconds(jitterText);
  useEffect(
    () => (isReplaying ? replayActiveSession(midiInput, { offsetMs, offsetLane, jitterMs }) : undefined),
    [midiInput, isReplaying, offsetMs, offsetLane, jitterMs],
  );

  function changeReplay(isEnabled: boolean): void {
    if (isEnabled && midiInput.store.getState().devices.length === 0) midiInput.plugDevice();
    setIsReplaying(isEnabled);
  }

  return (
    <RowGroup title="Replay" footer="The offset is raw: with a calibrated latency of 40 ms, 40 is on time.">
      <SwitchRow
        title="Replay notes"
        subtitle="The kit plays along with the running player."
        value={isReplaying}
        onChange={changeReplay}
      />
      <YStack gap={SPACING.sm} padding={SPACING.md}>
        <TextField label="Replay offset (ms)" icon="time-outline" value={offsetText} onChangeText={setOffsetText} />
        <TextField label="Replay jitter (ms)" icon="pulse" value={jitterText} onChangeText={setJitterText} />
        <Text variant="caption" isMuted>
          Offset only one lane
        </Text>
        <XStack flexWrap="wrap" gap={SPACING.xs}>
          {LANE_IDS.map((lane) => (
            <Chip
              key={lane}
              label={lane}
              accessibilityLabel={`Offset only ${lane}`}
              isSelected={lane === offsetLane}
              onPress={() => setOffsetLane(lane === offsetLane ? undefined : lane)}
            />
          ))}
        </XStack>
      </YStack>
    </RowGroup>
  );
}
