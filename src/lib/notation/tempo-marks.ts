import type { TempoMark } from './layout-types';
import type { TimingFeel } from './timing-feel';
import { isCompoundMeter } from '../score/bars';
import type { Score } from '../score/score';
import { getTempoAtTick } from '../score/tempo-map';

/** A smaller relative change is printed only if it holds, because a live recording drifts in every bar. */
const MIN_SUDDEN_CHANGE = 0.08;
const MIN_STEADY_BAR_COUNT = 4;

/** Returns the metronome mark of each bar, or null where the previous one still applies. */
export function getTempoMarks(score: Score, feel: TimingFeel): (TempoMark | null)[] {
  const tempos = score.bars.map((bar) => Math.round(getTempoAtTick(score, bar.startTick).bpm));
  let printedTempo = 0;
  return tempos.map((tempo, index) => {
    if (tempo === printedTempo) return null;
    const isSteady = tempos.slice(index, index + MIN_STEADY_BAR_COUNT).every((later) => later === tempo);
    if (!isSteady && Math.abs(tempo - printedTempo) < MIN_SUDDEN_CHANGE * printedTempo) return null;
    printedTempo = tempo;
    const isDotted = isCompoundMeter(score.bars[index]);
    const isSwung = index === 0 && feel.subdivision === 'swungSixteenths';
    return { beatsPerMinute: Math.round(isDotted ? tempo / 1.5 : tempo), isDotted, isSwung };
  });
}
