import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/ui/card';
import { analyzeTiming, type TimingGrouping } from '@/lib/practice/timing-analysis';
import type { TakePass } from '@/lib/takes/take-pass';
import { TimingPlot } from '@/player/results/timing-plot';

/** Plots the errors of one pass. It renders nothing for a pass without hits. */
export function PassTimingCard({ pass, grouping }: { pass: TakePass; grouping: TimingGrouping }): ReactElement | null {
  const analysis = useMemo(() => analyzeTiming(pass.judgements, grouping), [pass, grouping]);
  if (!analysis) return null;
  return (
    <Card>
      <TimingPlot groups={analysis.groups} />
    </Card>
  );
}
