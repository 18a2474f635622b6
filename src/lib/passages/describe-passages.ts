import type { Passage } from './find-passages';
import type { PassageKind, PassageReference } from './passage-reference';
import { capitalizeFirstLetter, formatCount } from '../format-text';
import type { Bar } from '../score/score';
import { getWrittenBarNumber } from '../score/written-bars';

const MAX_LISTED_RANGE_COUNT = 3;

/** Formats "Groove 1" or "Fill 3". */
export function formatPassageName({ kind, number }: PassageReference): string {
  return `${capitalizeFirstLetter(kind)} ${number}`;
}

/** Formats "This song is 4 grooves and 6 fills" for a non-empty list. */
export function formatPassageCounts(passages: readonly PassageReference[]): string {
  const counts = (['groove', 'fill'] satisfies PassageKind[]).flatMap((kind) => {
    const count = passages.filter((passage) => passage.kind === kind).length;
    return count > 0 ? formatCount(count, kind) : [];
  });
  return `This song is ${counts.join(' and ')}`;
}

/** Formats how often the passage is played: "Once", "3 times" or, for a groove, "16 bars". */
export function formatOccurrenceCount({ kind, bars }: Passage): string {
  if (kind === 'groove') return formatCount(bars.length, 'bar');
  return bars.length === 1 ? 'Once' : formatCount(bars.length, 'time');
}

/** Formats "Bars 1–7, 9, 17–23 and more" with the source's own bar numbers. */
export function formatPassageBars(scoreBars: readonly Bar[], { bars }: Passage): string {
  const numbers = new Set(bars.map((barIndex) => getWrittenBarNumber(scoreBars, barIndex)));
  const rangeStarts = [...numbers].filter((number) => !numbers.has(number - 1)).sort((first, second) => first - second);
  const ranges = rangeStarts.slice(0, MAX_LISTED_RANGE_COUNT).map((start) => {
    let end = start;
    while (numbers.has(end + 1)) end++;
    return end > start ? `${start}–${end}` : String(start);
  });
  const suffix = rangeStarts.length > MAX_LISTED_RANGE_COUNT ? ' and more' : '';
  return `${numbers.size === 1 ? 'Bar' : 'Bars'} ${ranges.join(', ')}${suffix}`;
}
