import type { MeasureMarks } from './measure-marks';
import { getMeterTicks } from '../../score/bars';
import type { Meter, Swing } from '../../score/score';
import { assertValidMeter, type Automation, type MasterBar, TICKS_PER_QUARTER } from '../written/written-score';

/** Rounded durations miss the length of a bar by less than this. */
const ROUNDING_TOLERANCE_TICKS = TICKS_PER_QUARTER / 16;
const JUMPS = ['DaCapo', 'DaSegno'];
const EXITS = ['AlCoda', 'AlFine'];

/** Carries meters, swing and numbers forward and gives each measure its length. */
export function buildMasterBars(measures: readonly MeasureMarks[]): { masterBars: MasterBar[]; tempos: Automation[] } {
  const defaultExit = findDefaultExit(measures);
  const tempos: Automation[] = [];
  let meter: Meter = { numerator: 4, denominator: 4 };
  let swing: Swing | undefined;
  let number = 0;
  const masterBars = measures.map((measure, index): MasterBar => {
    meter = measure.meter ?? meter;
    if (measure.swing !== undefined) swing = measure.swing ?? undefined;
    number = measure.number ?? (measure.isImplicit ? number : number + 1);
    const length = getBarLength(measures, index, meter);
    for (const [offsetTicks, value] of measure.bpmByOffsetTicks) {
      tempos.push({ barPosition: index + Math.min(1, offsetTicks / length.durationTicks), value });
    }
    const { isRepeatStart, passCount, endingMask, endsWithDoubleBar, section } = measure;
    const directions = getDirections(measure.directions, defaultExit);
    return { ...length, number, isRepeatStart, passCount, endingMask, endsWithDoubleBar, section, swing, directions };
  });
  return { masterBars, tempos };
}

function getBarLength(
  measures: readonly MeasureMarks[],
  index: number,
  meter: Meter,
): Meter & { durationTicks: number } {
  const { contentTicks, soundingTicks } = measures[index];
  const meterTicks = getMeterTicks(meter, TICKS_PER_QUARTER);
  if (soundingTicks > meterTicks + ROUNDING_TOLERANCE_TICKS) {
    const durationTicks = Math.round(soundingTicks);
    const extendedMeter = { ...meter, numerator: Math.ceil((durationTicks * meter.numerator) / meterTicks) };
    assertValidMeter(extendedMeter);
    return { ...extendedMeter, durationTicks };
  }
  const isShort = contentTicks >= ROUNDING_TOLERANCE_TICKS && contentTicks < meterTicks - ROUNDING_TOLERANCE_TICKS;
  return { ...meter, durationTicks: isShort && canBeShort(measures, index) ? Math.round(contentTicks) : meterTicks };
}

/** A pickup, and either half of a bar that a repeat sign splits, is short. Any other bar only lacks its last rests. */
function canBeShort(measures: readonly MeasureMarks[], index: number): boolean {
  const { isImplicit, isRepeatStart, passCount } = measures[index];
  const next = measures.at(index + 1);
  if (isImplicit || passCount > 0) return true;
  if (!next) return false;
  return index === 0 || isRepeatStart || measures[index - 1].passCount > 0 || next.isImplicit || next.isRepeatStart;
}

/** `sound` does not say where a jump ends, so one without words ends at the exit that the piece has. */
function findDefaultExit(measures: readonly MeasureMarks[]): string {
  const hasDirection = (name: string): boolean => measures.some(({ directions }) => directions.has(name));
  if (hasDirection('DaCoda')) return 'AlCoda';
  return hasDirection('Fine') ? 'AlFine' : '';
}

function getDirections(names: ReadonlySet<string>, defaultExit: string): string[] {
  const exit = EXITS.find((name) => names.has(name)) ?? defaultExit;
  return [...names]
    .filter((name) => !EXITS.includes(name) && !(name === 'Coda' && names.has('DaCoda')))
    .map((name) => (JUMPS.includes(name) ? name + exit : name));
}
