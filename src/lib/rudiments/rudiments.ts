import { type RudimentFamily, RUDIMENT_PATTERNS } from './rudiment-patterns';
import type { Hand, Ornament } from '../score/score';

const ORNAMENT_PREFIXES: Partial<Record<string, Ornament>> = { f: 'flam', d: 'drag', z: 'buzz' };

export type Rudiment = {
  id: number;
  name: string;
  family: RudimentFamily;
  /** Steps per quarter note. */
  subdivision: number;
  /** Steps per cycle, rests included. */
  stepCount: number;
  /** This and the following lists have one entry per main stroke. */
  sticking: Hand[];
  accents: boolean[];
  ornaments: (Ornament | undefined)[];
  stepIndices: number[];
};

export const RUDIMENTS: readonly Rudiment[] = RUDIMENT_PATTERNS.map(([name, family, subdivision, pattern], index) => {
  const steps = pattern.split(' ');
  const strokes = steps.filter((step) => step !== '-');
  return {
    id: index + 1,
    name,
    family,
    subdivision,
    stepCount: steps.length,
    sticking: strokes.map((stroke) => (stroke.includes('R') ? 'R' : 'L')),
    accents: strokes.map((stroke) => stroke.endsWith('>')),
    ornaments: strokes.map((stroke) => ORNAMENT_PREFIXES[stroke[0]]),
    stepIndices: steps.flatMap((step, stepIndex) => (step === '-' ? [] : [stepIndex])),
  };
});
