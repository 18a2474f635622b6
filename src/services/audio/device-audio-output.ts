import { AudioContext } from 'react-native-audio-api';

import type { AudioOutput } from './audio-output';
import { readBundledSamples } from './bundled-samples';
import { createAudioOutput } from './create-audio-output';
import { createDeviceAudioSession } from './device-audio-session';

/** The rate of Opus and of nearly all devices. Following a 96 kHz interface would double the cost of every sample. */
const SAMPLE_RATE = 48_000;

export function createDeviceAudioOutput(): AudioOutput {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  return createAudioOutput({
    context,
    session: createDeviceAudioSession(context),
    readBundledSamples,
  });
}
