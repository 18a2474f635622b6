import type { ReactElement } from 'react';

import { AudioOffsetRow } from '@/features/player/tools/audio-offset-row';

import { updateSongPreferences, useSongPreferences } from './song-preferences-store';

/** Edits the remembered audio offset of one song. */
export function SongOffsetRow({ storageKey }: { storageKey: string }): ReactElement {
  const { recordingOffsetMs } = useSongPreferences(storageKey);
  return (
    <AudioOffsetRow
      offsetMs={recordingOffsetMs}
      onChange={(offsetMs) => updateSongPreferences(storageKey, { recordingOffsetMs: offsetMs })}
    />
  );
}
