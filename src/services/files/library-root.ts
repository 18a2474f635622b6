import { Directory, File, Paths } from 'expo-file-system';

import { getFileUri } from './device-directories';
import { getDocumentName, getDocumentUri, isWithinTree, parseDocumentTree } from './document-tree';
import type { LibraryLocation } from './file-store';
import { LOCAL_ACCESS, PROVIDER_ACCESS, type UriAccess } from './uri-access';
import { requireDocumentTree } from '../../../modules/document-tree';

/** Where `libraryDirectory` is on one platform. */
export type LibraryRoot = {
  access: UriAccess;
  getUri(path: string): string;
  getLocation(): LibraryLocation;
  /** Returns false when `directory` cannot be the root. */
  setDirectory(directory: Directory): boolean;
  containsDirectory(directory: Directory): boolean;
  /** Android persists a grant for each picked directory, keeps 512 (128 before version 11) and drops the oldest. */
  releaseOtherGrants(): Promise<void>;
};

/** iOS: the Documents directory, which the Files app shows. */
export function createDocumentsRoot(): LibraryRoot {
  // The picker reports /private/var where the app's own paths use the symbolic link /var.
  const normalizeUri = (directory: Directory): string => getFileUri(directory, '').replace('///private/', '///');
  return {
    access: LOCAL_ACCESS,
    getUri: (path) => getFileUri(Paths.document, path),
    getLocation: () => ({ status: 'builtIn' }),
    setDirectory: () => false,
    containsDirectory: (directory) => normalizeUri(directory).startsWith(normalizeUri(Paths.document)),
    releaseOtherGrants: async () => undefined,
  };
}

/** Android: a shared directory that the user chooses. The picker persists the permission, and this persists the URI. */
export function createChosenRoot(): LibraryRoot {
  const uriFile = new File(Paths.document, 'library-directory-uri.txt');
  let tree = uriFile.exists ? parseDocumentTree(uriFile.textSync()) : null;
  return {
    access: PROVIDER_ACCESS,
    getUri(path) {
      if (!tree) throw new Error('libraryDirectory has not been chosen');
      return getDocumentUri(tree, path);
    },
    getLocation() {
      if (!tree) return { status: 'notChosen' };
      // `exists` is also false after the permission is revoked or the volume is removed.
      const { exists } = new Directory(getDocumentUri(tree, ''));
      return { status: exists ? 'chosen' : 'inaccessible', directoryName: getDocumentName(tree.uri) };
    },
    setDirectory(directory) {
      const chosenTree = parseDocumentTree(directory.uri);
      if (!chosenTree) return false;
      uriFile.write(chosenTree.uri);
      tree = chosenTree;
      return true;
    },
    containsDirectory(directory) {
      const pickedTree = parseDocumentTree(directory.uri);
      return tree !== null && pickedTree !== null && isWithinTree(pickedTree, tree);
    },
    releaseOtherGrants: () => requireDocumentTree().releaseGrants(tree?.uri ?? null),
  };
}
