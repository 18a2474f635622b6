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
  const { isTablet } = useWindowLayout();
  // A phone has room for two labels: those of the selected pad's actions, or else those of the kit's.
  const isKitActionIconOnly = !isTablet && selectedIndex !== null;
  return (
    <ControlBar>
      <Chip
        label="Add pad"
        icon="add"
        isIconOnly={isKitActionIconOnly}
        isDisabled={pads.length >= MAX_PAD_COUNT}
        onPress={() => onOpenSheet('add')}
      />
      <Chip
        label="Presets"
        icon="grid-outline"
        isIconOnly={isKitActionIconOnly}
        onPress={() => onOpenSheet('presets')}
      />
      {selectedIndex !== null && (
        <>
          <Chip label="Sound" icon={isTablet ? 'musical-note' : undefined} onPress={() => onOpenSheet('voice')} />
          <Chip
            label="Remove"
            icon={isTablet ? 'trash-outline' : undefined}
            isDisabled={pads.length === 1}
            onPress={() => editor.removePad(selectedIndex)}
          />
        </>
      )}
      <Chip
        label="Undo"
        icon="arrow-undo"
        isIconOnly={!isTablet}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
    </ControlBar>
  );
}
