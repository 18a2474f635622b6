import { readFileSync } from 'node:fs';

import { buildLesson } from '@/lib/lessons/lessons';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { GLYPHS } from '@/lib/notation/glyphs';
import { layoutPreviewLine } from '@/lib/notation/layout-line';
import { measureScore, PAGE_OPTIONS } from '@/lib/notation/measure-score';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { runTask } from '@/lib/task';
import { MUSIC_FONT_SIZE } from '@/player/notation/font-sizes';

const FONT_PATH = 'node_modules/@vexflow-fonts/bravura/bravura.otf';

/** Returns SVG content that shows the first bar of the first lesson in white, fitted to `size`. */
export function engraveFirstBar(size: { width: number; height: number }): string {
  const lesson = buildLesson(COURSE_OUTLINE[0].id);
  if (!lesson) throw new Error(`No lesson has id ${COURSE_OUTLINE[0].id}`);
  const excerpt = { ...lesson.score, bars: lesson.score.bars.slice(0, 1) };
  const notes = lesson.score.drumParts[0].notes.filter((note) => note.bar === 0);
  const measured = runTask(measureScore(excerpt, { notes }, { ...PAGE_OPTIONS, hasPageMarks: false }));
  const { frame, staffSpace, left } = layoutPreviewLine(measured, size);
  const { staff, music, gradedGlyphs } = engraveSystem(measured, frame);
  const rules = [...staff.rules, ...music.rules].map(({ kind, x, y, width, height }) => {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" opacity="${kind === 'staffLine' ? 0.5 : 1}" />`;
  });
  const glyphs = [...staff.glyphs, ...music.glyphs, ...gradedGlyphs].map(({ name, x, y, scale }) => {
    return `<text x="${x}" y="${y}" font-size="${MUSIC_FONT_SIZE * scale}">${GLYPHS[name].character}</text>`;
  });
  return `
    <style>@font-face { font-family: Bravura; src: url(data:font/otf;base64,${readFileSync(FONT_PATH, 'base64')}) }</style>
    <g fill="#FFFFFF" font-family="Bravura" transform="scale(${staffSpace}) translate(${left} ${frame.staffY})">
      ${[...rules, ...glyphs].join('')}
    </g>`;
}
