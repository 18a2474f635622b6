import { z } from 'zod';

export const passageReferenceSchema = z.object({
  /** Derived from the pattern, so it survives an edit elsewhere in the file. */
  id: z.string(),
  kind: z.enum(['groove', 'fill']),
  /** One-based, among the passages of this kind in order of first occurrence. */
  number: z.int().min(1),
});

/** Identifies and names a passage without its score. */
export type PassageReference = z.infer<typeof passageReferenceSchema>;
export type PassageKind = PassageReference['kind'];

/** The passage that a run looped. `outline` lists every passage of its part, the hardest first. */
export const passageRunSchema = z.object({ id: z.string(), outline: z.array(passageReferenceSchema) });

export type PassageRun = z.infer<typeof passageRunSchema>;
