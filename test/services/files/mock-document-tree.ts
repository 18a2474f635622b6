// Simulates modules/document-tree and Android's local storage provider, on expo-file-system's in-memory files.
// Those are keyed by URI, so every document of a tree is a direct child of `<tree>/document`.
import { Directory, File } from 'expo-file-system';

/** Android 10 and earlier keep this many persisted grants and drop the oldest. */
const MAX_GRANT_COUNT = 128;
const SEPARATOR = '%2F';

export const persistedGrants = [];

/** Makes the directory picker return `treeUri`, for which it persists a grant. */
export function mockTreePicker(treeUri) {
  const documentUri = `${treeUri}/document/${treeUri.split('/').at(-1)}`;
  new Directory(documentUri).create({ intermediates: true, idempotent: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(async () => {
    if (persistedGrants.push(treeUri) > MAX_GRANT_COUNT) persistedGrants.shift();
    return new Directory(`${treeUri}/`);
  });
}

/** The provider names a child by appending to its parent's document id. */
export function mockDocumentCreation() {
  const getChildUri = (parent, name) => parent.uri.replace(/\/$/, '') + SEPARATOR + encodeURIComponent(name);
  for (const [methodName, Entry] of Object.entries({ createFile: File, createDirectory: Directory })) {
    jest.spyOn(Directory.prototype, methodName).mockImplementation(function createChild(name) {
      const child = new Entry(getChildUri(this, name));
      child.create();
      return child;
    });
  }
}

function describeDocument(uri) {
  const name = decodeURIComponent(uri.split(SEPARATOR).at(-1));
  const file = new File(uri);
  if (file.exists) return { name, isDirectory: false, size: file.size, modifiedAtMs: file.lastModified };
  return new Directory(uri).exists ? { name, isDirectory: true, size: 0, modifiedAtMs: 0 } : null;
}

export const documentTree = {
  async listChildren(uri) {
    if (!describeDocument(uri)) throw new Error(`No cursor for uri ${uri}`);
    const documentUris = new Directory(uri).parentDirectory.list().map((entry) => entry.uri.replace(/\/$/, ''));
    return documentUris.filter((child) => child.slice(0, child.lastIndexOf(SEPARATOR)) === uri).map(describeDocument);
  },
  findDocument: async (uri) => describeDocument(uri),
  readRange: async (uri, offset, length) => new File(uri).bytesSync().slice(offset, offset + length),
  async renameDocument(uri, name) {
    const parentUri = uri.slice(0, uri.lastIndexOf(SEPARATOR));
    new File(uri).moveSync(new File(parentUri + SEPARATOR + encodeURIComponent(name)));
  },
  async releaseGrants(keptTreeUri) {
    persistedGrants.splice(0, Infinity, ...persistedGrants.filter((uri) => uri === keptTreeUri));
  },
};

export const requireDocumentTree = () => documentTree;
