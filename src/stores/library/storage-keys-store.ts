import { create } from 'zustand';

import { FORMER_FINGERPRINTS } from '@/lib/library/former-fingerprints';
import { getFingerprint, getMd5Fingerprint, isMd5Fingerprint } from '@/lib/library/hash';
import { getItemId, type LibraryItem } from '@/lib/library/library-item';
import { storageKeysDefinition, type TrackedFile } from '@/storage/definitions/storage-keys';
import { getKeyedStore } from '@/storage/persistent-store';

/** Bounds `fingerprints` and `formerItemIds`. */
const MAX_HISTORY_LENGTH = 16;
const UNTRACKED_FILE: TrackedFile = { itemId: null, formerItemIds: [], fingerprints: [] };

/** Indexes of the tracked files. The maps are updated in place, and this object is replaced at each change. */
export type StorageKeys = {
  keysByFingerprint: Map<string, string>;
  /** Holds current and former ids. */
  keysByItemId: Map<string, string>;
  /** The files that no scan has read since format version 1 stored their fingerprints. */
  md5OnlyKeys: Set<string>;
};

const trackedFiles = getKeyedStore(storageKeysDefinition);

function indexFile(keys: StorageKeys, storageKey: string, file = UNTRACKED_FILE): StorageKeys {
  for (const fingerprint of file.fingerprints) keys.keysByFingerprint.set(fingerprint, storageKey);
  for (const itemId of file.formerItemIds) {
    if (!keys.keysByItemId.has(itemId)) keys.keysByItemId.set(itemId, storageKey);
  }
  if (file.itemId !== null) keys.keysByItemId.set(file.itemId, storageKey);
  if (file.fingerprints.length > 0 && file.fingerprints.every(isMd5Fingerprint)) keys.md5OnlyKeys.add(storageKey);
  else keys.md5OnlyKeys.delete(storageKey);
  return keys;
}

function indexAllFiles(): StorageKeys {
  const keys: StorageKeys = { keysByFingerprint: new Map(), keysByItemId: new Map(), md5OnlyKeys: new Set() };
  for (const { key, value } of trackedFiles.listEntries()) indexFile(keys, key, value);
  return keys;
}

export const useStorageKeysStore = create(indexAllFiles);

trackedFiles.zustandStore.subscribe(({ changedKey, getValue }) =>
  useStorageKeysStore.setState((keys) =>
    changedKey === null ? indexAllFiles() : { ...indexFile(keys, changedKey, getValue(changedKey)) },
  ),
);

/** A MIDI file's title is its file name, which says nothing about the content at a path. */
function getContentTitle({ embeddedName, title }: LibraryItem): string {
  return embeddedName ?? title;
}

/** An edit keeps the title or the duration. An item with a `parseError` has neither, and can be a failed edit. */
function isEditOf(item: LibraryItem, file: TrackedFile | undefined): boolean {
  if (file?.itemId !== item.id) return false;
  const isComparable = file.title !== undefined && !item.parseError;
  return !isComparable || file.title === getContentTitle(item) || file.durationMs === item.durationMs;
}

function findStorageKey(item: LibraryItem, keys: StorageKeys): string | undefined {
  const formerFingerprint = FORMER_FINGERPRINTS.get(item.fingerprint) ?? item.fingerprint;
  const keyByContent = keys.keysByFingerprint.get(item.fingerprint) ?? keys.keysByFingerprint.get(formerFingerprint);
  if (keyByContent !== undefined) return keyByContent;
  const keyByPath = keys.keysByItemId.get(item.id);
  return keyByPath !== undefined && isEditOf(item, trackedFiles.getValue(keyByPath)) ? keyByPath : undefined;
}

function prependUnique(values: string[], value: string): string[] {
  return [value, ...values.filter((other) => other !== value)].slice(0, MAX_HISTORY_LENGTH);
}

function moveFile(file: TrackedFile, itemId: string | null): TrackedFile {
  if (file.itemId === null || file.itemId === itemId) return { ...file, itemId };
  return { ...file, itemId, formerItemIds: prependUnique(file.formerItemIds, file.itemId) };
}

/** Makes `item` the one whose edits inherit `storageKey`. */
function trackItem(storageKey: string, item: LibraryItem): void {
  const { id, fingerprint, durationMs, parseError } = item;
  const title = getContentTitle(item);
  const file = trackedFiles.getValue(storageKey) ?? UNTRACKED_FILE;
  const isCurrent = file.itemId === id && file.fingerprints[0] === fingerprint && file.title === title;
  if (isCurrent || parseError) return;
  const fingerprints = prependUnique(file.fingerprints, fingerprint);
  trackedFiles.setValue(storageKey, { ...moveFile(file, id), fingerprints, title, durationMs });
}

/** Returns the fingerprint of `contents`, and adds it to the tracked file that has only their MD5 fingerprint. */
export function identifyContent(contents: readonly Uint8Array[]): string {
  const fingerprint = getFingerprint(contents);
  const { keysByFingerprint, md5OnlyKeys } = useStorageKeysStore.getState();
  if (md5OnlyKeys.size === 0 || keysByFingerprint.has(fingerprint)) return fingerprint;
  const storageKey = keysByFingerprint.get(getMd5Fingerprint(contents));
  if (storageKey !== undefined) {
    const file = trackedFiles.getValue(storageKey) ?? UNTRACKED_FILE;
    trackedFiles.setValue(storageKey, { ...file, fingerprints: prependUnique(file.fingerprints, fingerprint) });
  }
  return fingerprint;
}

/** Returns the key for data about `item`. It survives a rename, a move, an edit in place and a temporary deletion. */
export function getStorageKey(item: LibraryItem, keys = useStorageKeysStore.getState()): string {
  return findStorageKey(item, keys) ?? item.fingerprint;
}

/** Starts tracking `item` across renames and edits, unless it is a copy of a tracked file, and returns its key. */
export function registerStorageKey(item: LibraryItem): string {
  const storageKey = getStorageKey(item);
  const ownerId = trackedFiles.getValue(storageKey)?.itemId ?? item.id;
  if (ownerId === item.id) trackItem(storageKey, item);
  return storageKey;
}

/** Records that `path` is vacant, so that the next file there is not taken for an edit of the last one. */
export function releaseItemPath(path: string): void {
  const itemId = getItemId(path);
  const storageKey = useStorageKeysStore.getState().keysByItemId.get(itemId);
  if (storageKey === undefined) return;
  const file = trackedFiles.getValue(storageKey);
  if (file?.itemId === itemId) trackedFiles.setValue(storageKey, moveFile(file, null));
}

/** Records the path and content of each tracked file among `items`, the whole library, and releases the others. */
export function updateStorageKeys(items: readonly LibraryItem[]): void {
  const keys = useStorageKeysStore.getState();
  const ownersByKey = new Map<string, LibraryItem>();
  for (const item of items) {
    const storageKey = findStorageKey(item, keys);
    if (storageKey === undefined) continue;
    const isOwner = !ownersByKey.has(storageKey) || trackedFiles.getValue(storageKey)?.itemId === item.id;
    if (isOwner) ownersByKey.set(storageKey, item);
  }
  for (const { key, value: file } of trackedFiles.listEntries()) {
    const owner = ownersByKey.get(key);
    if (owner) trackItem(key, owner);
    else if (file.itemId !== null) trackedFiles.setValue(key, moveFile(file, null));
  }
}
