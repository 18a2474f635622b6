import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { AudioStatus } from '@/player/recording/audio-status';
import type { SongAudio } from '@/player/recording/use-song-audio';

import { useSheetViewStore } from './sheet-view-store';

type ChartNoticeProps = { audio: SongAudio; hasDrumStem: boolean };

/** Says what accompanies a chart in the sheet player whenever that is not simply its recording. */
export function ChartNotice({ audio, hasDrumStem }: ChartNoticeProps): ReactElement | null {
  const { state } = audio;
  const isDrumless = useSheetViewStore((view) => view.isDrumless);
  if (state.status !== 'loaded' || state.undecodableNames.length > 0) return <AudioStatus audio={audio} />;
  if (isDrumless && !hasDrumStem)
    return <Notice message="This recording has no separate drum track, so Drumless can’t mute it." />;
  return null;
}
