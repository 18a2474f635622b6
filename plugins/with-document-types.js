/** The formats that iOS has no identifier for. */
const IMPORTED_TYPES = [
  { identifier: 'app.stickwork.guitar-pro', name: 'Guitar Pro score', extensions: ['gp', 'gpx', 'gp5', 'gp4', 'gp3'] },
  { identifier: 'com.recordare.musicxml', name: 'Compressed MusicXML score', extensions: ['mxl'] },
  { identifier: 'com.recordare.musicxml.uncompressed', name: 'MusicXML score', extensions: ['musicxml'] },
  { identifier: 'app.stickwork.song', name: 'Rhythm game song', extensions: ['sng', 'chart'] },
];
const SYSTEM_TYPES = ['public.midi-audio', 'public.xml', 'public.zip-archive'];

const MIME_TYPES = [
  // Android has no type for Guitar Pro files and songs, and a content URI need not show the extension.
  'application/octet-stream',
  'application/vnd.recordare.musicxml',
  'application/vnd.recordare.musicxml+xml',
  'application/x-zip-compressed',
  'application/xml',
  'application/zip',
  'audio/mid',
  'audio/midi',
  'audio/sp-midi',
  'audio/x-midi',
  'text/xml',
];

const INFO_PLIST = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Drum music',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [...SYSTEM_TYPES, ...IMPORTED_TYPES.map(({ identifier }) => identifier)],
    },
  ],
  UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ identifier, name, extensions }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  })),
};

const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [{ scheme: 'content' }, ...MIME_TYPES.map((mimeType) => ({ mimeType }))],
};

/** Offers the app under "Open with" for scores, songs and ZIP archives. */
module.exports = function withDocumentTypes(config) {
  config.ios.infoPlist = { ...config.ios.infoPlist, ...INFO_PLIST };
  config.android.intentFilters = [...(config.android.intentFilters ?? []), INTENT_FILTER];
  return config;
};
