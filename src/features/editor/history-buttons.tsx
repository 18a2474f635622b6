import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import { redoEdit, undoEdit, useEditorStore } from './editor-store';

export function HistoryButtons(): ReactElement {
  const canUndo = useEditorStore(({ undoStack }) => undoStack.length > 0);
  const canRedo = useEditorStore(({ redoStack }) => redoStack.length > 0);
  return (
    <>
      <IconButton variant="plain" icon="arrow-undo" label="Undo" isDisabled={!canUndo} onPress={undoEdit} />
      <IconButton variant="plain" icon="arrow-redo" label="Redo" isDisabled={!canRedo} onPress={redoEdit} />
    </>
  );
}
