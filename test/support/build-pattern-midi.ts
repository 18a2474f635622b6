import { buildPatternScore, type Pattern } from '@/lib/score/pattern';

import { buildScoreMidi } from '../../src/lib/formats/midi/build-score-midi';

/** Returns the bytes of a .mid file that plays `pattern`. */
export function buildPatternMidi(pattern: Pattern): Uint8Array {
  return buildScoreMidi(buildPatternScore(pattern));
}
