import type { ItemFormat, ItemKind } from './library-item';
import { getExtension } from '../file-path';

export type FileType = { kind: ItemKind; format: ItemFormat };

const UNKNOWN_FILE_TYPE: FileType = { kind: 'sheet', format: 'unknown' };

const EXTENSION_GROUPS: [extensions: string, type: FileType | null][] = [
  ['gp gp3 gp4 gp5 gpx', { kind: 'sheet', format: 'gp' }],
  ['mid midi rmi kar smf', { kind: 'sheet', format: 'mid' }],
  ['musicxml mxl xml', { kind: 'sheet', format: 'musicxml' }],
  ['mscz mscx', { kind: 'sheet', format: 'mscz' }],
  ['chart', { kind: 'chart', format: 'chart' }],
  ['sng', { kind: 'chart', format: 'sng' }],
  ['zip rar 7z', { kind: 'chart', format: 'unknown' }],
  ['mp3', { kind: 'backing', format: 'mp3' }],
  ['wav', { kind: 'backing', format: 'wav' }],
  ['ogg', { kind: 'backing', format: 'ogg' }],
  ['opus', { kind: 'backing', format: 'opus' }],
  ['png jpg jpeg gif webp bmp heic', null],
  ['mp4 webm avi mov mkv mpg mpeg ogv vp8', null],
  ['txt md ini nfo lrc log json db url', null],
];

const TYPES_BY_EXTENSION = new Map(
  EXTENSION_GROUPS.flatMap(([extensions, type]) =>
    extensions.split(' ').map((extension) => [extension, type] as const),
  ),
);

const SYSTEM_NAME_PATTERN = new RegExp(
  [
    '^\\.(_|trashed-|pending-|trash-\\d|spotlight-v|documentrevisions-v)',
    '^\\.(ds_store|trash|trashes|temporaryitems|fseventsd|thumbnails|stfolder|stversions|git)$',
    '^(__macosx|\\$recycle\\.bin|system volume information|lost\\.dir)$',
  ].join('|'),
  'i',
);

/** Returns null for a file that the library does not list: art, video, text, and a dotfile that is not music. */
export function getFileType(name: string): FileType | null {
  const fileType = TYPES_BY_EXTENSION.get(getExtension(name));
  if (fileType !== undefined) return fileType;
  return name.startsWith('.') ? null : UNKNOWN_FILE_TYPE;
}

/** Returns true for a file or directory that an operating system or a synchronisation tool keeps for itself. */
export function isSystemName(name: string): boolean {
  return SYSTEM_NAME_PATTERN.test(name);
}

export function isZipName(name: string): boolean {
  return getExtension(name) === 'zip';
}

/** Returns true for a score, a song, a recording or a ZIP archive. */
export function isImportableName(name: string): boolean {
  return isZipName(name) || (getFileType(name)?.format ?? 'unknown') !== 'unknown';
}

export function isStandardChartName(name: string): boolean {
  return /^notes\.(mid|chart)$/i.test(name);
}
