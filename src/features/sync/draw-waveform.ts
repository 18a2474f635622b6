import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';

import { createFillPaint, drawRoundedRect } from '@/components/ui/drawing';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { LEVEL_DURATION_MS } from '@/lib/audio/analyse-recording';
import { TEXT_FONT_SIZE } from '@/player/notation/font-sizes';

import type { Waveform } from './use-waveform';

const LABEL_SIZE = 12;
const LABEL_HEIGHT = 22;
const LABEL_PADDING = 7;
const CHARACTER_WIDTH = 7.5;
/** A label that starts this far left of the view can still reach into it. */
const MAX_LABEL_WIDTH = 100;
const OVERVIEW_COLUMN_WIDTH = 3;
const ILLUSTRATION_COLUMN_WIDTH = 6;
const ILLUSTRATION_BAR_COUNT = 3;
/** The level at the start of each beat of a bar. */
const ILLUSTRATION_BEAT_LEVELS = [1, 0.7, 0.85, 0.7];

export type BarMark = { recordingMs: number; label: string; isSyncPoint: boolean; isSelected: boolean };

type WaveformPaints = Record<'played' | 'upcoming' | 'cursor' | 'line' | 'point' | 'label' | 'pointLabel', SkPaint>;

export type DetailScene = Waveform & {
  width: number;
  height: number;
  pointsPerMs: number;
  marks: readonly BarMark[];
  paints: WaveformPaints;
  font: SkFont;
};

export function createWaveformPaints(colors: ThemeColors): WaveformPaints {
  return {
    played: createFillPaint(applyOpacity(colors.primary, 0.55)),
    upcoming: createFillPaint(colors.primary),
    cursor: createFillPaint(colors.label),
    line: createFillPaint(applyOpacity(colors.labelMuted, 0.5)),
    point: createFillPaint(colors.perfect),
    label: createFillPaint(colors.labelMuted),
    pointLabel: createFillPaint(colors.surface),
  };
}

type MarkScene = Pick<DetailScene, 'width' | 'height' | 'paints' | 'font'>;

function drawBarMark(
  canvas: SkCanvas,
  { height, paints, font }: MarkScene,
  mark: Omit<BarMark, 'recordingMs'>,
  x: number,
): void {
  'worklet';
  const { label, isSyncPoint, isSelected } = mark;
  const width = isSelected ? 3 : 1.5;
  canvas.drawRect({ x: x - width / 2, y: 0, width, height }, isSyncPoint ? paints.point : paints.line);
  if (isSyncPoint) {
    const labelWidth = label.length * CHARACTER_WIDTH + 2 * LABEL_PADDING;
    drawRoundedRect(canvas, { x: x - width / 2, y: 0, width: labelWidth, height: LABEL_HEIGHT }, 4, paints.point);
  }
  canvas.save();
  canvas.translate(x + LABEL_PADDING - 1, LABEL_HEIGHT - 6.5);
  canvas.scale(LABEL_SIZE / TEXT_FONT_SIZE, LABEL_SIZE / TEXT_FONT_SIZE);
  canvas.drawText(label, 0, 0, isSyncPoint ? paints.pointLabel : paints.label, font);
  canvas.restore();
}

/** Draws the seconds around `positionMs`, which lies under a cursor in the centre. */
export function drawWaveformDetail(canvas: SkCanvas, scene: DetailScene, positionMs: number): void {
  'worklet';
  const { width, height, levels, fullScale, pointsPerMs, paints } = scene;
  const leftMs = positionMs - width / 2 / pointsPerMs;
  const columnWidth = LEVEL_DURATION_MS * pointsPerMs;
  const centerY = (height + LABEL_HEIGHT) / 2;
  const maxHeight = height - LABEL_HEIGHT - 8;
  const firstIndex = Math.floor(leftMs / LEVEL_DURATION_MS);
  const endIndex = Math.min(levels.length, firstIndex + Math.ceil(width / columnWidth) + 1);
  for (let index = Math.max(0, firstIndex); index < endIndex; index++) {
    const x = index * columnWidth - leftMs * pointsPerMs;
    const columnHeight = Math.max(1.5, (levels[index] / fullScale) * maxHeight);
    const rect = { x, y: centerY - columnHeight / 2, width: columnWidth, height: columnHeight };
    canvas.drawRect(rect, x < width / 2 ? paints.played : paints.upcoming);
  }
  for (const mark of scene.marks) {
    const x = (mark.recordingMs - leftMs) * pointsPerMs;
    if (x > -MAX_LABEL_WIDTH && x < width) drawBarMark(canvas, scene, mark, x);
  }
  const cursorRect = { x: width / 2 - 1, y: LABEL_HEIGHT + 2, width: 2, height: height - LABEL_HEIGHT - 2 };
  drawRoundedRect(canvas, cursorRect, 1, paints.cursor);
}

type OverviewScene = Pick<DetailScene, 'levels' | 'fullScale' | 'width' | 'height' | 'marks' | 'paints'>;

/** Draws the whole recording, with a dot for each sync point. */
export function drawWaveformOverview(canvas: SkCanvas, scene: OverviewScene): void {
  const { levels, fullScale, width, height, marks, paints } = scene;
  if (levels.length === 0) return;
  const columnCount = Math.floor(width / OVERVIEW_COLUMN_WIDTH);
  for (let column = 0; column < columnCount; column++) {
    const startIndex = Math.floor((column * levels.length) / columnCount);
    const endIndex = Math.ceil(((column + 1) * levels.length) / columnCount);
    const level = Math.max(...levels.subarray(startIndex, endIndex));
    const columnHeight = Math.max(2, (level / fullScale) * (height - 16));
    const rect = { x: column * OVERVIEW_COLUMN_WIDTH, y: (height - columnHeight) / 2, width: 2, height: columnHeight };
    drawRoundedRect(canvas, rect, 1, paints.line);
  }
  for (const { recordingMs, isSyncPoint } of marks) {
    if (isSyncPoint) canvas.drawCircle((recordingMs * width) / (levels.length * LEVEL_DURATION_MS), 3, 3, paints.point);
  }
}

/** Draws a stylised recording of a few bars, each with a sync point. */
export function drawWaveformIllustration(canvas: SkCanvas, scene: MarkScene): void {
  const { width, height, paints } = scene;
  const beatsPerBar = ILLUSTRATION_BEAT_LEVELS.length;
  const columnsPerBeat = Math.round(width / (ILLUSTRATION_BAR_COUNT * beatsPerBar * ILLUSTRATION_COLUMN_WIDTH));
  const barWidth = width / ILLUSTRATION_BAR_COUNT;
  const columnWidth = barWidth / (beatsPerBar * columnsPerBeat);
  for (let column = 0; column < ILLUSTRATION_BAR_COUNT * beatsPerBar * columnsPerBeat; column++) {
    const beatLevel = ILLUSTRATION_BEAT_LEVELS[Math.floor(column / columnsPerBeat) % beatsPerBar];
    const decay = Math.exp((-1.8 * (column % columnsPerBeat)) / columnsPerBeat);
    const columnHeight = beatLevel * decay * (height - LABEL_HEIGHT - 8);
    const x = (column + 0.5) * columnWidth;
    const rect = { x, y: (height + LABEL_HEIGHT - columnHeight) / 2, width: columnWidth / 2, height: columnHeight };
    drawRoundedRect(canvas, rect, columnWidth / 4, paints.upcoming);
  }
  for (let bar = 0; bar < ILLUSTRATION_BAR_COUNT; bar++) {
    drawBarMark(canvas, scene, { label: `${bar + 1}`, isSyncPoint: true, isSelected: false }, bar * barWidth + 1);
  }
}
