/** A SMuFL character and its Bravura bounding box in staff spaces, with y pointing down. */
type Glyph = { character: string; left: number; top: number; right: number; bottom: number };

function defineGlyph(codePoint: number, left: number, top: number, right: number, bottom: number): Glyph {
  return { character: String.fromCharCode(codePoint), left, top, right, bottom };
}

/** The glyphs that drum notation needs, by SMuFL name. A test compares the boxes with Bravura's metadata. */
export const GLYPHS = {
  unpitchedPercussionClef1: defineGlyph(0xe069, 0, -1, 1.53, 1),
  noteheadBlack: defineGlyph(0xe0a4, 0, -0.5, 1.18, 0.5),
  noteheadXBlack: defineGlyph(0xe0a9, 0, -0.5, 1.16, 0.5),
  noteheadDiamondBlack: defineGlyph(0xe0db, 0, -0.5, 1, 0.5),
  noteheadTriangleUpBlack: defineGlyph(0xe0be, 0, -0.5, 1.17, 0.5),
  noteheadHeavyX: defineGlyph(0xe0f8, 0, -0.5, 1.54, 0.5),
  noteheadCircleX: defineGlyph(0xe0b3, 0, -0.5, 1, 0.5),
  noteheadDiamondWhite: defineGlyph(0xe0dd, 0, -0.5, 1, 0.5),
  noteheadSquareBlack: defineGlyph(0xe0b9, 0, -0.5, 1.25, 0.5),
  noteheadHalf: defineGlyph(0xe0a3, 0, -0.5, 1.18, 0.5),
  noteheadWhole: defineGlyph(0xe0a2, 0, -0.5, 1.69, 0.5),
  noteheadXHalf: defineGlyph(0xe0a8, 0, -0.5, 1.34, 0.5),
  noteheadXWhole: defineGlyph(0xe0a7, 0, -0.5, 1.51, 0.5),
  noteheadParenthesisLeft: defineGlyph(0xe0f5, 0, -0.72, 0.44, 0.72),
  noteheadParenthesisRight: defineGlyph(0xe0f6, -0.14, -0.72, 0.29, 0.72),
  augmentationDot: defineGlyph(0xe1e7, 0, -0.2, 0.4, 0.2),
  restWhole: defineGlyph(0xe4e3, 0, -0.04, 1.13, 0.54),
  restHalf: defineGlyph(0xe4e4, 0, -0.57, 1.13, 0.01),
  restQuarter: defineGlyph(0xe4e5, 0, -1.49, 1.08, 1.5),
  rest8th: defineGlyph(0xe4e6, 0, -0.7, 0.99, 1),
  rest16th: defineGlyph(0xe4e7, 0, -0.72, 1.28, 2),
  rest32nd: defineGlyph(0xe4e8, 0, -1.7, 1.45, 2),
  rest64th: defineGlyph(0xe4e9, 0, -1.72, 1.69, 3.01),
  flag8thUp: defineGlyph(0xe240, 0, -0.04, 1.06, 3.24),
  flag16thUp: defineGlyph(0xe242, 0, -0.01, 1.12, 3.25),
  flag32ndUp: defineGlyph(0xe244, 0, -0.6, 1.04, 3.25),
  flag64thUp: defineGlyph(0xe246, 0, -1.39, 1.04, 3.25),
  flag8thDown: defineGlyph(0xe241, 0, -3.23, 1.22, 0.06),
  flag16thDown: defineGlyph(0xe243, 0, -3.25, 1.16, 0.04),
  flag32ndDown: defineGlyph(0xe245, 0, -3.25, 1.09, 0.69),
  flag64thDown: defineGlyph(0xe247, 0, -3.25, 1.09, 1.5),
  graceNoteSlashStemUp: defineGlyph(0xe564, 0, -1.6, 2.02, 0),
  articAccentAbove: defineGlyph(0xe4a0, 0, -0.98, 1.36, 0),
  stringsHarmonic: defineGlyph(0xe614, 0, -0.8, 0.8, 0),
  tremolo1: defineGlyph(0xe220, -0.6, -0.38, 0.6, 0.37),
  tremolo2: defineGlyph(0xe221, -0.6, -0.75, 0.6, 0.75),
  tremolo3: defineGlyph(0xe222, -0.6, -1.11, 0.6, 1.12),
  buzzRoll: defineGlyph(0xe22a, -0.62, -0.46, 0.62, 0.46),
  repeat1Bar: defineGlyph(0xe500, 0, -1.12, 2.13, 1),
  repeat2Bars: defineGlyph(0xe501, 0, -1.12, 3.05, 1),
  repeat4Bars: defineGlyph(0xe502, 0, -1.12, 4.93, 1),
  repeatDot: defineGlyph(0xe044, 0, -0.2, 0.4, 0.2),
  segno: defineGlyph(0xe047, 0.02, -3.04, 2.2, 0.11),
  coda: defineGlyph(0xe048, -0.02, -3.59, 3.82, 0.63),
  metNoteQuarterUp: defineGlyph(0xeca5, 0, -2.75, 1.33, 0.56),
  timeSig0: defineGlyph(0xe080, 0.08, -1, 1.8, 1),
  timeSig1: defineGlyph(0xe081, 0.08, -1, 1.26, 1),
  timeSig2: defineGlyph(0xe082, 0.08, -1.02, 1.7, 1.03),
  timeSig3: defineGlyph(0xe083, 0.08, -1, 1.6, 1),
  timeSig4: defineGlyph(0xe084, 0.08, -1, 1.8, 1),
  timeSig5: defineGlyph(0xe085, 0.08, -0.98, 1.53, 1),
  timeSig6: defineGlyph(0xe086, 0.08, -1, 1.66, 1),
  timeSig7: defineGlyph(0xe087, 0.08, -1, 1.68, 1),
  timeSig8: defineGlyph(0xe088, 0.08, -1.04, 1.66, 1.04),
  timeSig9: defineGlyph(0xe089, 0.08, -1, 1.66, 1),
  tuplet3: defineGlyph(0xe883, 0.04, -1.5, 1.22, 0.03),
  tuplet5: defineGlyph(0xe885, 0.04, -1.49, 1.31, 0.03),
  tuplet6: defineGlyph(0xe886, 0.04, -1.5, 1.26, 0.03),
  tuplet7: defineGlyph(0xe887, 0.12, -1.49, 1.33, 0.02),
  tuplet9: defineGlyph(0xe889, 0.04, -1.5, 1.25, 0.03),
};

export type GlyphName = keyof typeof GLYPHS;

const NARROW_CHARACTERS = " .,:;'!|()1Iijlftr";
const WIDE_CHARACTERS = 'MWmw@%…';

/** Returns an upper estimate of the width of `text` in Inter Bold, so that layout needs no font. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emWidth = 0;
  for (const character of text) {
    if (NARROW_CHARACTERS.includes(character)) emWidth += 0.42;
    else if (WIDE_CHARACTERS.includes(character)) emWidth += 1;
    else emWidth += character === character.toLowerCase() ? 0.66 : 0.76;
  }
  return emWidth * fontSize;
}
