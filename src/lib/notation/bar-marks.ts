import type { GlyphName } from './glyphs';
import type { ClosingMarks, NotationOptions, PlannedBar } from './layout-types';
import { getSwingTexts, getTempoMarks } from './tempo-marks';
import type { TimingFeel } from './timing-feel';
import type { Bar, Score, WrittenBar } from '../score/score';

const SIGNS: Partial<Record<string, GlyphName[]>> = {
  Segno: ['segno'],
  SegnoSegno: ['segno', 'segno'],
  Coda: ['coda'],
  DoubleCoda: ['coda', 'coda'],
};
const JUMP_TEXTS: Partial<Record<string, string>> = {
  Fine: 'Fine',
  DaCoda: 'To Coda',
  DaDoubleCoda: 'To Double Coda',
  DaCapo: 'D.C.',
  DaSegno: 'D.S.',
  DaSegnoSegno: 'D.S.S.',
};

type BarMarks = Pick<PlannedBar, 'opening' | 'closing' | 'isInEnding'>;

/** Returns the marks of each of `bars`, which are bars of `score` in printed order. */
export function getBarMarks(
  score: Score,
  bars: readonly Bar[],
  feel: TimingFeel,
  options: NotationOptions,
): BarMarks[] {
  const tempoMarks = options.hasPageMarks ? getTempoMarks(score, bars) : [];
  const swingTexts = getSwingTexts(score, bars, feel);
  return bars.map((bar, index) => {
    const previous: Bar | undefined = bars[index - 1];
    const form = options.isChart ? bar.written : undefined;
    const isNewMeter = bar.numerator !== previous?.numerator || bar.denominator !== previous.denominator;
    return {
      opening: {
        hasMeter: options.hasMeter && isNewMeter,
        section: ((options.hasPageMarks || options.isChart) && bar.section) || '',
        tempoMark: tempoMarks[index] ?? null,
        swingText: swingTexts[index],
        opensRepeat: form?.isRepeatStart ?? false,
        signs: form?.directions.flatMap((direction) => SIGNS[direction] ?? []) ?? [],
        endingText: form ? getEndingText(form, previous?.written) : '',
      },
      closing: {
        barLine: form?.passCount ? 'repeat' : getPlainBarLine(bar, bars[index + 1], options),
        text: form ? getClosingText(form) : '',
      },
      isInEnding: form !== undefined && form.endings.length > 0,
    };
  });
}

function getPlainBarLine(bar: Bar, next: Bar | undefined, options: NotationOptions): ClosingMarks['barLine'] {
  if (!options.hasPageMarks) return 'single';
  if (!next) return 'final';
  return next.section || bar.written?.endsWithDoubleBar ? 'double' : 'single';
}

/** Returns "1." or "1, 2." where an ending bracket starts, and else an empty string. */
function getEndingText({ endings }: WrittenBar, previous: WrittenBar | undefined): string {
  const text = endings.join(', ');
  const continuesBracket = previous?.passCount === 0 && previous.endings.join(', ') === text;
  return text === '' || continuesBracket ? '' : `${text}.`;
}

/** A repeat is played twice unless a count or its endings say otherwise. */
function getClosingText({ passCount, endings, directions }: WrittenBar): string {
  const jumps = directions.flatMap((direction) => {
    const [jump, exit] = direction.split('Al');
    const text = JUMP_TEXTS[jump];
    if (!text) return [];
    return exit ? `${text} al ${exit.replace('Double', 'Double ')}` : text;
  });
  return [...(passCount > 2 && endings.length === 0 ? [`${passCount}×`] : []), ...jumps].join(', ');
}

/** Returns true when anything is printed at the bar line between `previous` and `next`. */
export function hasMarkBetween(previous: BarMarks, next: BarMarks): boolean {
  const { hasMeter, section, tempoMark, swingText, opensRepeat, signs, endingText } = next.opening;
  const hasOpeningMark = hasMeter || section || tempoMark || swingText || opensRepeat || signs.length || endingText;
  const hasClosingMark = previous.closing.barLine !== 'single' || previous.closing.text !== '';
  return Boolean(hasOpeningMark) || hasClosingMark || previous.isInEnding !== next.isInEnding;
}
