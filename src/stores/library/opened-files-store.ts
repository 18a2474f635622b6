import { create } from 'zustand';

/** iOS opens a file by its file URL, and Android by a content URI. */
const FILE_URI_PATTERN = /^(file|content):\/\//i;

/** The files that the system has asked the app to open, until the Library imports them. */
export const useOpenedFilesStore = create<{ uris: readonly string[] }>(() => ({ uris: [] }));

/**
 * Queues an opened file and returns the Library's route; returns any other `url` as it is. The URI is no route
 * parameter, so a link cannot make the app import a file.
 */
export function redirectOpenedFile(url: string): string {
  if (!FILE_URI_PATTERN.test(url)) return url;
  useOpenedFilesStore.setState(({ uris }) => ({ uris: uris.includes(url) ? uris : [...uris, url] }));
  return '/library';
}

/** Empties the queue and returns its URIs. */
export function consumeOpenedFiles(): readonly string[] {
  const { uris } = useOpenedFilesStore.getState();
  useOpenedFilesStore.setState({ uris: [] });
  return uris;
}
