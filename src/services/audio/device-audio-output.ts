import { AudioContext } from 'react-native-audio-api';

import type { AudioOutput } from './audio-output';
import { readBundledSamples } from './bundled-samples';
import { createAudioOutput } from './create-audio-output';
import { createDeviceAudioSession } from './device-audio-session';
import { createLazyAudioOutput } from './lazy-audio-output';

/** The rate of Opus and of nearly all devices. Following a 96 kHz interface would double the cost of every sample. */
const SAMPLE_RATE = 48_000;

function openDeviceOutput(): AudioOutput {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  return createAudioOutput({
    context,
    session: createDeviceAudioSession(context),
    readBundledSamples,
  });
}

/** A context starts a JavaScript runtime and an audio thread, so start-up creates none. */
export function createDeviceAudioOutput(): AudioOutput {
  return createLazyAudioOutput(openDeviceOutput);
}
