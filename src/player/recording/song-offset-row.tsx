import type { ReactElement } from 'react';

import { updateSongPreferences, useSongPreferences } from '@/stores/song-preferences-store';

import { AudioOffsetRow } from '../tools/audio-offset-row';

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
