/** Renders the bundled samples to assets/sounds. Needs Debian's fluidsynth, fluid-soundfont-gm and sox. */
import { BUNDLED_DRUM_KIT } from './sounds/sample-sources';
import { writeSampleSets } from './sounds/write-sample-sets';

writeSampleSets({
  outputDirectory: 'assets/sounds',
  drumKit: BUNDLED_DRUM_KIT,
  hasStereoDrums: false,
  instrumentSampleRate: 24_000,
  decaySeconds: 2.5,
});
