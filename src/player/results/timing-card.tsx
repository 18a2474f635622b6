import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { RunTiming } from '@/lib/practice/drift';
import { MIN_HIT_COUNT } from '@/lib/practice/timing-analysis';
import { describeDrift, describeFinding, formatBias, type TimingText } from '@/lib/practice/timing-text';

import { ResultCard } from './result-card';
import { TimingPlot } from './timing-plot';

function getCaption({ overall, hasSharedBias }: RunTiming, texts: readonly TimingText[]): string {
  if (overall.errorsMs.length < MIN_HIT_COUNT) return 'Hit a few more notes to see a pattern.';
  if (hasSharedBias) return 'If it felt on time, your latency needs calibrating.';
  const lead = texts.at(0)?.advice ?? `On average ${formatBias(overall.biasMs)}.`;
  return `${lead} Overall spread ±${Math.round(overall.spreadMs)}\u00A0ms.`;
}

export function TimingCard({ analysis }: { analysis: RunTiming }): ReactElement {
  const { finding, drift, groups, hasSharedBias } = analysis;
  const texts = [finding && describeFinding(finding), drift && describeDrift(drift)].filter((text) => text !== null);
  return (
    <ResultCard
      title={texts.map(({ sentence }) => sentence).join('. ') || 'Your timing'}
      caption={getCaption(analysis, texts)}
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
