import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { getBestCleanBpm } from '@/lib/progress/rudiment-progress';
import { getFasterTempo } from '@/lib/progress/run-record';
import { RUDIMENT_FAMILIES } from '@/lib/rudiments/rudiment-patterns';
import type { Rudiment } from '@/lib/rudiments/rudiments';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { ControlGroup } from '@/player/stage/reveal-area';
import { useRecedingControls } from '@/player/stage/use-receding-controls';
import { MetronomeOptionRows } from '@/player/tools/metronome-option-rows';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { SessionKitControl } from '@/player/tools/session-kit-control';
import { SpeedTrainerSheet } from '@/player/tools/speed-trainer-sheet';
import { usePlaybackGestures } from '@/player/tools/use-playback-gestures';
import { RUDIMENT_TEMPO_SCALE, useSpeedTrainer } from '@/player/tools/use-speed-trainer';
import { useOpenSheet } from '@/player/use-open-sheet';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { useRudimentProgressStore } from '@/stores/progress/progress-stores';

import { RudimentControls } from './rudiment-controls';
import { updateRudimentOptions, useRudimentOptionsStore } from './rudiment-options-store';
import { RudimentResults } from './rudiment-results';
import { RudimentStage, TALL_PHONE_MIN_HEIGHT } from './rudiment-stage';
import { RudimentStageBar } from './rudiment-stage-bar';
import { useRudimentSession } from './use-rudiment-session';
import { useRunPerTempo } from './use-run-per-tempo';

const VIEWS = [
  { value: 'pad', label: 'Snare Pad' },
  { value: 'sticks', label: 'Sticks' },
] as const;

export function RudimentPlayer({ rudiment }: { rudiment: Rudiment }): ReactElement {
  const { id, name, family } = rudiment;
  const { height, isTablet, isShort } = useWindowLayout();
  const { view, areHandsSwapped, isPatternAudible } = useRudimentOptionsStore();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const { session, recorder } = useRudimentSession(rudiment);
  const { outcome } = recorder;
  const [openSheet, setOpenSheet] = useOpenSheet<'options' | 'trainer'>(session);
  const trainer = useSpeedTrainer(session, RUDIMENT_TEMPO_SCALE, recorder.addCleanTempo);
  useRunPerTempo(trainer);
  const bestCleanBpm = useRudimentProgressStore((progress) => getBestCleanBpm(progress, id));
  const recedingControls = useRecedingControls(session, { isEnabled: useIsKitConnected() });
  const gestures = usePlaybackGestures(session, { tempoScale: RUDIMENT_TEMPO_SCALE });
  const isLowWindow = !isTablet && height < TALL_PHONE_MIN_HEIGHT;
  const closeSheet = (): void => setOpenSheet(null);
  const viewSwitch = (
    <SegmentedControl
      label="View"
      options={VIEWS}
      value={view}
      onChange={(value) => updateRudimentOptions({ view: value })}
    />
  );
  const controls = <RudimentControls trainer={trainer} onOpenTrainer={() => setOpenSheet('trainer')} />;

  // A low window keeps its height for the pads: the view switch joins the options, and in landscape the controls the header.
  return (
    <PlayerFrame isImmersive={recedingControls.isReceded}>
      <ControlGroup controls={recedingControls}>
        <PlayerHeader title={name} subtitle={`Rudiment ${id} · ${RUDIMENT_FAMILIES[family]}`}>
          {isShort && controls}
          {isTablet && viewSwitch}
          <IconButton icon="options-outline" label="Options" onPress={() => setOpenSheet('options')} />
        </PlayerHeader>
        {!isTablet && !isLowWindow && viewSwitch}
      </ControlGroup>
      {recedingControls.isReceded && (
        <RudimentStageBar session={session} controls={recedingControls} gestures={gestures} />
      )}
      <RudimentStage session={session} controls={recedingControls} />
      {openSheet === null && <SessionKitControl session={session} />}
      {!isShort && <ControlGroup controls={recedingControls}>{controls}</ControlGroup>}

      <Sheet isOpen={openSheet === 'options'} onClose={closeSheet} title="Options">
        {isLowWindow && viewSwitch}
        <PlayerOptionRows names={['isKitControlEnabled']}>
          <SwitchRow
            title="Swap hands"
            subtitle={`Lead with your ${isLeftHanded ? 'right' : 'left'} hand`}
            icon="hand-left"
            value={areHandsSwapped}
            onChange={(value) => updateRudimentOptions({ areHandsSwapped: value })}
          />
          <SwitchRow
            title="Hear the pattern"
            subtitle="Stickwork plays along with you"
            icon="ear"
            value={isPatternAudible}
            onChange={(value) => updateRudimentOptions({ isPatternAudible: value })}
          />
        </PlayerOptionRows>
        <MetronomeOptionRows />
      </Sheet>
      <SpeedTrainerSheet
        trainer={trainer}
        isOpen={openSheet === 'trainer'}
        onClose={closeSheet}
        bestCleanTempo={getFasterTempo(bestCleanBpm, recorder.cleanTempo)}
      />
      <KitDisconnectSheet session={session} />
      {outcome && <RudimentResults session={session} outcome={outcome} />}
    </PlayerFrame>
  );
}
