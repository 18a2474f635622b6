import { AudioContext, OfflineAudioContext } from 'react-native-audio-api';

import { MAX_RECORDING_BYTE_COUNT } from './audio-host';
import type { AudioOutput } from './audio-output';
import { readBundledSamples } from './bundled-samples';
import { createAudioOutput } from './create-audio-output';
import { createDeviceAudioSession } from './device-audio-session';

/** The rate of Opus and of nearly all devices. Following a 96 kHz interface would double the PCM in memory. */
const SAMPLE_RATE = 48_000;

export function createDeviceAudioOutput(): AudioOutput {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  return createAudioOutput({
    context,
    session: createDeviceAudioSession(context),
    maxRecordingByteCount: MAX_RECORDING_BYTE_COUNT,
    createOfflineContext: (length) => new OfflineAudioContext({ numberOfChannels: 2, length, sampleRate: SAMPLE_RATE }),
    readBundledSamples,
  });
}
