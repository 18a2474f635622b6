import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useFrameWorklet } from '@/hooks/use-frame-worklet';
import { useServices } from '@/hooks/use-services';
import { getSpanPositionMs, type RecordingSpan } from '@/lib/audio/recording-span';
import type { RecordingBeat } from '@/lib/audio/sync-points';
import { AudioClock } from '@/lib/engine/audio-clock';
import type { InputTime } from '@/lib/engine/lane-hit';
import { START_DELAY_MS } from '@/lib/engine/practice-engine';
import { prepareAudio } from '@/player/session/prepare-audio';
import { useSuspension } from '@/player/session/use-suspension';
import type { Recording } from '@/services/audio/audio-output';
import { useSettingsStore } from '@/stores/settings-store';

const UPDATE_INTERVAL_MS = 25;
const CLICK_LOOKAHEAD_MS = 300;

export type RecordingPlayback = {
  isPlaying: boolean;
  /** The position that is heard. */
  positionMs: SharedValue<number>;
  startPlayback: () => void;
  pausePlayback: () => void;
  /** Also pauses. */
  seekToTime: (positionMs: number) => void;
  /** Returns the position that the user heard at an input, or null while nothing plays. */
  getInputPositionMs: (input: InputTime) => number | null;
};

type Playback = { span: RecordingSpan; clock: AudioClock; clickedUntilMs: number };

/** Plays `recording` outside the engine, with a click on each of `beats`. */
export function useRecordingPlayback(
  recording: Recording,
  beats: readonly RecordingBeat[],
  onPause: (positionMs: number) => void,
): RecordingPlayback {
  const { audioOutput } = useServices();
  const [isPlaying, setIsPlaying] = useState(false);
  const playback = useRef<Playback | null>(null);
  const positionMs = useSharedValue(0);
  /** The heard position minus the frame timestamp, while playing. */
  const frameOffsetMs = useSharedValue<number | null>(null);

  function pausePlayback(): void {
    setIsPlaying(false);
    if (playback.current) onPause(positionMs.get());
  }

  function seekToTime(timeMs: number): void {
    playback.current = null;
    frameOffsetMs.set(null);
    setIsPlaying(false);
    positionMs.set(timeMs);
  }

  const updatePlayback = useEffectEvent(() => {
    if (!playback.current) return;
    const { span, clock, clickedUntilMs } = playback.current;
    const nowMs = audioOutput.getCurrentTimeMs();
    clock.addSample(nowMs, performance.now());
    const originMs = span.timeMs - span.positionMs;
    frameOffsetMs.set(clock.offsetMs - originMs - useSettingsStore.getState().latencyMs);
    const fromMs = Math.max(clickedUntilMs, nowMs - originMs);
    const untilMs = getSpanPositionMs(span, nowMs + CLICK_LOOKAHEAD_MS);
    for (const { recordingMs, isDownbeat } of beats) {
      if (recordingMs < fromMs || recordingMs >= untilMs) continue;
      audioOutput.scheduleClick(isDownbeat ? 'accent' : 'beat', originMs + recordingMs);
    }
    playback.current.clickedUntilMs = untilMs;
    if (nowMs >= span.timeMs + span.durationMs) pausePlayback();
  });

  useEffect(() => {
    if (!isPlaying) return undefined;
    let isCancelled = false;
    void prepareAudio(audioOutput, []).then((isReady) => {
      if (isCancelled) return;
      if (!isReady) return setIsPlaying(false);
      const isAtEnd = positionMs.get() > recording.durationMs - CLICK_LOOKAHEAD_MS;
      const startMs = isAtEnd ? 0 : positionMs.get();
      const timeMs = audioOutput.getCurrentTimeMs() + START_DELAY_MS;
      const span = { timeMs, durationMs: recording.durationMs - startMs, positionMs: startMs, rate: 1 };
      positionMs.set(startMs);
      recording.scheduleSpan(span);
      playback.current = { span, clock: new AudioClock(), clickedUntilMs: startMs };
      updatePlayback();
    });
    const interval = setInterval(() => updatePlayback(), UPDATE_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(interval);
      playback.current = null;
      frameOffsetMs.set(null);
      recording.endSpans(audioOutput.getCurrentTimeMs());
      audioOutput.stopScheduledSounds();
    };
  }, [isPlaying, audioOutput, recording, positionMs, frameOffsetMs]);

  useFrameWorklet(({ timestamp }) => {
    'worklet';
    const offsetMs = frameOffsetMs.get();
    if (offsetMs !== null) positionMs.set(Math.max(positionMs.get(), timestamp + offsetMs));
  });
  useSuspension(pausePlayback);

  function getInputPositionMs({ timestampMs, latencyMs }: InputTime): number | null {
    if (!playback.current) return null;
    const { span, clock } = playback.current;
    return getSpanPositionMs(span, clock.convertToAudioTimeMs(timestampMs) - latencyMs);
  }

  return {
    isPlaying,
    positionMs,
    startPlayback: () => setIsPlaying(true),
    pausePlayback,
    seekToTime,
    getInputPositionMs,
  };
}
