import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { createDraft, requestDraft } from '@/stores/grooves/groove-draft-store';

import type { FileActions } from '../use-file-actions';

type MenuSheetProps = {
  fileActions: FileActions;
  onOpenSheet: (name: 'details' | 'starters') => void;
  onClose: () => void;
};

export function MenuSheet({ fileActions, onOpenSheet, onClose }: MenuSheetProps): ReactElement {
  function runAndClose(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen title="Groove" onClose={onClose}>
      <RowGroup footer="To hand a groove over, send its file from My Grooves in the app folder.">
        <Row
          icon="text"
          title="Title and note"
          subtitle="With a goal tempo for a student"
          onPress={() => onOpenSheet('details')}
        />
        <Row
          icon="play"
          title="Practise"
          subtitle="Save it and open it as sheet music"
          onPress={() => runAndClose(fileActions.practiseDraft)}
        />
        <Row icon="download" title="Export as MIDI" onPress={() => runAndClose(fileActions.exportMidi)} />
      </RowGroup>
      <RowGroup title="Start another">
        <Row
          icon="sparkles"
          title="Starter grooves"
          subtitle="Beats and fills by style"
          onPress={() => onOpenSheet('starters')}
        />
        <Row icon="document" title="Blank groove" onPress={() => runAndClose(() => requestDraft(createDraft()))} />
      </RowGroup>
    </Sheet>
  );
}
