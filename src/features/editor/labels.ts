import type { Grid, GrooveMeter, GrooveRow, NoteMarks } from '@/lib/groove/groove';
import { LANE_LABELS } from '@/lib/score/lanes';

export type Mark = NonNullable<NoteMarks[keyof NoteMarks]>;

export const ROW_LABELS: Record<GrooveRow, string> = { ...LANE_LABELS, pedal: 'Pedal' };

export const GRID_LABELS: Record<Grid, string> = {
  eighths: '8ths',
  triplets: 'Triplets',
  sixteenths: '16ths',
  sextuplets: 'Sextuplets',
  thirtySeconds: '32nds',
};

export const MARK_LABELS: Record<Mark, string> = {
  accent: 'Accent',
  ghost: 'Ghost',
  flam: 'Flam',
  drag: 'Drag',
  buzz: 'Buzz',
  open: 'Open',
  bell: 'Bell',
  sideStick: 'Side stick',
  secondCrash: 'Crash 2',
  china: 'China',
  splash: 'Splash',
  R: 'Right hand',
  L: 'Left hand',
};

export function formatMeter({ numerator, denominator }: GrooveMeter): string {
  return `${numerator}/${denominator}`;
}

export function formatTitle(title: string): string {
  return title.trim() || 'New groove';
}
