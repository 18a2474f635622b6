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

/** Formats "1–7, 9, 17–23 and more". */
function formatNumberRanges(numbers: ReadonlySet<number>): string {
  const rangeStarts = [...numbers].filter((number) => !numbers.has(number - 1)).sort((first, second) => first - second);
  const ranges = rangeStarts.slice(0, MAX_LISTED_RANGE_COUNT).map((start) => {
    let end = start;
    while (numbers.has(end + 1)) end++;
    return end > start ? `${start}–${end}` : String(start);
  });
  return `${ranges.join(', ')}${rangeStarts.length > MAX_LISTED_RANGE_COUNT ? ' and more' : ''}`;
}

/** Formats "14 bars: 13–19, 25–31" for a groove and "3 times: bars 12, 20, 32" for a fill, in the source's numbers. */
export function formatOccurrences(scoreBars: readonly Bar[], { kind, bars }: Passage): string {
  const numbers = new Set(bars.map((barIndex) => getWrittenBarNumber(scoreBars, barIndex)));
  const ranges = formatNumberRanges(numbers);
  if (bars.length === 1) return `Once: bar ${ranges}`;
  if (kind === 'groove') return `${formatCount(bars.length, 'bar')}: ${ranges}`;
  return `${formatCount(bars.length, 'time')}: ${numbers.size === 1 ? 'bar' : 'bars'} ${ranges}`;
}
