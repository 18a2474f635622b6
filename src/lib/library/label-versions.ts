import type { LibraryItem } from './library-item';
import { getBaseName, getParentPath } from '../file-path';

function areDistinct(labels: readonly string[]): boolean {
  return new Set(labels).size === labels.length;
}

/** Returns the shortest part of each path that tells all of `paths` apart: its name, its directory or all of it. */
function getDistinctLabels(paths: readonly string[]): readonly string[] {
  const names = paths.map(getBaseName);
  if (areDistinct(names)) return names;
  const directoryPaths = paths.map((path) => getParentPath(path) || path);
  return areDistinct(directoryPaths) ? directoryPaths : paths;
}

/** Returns, by item id, a label for each item that shares its title and artist with another. */
export function labelVersions(items: readonly LibraryItem[]): Map<string, string> {
  const versionsByName = new Map<string, LibraryItem[]>();
  for (const item of items) {
    const name = `${item.textKeys.title}\n${item.textKeys.artist}`;
    const versions = versionsByName.get(name);
    if (versions) versions.push(item);
    else versionsByName.set(name, [item]);
  }
  const labelsById = new Map<string, string>();
  for (const versions of versionsByName.values()) {
    if (versions.length === 1) continue;
    const labels = getDistinctLabels(versions.map((item) => item.path));
    versions.forEach((item, index) => labelsById.set(item.id, labels[index]));
  }
  return labelsById;
}
