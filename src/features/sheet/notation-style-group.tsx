import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { updateSheetView, useSheetViewStore } from './sheet-view-store';

/** The options that change how the music is printed. */
export function NotationStyleGroup(): ReactElement {
  const { isChart, hasTwoVoices, hasLaneColors } = useSheetViewStore();
  return (
    <RowGroup title="Notation">
      <SwitchRow
        title="Chart view"
        subtitle="Repeated bars as signs instead of written out"
        icon="git-compare"
        value={isChart}
        onChange={(value) => updateSheetView({ isChart: value })}
      />
      <SwitchRow
        title="Two voices"
        subtitle="Stems up for hands, down for feet"
        icon="swap-vertical"
        value={hasTwoVoices}
        onChange={(value) => updateSheetView({ hasTwoVoices: value })}
      />
      <SwitchRow
        title="Coloured notes"
        subtitle="Each note in the colour of its pad"
        icon="color-palette"
        value={hasLaneColors}
        onChange={(value) => updateSheetView({ hasLaneColors: value })}
      />
    </RowGroup>
  );
}
