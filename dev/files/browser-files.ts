import { createStore, delMany, entries, set } from 'idb-keyval';

import type { DirectoryMirror, MemoryFile } from './memory-directory';
import type { FileContents } from './memory-file-store';

const IMAGE_PATH_PATTERN = /\.(png|jpe?g|webp|gif)$/i;

/** Mirrors a directory in IndexedDB, so that it survives a reload. */
export function createIndexedDbMirror(directoryName: string): DirectoryMirror {
  const store = createStore(`stickwork-${directoryName}`, 'files');
  const objectUrls = new WeakMap<MemoryFile, string>();
  return {
    loadFiles: () => entries<string, MemoryFile>(store),
    saveFile: (path, file) => set(path, file, store),
    deleteFiles: (paths) => delMany(paths, store),
    getImageUri(path, file) {
      if (!IMAGE_PATH_PATTERN.test(path)) return null;
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(new Blob([file.bytes]));
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
  };
}

/** Opens the browser's file chooser. The paths of a directory's files start with its name. */
export async function chooseBrowserFiles(mode: 'files' | 'directory'): Promise<FileContents> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.webkitdirectory = mode === 'directory';
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const contents: FileContents = {};
  for (const file of Array.from(input.files ?? [])) {
    contents[file.webkitRelativePath || file.name] = new Uint8Array(await file.arrayBuffer());
  }
  return contents;
}
