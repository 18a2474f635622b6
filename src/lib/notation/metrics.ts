// Engraving dimensions in staff spaces. Line thicknesses are close to Bravura's engraving defaults.
export const STAFF_HEIGHT = 4;
export const LEDGER_LINE_Y = -1;
export const STAFF_LINE_THICKNESS = 0.1;
export const THIN_LINE_THICKNESS = 0.16;
export const STEM_THICKNESS = 0.13;
export const THICK_LINE_THICKNESS = 0.42;
export const BEAM_THICKNESS = 0.5;
/** From the top of one beam to the top of the next. */
export const BEAM_PITCH = 0.75;

export const NOTEHEAD_WIDTH = 1.18;
export const STEM_X = NOTEHEAD_WIDTH - STEM_THICKNESS;
export const CLEF_WIDTH = 2.7;

export const TUPLET_SCALE = 0.8;
export const TUPLET_HEIGHT = 1.2;

export const LABEL_SIZE = 1.3;
export const LABEL_BASELINE = 7;
export const BAR_NUMBER_SIZE = 1;
export const BAR_NUMBER_BASELINE = -1.8;
/** The pass of a repeated bar is printed above its number. */
export const PASS_BASELINE = -2.9;
export const PASS_SIZE = 0.9;
export const HEADING_HEIGHT = 2.7;
export const HEADING_SIZE = 1.35;
/** The row of ending brackets, signs and jumps. */
export const FORM_ROW_HEIGHT = 3;
/** The lowest point of a line that has no stems down. */
export const MIN_MUSIC_BOTTOM = 4.7;
