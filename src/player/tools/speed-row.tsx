import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { Stepper } from '@/components/ui/stepper';
import { formatPercent } from '@/lib/format-text';

import { PERCENT_TEMPO_SCALE, TEMPO_STEP_PERCENT } from './use-speed-trainer';

/** Leaves a narrow phone room for the subtitle. */
export const SPEED_VALUE_WIDTH = 68;

type SpeedRowProps = { subtitle: string; rate: number; onChange: (rate: number) => void };

export function SpeedRow({ subtitle, rate, onChange }: SpeedRowProps): ReactElement {
  const stepper = (
    <Stepper
      label="speed"
      value={Math.round(rate * 100)}
      valueText={formatPercent(rate)}
      valueWidth={SPEED_VALUE_WIDTH}
      minimum={PERCENT_TEMPO_SCALE.minimum}
      maximum={PERCENT_TEMPO_SCALE.maximum}
      step={TEMPO_STEP_PERCENT}
      onChange={(percent) => onChange(percent / 100)}
    />
  );
  return <Row title="Speed" subtitle={subtitle} icon="speedometer" trailing={stepper} />;
}
