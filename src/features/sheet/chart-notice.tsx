import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { AudioStatus } from '@/player/recording/audio-status';
import type { SongAudio } from '@/player/recording/use-song-audio';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useSettingsStore } from '@/stores/settings-store';

import { useSheetViewStore } from './sheet-view-store';

function describeChangedTempo(audibleParts: readonly string[]): string {
  const rule = 'The recording only plays at 100\u00A0%.';
  return audibleParts.length === 0 ? rule : `${rule} You’ll hear ${audibleParts.join(' and ')}.`;
}

type ChartNoticeProps = { session: PracticeSession; audio: SongAudio; hasDrumStem: boolean };

/** Says what accompanies a chart in the sheet player whenever that is not simply its recording. */
export function ChartNotice({ session, audio, hasDrumStem }: ChartNoticeProps): ReactElement | null {
  const { state } = audio;
  const { isDrumless, isMetronomeEnabled } = useSheetViewStore();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const isWrittenTempo = useSessionState(session, ({ rate }) => rate === 1);
  const isStepMode = useSessionState(session, (sessionState) => sessionState.isStepMode);

  if (state.status !== 'loaded') return <AudioStatus audio={audio} />;
  if (!isWrittenTempo) {
    const audibleParts = [];
    if (!isStepMode && isMetronomeEnabled) audibleParts.push('the metronome');
    if (!isStepMode && !isDrumless && !hasOwnKitSounds) audibleParts.push('the written drums');
    return <Notice icon="timer-outline" message={describeChangedTempo(audibleParts)} />;
  }
  if (state.undecodableNames.length > 0) return <AudioStatus audio={audio} />;
  if (isDrumless && !hasDrumStem)
    return <Notice message="This recording has no separate drum track, so Drumless can’t mute it." />;
  return null;
}
