import { useEffect, useState } from 'react';

import { LEVEL_DURATION_MS, readWaveformChunks } from '@/lib/audio/analyse-recording';
import { yieldToEventLoop } from '@/lib/event-loop';
import type { Recording } from '@/services/audio/audio-output';

const PUBLISH_INTERVAL_MS = 500;
/** Keeps the noise of a silent opening from filling the view. */
const MIN_FULL_SCALE = 0.02;

/** `levels` has one entry per `LEVEL_DURATION_MS`; those that are not read yet are 0. */
export type Waveform = { levels: Float32Array; fullScale: number };

/** Calls `onProgress` with what has been read so far, at intervals and at the end, until `signal` aborts. */
async function readWaveform(
  recording: Recording,
  signal: AbortSignal,
  onProgress: (waveform: Waveform) => void,
): Promise<void> {
  const levels = new Float32Array(Math.ceil(recording.durationMs / LEVEL_DURATION_MS));
  let levelCount = 0;
  let fullScale = MIN_FULL_SCALE;
  let publishTimeMs = -Infinity;
  for await (const chunk of readWaveformChunks(recording.createReader())) {
    if (signal.aborted) return;
    levels.set(chunk, levelCount);
    levelCount += chunk.length;
    fullScale = Math.max(fullScale, ...chunk);
    if (performance.now() - publishTimeMs >= PUBLISH_INTERVAL_MS) {
      publishTimeMs = performance.now();
      onProgress({ levels: levels.slice(), fullScale });
    }
    await yieldToEventLoop();
  }
  if (!signal.aborted) onProgress({ levels, fullScale });
}

/** Reads the waveform of `recording` from its start, and returns what has been read so far. */
export function useWaveform(recording: Recording): Waveform {
  const [waveform, setWaveform] = useState<Waveform>({ levels: new Float32Array(0), fullScale: MIN_FULL_SCALE });
  useEffect(() => {
    const controller = new AbortController();
    void readWaveform(recording, controller.signal, setWaveform);
    return () => controller.abort();
  }, [recording]);
  return waveform;
}
