import type { ThemeColors } from '@/constants/colors';
import type { Period, TrendRange } from '@/lib/progress/trends';

/** The vertical axis runs from 0 to `axisMaxMs`. Each period gets an equal share of the width. */
export type ChartData = { periods: readonly Period[]; axisMaxMs: number; colors: ThemeColors };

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
