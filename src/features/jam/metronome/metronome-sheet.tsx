import { YStack } from '@tamagui/stacks';
import { type ReactElement, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Slider } from '@/components/ui/slider';
import { SPACING } from '@/constants/layout';
import { appendTap, getTappedBpm, JAM_BPM_RANGE } from '@/lib/jam/tap-tempo';
import { MetronomeOptionRows } from '@/player/tools/metronome-option-rows';

import { updateJamOptions, useJamOptionsStore } from '../jam-stores';
import { TempoStepper } from './tempo-stepper';

export function MetronomeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const bpm = useJamOptionsStore((options) => options.bpm);
  const tapTimesRef = useRef<number[]>([]);

  function handleTap(): void {
    tapTimesRef.current = appendTap(tapTimesRef.current, performance.now());
    const tappedBpm = getTappedBpm(tapTimesRef.current);
    if (tappedBpm !== null) updateJamOptions({ bpm: tappedBpm });
  }

  return (
    <Sheet isOpen onClose={onClose} title="Tempo and click">
      <RowGroup>
        <YStack paddingVertical={SPACING.xs}>
          <Row title="Tempo" trailing={<TempoStepper />} />
          <Slider
            label="Tempo"
            value={bpm}
            {...JAM_BPM_RANGE}
            onChange={(value) => updateJamOptions({ bpm: value })}
            style={{ marginHorizontal: SPACING.lg }}
          />
        </YStack>
      </RowGroup>
      <Button label="Tap tempo" icon="finger-print" variant="secondary" onPress={handleTap} />
      <MetronomeOptionRows />
    </Sheet>
  );
}
