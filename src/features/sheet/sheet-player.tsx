import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { Toolbar, type ToolbarItem } from '@/components/ui/toolbar';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getFasterTempo } from '@/lib/progress/run-record';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PassageSheet } from '@/player/passages/passage-sheet';
import { PassagesRow } from '@/player/passages/passages-row';
import { PlayerFrame } from '@/player/player-frame';
import { ControlGroup } from '@/player/stage/reveal-area';
import { StageBar } from '@/player/stage/stage-bar';
import { useRecedingControls } from '@/player/stage/use-receding-controls';
import { SessionKitControl } from '@/player/tools/kit-control';
import { getSpeedTrainerChipProps } from '@/player/tools/speed-trainer-chip';
import { SpeedTrainerSheet } from '@/player/tools/speed-trainer-sheet';
import { usePlaybackGestures } from '@/player/tools/use-playback-gestures';
import { PERCENT_TEMPO_SCALE, useSpeedTrainer } from '@/player/tools/use-speed-trainer';
import { useOpenSheet } from '@/player/use-open-sheet';
import { useSheetFile } from '@/stores/sheet-file-store';

import { AssignmentNotice, EditGrooveGroup, useGrooveOutline } from './groove-actions';
import { LoopSheet } from './loop-sheet';
import { ModeControls, useModeToggles } from './mode-controls';
import { OptionsSheet } from './options-sheet';
import { getPlayedLanesItem, PlayedLanesSheet } from './played-lanes-sheet';
import type { SheetDocument } from './sheet-document';
import { SheetHeader } from './sheet-header';
import { SheetResults } from './sheet-results';
import { SheetStage } from './sheet-stage';
import { SheetTransport } from './sheet-transport';
import { SkipChip, useSkipAction } from './skip-action';
import { usePadVisibility } from './use-pad-visibility';
import { usePassagePractice } from './use-passage-practice';
import { useSheetSession } from './use-sheet-session';
import { ScrollModeSwitch, ViewSwitch } from './view-switches';

const HEADER_TOGGLES_WIDTH = 280;

type SheetPlayerProps = {
  /** Memoise it: a new identity restores the remembered position. */
  sheet: SheetDocument;
  recordingSettings?: RecordingSettings;
  /** Renders a line above the music. */
  notice?: ReactNode;
  /** More groups for the options sheet. */
  renderOptions?: (closeOptions: () => void) => ReactNode;
};

export function SheetPlayer({ sheet, recordingSettings, notice, renderOptions }: SheetPlayerProps): ReactElement {
  const { item, storageKey } = sheet;
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const { session, part, lanes, recorder } = useSheetSession(sheet, recordingSettings);
  const { outcome } = recorder;
  const [openSheet, setOpenSheet] = useOpenSheet<'options' | 'loop' | 'lanes' | 'trainer' | 'passages'>(session);
  const padVisibility = usePadVisibility();
  const bestCleanTempo = useSheetFile(storageKey, (file) => file.bestCleanTempo);
  const trainer = useSpeedTrainer(session, PERCENT_TEMPO_SCALE, (tempo) => {
    if (lanes.automaticLanes.length === 0) recorder.addCleanTempo(tempo);
  });
  const controls = useRecedingControls(session);
  const gestures = usePlaybackGestures(session, { tempoScale: PERCENT_TEMPO_SCALE });
  const skipAction = useSkipAction(session);
  const grooveOutline = useGrooveOutline(item);
  const startPassage = usePassagePractice(trainer, sheet, part);
  const openPassages = (): void => setOpenSheet('passages');
  const closeSheet = (): void => setOpenSheet(null);

  const modeToggles = useModeToggles(session, controls);
  const trainerItem = getSpeedTrainerChipProps(trainer, colors);
  const tools: ToolbarItem[] = [
    {
      ...trainerItem,
      shortLabel: trainer.state ? `${trainer.state.tempo} ${trainer.scale.unit}` : 'Trainer',
      onPress: () => setOpenSheet('trainer'),
    },
    { ...getPlayedLanesItem(lanes, colors), onPress: () => setOpenSheet('lanes') },
  ];

  // A phone in landscape has no row for the modes: the toggles join the header, and the tools the options.
  return (
    <PlayerFrame isImmersive={controls.isReceded && !padVisibility.isVisible}>
      <ControlGroup controls={controls}>
        <SheetHeader session={session} title={item.title} part={part}>
          {isShort && (
            <View style={{ width: HEADER_TOGGLES_WIDTH }}>
              <Toolbar items={modeToggles} />
            </View>
          )}
          {isTablet && <Chip label="Passages" icon="layers-outline" onPress={openPassages} />}
          {isTablet && <ScrollModeSwitch />}
          <ViewSwitch isCompact={!isTablet} />
          <IconButton icon="options-outline" label="Options" onPress={() => setOpenSheet('options')} />
        </SheetHeader>
        {!isShort && <ModeControls items={[...modeToggles, ...tools]} />}
        {notice}
        {grooveOutline && <AssignmentNotice outline={grooveOutline} />}
      </ControlGroup>
      {controls.isReceded && (
        <StageBar
          session={session}
          controls={controls}
          gestures={gestures}
          tempoText={trainer.state ? trainerItem.label : undefined}
          action={skipAction && <SkipChip action={skipAction} />}
        />
      )}
      <SheetStage session={session} part={part} controls={controls} hasPads={padVisibility.isVisible}>
        {openSheet === null && <SessionKitControl session={session} />}
        <SheetTransport session={session} storageKey={storageKey} onOpenLoop={() => setOpenSheet('loop')} />
      </SheetStage>

      <OptionsSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        sheet={sheet}
        part={part}
        backingTracks={session.score.backingTracks}
        padVisibility={padVisibility}
      >
        {isShort && <Toolbar items={tools} />}
        {!isTablet && (
          <RowGroup>
            <PassagesRow onPress={openPassages} />
          </RowGroup>
        )}
        {grooveOutline && <EditGrooveGroup item={item} session={session} onClose={closeSheet} />}
        {renderOptions?.(closeSheet)}
      </OptionsSheet>
      {openSheet === 'loop' && <LoopSheet session={session} storageKey={storageKey} onClose={closeSheet} />}
      {openSheet === 'lanes' && <PlayedLanesSheet storageKey={storageKey} lanes={lanes} onClose={closeSheet} />}
      <SpeedTrainerSheet
        trainer={trainer}
        isOpen={openSheet === 'trainer'}
        onClose={closeSheet}
        bestCleanTempo={getFasterTempo(bestCleanTempo, recorder.cleanTempo)}
      />
      {openSheet === 'passages' && (
        <PassageSheet
          storageKey={storageKey}
          score={sheet.score}
          part={part}
          onSelect={startPassage}
          onClose={closeSheet}
        />
      )}
      <KitDisconnectSheet session={session} />
      {outcome && <SheetResults trainer={trainer} sheet={sheet} outcome={outcome} />}
    </PlayerFrame>
  );
}
