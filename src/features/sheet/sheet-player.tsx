import { type ReactElement, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getFasterTempo } from '@/lib/progress/run-record';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PlayerFrame } from '@/player/player-frame';
import { SpeedTrainerSheet } from '@/player/tools/speed-trainer-sheet';
import { PERCENT_TEMPO_SCALE, useSpeedTrainer } from '@/player/tools/use-speed-trainer';
import { useOpenSheet } from '@/player/use-open-sheet';
import { useSheetFile } from '@/stores/sheet-file-store';

import { LoopSheet } from './loop-sheet';
import { ModeControls } from './mode-controls';
import { OptionsSheet } from './options-sheet';
import type { SheetDocument } from './sheet-document';
import { SheetHeader } from './sheet-header';
import { SheetResults } from './sheet-results';
import { SheetStage } from './sheet-stage';
import { SheetTransport } from './sheet-transport';
import { usePadVisibility } from './use-pad-visibility';
import { useSheetSession } from './use-sheet-session';
import { ScrollModeSwitch, ViewSwitch } from './view-switches';

type SheetPlayerProps = {
  /** Memoise it: a new identity restores the remembered position. */
  sheet: SheetDocument;
  recordingSettings?: RecordingSettings;
  /** Renders a line above the music. */
  notice?: ReactNode;
  /** More groups for the options sheet. */
  options?: ReactNode;
};

export function SheetPlayer({ sheet, recordingSettings, notice, options }: SheetPlayerProps): ReactElement {
  const { item, storageKey } = sheet;
  const { isTablet, isShort } = useWindowLayout();
  const { session, part, recorder } = useSheetSession(sheet, recordingSettings);
  const { outcome } = recorder;
  const [openSheet, setOpenSheet] = useOpenSheet<'options' | 'loop' | 'trainer'>(session);
  const padVisibility = usePadVisibility();
  const bestCleanTempo = useSheetFile(storageKey, (file) => file.bestCleanTempo);
  const trainer = useSpeedTrainer(session, PERCENT_TEMPO_SCALE, recorder.addCleanTempo);
  const closeSheet = (): void => setOpenSheet(null);

  const transport = <SheetTransport session={session} onOpenLoop={() => setOpenSheet('loop')} />;
  const modeControls = (
    <ModeControls trainer={trainer} padVisibility={padVisibility} onOpenTrainer={() => setOpenSheet('trainer')} />
  );

  // A phone in landscape has room for one row of controls: the transport joins the header, the modes the options.
  return (
    <PlayerFrame>
      <SheetHeader session={session} title={item.title} part={part}>
        {isShort && transport}
        {isTablet && <ScrollModeSwitch />}
        <ViewSwitch isCompact={!isTablet} />
        <IconButton icon="options-outline" label="Options" onPress={() => setOpenSheet('options')} />
      </SheetHeader>
      {!isShort && modeControls}
      {notice}
      <SheetStage
        session={session}
        part={part}
        hasPads={padVisibility.isVisible}
        hasKitControl={openSheet === null}
        transport={isShort ? null : transport}
      />

      <OptionsSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        sheet={sheet}
        part={part}
        backingTracks={session.score.backingTracks}
      >
        {isShort && modeControls}
        {options}
      </OptionsSheet>
      {openSheet === 'loop' && <LoopSheet session={session} onClose={closeSheet} />}
      <SpeedTrainerSheet
        trainer={trainer}
        isOpen={openSheet === 'trainer'}
        onClose={closeSheet}
        bestCleanTempo={getFasterTempo(bestCleanTempo, recorder.cleanTempo)}
      />
      <KitDisconnectSheet session={session} />
      {outcome && <SheetResults trainer={trainer} sheet={sheet} outcome={outcome} />}
    </PlayerFrame>
  );
}
