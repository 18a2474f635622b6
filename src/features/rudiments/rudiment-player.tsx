import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { getBestCleanBpm } from '@/lib/progress/rudiment-progress';
import { getFasterTempo } from '@/lib/progress/run-record';
import { RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { RUDIMENT_FAMILIES } from '@/lib/rudiments/rudiment-patterns';
import type { Rudiment } from '@/lib/rudiments/rudiments';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { useSessionState } from '@/player/session/use-practice-session';
import { ControlGroup, RevealArea } from '@/player/stage/reveal-area';
import { StageBar } from '@/player/stage/stage-bar';
import { useRecedingControls } from '@/player/stage/use-receding-controls';
import { MetronomeOptionRows } from '@/player/tools/metronome-option-rows';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { SpeedTrainerSheet } from '@/player/tools/speed-trainer-sheet';
import { usePlaybackGestures } from '@/player/tools/use-playback-gestures';
import { type TempoScale, useSpeedTrainer } from '@/player/tools/use-speed-trainer';
import { useOpenSheet } from '@/player/use-open-sheet';
import { MAX_BPM, MIN_BPM } from '@/storage/definitions/rudiment-options';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { useRudimentProgressStore } from '@/stores/progress/progress-stores';

import { RudimentControls } from './rudiment-controls';
import { updateRudimentOptions, useRudimentOptionsStore } from './rudiment-options-store';
import { RudimentResults } from './rudiment-results';
import { RudimentStage } from './rudiment-stage';
import { convertRateToBpm, useRudimentSession } from './use-rudiment-session';
import { useRunPerTempo } from './use-run-per-tempo';

const TEMPO_SCALE: TempoScale = { unit: 'BPM', writtenTempo: RUDIMENT_SCORE_BPM, minimum: MIN_BPM, maximum: MAX_BPM };
const VIEWS = [
  { value: 'pad', label: 'Snare Pad' },
  { value: 'sticks', label: 'Sticks' },
] as const;

export function RudimentPlayer({ rudiment }: { rudiment: Rudiment }): ReactElement {
  const { id, name, family } = rudiment;
  const { isTablet, isShort } = useWindowLayout();
  const { view, areHandsSwapped, isPatternAudible } = useRudimentOptionsStore();
  const isLeftHanded = usePlayerOptionsStore((options) => options.isLeftHanded);
  const { session, recorder } = useRudimentSession(rudiment);
  const { outcome } = recorder;
  const [openSheet, setOpenSheet] = useOpenSheet<'options' | 'trainer'>(session);
  const trainer = useSpeedTrainer(session, TEMPO_SCALE, recorder.addCleanTempo);
  useRunPerTempo(trainer);
  const bestCleanBpm = useRudimentProgressStore((progress) => getBestCleanBpm(progress, id));
  const recedingControls = useRecedingControls(session, { isEnabled: useIsKitConnected() });
  const gestures = usePlaybackGestures(session, { tempoScale: TEMPO_SCALE });
  const bpm = useSessionState(session, (state) => convertRateToBpm(state.rate));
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

  // A phone in landscape needs its height for the sticks: the controls join the header, the view switch the options.
  return (
    <PlayerFrame>
      <ControlGroup controls={recedingControls}>
        <PlayerHeader title={name} subtitle={`Rudiment ${id} · ${RUDIMENT_FAMILIES[family]}`}>
          {isShort && controls}
          {isTablet && viewSwitch}
          <IconButton icon="options-outline" label="Options" onPress={() => setOpenSheet('options')} />
        </PlayerHeader>
        {!isTablet && !isShort && viewSwitch}
      </ControlGroup>
      {recedingControls.isReceded && (
        <StageBar
          session={session}
          controls={recedingControls}
          gestures={gestures}
          hasStats={false}
          tempoText={`${bpm} BPM`}
        />
      )}
      <RevealArea controls={recedingControls} style={{ flex: 1, gap: isShort ? SPACING.sm : SPACING.md }}>
        <RudimentStage session={session} hasKitControl={openSheet === null} />
      </RevealArea>
      {!isShort && <ControlGroup controls={recedingControls}>{controls}</ControlGroup>}

      <Sheet isOpen={openSheet === 'options'} onClose={closeSheet} title="Options">
        {isShort && viewSwitch}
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
