import { removeExtension } from '../file-path';

const NUMBER_SUFFIX = / \(\d+\)(?=(\.[a-z0-9]+)?$)/;

/** File systems can ignore letter case and Unicode normalisation. */
export function foldName(name: string): string {
  return name.normalize().toLowerCase();
}

/** Returns true when `getAvailableName` can give `candidate` for `name`. */
export function isVariantOfName(candidate: string, name: string): boolean {
  const foldedCandidate = foldName(candidate);
  return [foldedCandidate, foldedCandidate.replace(NUMBER_SUFFIX, '')].includes(foldName(name));
}

export function appendCopyNumber(name: string, entryType: 'file' | 'directory', number: number): string {
  const baseName = entryType === 'file' ? removeExtension(name) : name;
  return `${baseName} (${number})${name.slice(baseName.length)}`;
}

/** Returns `name`, numbered as "Groove (2).mid" when `takenNames` has it in any letter case. */
export function getAvailableName(name: string, entryType: 'file' | 'directory', takenNames: readonly string[]): string {
  const foldedNames = new Set(takenNames.map(foldName));
  let availableName = name;
  for (let number = 2; foldedNames.has(foldName(availableName)); number++) {
    availableName = appendCopyNumber(name, entryType, number);
  }
  return availableName;
}
