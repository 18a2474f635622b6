import { STEM_NAMES } from '@/lib/formats/song/song';
import type { StemFile } from '@/services/audio/audio-output';
import { MAX_STEM_VOLUME, type StemVolumes } from '@/storage/definitions/song-preferences';
import type { LoadedSong } from '@/stores/library/load-item';

/** Returns the song's audio files at `volumes`. A stem without a volume is left out. */
export function listStemFiles({ song, source }: LoadedSong, volumes: Partial<StemVolumes>): StemFile[] {
  return STEM_NAMES.flatMap((stemName) => {
    const volume = volumes[stemName];
    if (volume === undefined) return [];
    return (song.stemFileNames[stemName] ?? []).map((name) => ({
      name,
      gain: volume / MAX_STEM_VOLUME,
      getByteCount: () => source.getFileSize(name),
      readBytes: () => source.readFile(name),
    }));
  });
}
