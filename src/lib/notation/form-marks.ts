import { estimateTextWidth, type GlyphName, GLYPHS } from './glyphs';
import type { Layer, PlannedBar } from './layout-types';
import { FORM_ROW_HEIGHT, HEADING_SIZE, STEM_THICKNESS } from './metrics';

const GAP = 0.5;
const SIGN_HEIGHT = 2;
/** From the top of the music. */
const BASELINE_CLEARANCE = 0.7;
const BRACKET_HEIGHT = FORM_ROW_HEIGHT - 0.1;
const HOOK_LENGTH = 2.2;

export function hasFormMark({ opening, closing, isInEnding }: PlannedBar): boolean {
  return isInEnding || opening.signs.length > 0 || closing.text !== '';
}

function getSignScale(name: GlyphName): number {
  return SIGN_HEIGHT / (GLYPHS[name].bottom - GLYPHS[name].top);
}

function getSignAdvance(name: GlyphName): number {
  return GLYPHS[name].right * getSignScale(name) + GAP;
}

function getTextAdvance(text: string): number {
  return text === '' ? 0 : estimateTextWidth(text, HEADING_SIZE) + GAP;
}

/** Returns the bar width that holds the ending number, the signs and the jump. */
export function getMinFormWidth(planned: PlannedBar): number {
  if (!hasFormMark(planned)) return 0;
  const { opening, closing } = planned;
  const signWidth = opening.signs.reduce((width, name) => width + getSignAdvance(name), 0);
  return 2 * GAP + getTextAdvance(opening.endingText) + signWidth + getTextAdvance(closing.text);
}

/** Adds the ending bracket, signs, repeat count and jump of the bar from `left` to `right`, above `musicTop`. */
export function engraveFormMarks(
  layer: Layer,
  planned: PlannedBar,
  left: number,
  right: number,
  musicTop: number,
): void {
  const { opening, closing, isInEnding } = planned;
  const y = musicTop - BASELINE_CLEARANCE;
  const addText = (text: string, x: number): void => {
    if (text !== '') layer.texts.push({ kind: 'heading', text, x, y, size: HEADING_SIZE });
  };
  addText(opening.endingText, left + GAP);
  addText(closing.text, right - GAP - getTextAdvance(closing.text));
  let x = left + GAP + getTextAdvance(opening.endingText);
  for (const name of opening.signs) {
    const scale = getSignScale(name);
    layer.glyphs.push({ name, x, y: y + 0.2 - GLYPHS[name].bottom * scale, scale });
    x += getSignAdvance(name);
  }
  if (isInEnding) engraveEndingBracket(layer, planned, left, right, musicTop - BRACKET_HEIGHT);
}

/** The bracket of an ending that returns is closed; that of the last ending stays open. */
function engraveEndingBracket(
  layer: Layer,
  { opening, closing }: PlannedBar,
  left: number,
  right: number,
  y: number,
): void {
  const isClosed = closing.barLine === 'repeat';
  const end = isClosed ? right - GAP : right;
  const hook = { kind: 'bracket', y, width: STEM_THICKNESS, height: HOOK_LENGTH } as const;
  layer.rules.push({ kind: 'bracket', x: left, y, width: end - left, height: STEM_THICKNESS });
  if (opening.endingText !== '') layer.rules.push({ ...hook, x: left });
  if (isClosed) layer.rules.push({ ...hook, x: end - STEM_THICKNESS });
}
