/** Notation is drawn in staff spaces, and the em of a SMuFL font is four of them. */
export const MUSIC_FONT_SIZE = 4;

/** Text is scaled down from this size, because Skia rounds glyph advances at the nominal font size. */
export const TEXT_FONT_SIZE = 64;
