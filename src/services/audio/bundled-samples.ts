import { Asset } from 'expo-asset';

import type { SampleSetName } from '@/lib/audio/sample-sets';
import acousticGuitar from '@assets/sounds/acoustic-guitar.flac';
import bass from '@assets/sounds/bass.flac';
import brass from '@assets/sounds/brass.flac';
import china from '@assets/sounds/china.flac';
import cleanGuitar from '@assets/sounds/clean-guitar.flac';
import crash from '@assets/sounds/crash.flac';
import distortionGuitar from '@assets/sounds/distortion-guitar.flac';
import electricPiano from '@assets/sounds/electric-piano.flac';
import flute from '@assets/sounds/flute.flac';
import hihatClosed from '@assets/sounds/hihat-closed.flac';
import hihatOpen from '@assets/sounds/hihat-open.flac';
import hihatPedal from '@assets/sounds/hihat-pedal.flac';
import kick from '@assets/sounds/kick.flac';
import organ from '@assets/sounds/organ.flac';
import percussion from '@assets/sounds/percussion.flac';
import piano from '@assets/sounds/piano.flac';
import rideBell from '@assets/sounds/ride-bell.flac';
import ride from '@assets/sounds/ride.flac';
import saxophone from '@assets/sounds/saxophone.flac';
import secondCrash from '@assets/sounds/second-crash.flac';
import sideStick from '@assets/sounds/side-stick.flac';
import snare from '@assets/sounds/snare.flac';
import splash from '@assets/sounds/splash.flac';
import strings from '@assets/sounds/strings.flac';
import synthLead from '@assets/sounds/synth-lead.flac';
import tom1 from '@assets/sounds/tom1.flac';
import tom2 from '@assets/sounds/tom2.flac';
import tom3 from '@assets/sounds/tom3.flac';

const SAMPLE_MODULE_IDS: Record<SampleSetName, number> = {
  kick,
  snare,
  sideStick,
  hihatClosed,
  hihatOpen,
  hihatPedal,
  tom1,
  tom2,
  tom3,
  crash,
  secondCrash,
  china,
  splash,
  ride,
  rideBell,
  piano,
  electricPiano,
  organ,
  acousticGuitar,
  cleanGuitar,
  distortionGuitar,
  bass,
  strings,
  brass,
  saxophone,
  flute,
  synthLead,
  percussion,
};

export async function readBundledSamples(name: SampleSetName): Promise<Uint8Array> {
  // In a release build `localUri` is a file:// URI, which Expo's `fetch` reads on both platforms without a network.
  const asset = await Asset.fromModule(SAMPLE_MODULE_IDS[name]).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  return new Uint8Array(await response.arrayBuffer());
}
