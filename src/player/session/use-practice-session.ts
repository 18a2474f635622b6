import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { useActiveKitStore } from '@/input/active-kit-store';
import type { EngineSettings } from '@/lib/engine/engine-settings';
import { getPlaybackPosition } from '@/lib/engine/timeline';
import type { NoteEvent, Score } from '@/lib/score/score';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { useSettingsStore } from '@/stores/settings-store';

import { useActiveSessionStore } from './active-session';
import { PracticeSession, type SessionState } from './practice-session';
import { prepareAudio } from './prepare-audio';
import { useLiveVoices } from './use-live-voices';
import { type RunEndHandler, useRunEnd } from './use-run-end';

const UPDATE_INTERVAL_MS = 25;

type PracticeSessionOptions = {
  /** A new `score` or `notes` identity creates a new session, so memoise both. */
  score: Score;
  notes: readonly NoteEvent[];
  /** Added to the app-wide latency, kit and cymbal settings. Object values need a stable identity. */
  settings?: Partial<EngineSettings>;
  /** Records a run that finished, or that a seek, a restart or leaving abandoned. See `useRunEnd`. */
  onRunEnd?: RunEndHandler;
};

/** Creates the session of a player screen. While the screen is focused, it sounds and judges every hit. */
export function usePracticeSession({ score, notes, settings, onRunEnd }: PracticeSessionOptions): PracticeSession {
  const { audioOutput } = useServices();
  const session = useMemo(() => new PracticeSession(score, notes, audioOutput), [score, notes, audioOutput]);
  useLiveVoices();
  useEngineSettings(session, settings);
  useActivation(session);
  usePositionUpdates(session);
  useEffect(() => void prepareAudio(audioOutput, score.backingTracks), [audioOutput, score]);
  useRunEnd(session, onRunEnd);
  return session;
}

/** Subscribes to part of the session state. `stats` and `feedback` change on every hit, so select them in leaves. */
export function useSessionState<Selection>(
  session: PracticeSession,
  select: (state: SessionState) => Selection,
): Selection {
  return useStore(session.store, select);
}

function useEngineSettings({ engine }: PracticeSession, overrides: Partial<EngineSettings> | undefined): void {
  const latencyMs = useSettingsStore((settings) => settings.latencyMs);
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const acceptsAnyCymbal = usePlayerOptionsStore((options) => options.acceptsAnyCymbal);
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  useEffect(() => {
    engine.updateSettings({
      latencyMs,
      useKitSounds: hasOwnKitSounds,
      acceptsAnyCymbal,
      laneSubstitutions,
      ...overrides,
    });
  }, [engine, latencyMs, hasOwnKitSounds, acceptsAnyCymbal, laneSubstitutions, overrides]);
}

function useActivation(session: PracticeSession): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? activateSession(session) : undefined), [isFocused, session]);
}

/** Makes `session` the active one and drives its engine. Returns the function that pauses and releases it. */
function activateSession(session: PracticeSession): () => void {
  useActiveSessionStore.setState({ session });
  const interval = setInterval(() => session.engine.updatePlayback(), UPDATE_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    session.pausePlayback();
    if (useActiveSessionStore.getState().session === session) useActiveSessionStore.setState({ session: null });
  };
}

function usePositionUpdates({ timeline, position }: PracticeSession): void {
  useFrameCallback(
    useCallback(
      // Frame timestamps share their time base with `performance.now()` on iOS and Android.
      ({ timestamp }: FrameInfo) => {
        'worklet';
        const previous = position.get();
        const next = getPlaybackPosition(timeline.get(), timestamp + timeline.get().offsetMs);
        const hasMoved = next.scrollTimeMs !== previous.scrollTimeMs || next.timeMs !== previous.timeMs;
        if (hasMoved || next.passIndex !== previous.passIndex) position.set(next);
      },
      [timeline, position],
    ),
  );
}
