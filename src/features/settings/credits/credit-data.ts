import { z } from 'zod';

import creditLists from './credits.json';
import licenceTexts from './licence-texts.json';

export const LICENCE_NAMES: Record<keyof typeof licenceTexts, string> = {
  MIT: 'MIT',
  'OFL-1.1': 'SIL OFL 1.1',
  'CC-BY-SA-3.0': 'CC BY-SA 3.0',
  'BSD-3-Clause': 'BSD 3-Clause',
  Zlib: 'zlib',
  'Apache-2.0': 'Apache 2.0',
};

const creditSchema = z.object({
  name: z.string(),
  description: z.string().optional(),
  /** SPDX identifiers. */
  licences: z.array(z.enum(['MIT', 'OFL-1.1', 'CC-BY-SA-3.0', 'BSD-3-Clause', 'Zlib', 'Apache-2.0'])),
  /** Copyright lines, and the statement of changes that a Creative Commons licence requires. */
  notices: z.array(z.string()),
});

export type Credit = z.infer<typeof creditSchema>;

/** `packages` are the dependencies in package.json. `nativeLibraries` are compiled into some of them. */
export const CREDITS = z
  .record(z.enum(['fonts', 'sounds', 'nativeLibraries', 'packages']), z.array(creditSchema))
  .parse(creditLists);

export function getLicenceParagraphs(licence: Credit['licences'][number]): readonly string[] {
  return licenceTexts[licence];
}
