import type { ReactElement, ReactNode } from 'react';

import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { MIN_ZOOM } from '@/lib/notation/zoom';
import type { BackingTrack, DrumPart } from '@/lib/score/score';
import { MetronomeOptionRows } from '@/player/tools/metronome-option-rows';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { DrumReadingGroup } from './drum-reading-group';
import { NotationStyleGroup } from './notation-style-group';
import type { SheetDocument } from './sheet-document';
import { updateSheetView, useSheetViewStore, useSheetZoom } from './sheet-view-store';
import { BackingTrackGroup, DrumPartGroup } from './track-groups';
import type { PadVisibility } from './use-pad-visibility';
import { ScrollModeSwitch } from './view-switches';

const ZOOM_STEP = 0.1;

type OptionsSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  sheet: SheetDocument;
  part: DrumPart;
  backingTracks: readonly BackingTrack[];
  padVisibility: PadVisibility;
  children: ReactNode;
};

export function OptionsSheet({
  isOpen,
  onClose,
  sheet,
  part,
  backingTracks,
  padVisibility,
  children,
}: OptionsSheetProps): ReactElement {
  const view = useSheetViewStore((state) => state.view);
  const { zoom, maxZoom } = useSheetZoom();
  const theme = useSettingsStore((settings) => settings.theme);
  const isNotation = view === 'notation';
  const zoomStepper = (
    <Stepper
      label="zoom"
      value={zoom}
      valueText={`${Math.round(zoom * 100)} %`}
      minimum={MIN_ZOOM}
      maximum={maxZoom}
      step={ZOOM_STEP}
      onChange={(value) => updateSheetView({ zoom: value })}
    />
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Options">
      {children}
      <DrumPartGroup sheet={sheet} selectedPart={part} />
      {isNotation && <NotationStyleGroup />}
      <DrumReadingGroup item={sheet.item} score={sheet.score} />
      <RowGroup title="Display">
        {isNotation && <Row title="Page turning" icon="book" trailing={<ScrollModeSwitch />} />}
        {isNotation && <Row title="Zoom" icon="search" trailing={zoomStepper} />}
        {isNotation && (
          <SwitchRow title="Pads" icon="grid" value={padVisibility.isVisible} onChange={padVisibility.setIsVisible} />
        )}
        <SwitchRow
          title="Paper theme"
          icon="sunny"
          value={theme === 'paper'}
          onChange={(isPaper) => updateSettings({ theme: isPaper ? 'paper' : 'dark' })}
        />
      </RowGroup>
      <BackingTrackGroup storageKey={sheet.storageKey} tracks={backingTracks} />
      <MetronomeOptionRows />
      <PlayerOptionRows
        names={[
          ...(isNotation ? [] : (['scrollSpeed'] as const)),
          ...(sheet.item.kind === 'chart' ? (['playsDoubleKick'] as const) : []),
          'isLeftHanded',
          'acceptsAnyCymbal',
          'isKitControlEnabled',
        ]}
      />
    </Sheet>
  );
}
