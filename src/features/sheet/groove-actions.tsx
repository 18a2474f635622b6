import { type ReactElement, useEffect, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { formatCount } from '@/lib/format-text';
import { convertScoreToGroove } from '@/lib/groove/convert-score';
import type { Groove } from '@/lib/groove/groove';
import { describeAssignment } from '@/lib/groove/groove-file';
import type { LibraryItem } from '@/lib/library/library-item';
import type { BarRange } from '@/lib/score/score';
import type { PracticeSession } from '@/player/session/practice-session';
import { createDraft, openEditor } from '@/stores/grooves/groove-draft-store';
import { readGrooveDraft, readItemOutline } from '@/stores/grooves/groove-files';

/** Returns the settings of a file that the groove editor wrote, or null for any other item and while it loads. */
export function useGrooveOutline(item: LibraryItem): Groove | null {
  const { fileStore } = useServices();
  const [loaded, setLoaded] = useState<{ item: LibraryItem; outline: Groove } | null>(null);
  useEffect(() => {
    void readItemOutline(fileStore, item).then((outline) => outline && setLoaded({ item, outline }));
  }, [fileStore, item]);
  return loaded?.item === item ? loaded.outline : null;
}

export function copyBarsToEditor({ score, notes }: PracticeSession, range: BarRange): void {
  const groove = convertScoreToGroove(score, notes, range);
  if (!groove) return presentToast('The groove editor can’t write this meter.');
  openEditor(createDraft(groove));
  if (groove.bars.length < range.endBar - range.startBar) {
    presentToast(`Copied ${formatCount(groove.bars.length, 'bar')}. A groove has one meter and up to 32 bars.`);
  }
}

/** The teacher's note and goal tempo. */
export function AssignmentNotice({ outline }: { outline: Groove }): ReactElement | null {
  const message = describeAssignment(outline);
  return message === '' ? null : <Notice icon="chatbubble-ellipses" message={message} />;
}

type EditGrooveGroupProps = { item: LibraryItem; session: PracticeSession; onClose: () => void };

export function EditGrooveGroup({ item, session, onClose }: EditGrooveGroupProps): ReactElement {
  const { fileStore } = useServices();

  async function editGroove(): Promise<void> {
    onClose();
    const draft = await readGrooveDraft(fileStore, item.path);
    if (draft) openEditor(draft);
    else copyBarsToEditor(session, { startBar: 0, endBar: session.score.bars.length });
  }

  return (
    <RowGroup>
      <Row icon="create" title="Edit groove" onPress={() => void editGroove()} />
    </RowGroup>
  );
}
