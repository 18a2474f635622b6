import { removeExtension } from '../file-path';

/** Returns `name`, numbered as "Groove (2).mid" when `takenNames` has it in any letter case. */
export function getAvailableName(name: string, entryType: 'file' | 'directory', takenNames: readonly string[]): string {
  const foldName = (text: string): string => text.normalize().toLowerCase();
  const foldedNames = new Set(takenNames.map(foldName));
  const baseName = entryType === 'file' ? removeExtension(name) : name;
  let availableName = name;
  for (let number = 2; foldedNames.has(foldName(availableName)); number++) {
    availableName = `${baseName} (${number})${name.slice(baseName.length)}`;
  }
  return availableName;
}
