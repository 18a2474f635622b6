import { format } from 'date-fns/format';
import { useEffect, useRef } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { formatCount } from '@/lib/format-text';
import { type Groove, MAX_BAR_COUNT } from '@/lib/groove/groove';
import { type BarSelection, type PlayedHit, transcribeLastBars } from '@/lib/groove/transcribe-hits';
import { useHitRecorder } from '@/player/groove/use-hit-recorder';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { openEditor } from '@/stores/grooves/groove-draft-store';
import { saveGroove } from '@/stores/grooves/groove-files';

import { useJamOptionsStore } from './jam-stores';

const KEPT_BAR_COUNT = 4;

export type JamRecording = {
  isRecording: boolean;
  /** True once the metronome has run, except during a recording. */
  canKeepBars: boolean;
  startRecording: () => void;
  /** Ends the recording and shows it in the editor. */
  stopRecording: () => void;
  /** Saves the last whole bars that were played with the metronome, without interrupting it. */
  keepLastBars: () => void;
};

function transcribeJam(hits: readonly PlayedHit[], selection: BarSelection): Groove | null {
  const groove = transcribeLastBars(hits, useJamOptionsStore.getState().bpm, selection);
  return groove && { ...groove, title: `Jam ${format(new Date(), 'd MMM HH.mm')}` };
}

/** `session` loops one bar, so its `passIndex` counts bars. However a recording ends, it is saved. */
export function useJamRecording(session: PracticeSession): JamRecording {
  const { fileStore } = useServices();
  const hasStarted = useSessionState(session, ({ status }) => status !== 'ready');
  const opensEditorRef = useRef(false);

  async function saveJam(groove: Groove, opensEditor: boolean): Promise<void> {
    const result = await saveGroove(fileStore, groove, null);
    const draft = { groove, file: result.isWritten ? result.value.file : null, hasUnsavedChanges: !result.isWritten };
    const message = result.isWritten ? `Kept ${formatCount(groove.bars.length, 'bar')} in My Grooves` : result.message;
    if (opensEditor) openEditor(draft);
    presentToast(message, opensEditor ? null : { label: 'Open', onPress: () => openEditor(draft) });
  }

  const { isRecording, startRecording, getHits } = useHitRecorder(session, (hits) => {
    const groove = transcribeJam(hits, { endBar: MAX_BAR_COUNT, maxBarCount: MAX_BAR_COUNT });
    if (groove) void saveJam(groove, opensEditorRef.current);
    opensEditorRef.current = false;
  });

  useEffect(() => {
    if (!isRecording) return undefined;
    return session.events.on('update', () => {
      if (session.getPosition().passIndex >= MAX_BAR_COUNT) session.pausePlayback();
    });
  }, [session, isRecording]);

  function stopRecording(): void {
    opensEditorRef.current = true;
    session.pausePlayback();
  }

  function keepLastBars(): void {
    const endBar = isRunningStatus(session.getState().status) ? session.getPosition().passIndex : Infinity;
    const groove = transcribeJam(getHits(), { endBar, maxBarCount: KEPT_BAR_COUNT });
    if (groove) void saveJam(groove, false);
    else presentToast('Play a bar or more with the metronome on, then tap Keep that.');
  }

  return {
    isRecording,
    canKeepBars: hasStarted && !isRecording,
    startRecording: () => startRecording(0),
    stopRecording,
    keepLastBars,
  };
}
