import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MAX_PAD_COUNT } from '@/lib/jam/jam-layout';

import { ControlBar } from '../control-bar';
import type { KitEditor } from './use-kit-editor';

export type EditSheetName = 'add' | 'voice' | 'presets';

type EditBarProps = { editor: KitEditor; onOpenSheet: (name: EditSheetName) => void };

export function EditBar({ editor, onOpenSheet }: EditBarProps): ReactElement {
  const { pads, selectedIndex } = editor;
  const isIconOnly = !useWindowLayout().isTablet;
  return (
    <ControlBar>
      <Chip
        label="Add pad"
        icon="add"
        isIconOnly={isIconOnly}
        isDisabled={pads.length >= MAX_PAD_COUNT}
        onPress={() => onOpenSheet('add')}
      />
      <Chip
        label="Sound"
        icon="musical-note"
        isIconOnly={isIconOnly}
        isDisabled={selectedIndex === null}
        onPress={() => onOpenSheet('voice')}
      />
      <Chip
        label="Remove"
        icon="trash-outline"
        isIconOnly={isIconOnly}
        isDisabled={selectedIndex === null || pads.length === 1}
        onPress={() => selectedIndex !== null && editor.removePad(selectedIndex)}
      />
      <Chip
        label="Undo"
        icon="arrow-undo"
        isIconOnly={isIconOnly}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <Chip
        label="Reset"
        icon="refresh"
        isIconOnly={isIconOnly}
        isDisabled={!editor.isEdited}
        onPress={() => editor.applyPreset(editor.presetId)}
      />
      <Chip label="Presets" icon="grid-outline" isIconOnly={isIconOnly} onPress={() => onOpenSheet('presets')} />
    </ControlBar>
  );
}
