import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MIN_HIT_COUNT, type TimingAnalysis } from '@/lib/practice/timing-analysis';
import { describeFinding, formatBias } from '@/lib/practice/timing-text';

import { ResultCard } from './result-card';
import { TimingPlot } from './timing-plot';

function getCaption({ overall, finding, hasSharedBias }: TimingAnalysis): string {
  if (overall.errorsMs.length < MIN_HIT_COUNT) return 'Hit a few more notes to see a pattern.';
  if (hasSharedBias) return 'If it felt on time, your latency needs calibrating.';
  const lead = finding ? describeFinding(finding).advice : `On average ${formatBias(overall.biasMs)}.`;
  return `${lead} Overall spread ±${Math.round(overall.spreadMs)} ms.`;
}

export function TimingCard({ analysis }: { analysis: TimingAnalysis }): ReactElement {
  const { finding, groups, hasSharedBias } = analysis;
  return (
    <ResultCard
      title={finding ? describeFinding(finding).sentence : 'Your timing'}
      caption={getCaption(analysis)}
      action={
        hasSharedBias && (
          <Button
            label="Calibrate"
            icon="timer"
            variant="secondary"
            onPress={() => router.navigate('/play/calibration')}
          />
        )
      }
    >
      <TimingPlot groups={groups} />
    </ResultCard>
  );
}
