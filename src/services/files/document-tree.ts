/**
 * URIs of Android's Storage Access Framework. The local storage provider names a document `<volume>:<path>`,
 * so the URI of a nested file can be computed. Other providers use opaque ids and are not supported.
 */
const LOCAL_TREE_PATTERN = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)/;

export type DocumentTree = {
  uri: string;
  /** For example `primary:Music/Songs`, or `1A2B-3C4D:` for the root of an SD card. */
  documentId: string;
};

/** Returns null when `uri` is not a tree of the local storage provider. */
export function parseDocumentTree(uri: string): DocumentTree | null {
  const match = LOCAL_TREE_PATTERN.exec(uri);
  return match && { uri: match[0], documentId: decodeURIComponent(match[1]) };
}

function getChildIdPrefix({ documentId }: DocumentTree): string {
  return documentId.endsWith(':') ? documentId : `${documentId}/`;
}

export function getDocumentUri(tree: DocumentTree, path: string): string {
  const documentId = path === '' ? tree.documentId : getChildIdPrefix(tree) + path;
  return `${tree.uri}/document/${encodeURIComponent(documentId)}`;
}

/** Returns the file or directory name in a tree or document URI. The root of a volume is named by the volume. */
export function getDocumentName(uri: string): string {
  const documentId = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  const volumeEnd = documentId.indexOf(':');
  return documentId.slice(Math.max(volumeEnd, documentId.lastIndexOf('/')) + 1) || documentId.slice(0, volumeEnd);
}

export function isWithinTree(tree: DocumentTree, ancestor: DocumentTree): boolean {
  return getChildIdPrefix(tree).startsWith(getChildIdPrefix(ancestor));
}
