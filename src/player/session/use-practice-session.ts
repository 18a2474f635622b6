import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useFrameWorklet } from '@/hooks/use-frame-worklet';
import { useServices } from '@/hooks/use-services';
import { useActiveKitStore } from '@/input/active-kit-store';
import { inputEvents } from '@/input/input-events';
import type { EngineSettings } from '@/lib/engine/engine-settings';
import type { InitialPlayback } from '@/lib/engine/engine-types';
import type { HitSource } from '@/lib/engine/hit-source';
import { getPlaybackPosition } from '@/lib/engine/timeline';
import type { NoteEvent, Score } from '@/lib/score/score';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { useSettingsStore } from '@/stores/settings-store';

import { useActiveSessionStore } from './active-session';
import { PracticeSession, type SessionOptions, type SessionState } from './practice-session';
import { prepareAudio } from './prepare-audio';
import { useLiveVoices } from './use-live-voices';
import { useSuspension } from './use-suspension';

type PracticeSessionOptions = {
  /**
   * A new `score`, `notes` or `hitSource` identity creates a new, stopped session with the same tempo, loop, bar and
   * mode, so memoise them and key the player by its piece. `replaceNotes` edits a session while it plays.
   */
  score: Score;
  notes: readonly NoteEvent[];
  /** Defaults to the live kits and touch pads. */
  hitSource?: HitSource;
  /** Read on the first render only. */
  initialPlayback?: InitialPlayback;
  /** Added to the app-wide latency, kit and cymbal settings. Object values need a stable identity. */
  settings?: Partial<EngineSettings>;
};

/** Creates the session of a player screen. While the screen is focused, it sounds and judges every hit. */
export function usePracticeSession(options: PracticeSessionOptions): PracticeSession {
  const { score, notes, hitSource = inputEvents, initialPlayback, settings } = options;
  const { audioOutput } = useServices();
  const session = useSessionInstance({ score, notes, hitSource, initialPlayback, audioOutput });
  useLiveVoices(hitSource);
  useEngineSettings(session, settings);
  useActivation(session);
  useSuspension(() => session.pausePlayback());
  usePositionUpdates(session);
  useEffect(() => void prepareAudio(audioOutput, score.backingTracks), [audioOutput, score]);
  return session;
}

/** Subscribes to part of the session state. `stats` and `feedback` change on every hit, so select them in leaves. */
export function useSessionState<Selection>(
  session: PracticeSession,
  select: (state: SessionState) => Selection,
): Selection {
  return useStore(session.store, select);
}

function useSessionInstance(options: SessionOptions): PracticeSession {
  const [instance, setInstance] = useState(() => ({ ...options, session: new PracticeSession(options) }));
  const { score, notes, hitSource } = instance;
  if (score === options.score && notes === options.notes && hitSource === options.hitSource) return instance.session;
  const { status, barIndex, ...playback } = instance.session.getState();
  const initialPlayback = { ...playback, barIndex: status === 'finished' ? 0 : barIndex };
  const session = new PracticeSession({ ...options, initialPlayback });
  setInstance({ ...options, session });
  return session;
}

function useEngineSettings(session: PracticeSession, overrides: Partial<EngineSettings> | undefined): void {
  const latencyMs = useSettingsStore((settings) => settings.latencyMs);
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const acceptsAnyCymbal = usePlayerOptionsStore((options) => options.acceptsAnyCymbal);
  const laneSubstitutions = useActiveKitStore((kit) => kit.laneSubstitutions);
  useEffect(() => {
    session.updateSettings({
      displayLatencyMs: latencyMs,
      useKitSounds: hasOwnKitSounds,
      acceptsAnyCymbal,
      laneSubstitutions,
      ...overrides,
    });
  }, [session, latencyMs, hasOwnKitSounds, acceptsAnyCymbal, laneSubstitutions, overrides]);
}

function useActivation(session: PracticeSession): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? activateSession(session) : undefined), [isFocused, session]);
}

/** Makes `session` the active one and connects it. Returns the function that pauses and releases it. */
function activateSession(session: PracticeSession): () => void {
  useActiveSessionStore.setState({ session });
  const disconnectInput = session.connectInput();
  return () => {
    disconnectInput();
    if (useActiveSessionStore.getState().session === session) useActiveSessionStore.setState({ session: null });
  };
}

function usePositionUpdates({ timeline, position }: PracticeSession): void {
  // Frame timestamps share their time base with `performance.now()` on iOS and Android.
  useFrameWorklet(({ timestamp }) => {
    'worklet';
    const previous = position.get();
    const next = getPlaybackPosition(timeline.get(), timestamp + timeline.get().offsetMs);
    const hasMoved = next.scrollTimeMs !== previous.scrollTimeMs || next.timeMs !== previous.timeMs;
    if (hasMoved || next.passIndex !== previous.passIndex) position.set(next);
  });
}
