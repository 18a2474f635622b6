/** The General MIDI note that a name represents. `isGeneric` marks a hi-hat or tom whose name does not say which. */
export type NamedDrum = { key: number; isGeneric: boolean };

/** The first match wins, so specific names precede the general ones. */
const NAME_PATTERNS: [pattern: RegExp, key: number, isGeneric?: boolean][] = [
  [/(side|cross).?stick|(rim|stick).?(click|knock)/, 37],
  [/(pedal|foot).*(hat|hh)|(hat|hh).*(pedal|foot)/, 44],
  [/open.*(hat|hh)|(hat|hh).*(open|loose|half)|\bohh?\b/, 46],
  [/closed.*(hat|hh)|(hat|hh).*closed|\bchh\b/, 42],
  [/hi.?hat|\bhats?\b|\bhh\b/, 42, true],
  [/cow.?bell/, 56],
  [/\bride.*bell|bell.*\bride/, 53],
  [/\bride\b/, 51],
  [/\bchina\b|chinese.cymbal|cymbal.chinese/, 52],
  [/splash/, 55],
  [/crash.*2/, 57],
  [/crash|suspended/, 49],
  [/kick|bass.?drum|\bbd\b/, 36],
  [/snare|rim.?shot|\bsd\b/, 38],
  [/(floor|very.low).?tom|\btom.?[3-6]/, 43],
  [/\bhi.*\btom|\btom.*(1|hi(gh)?\b)/, 48],
  [/(low|mid).*\btom|\btom.*(2|low|mid)/, 45],
  [/\btoms?\b|tenor.drum/, 45, true],
  [/clap/, 39],
  [/tambourine/, 54],
  [/bongo/, 60],
  [/conga/, 63],
  [/timbale/, 65],
  [/agogo/, 67],
  [/cabasa/, 69],
  [/maraca/, 70],
  [/g[uü]iro/, 73],
  [/\bclaves?\b/, 75],
  [/(wood|temple).?block/, 76],
  [/triangle/, 81],
  [/shaker/, 82],
];

const KIT_NAME = /drum.?(set|kit)|drum\.group|\bdrums?\b|\bkit\b|batt?er[ií][ae]|schlagzeug|ドラム|барабан|ударн/i;

/** Returns the single drum or percussion instrument that `name` represents. */
export function findNamedDrum(name: string): NamedDrum | undefined {
  const words = name.toLowerCase().replace(/_/g, ' ');
  const match = NAME_PATTERNS.find(([pattern]) => pattern.test(words));
  return match && { key: match[1], isGeneric: match[2] ?? false };
}

/** Returns true when `name` represents a whole drum kit. */
export function isKitName(name: string): boolean {
  return KIT_NAME.test(name.replace(/_/g, ' ')) && !findNamedDrum(name);
}
