import type { TempoMark } from './layout-types';
import type { Subdivision, TimingFeel } from './timing-feel';
import { isCompoundMeter } from '../score/bars';
import type { Bar, Swing, TempoMap } from '../score/score';
import { getTempoAtTick } from '../score/tempo-map';

/** A smaller relative change is printed only if it holds, because a live recording drifts in every bar. */
const MIN_SUDDEN_CHANGE = 0.08;
const MIN_STEADY_BAR_COUNT = 4;

const SWING_TEXTS: Record<Subdivision, string> = {
  straight: 'Straight',
  swungEighths: 'Swing 8ths',
  swungSixteenths: 'Swing 16ths',
};

/** Returns the metronome mark of each of `bars`, or null where the previous one still applies. */
export function getTempoMarks(tempoMap: TempoMap, bars: readonly Bar[]): (TempoMark | null)[] {
  const tempos = bars.map((bar) => {
    const { bpm, writtenBpm = bpm } = getTempoAtTick(tempoMap, bar.startTick);
    return Math.round(writtenBpm);
  });
  let printedTempo = 0;
  return tempos.map((tempo, index) => {
    if (tempo === printedTempo) return null;
    const isSteady = tempos.slice(index, index + MIN_STEADY_BAR_COUNT).every((later) => later === tempo);
    if (!isSteady && Math.abs(tempo - printedTempo) < MIN_SUDDEN_CHANGE * printedTempo) return null;
    printedTempo = tempo;
    const isDotted = isCompoundMeter(bars[index]);
    return { beatsPerMinute: Math.round(isDotted ? tempo / 1.5 : tempo), isDotted };
  });
}

/** Returns the swing mark of each of `bars`, or an empty string where the previous one still applies. */
export function getSwingTexts({ ticksPerQuarter }: TempoMap, bars: readonly Bar[], feel: TimingFeel): string[] {
  const texts = bars.map(({ written }) =>
    written?.swing ? formatSwing(written.swing, ticksPerQuarter) : SWING_TEXTS[feel.subdivision],
  );
  return texts.map((text, index) => (text === (texts[index - 1] ?? SWING_TEXTS.straight) ? '' : text));
}

function formatSwing({ unitTicks, firstFraction }: Swing, ticksPerQuarter: number): string {
  const unit = 2 * unitTicks < ticksPerQuarter ? '16ths' : '8ths';
  if (firstFraction < 1 / 2) return `Scottish ${unit}`;
  return `${firstFraction < 3 / 4 ? 'Swing' : 'Dotted'} ${unit}`;
}
