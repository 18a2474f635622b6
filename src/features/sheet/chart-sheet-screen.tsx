import { type ReactElement, useMemo } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { ItemStatusScreen } from '@/player/item-status-screen';
import type { SongDocument } from '@/player/recording/song-document';
import { SongOffsetRow } from '@/player/recording/song-offset-row';
import { usePlayableChart } from '@/player/recording/use-playable-chart';
import { useSongAudio } from '@/player/recording/use-song-audio';
import { useSongMix } from '@/player/recording/use-song-mix';
import { useItemSong } from '@/stores/library/use-item-content';

import { ChartNotice } from './chart-notice';
import { SheetPlayer } from './sheet-player';
import { useSheetViewStore } from './sheet-view-store';

/** A rhythm game chart as sheet music, with its recording. */
export function ChartSheetScreen({ id }: { id: string }): ReactElement {
  const state = useItemSong(id);
  return state.status === 'ready' ? <ChartSheet song={state} /> : <ItemStatusScreen state={state} />;
}

function ChartSheet({ song }: { song: SongDocument }): ReactElement {
  const { item, storageKey, content } = song;
  const { score } = usePlayableChart(song);
  const sheet = useMemo(() => ({ item, storageKey, score }), [item, storageKey, score]);
  const isDrumless = useSheetViewStore((view) => view.isDrumless);
  const { volumes } = useSongMix(storageKey);
  const audibleVolumes = useMemo(() => (isDrumless ? { ...volumes, drums: 0 } : volumes), [isDrumless, volumes]);
  const audio = useSongAudio(song, audibleVolumes);
  const hasDrumStem = 'drums' in content.song.stemFileNames;
  const recordingOptions = (
    <RowGroup title="Recording">
      <SongOffsetRow storageKey={storageKey} />
    </RowGroup>
  );
  return (
    <SheetPlayer
      sheet={sheet}
      recordingSettings={audio.recordingSettings}
      notice={<ChartNotice audio={audio} hasDrumStem={hasDrumStem} />}
      renderOptions={() => audio.state.status === 'loaded' && recordingOptions}
    />
  );
}
