import { type DynamicsAnalysis, type Technique, TECHNIQUES } from './dynamics';
import type { StrokeBalance } from './stroke-balance';

/** A technique is mastered from this share of its notes. */
const MIN_MASTERED_RATIO = 0.8;
/** Accents stand out from this multiple of the taps' velocity. */
const MIN_CLEAR_ACCENT_RATIO = 1.2;

export type DynamicsRemark = { label: string; text: string; advice: string; isMastered: boolean };

const TECHNIQUE_TEXTS: Record<Technique, { label: string; verb: string; advice: string }> = {
  accent: { label: 'Accents', verb: 'Accented', advice: 'Start accents from higher up, and keep the other notes low.' },
  ghost: { label: 'Ghost notes', verb: 'Ghosted', advice: 'Play ghost notes from just above the drum.' },
  openHihat: { label: 'Open hi-hat', verb: 'Opened', advice: 'Lift your foot just before each note with a circle.' },
  sideStick: { label: 'Side stick', verb: 'Clicked', advice: 'Lay the stick across the snare and click the rim.' },
  bell: { label: 'Bell', verb: 'Rang', advice: 'Aim for the raised centre of the ride.' },
};

export function describeDynamics(analysis: DynamicsAnalysis): DynamicsRemark[] {
  return TECHNIQUES.filter((technique) => analysis[technique].isMeasured).map((technique) => {
    const { expectedCount, playedCount } = analysis[technique];
    const { label, verb, advice } = TECHNIQUE_TEXTS[technique];
    const isMastered = playedCount >= MIN_MASTERED_RATIO * expectedCount;
    return { label, text: `${verb} ${playedCount} of ${expectedCount}`, advice, isMastered };
  });
}

export function describeStrokeBalance({ accentRatio, handStrength }: StrokeBalance): DynamicsRemark[] {
  const remarks: DynamicsRemark[] = [];
  if (accentRatio !== null) {
    const percent = Math.round(100 * (accentRatio - 1));
    remarks.push({
      label: 'Contrast',
      text: percent > 0 ? `Accents ${percent} % above taps` : 'Accents no louder than taps',
      advice: TECHNIQUE_TEXTS.accent.advice,
      isMastered: accentRatio >= MIN_CLEAR_ACCENT_RATIO,
    });
  }
  if (handStrength) {
    const text =
      handStrength.kind === 'even'
        ? 'Equally strong'
        : `${handStrength.softerHand === 'L' ? 'Left' : 'Right'} ${Math.round(100 * handStrength.differenceRatio)} % softer`;
    const advice = 'Lift both sticks to the same height.';
    remarks.push({ label: 'Hands', text, advice, isMastered: handStrength.kind === 'even' });
  }
  return remarks;
}
