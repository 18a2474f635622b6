import { type GlyphName, GLYPHS } from './glyphs';
import type { EventShape, PlacedGlyph } from './layout-types';
import {
  BEAM_PITCH,
  BEAM_THICKNESS,
  LABEL_BASELINE,
  LABEL_SIZE,
  LEDGER_LINE_Y,
  NOTEHEAD_WIDTH,
  STEM_THICKNESS,
} from './metrics';
import { getNoteSymbol } from './note-symbols';
import { getPrintedGraceCount } from './noteheads';
import type { Notehead } from './rhythm-types';
import { addLedgerLine, createStem } from './shape-parts';
import { getOtherHand } from '../score/hands';

const GRACE_SCALE = 0.62;
const GRACE_WIDTH = NOTEHEAD_WIDTH * GRACE_SCALE;
const GRACE_STEM_LENGTH = 2.3;
const GRACE_LABEL_SIZE = 0.68 * LABEL_SIZE;
const GRACE_ADVANCE = 1;
/** From the last grace stem to the main chord. A flam needs room for its flag. */
const FLAM_GAP = 0.95;
const DRAG_GAP = 0.5;

/** Adds a slashed eighth for a flam, or two beamed sixteenths for a drag, to the left of `chordLeft`. */
export function addGraceNotes(
  shape: EventShape,
  chord: readonly Notehead[],
  chordLeft: number,
  hasSticking: boolean,
): void {
  const ornamented = chord.filter((notehead) => getPrintedGraceCount(notehead) > 0);
  if (ornamented.length === 0) return;
  const isDrag = ornamented.some((notehead) => getPrintedGraceCount(notehead) > 1);
  const graceHeads = getGraceHeads(ornamented);
  const topY = graceHeads[graceHeads.length - 1].y;
  const stemTop = topY - GRACE_STEM_LENGTH;
  const stemRights = isDrag ? [chordLeft - DRAG_GAP - GRACE_ADVANCE, chordLeft - DRAG_GAP] : [chordLeft - FLAM_GAP];
  const [main] = ornamented;
  for (const stemRight of stemRights) {
    for (const { name, x, y, scale } of graceHeads) addGraceGlyph(shape, name, stemRight + x, y, scale);
    shape.rules.push(createStem(graceHeads[0], stemRight - STEM_THICKNESS, stemTop, -1));
    if (hasSticking && main.note.hand) {
      const text = getOtherHand(main.note.hand);
      const x = stemRight - GRACE_WIDTH / 2;
      shape.texts.push({ kind: 'label', text, x, y: LABEL_BASELINE, size: GRACE_LABEL_SIZE });
    }
  }
  shape.graceTop = stemTop;
  if (topY <= LEDGER_LINE_Y) addLedgerLine(shape, stemRights[0] - GRACE_WIDTH, stemRights[stemRights.length - 1]);
  if (isDrag) addDragBeams(shape, stemRights[0] - STEM_THICKNESS, stemTop);
  else addFlamFlag(shape, stemRights[0] - STEM_THICKNESS, stemTop);

  const mainY = main.symbol.y;
  const isSlurBlocked = main.note.dynamic === 'ghost' || chord.some(({ symbol: { y } }) => y > mainY && y < mainY + 2);
  if (graceHeads[0].y === mainY && !isSlurBlocked) {
    const x = stemRights[0] - GRACE_WIDTH / 2;
    shape.ties.push({ x, y: mainY + 0.58, width: 0.35 - x, height: 0.4 });
  }
}

/** Returns the grace noteheads, lowest first, with x relative to their stem. A second keeps its lower note. */
function getGraceHeads(ornamented: readonly Notehead[]): PlacedGlyph[] {
  return ornamented
    .map(({ note, symbol }) => {
      const { glyph: name, y, scale } = note.graceLane ? getNoteSymbol({ lane: note.graceLane }) : symbol;
      return { name, x: -GLYPHS[name].right * scale * GRACE_SCALE, y, scale: scale * GRACE_SCALE };
    })
    .sort((first, second) => second.y - first.y)
    .filter((head, index, heads) => index === 0 || heads[index - 1].y - head.y >= 1);
}

function addGraceGlyph(shape: EventShape, name: GlyphName, x: number, y: number, scale = GRACE_SCALE): void {
  shape.glyphs.push({ name, x, y, scale });
  shape.left = Math.min(shape.left, x + GLYPHS[name].left * scale);
}

function addFlamFlag(shape: EventShape, stemX: number, stemTop: number): void {
  addGraceGlyph(shape, 'flag8thUp', stemX, stemTop);
  addGraceGlyph(shape, 'graceNoteSlashStemUp', stemX - 0.4, stemTop + 1.52);
}

function addDragBeams(shape: EventShape, x: number, stemTop: number): void {
  const width = GRACE_ADVANCE + STEM_THICKNESS;
  for (const y of [stemTop, stemTop + BEAM_PITCH * GRACE_SCALE]) {
    shape.rules.push({ kind: 'beam', x, y, width, height: BEAM_THICKNESS * GRACE_SCALE });
  }
}
