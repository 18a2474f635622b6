import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { PRESET_IDS, type PresetId } from '@/lib/jam/jam-layout';
import { applyHandedness } from '@/lib/jam/pad-geometry';
import { placeLayout } from '@/lib/jam/presets';
import { VOICE_LANES } from '@/lib/score/voices';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { getCircleStyle } from './get-circle-style';
import type { KitEditor } from './use-kit-editor';

const PRESET_TEXTS: Record<PresetId, { title: string; subtitle: string }> = {
  standard: { title: 'Standard', subtitle: 'The full kit' },
  compact: { title: 'Compact', subtitle: 'Five big pads' },
};
const THUMBNAIL_STAGE = { width: 1040, height: 620 };
const THUMBNAIL_SCALE = 0.1;

export function PresetSheet({ editor, onClose }: { editor: KitEditor; onClose: () => void }): ReactElement {
  return (
    <Sheet isOpen onClose={onClose} title="Presets">
      <RowGroup footer="Undo brings your own layout back.">
        {PRESET_IDS.map((presetId) => (
          <Row
            key={presetId}
            {...PRESET_TEXTS[presetId]}
            leading={<PresetThumbnail presetId={presetId} />}
            isSelected={presetId === editor.presetId && !editor.isEdited}
            onPress={() => {
              editor.applyPreset(presetId);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      <PlayerOptionRows names={['isLeftHanded']} />
    </Sheet>
  );
}

function PresetThumbnail({ presetId }: { presetId: PresetId }): ReactElement {
  const colors = useColors();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  return (
    <View style={{ width: THUMBNAIL_STAGE.width * THUMBNAIL_SCALE, height: THUMBNAIL_STAGE.height * THUMBNAIL_SCALE }}>
      {placeLayout({ id: presetId, pads: [] }, THUMBNAIL_STAGE).map((pad) => {
        const { voice, x, y, diameter } = applyHandedness(pad, THUMBNAIL_STAGE, isLeftHanded);
        const color = colors.lanes[VOICE_LANES[voice]];
        const circle = { x: x * THUMBNAIL_SCALE, y: y * THUMBNAIL_SCALE, diameter: diameter * THUMBNAIL_SCALE };
        return (
          <View
            key={voice}
            style={[
              getCircleStyle(circle),
              { borderWidth: 1.5, borderColor: color, backgroundColor: applyOpacity(color, 0.25) },
            ]}
          />
        );
      })}
    </View>
  );
}
