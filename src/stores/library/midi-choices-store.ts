import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { getParentPath } from '@/lib/file-path';
import type { MidiOptions } from '@/lib/formats/midi/midi-reading';
import type { NoteMapId } from '@/lib/formats/midi/note-maps';
import type { LibraryItem } from '@/lib/library/library-item';
import { midiChoicesDefinition } from '@/storage/definitions/midi-choices';
import { getKeyedStore } from '@/storage/persistent-store';

type MidiFile = Pick<LibraryItem, 'path' | 'fingerprint'>;

/** `directoryPath` is set when `noteMapId` is the choice for that directory and all below it. */
export type MidiChoices = MidiOptions & { directoryPath?: string };

const choicesStore = getKeyedStore(midiChoicesDefinition);

const getFileKey = ({ fingerprint }: MidiFile): string => `file:${fingerprint}`;
const getDirectoryKey = (path: string): string => `directory:${path}`;

/** Returns the file's own choices, with the note map of its nearest directory that has one as the default. */
export function getMidiChoices(file: MidiFile): MidiChoices {
  const ownChoices = choicesStore.getValue(getFileKey(file)) ?? {};
  if (ownChoices.noteMapId) return ownChoices;
  for (let path = getParentPath(file.path); path !== ''; path = getParentPath(path)) {
    const noteMapId = choicesStore.getValue(getDirectoryKey(path))?.noteMapId;
    if (noteMapId) return { ...ownChoices, noteMapId, directoryPath: path };
  }
  return ownChoices;
}

export function useMidiChoices(file: MidiFile | null): MidiChoices {
  return useStore(
    choicesStore.zustandStore,
    useShallow(() => (file ? getMidiChoices(file) : {})),
  );
}

export function updateFileChoices(file: MidiFile, changes: MidiOptions): void {
  choicesStore.setValue(getFileKey(file), { ...choicesStore.getValue(getFileKey(file)), ...changes });
}

/** Changes the note map of the directory that `file` follows, or else its own. */
export function selectNoteMap(file: MidiFile, noteMapId: NoteMapId): void {
  const { directoryPath } = getMidiChoices(file);
  if (directoryPath === undefined) updateFileChoices(file, { noteMapId });
  else choicesStore.setValue(getDirectoryKey(directoryPath), { noteMapId });
}

/** Makes `noteMapId` the choice for the directory of `file`, which then follows it. */
export function applyNoteMapToDirectory(file: MidiFile, noteMapId: NoteMapId): void {
  choicesStore.setValue(getDirectoryKey(getParentPath(file.path)), { noteMapId });
  updateFileChoices(file, { noteMapId: undefined });
}

/** Removes the choice of the directory that `file` follows. `file` keeps that note map as its own. */
export function removeDirectoryNoteMap(file: MidiFile): void {
  const { directoryPath, noteMapId } = getMidiChoices(file);
  if (directoryPath === undefined) return;
  updateFileChoices(file, { noteMapId });
  choicesStore.removeValue(getDirectoryKey(directoryPath));
}
