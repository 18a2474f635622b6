import creditLists from './credits.json';
import packageCredits from './package-credits.json';

export type Credit = {
  name: string;
  description?: string;
  /** Keys of `LICENCES`. Empty where the licence asks only for the statement in `notices`, or for nothing. */
  licences: readonly string[];
  /** Copyright lines, and any statement that the licence requires. */
  notices: readonly string[];
};

/**
 * `packages` is generated from the production bundles by scripts/export-native.ts.
 * `embeddedLibraries` are compiled into, linked by or copied into those packages.
 */
export const CREDITS: Record<'fonts' | 'sounds' | 'embeddedLibraries' | 'packages', readonly Credit[]> = {
  ...creditLists,
  packages: packageCredits.map(({ names: [name, ...otherNames], ...terms }) => ({
    name,
    description: otherNames.length > 0 ? `With ${otherNames.join(', ')}` : undefined,
    ...terms,
  })),
};
