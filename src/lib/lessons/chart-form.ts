import { expandRepeats } from '../formats/written/expand-repeats';
import { buildPatternScore, type Pattern, selectRowBars } from '../score/pattern';
import type { Score, WrittenBar } from '../score/score';

function parseWrittenBar(marks: string, index: number): WrittenBar {
  const ending = /(\d)\./.exec(marks)?.[1];
  return {
    index,
    number: index + 1,
    isRepeatStart: marks.includes('['),
    passCount: marks.includes(']') ? 2 : 0,
    endings: ending ? [Number(ending)] : [],
    directions: [],
    endsWithDoubleBar: false,
    swing: undefined,
  };
}

/**
 * Builds `pattern`, whose rows hold the written bars, in the playback order of `form`. `|` separates the bars of
 * `form`: `[` and `]` are repeat signs, `1.` and `2.` one-bar endings, `%` a bar repeat, and a word a section name.
 */
export function buildChartScore(pattern: Pattern, form: string): Score {
  const barMarks = form.split('|');
  const writtenBars = barMarks.map(parseWrittenBar);
  const repeatMarks = writtenBars.map((bar) => ({
    ...bar,
    endingMask: bar.endings.length > 0 ? 2 ** (bar.endings[0] - 1) : 0,
  }));
  const barOrder = expandRepeats(repeatMarks, 'standard');
  const score = buildPatternScore({
    ...pattern,
    rows: selectRowBars(pattern.rows, barOrder),
    barCount: barOrder.length,
  });
  const bars = score.bars.map((bar, index) => {
    const writtenIndex = barOrder[index];
    const pass = barOrder.slice(0, index + 1).filter((earlierIndex) => earlierIndex === writtenIndex).length;
    const section = pass === 1 ? /[a-z]+/i.exec(barMarks[writtenIndex])?.[0] : undefined;
    return { ...bar, written: writtenBars[writtenIndex], pass, section };
  });
  const barRepeatDistances = barMarks.map((marks) => (marks.includes('%') ? 1 : 0));
  return { ...score, bars, drumParts: [{ ...score.drumParts[0], barRepeatDistances }] };
}
