import { useEffect, useEffectEvent, useState } from 'react';

import { useKitNotes } from '@/input/kit/use-kit-notes';
import { useHits } from '@/input/use-hits';
import {
  type CalibrationResult,
  CLICK_COUNT,
  type ClickOffset,
  evaluateCalibration,
  getClickOffset,
  isOnClick,
} from '@/lib/midi/calibration';
import { getScoreDurationMs } from '@/lib/score/bars';
import { writeLog } from '@/logging/logger';
import type { PracticeSession } from '@/player/session/practice-session';
import { MAX_LATENCY_MS } from '@/storage/definitions/settings';
import { type KitSetup, updateKitTiming } from '@/stores/kits/known-kits-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

/** `measure` plays the clicks once and saves the latency; `try` loops them and saves nothing. */
export type CalibrationMode = 'measure' | 'try';

/** `kit` is null for the touch pads. */
export type CalibrationOptions = { session: PracticeSession; mode: CalibrationMode; kit: KitSetup | null };

type Calibration = {
  /** The unadjusted offsets of the hits on the latest `CLICK_COUNT` clicks. */
  offsets: readonly ClickOffset[];
  result: CalibrationResult | null;
  /** The stored latency of the input. */
  latencyMs: number;
  saveLatency: (latencyMs: number) => void;
  startRun: () => void;
};

/** Returns null while playback is stopped and for a hit in the count-in. */
function findClickOffset(session: PracticeSession, timestampMs: number): ClickOffset | null {
  const segment = session.getTimeline().segments.find(({ kind }) => kind === 'play');
  if (!segment) return null;
  const firstClickMs = segment.audioStartMs - segment.passIndex * getScoreDurationMs(session.score);
  const offset = getClickOffset(timestampMs + session.getClockOffsetMs() - firstClickMs);
  return offset.clickIndex >= 0 ? offset : null;
}

export function useCalibration({ session, mode, kit }: CalibrationOptions): Calibration {
  const touchLatencyMs = useSettingsStore((settings) => settings.touchLatencyMs);
  const [offsets, setOffsets] = useState<readonly ClickOffset[]>([]);
  const [result, setResult] = useState<CalibrationResult | null>(null);

  function recordHit(timestampMs: number): void {
    const offset = findClickOffset(session, timestampMs);
    if (!offset) return;
    const firstClickIndex = mode === 'try' ? offset.clickIndex - CLICK_COUNT + 1 : 0;
    setOffsets((previous) => [...previous.filter(({ clickIndex }) => clickIndex >= firstClickIndex), offset]);
  }

  function saveLatency(latencyMs: number): void {
    if (kit) {
      updateKitTiming(kit, { latencyMs });
      updateSettings({ setupDismissed: true });
    } else {
      updateSettings({ touchLatencyMs: latencyMs });
    }
  }

  function startRun(): void {
    setOffsets([]);
    setResult(null);
    session.setLoop(mode === 'try' ? { startBar: 0, endBar: session.score.bars.length } : null);
    void session.restartPlayback();
  }

  useHits((hit) => {
    if (!kit && hit.source === 'touch') recordHit(hit.timestampMs);
  });
  useKitNotes((note, kitName) => {
    if (kitName === kit?.name && note.kind === 'hit') recordHit(note.timestampMs);
  });

  const finishRun = useEffectEvent(() => {
    const runResult = evaluateCalibration(offsets, MAX_LATENCY_MS);
    writeLog(
      'info',
      'calibration',
      `status=${runResult.status} offsetsMs=${offsets.map(({ offsetMs }) => Math.round(offsetMs)).join()}`,
    );
    setResult(runResult);
    if (runResult.status !== 'measured') return;
    saveLatency(runResult.latencyMs);
    if (kit) updateKitTiming(kit, { isCalibrated: true });
  });
  useEffect(() => {
    const unsubscribe = session.events.on('finish', () => finishRun());
    return () => {
      unsubscribe();
      session.resetPlayback();
    };
  }, [session]);

  const clickOffsets = mode === 'measure' ? offsets.filter(isOnClick) : offsets;
  return { offsets: clickOffsets, result, latencyMs: kit?.latencyMs ?? touchLatencyMs, saveLatency, startRun };
}
