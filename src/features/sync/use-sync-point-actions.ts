import { useMemo, useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { snapToOnset } from '@/lib/audio/analyse-recording';
import { findTappedBar, insertSyncPoint, MAX_SYNC_POINT_COUNT } from '@/lib/audio/sync-points';
import { createPromiseQueue } from '@/lib/promise-queue';
import type { SyncPoint } from '@/lib/score/score';
import { getSyncPoints, type ScoreFile } from '@/player/recording/use-score-audio';
import type { Recording } from '@/services/audio/audio-output';
import type { RecordingChoice } from '@/storage/definitions/score-recordings';
import { getRecordingChoice, updateRecordingChoice } from '@/stores/score-recordings-store';

const MAX_UNDO_COUNT = 200;

type StoredPoints = RecordingChoice['syncPoints'];

export type SyncPointActions = {
  canUndo: boolean;
  setPoint: (barIndex: number, recordingMs: number) => void;
  /** Like `setPoint`, at the nearest onset. Resolves to the time of the point. */
  setSnappedPoint: (barIndex: number, recordingMs: number) => Promise<number>;
  /** Resolves to the index of the bar that the tap marked, or null. The first point is for `firstBarIndex`. */
  addTap: (recordingMs: number, firstBarIndex: number) => Promise<number | null>;
  removePoint: (barIndex: number) => void;
  /** Returns to no points, or to those of an embedded recording's file. */
  resetPoints: () => void;
  undoChange: () => void;
};

/** Edits the stored sync points of `file`. Each change is saved at once. */
export function useSyncPointActions({ storageKey, score }: ScoreFile, recording: Recording): SyncPointActions {
  const [history, setHistory] = useState<StoredPoints[]>([]);
  const reader = useMemo(() => recording.createReader(), [recording]);
  // Snapping decodes audio, and a tap's bar depends on the points before it.
  const [enqueueEdit] = useState(() => createPromiseQueue());
  const getPoints = (): readonly SyncPoint[] => getSyncPoints(score, getRecordingChoice(storageKey));

  function savePoints(syncPoints: StoredPoints): void {
    if (syncPoints && syncPoints.length > MAX_SYNC_POINT_COUNT) {
      presentToast(`You can edit up to ${MAX_SYNC_POINT_COUNT} sync points in one score.`);
      return;
    }
    const previousPoints = getRecordingChoice(storageKey).syncPoints;
    setHistory((entries) => [...entries, previousPoints].slice(-MAX_UNDO_COUNT));
    updateRecordingChoice(storageKey, { syncPoints });
  }

  function setPoint(barPosition: number, timeMs: number): void {
    const recordingMs = Math.round(timeMs);
    const points = getPoints();
    if (points.some((point) => point.barPosition === barPosition && point.recordingMs === recordingMs)) return;
    savePoints(insertSyncPoint(points, { barPosition, recordingMs }));
  }

  async function snapPoint(barIndex: number, recordingMs: number): Promise<number> {
    const snappedMs = await snapToOnset(reader, recordingMs);
    setPoint(barIndex, snappedMs);
    return snappedMs;
  }

  return {
    canUndo: history.length > 0,
    setPoint,
    setSnappedPoint: (barIndex, recordingMs) => enqueueEdit(() => snapPoint(barIndex, recordingMs)),
    addTap: (recordingMs, firstBarIndex) =>
      enqueueEdit(async () => {
        const points = getPoints();
        const barIndex = points.length === 0 ? firstBarIndex : findTappedBar(score, points, recordingMs);
        if (barIndex !== null) await snapPoint(barIndex, recordingMs);
        return barIndex;
      }),
    removePoint: (barIndex) => savePoints(getPoints().filter((point) => point.barPosition !== barIndex)),
    resetPoints: () => savePoints(null),
    undoChange() {
      if (history.length === 0) return;
      updateRecordingChoice(storageKey, { syncPoints: history[history.length - 1] });
      setHistory(history.slice(0, -1));
    },
  };
}
