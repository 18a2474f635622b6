import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { RowGroup } from '@/components/ui/row-group';
import type { MidiReading } from '@/lib/formats/midi/midi-reading';
import type { LibraryItem } from '@/lib/library/library-item';
import { useMidiChoices } from '@/stores/library/midi-choices-store';

import { renderNoteMapRows, renderTrackRows } from './midi-choice-rows';

const MAX_WIDTH = 640;

function describeProblem({ selectableTracks }: MidiReading): string {
  if (selectableTracks.length === 0)
    return 'With this note map the file has no kit notes. Try the map that it was made with.';
  return selectableTracks.some(({ isDrums }) => isDrums)
    ? 'With this note map that track has no kit notes. Try another track or note map.'
    : 'None of this file’s tracks looks like drums. If one is, choose it.';
}

/** Shown for a MIDI file without drums, until a choice of track or note map gives it some. */
export function ChooseDrumsScreen({ item, reading }: { item: LibraryItem; reading: MidiReading }): ReactElement {
  const context = { item, reading, choices: useMidiChoices(item) };
  return (
    <Page title="Find the drums" subtitle={item.title} hasBackButton maxWidth={MAX_WIDTH}>
      <Notice message={describeProblem(reading)} />
      {reading.selectableTracks.length > 0 && <RowGroup title="Read as drums">{renderTrackRows(context)}</RowGroup>}
      <RowGroup title="Note map">{renderNoteMapRows(context)}</RowGroup>
    </Page>
  );
}
