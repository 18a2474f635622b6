import { type ReactElement, useMemo } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { useSongAudio } from '@/features/game/audio/use-song-audio';
import type { SongDocument } from '@/features/game/song-document';
import { SongOffsetRow } from '@/features/game/song-offset-row';
import { usePlayableChart } from '@/features/game/use-playable-chart';
import { useSongMix } from '@/features/game/use-song-mix';
import { ItemStatusScreen } from '@/features/library/item-status-screen';
import { useItemSong } from '@/features/library/use-item-content';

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
      renderNotice={(session) => <ChartNotice session={session} audio={audio} hasDrumStem={hasDrumStem} />}
      options={audio.state.status === 'loaded' && recordingOptions}
    />
  );
}
