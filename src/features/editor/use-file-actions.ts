import { router } from 'expo-router';
import { useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { getBaseName } from '@/lib/file-path';
import { type Groove, hasNotes } from '@/lib/groove/groove';
import { getItemId } from '@/lib/library/library-item';
import { formatLoopQuery } from '@/player/loop-query';
import type { SavedFile } from '@/storage/definitions/groove-draft';
import { useDraftLoadStore, useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';
import { exportGrooveMidi, saveGroove, type WriteResult } from '@/stores/grooves/groove-files';

import { getGroove } from './editor-store';

export type FileActions = {
  isWriting: boolean;
  saveDraft: () => void;
  /** Saves the draft and opens it in the sheet player. */
  practiseDraft: () => void;
  practiseStarter: (groove: Groove) => void;
  exportMidi: () => void;
};

/** The groove loops there as it does in the editor, because one pass of a bar ends within seconds. */
function openSheetPlayer({ path }: SavedFile, { bars }: Groove): void {
  const loopQuery = formatLoopQuery({ range: { startBar: 0, endBar: bars.length }, rate: 1 });
  router.replace(`/play/sheet/${getItemId(path)}?${loopQuery}`);
}

/** Each action reports its outcome in a toast, and does nothing while another one is writing. */
export function useFileActions(): FileActions {
  const { fileStore } = useServices();
  const [isWriting, setIsWriting] = useState(false);

  async function runWrite<Value>(
    groove: Groove,
    writeFile: () => Promise<WriteResult<Value>>,
    onWritten: (value: Value) => void,
  ): Promise<void> {
    if (isWriting) return;
    if (!hasNotes(groove.bars)) return presentToast('Add at least one note first.');
    setIsWriting(true);
    const result = await writeFile();
    setIsWriting(false);
    if (result.isWritten) onWritten(result.value);
    else presentToast(result.message);
  }

  function writeDraft(onSaved: (file: SavedFile, groove: Groove) => void): void {
    const { groove, file: previousFile } = useGrooveDraftStore.getState();
    const { loadCount } = useDraftLoadStore.getState();
    void runWrite(
      groove,
      () => saveGroove(fileStore, groove, previousFile),
      ({ file, isCopy }) => {
        const isSameDraft = useDraftLoadStore.getState().loadCount === loadCount;
        if (isSameDraft) useGrooveDraftStore.setState({ file, hasUnsavedChanges: getGroove() !== groove });
        onSaved(file, groove);
        if (isCopy)
          presentToast(`The file changed outside Stickwork, so yours is saved as “${getBaseName(file.path)}”.`);
      },
    );
  }

  return {
    isWriting,
    saveDraft: () => writeDraft(() => presentToast('Saved in My Grooves')),
    practiseDraft: () => writeDraft(openSheetPlayer),
    practiseStarter: (groove) =>
      void runWrite(
        groove,
        () => saveGroove(fileStore, groove, null),
        ({ file }) => openSheetPlayer(file, groove),
      ),
    exportMidi: () =>
      void runWrite(
        getGroove(),
        () => exportGrooveMidi(fileStore, getGroove()),
        (path) => presentToast(`“${getBaseName(path)}” is in My Grooves.`),
      ),
  };
}
