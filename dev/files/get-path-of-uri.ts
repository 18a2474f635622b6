import type { ReadableDirectory } from '@/services/files/file-store';

/** The inverse of `directory.getUri`. */
export function getPathOfUri(directory: ReadableDirectory, uri: string): string {
  return decodeURIComponent(uri.slice(directory.getUri('').length));
}
