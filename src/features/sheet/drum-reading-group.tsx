import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format-text';
import type { MidiReading } from '@/lib/formats/midi/midi-reading';
import { NOTE_MAPS } from '@/lib/formats/midi/note-maps';
import type { LibraryItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';
import { useMidiChoices } from '@/stores/library/midi-choices-store';

import { renderNoteMapRows, renderTrackRows, selectDrumTrack } from './midi-choice-rows';

type ListName = 'noteMaps' | 'tracks';

/** Returns the sentence about the notes that `score` leaves out, or null when there are none. */
export function describeOmittedNotes({ omittedNoteCount = 0, midiReading }: Score): string | null {
  if (omittedNoteCount === 0) return null;
  const subject = `${formatCount(omittedNoteCount, 'note')} ${omittedNoteCount === 1 ? 'is' : 'are'} left out`;
  return midiReading
    ? `${subject}: not a drum stroke in the ${NOTE_MAPS[midiReading.noteMapId].name} note map.`
    : `${subject}: Stickwork doesn’t know the instrument.`;
}

/** The options that say how the notes of a file became drums. */
export function DrumReadingGroup({ item, score }: { item: LibraryItem; score: Score }): ReactElement {
  const omittedNotesText = describeOmittedNotes(score);
  return (
    <>
      {score.midiReading && <MidiReadingGroup item={item} reading={score.midiReading} />}
      {omittedNotesText !== null && <Notice tone="warning" message={omittedNotesText} />}
    </>
  );
}

function MidiReadingGroup({ item, reading }: { item: LibraryItem; reading: MidiReading }): ReactElement {
  const colors = useColors();
  const choices = useMidiChoices(item);
  const [openList, setOpenList] = useState<ListName | null>(null);
  const context = { item, reading, choices };
  const chosenTrack = reading.selectableTracks.find(({ id }) => id === choices.drumTrackId);
  const getDisclosureProps = (name: ListName): { trailing: ReactElement; onPress: () => void } => ({
    trailing: <Icon name={openList === name ? 'chevron-up' : 'chevron-down'} size={18} color={colors.labelMuted} />,
    onPress: () => setOpenList(openList === name ? null : name),
  });

  return (
    <RowGroup
      title="MIDI"
      footer={
        openList === 'noteMaps'
          ? 'If the drums look wrong, choose the kit or plug-in that the file was made with.'
          : undefined
      }
    >
      <Row
        title="Note map"
        subtitle={NOTE_MAPS[reading.noteMapId].name}
        icon="grid"
        {...getDisclosureProps('noteMaps')}
      />
      {openList === 'noteMaps' && renderNoteMapRows(context)}
      {reading.selectableTracks.length > 0 && (
        <Row
          title="Read as drums"
          subtitle={chosenTrack?.name ?? 'Automatic'}
          icon="musical-notes"
          {...getDisclosureProps('tracks')}
        />
      )}
      {openList === 'tracks' && (
        <Row title="Automatic" isSelected={!chosenTrack} onPress={() => selectDrumTrack(item, undefined)} />
      )}
      {openList === 'tracks' && renderTrackRows(context)}
    </RowGroup>
  );
}
