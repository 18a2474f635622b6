import { YStack } from '@tamagui/stacks';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo, useState } from 'react';

import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { mergeSummaries } from '@/lib/progress/history';
import {
  getSpreadChangeMs,
  hasReliableSpread,
  listTrendPeriods,
  type Period,
  type TrendRange,
} from '@/lib/progress/trends';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { useTodayKey } from '@/stores/progress/today-store';

import { ChartCard } from './chart-card';
import { getPracticeAxisMaxMs, PracticeBars } from './practice-bars';
import { RANGE_FORMATS } from './range-formats';
import { getSpreadAxisMaxMs, SpreadLine } from './spread-line';
import { ColumnPair } from '../column-pair';
import { formatPracticeTime } from '../format-progress';

const RANGE_OPTIONS: SegmentOption<TrendRange>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function TrendsSection(): ReactElement {
  const [range, setRange] = useState<TrendRange>('week');
  const days = useHistoryStore((history) => history.days);
  const todayKey = useTodayKey();
  const periods = useMemo(() => listTrendPeriods(days, todayKey, range), [days, todayKey, range]);
  return (
    <YStack gap={SPACING.md}>
      <SectionTitle title="Trends">
        <SegmentedControl label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      </SectionTitle>
      <ColumnPair>
        <PracticeTimeChart periods={periods} range={range} />
        <TimingSpreadChart periods={periods} range={range} />
      </ColumnPair>
    </YStack>
  );
}

type ChartProps = { periods: readonly Period[]; range: TrendRange };

function describePeriods(
  periods: readonly Period[],
  range: TrendRange,
  formatPeriod: (period: Period) => string,
): string {
  const { spokenPattern } = RANGE_FORMATS[range];
  return periods.map((period) => `${format(period.startDate, spokenPattern)}: ${formatPeriod(period)}`).join(', ');
}

function PracticeTimeChart({ periods, range }: ChartProps): ReactElement {
  const activePeriods = periods.filter(({ practiceMs }) => practiceMs > 0);
  return (
    <ChartCard
      title="Practice time"
      caption={`Played ${activePeriods.length} of ${periods.length} ${range === 'year' ? 'months' : 'days'}`}
      summary={formatPracticeTime(mergeSummaries(periods).practiceMs)}
      description={describePeriods(activePeriods, range, ({ practiceMs }) => formatPracticeTime(practiceMs))}
      range={range}
      periods={periods}
      axisMaxMs={getPracticeAxisMaxMs(periods)}
      formatValue={formatPracticeTime}
    >
      <PracticeBars periods={periods} />
    </ChartCard>
  );
}

function formatSpread(spreadMs: number): string {
  return `${Math.round(spreadMs)} ms`;
}

function describeSpreadChange(measuredPeriods: readonly Period[]): string {
  if (measuredPeriods.length === 0) return 'Play along in time to measure it';
  const changeMs = Math.round(getSpreadChangeMs(measuredPeriods));
  if (changeMs === 0) return 'Lower is steadier';
  return `Lower is steadier · ${changeMs < 0 ? 'down' : 'up'} ${formatSpread(Math.abs(changeMs))}`;
}

function TimingSpreadChart({ periods, range }: ChartProps): ReactElement {
  const measuredPeriods = periods.filter(hasReliableSpread);
  return (
    <ChartCard
      title="Timing spread"
      caption={describeSpreadChange(measuredPeriods)}
      summary={measuredPeriods.length > 0 ? formatSpread(mergeSummaries(measuredPeriods).spreadMs) : '–'}
      description={describePeriods(measuredPeriods, range, ({ spreadMs }) => formatSpread(spreadMs))}
      range={range}
      periods={periods}
      axisMaxMs={getSpreadAxisMaxMs(periods)}
      formatValue={formatSpread}
    >
      {measuredPeriods.length > 0 && <SpreadLine periods={periods} />}
    </ChartCard>
  );
}
