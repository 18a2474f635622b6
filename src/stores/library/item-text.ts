import { getExtension } from '@/lib/file-path';
import { formatCount } from '@/lib/format-text';
import type { ItemFormat, ItemKind, LibraryItem } from '@/lib/library/library-item';

const KINDS: ItemKind[] = ['sheet', 'chart', 'backing'];
const KIND_NOUNS: Record<ItemKind, string> = { sheet: 'score', chart: 'song', backing: 'backing track' };

const FORMAT_LABELS: Record<Exclude<ItemFormat, 'unknown'>, string> = {
  gp: 'Guitar Pro',
  mid: 'MIDI',
  musicxml: 'MusicXML',
  mscz: 'MuseScore',
  chart: 'Chart',
  sng: 'SNG',
  mp3: 'MP3',
  wav: 'WAV',
  ogg: 'Ogg',
  opus: 'Opus',
};

export function formatKindCount(kind: ItemKind, count: number): string {
  return formatCount(count, KIND_NOUNS[kind]);
}

/** Returns, for example, `['2 scores', '1 song']`. A kind without items is left out. */
export function formatKindCounts(items: readonly LibraryItem[]): string[] {
  const counts = { sheet: 0, chart: 0, backing: 0 };
  for (const item of items) counts[item.kind]++;
  return KINDS.filter((kind) => counts[kind] > 0).map((kind) => formatKindCount(kind, counts[kind]));
}

/** Returns, for example, "App folder › Grooves › Rock". */
export function formatDirectoryPath(path: string): string {
  return ['App folder', ...path.split('/').filter(Boolean)].join(' › ');
}

export function getFormatLabel({ format, path }: LibraryItem): string {
  return format === 'unknown' ? getExtension(path).toUpperCase() || 'Unknown' : FORMAT_LABELS[format];
}
