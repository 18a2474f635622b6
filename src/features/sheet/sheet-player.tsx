import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Toolbar } from '@/components/ui/toolbar';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getFasterTempo } from '@/lib/progress/run-record';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PassageSheet } from '@/player/passages/passage-sheet';
import { PassagesRow } from '@/player/passages/passages-row';
import { PlayerFrame } from '@/player/player-frame';
import { ControlGroup } from '@/player/stage/reveal-area';
import { SkipChip } from '@/player/stage/skip-chip';
import { StageBar } from '@/player/stage/stage-bar';
import { useRecedingControls } from '@/player/stage/use-receding-controls';
import { SessionKitControl } from '@/player/tools/session-kit-control';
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
import { usePadVisibility } from './use-pad-visibility';
import { usePassagePractice } from './use-passage-practice';
import { useSheetSession } from './use-sheet-session';
import { useSkipAction } from './use-skip-action';
import { ViewSwitch } from './view-switches';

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
  const { isTablet } = useWindowLayout();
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

  const modeToggles = useModeToggles(session, () => {
    closeSheet();
    // A tablet's toggle stays in view to show its new state.
    if (isTablet) controls.revealControls();
  });
  const trainerItem = getSpeedTrainerChipProps(trainer, colors);
  const lanesItem = getPlayedLanesItem(lanes, colors);
  const tools = [
    { ...trainerItem, onPress: () => setOpenSheet('trainer') },
    { ...lanesItem, onPress: () => setOpenSheet('lanes') },
  ];
  const activeModeNames = [
    ...modeToggles.filter(({ isSelected, isDefault }) => isSelected && !isDefault).map(({ label }) => label),
    ...(trainer.state ? [trainerItem.label] : []),
    ...(lanes.automaticLanes.length > 0 ? [lanesItem.label] : []),
  ];

  // A phone keeps its height for the music: the modes are in the options, and the header names the active ones.
  return (
    <PlayerFrame isImmersive={controls.isReceded && !padVisibility.isVisible}>
      <ControlGroup controls={controls}>
        <SheetHeader session={session} title={item.title} part={part} modeNames={isTablet ? [] : activeModeNames}>
          {isTablet && <Chip label="Passages" icon="layers-outline" onPress={openPassages} />}
          <ViewSwitch isCompact={!isTablet} />
          <IconButton icon="options-outline" label="Options" onPress={() => setOpenSheet('options')} />
        </SheetHeader>
        {isTablet && <ModeControls items={[...modeToggles, ...tools]} />}
        {notice}
        {grooveOutline && <AssignmentNotice outline={grooveOutline} />}
      </ControlGroup>
      {controls.isReceded && (
        <StageBar
          session={session}
          controls={controls}
          gestures={gestures}
          tempoText={trainer.state ? trainerItem.label : undefined}
          action={skipAction && <SkipChip action={skipAction} isCompact={!isTablet} />}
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
        {!isTablet && <Toolbar items={modeToggles} />}
        {!isTablet && (
          <RowGroup>
            {tools.map(({ label, accessibilityLabel, icon, onPress }) => (
              <Row key={label} title={accessibilityLabel ?? label} icon={icon} onPress={onPress} />
            ))}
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
