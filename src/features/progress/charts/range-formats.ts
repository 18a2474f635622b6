import type { TrendRange } from '@/lib/progress/trends';

type RangeFormat = {
  title: string;
  /** date-fns patterns for the axis and for screen readers. */
  axisPattern: string;
  spokenPattern: string;
  /** The number of periods per axis label. */
  labelInterval: number;
};

export const RANGE_FORMATS: Record<TrendRange, RangeFormat> = {
  week: { title: 'Last 7 days', axisPattern: 'EEE', spokenPattern: 'EEEE', labelInterval: 1 },
  month: { title: 'Last 30 days', axisPattern: 'd MMM', spokenPattern: 'd MMMM', labelInterval: 6 },
  year: { title: 'Last 12 months', axisPattern: 'MMMMM', spokenPattern: 'MMMM', labelInterval: 1 },
};
