/** Helpers for relative, `/`-separated paths, in which the empty string is the root directory. */

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

const EXTENSION_PATTERN = /\.([a-z0-9]+)$/i;

/** Returns the extension in lower case without its dot, or the empty string. */
export function getExtension(path: string): string {
  return EXTENSION_PATTERN.exec(path)?.[1].toLowerCase() ?? '';
}

export function removeExtension(path: string): string {
  return path.replace(EXTENSION_PATTERN, '');
}

/** Returns whether `path` is `ancestorPath` or one of its descendants. */
export function isWithinPath(path: string, ancestorPath: string): boolean {
  return ancestorPath === '' || path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** Percent-encodes each segment of `path` for use in a URI. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
