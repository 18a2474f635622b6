/** Each weight is its own family, because Android does not select weights within a runtime-loaded font. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 44, weight: 'heavy', letterSpacing: -1 },
  page: { fontSize: 34, weight: 'heavy', letterSpacing: -0.8 },
  header: { fontSize: 26, weight: 'heavy', letterSpacing: -0.5 },
  section: { fontSize: 20, weight: 'bold', letterSpacing: -0.2 },
  card: { fontSize: 17, weight: 'bold', letterSpacing: -0.1 },
  body: { fontSize: 15, weight: 'medium', letterSpacing: 0 },
  caption: { fontSize: 13, weight: 'medium', letterSpacing: 0 },
  label: { fontSize: 12, weight: 'semibold', letterSpacing: 0 },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight; letterSpacing: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps the system text size, so that fixed-height controls stay whole. */
export const MAX_FONT_SCALE = 1.4;

/** The cap for headings, which are large already, and for labels that share one row and cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
