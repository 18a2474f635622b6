import type { ReactElement } from 'react';

import { Stepper } from '@/components/ui/stepper';
import { JAM_BPM_RANGE } from '@/lib/jam/tap-tempo';

import { updateJamOptions, useJamOptionsStore } from '../jam-stores';

export function TempoStepper(): ReactElement {
  const bpm = useJamOptionsStore((options) => options.bpm);
  return (
    <Stepper
      label="tempo"
      value={bpm}
      valueText={`${bpm} BPM`}
      {...JAM_BPM_RANGE}
      onChange={(value) => updateJamOptions({ bpm: value })}
    />
  );
}
