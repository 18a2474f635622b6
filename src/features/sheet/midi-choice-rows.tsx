import type { ReactElement } from 'react';

import { Row, SwitchRow } from '@/components/ui/row';
import { getBaseName, getParentPath } from '@/lib/file-path';
import { formatCount } from '@/lib/format-text';
import type { MidiReading } from '@/lib/formats/midi/midi-reading';
import { NOTE_MAP_IDS, NOTE_MAPS } from '@/lib/formats/midi/note-maps';
import type { LibraryItem } from '@/lib/library/library-item';
import {
  applyNoteMapToDirectory,
  type MidiChoices,
  removeDirectoryNoteMap,
  selectNoteMap,
  updateFileChoices,
} from '@/stores/library/midi-choices-store';
import { getStorageKey } from '@/stores/library/storage-keys-store';
import { updateSheetFile } from '@/stores/sheet-file-store';

export type MidiChoiceContext = { item: LibraryItem; reading: MidiReading; choices: MidiChoices };

/** The remembered part and mix are indices into the tracks, which this choice changes. */
export function selectDrumTrack(item: LibraryItem, drumTrackId: number | undefined): void {
  updateSheetFile(getStorageKey(item), { partIndex: 0, trackMixes: [] });
  updateFileChoices(item, { drumTrackId });
}

/** Returns a list, not one component, so that a `RowGroup` can put its dividers between the rows. */
export function renderNoteMapRows({ item, reading, choices }: MidiChoiceContext): ReactElement[] {
  const selectedId = choices.noteMapId ?? reading.detectedNoteMapId;
  const rows = NOTE_MAP_IDS.map((id) => (
    <Row
      key={id}
      title={NOTE_MAPS[id].name}
      value={id === reading.detectedNoteMapId ? 'Best fit' : undefined}
      isSelected={id === selectedId}
      onPress={() => selectNoteMap(item, id)}
    />
  ));
  const directoryPath = choices.directoryPath ?? getParentPath(item.path);
  if (directoryPath === '') return rows;
  return [
    ...rows,
    <SwitchRow
      key="directory"
      title="Use for the whole folder"
      subtitle={getBaseName(directoryPath)}
      icon="folder"
      value={choices.directoryPath !== undefined}
      onChange={(isOn) => (isOn ? applyNoteMapToDirectory(item, selectedId) : removeDirectoryNoteMap(item))}
    />,
  ];
}

export function renderTrackRows({ item, reading, choices }: MidiChoiceContext): ReactElement[] {
  return reading.selectableTracks.map(({ id, name, noteCount }) => (
    <Row
      key={id}
      title={name}
      subtitle={formatCount(noteCount, 'note')}
      icon="musical-note"
      isSelected={id === choices.drumTrackId}
      onPress={() => selectDrumTrack(item, id)}
    />
  ));
}
