import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useIsKitConnected } from '@/input/active-kit-store';
import type { InitialPlayback } from '@/lib/engine/engine-types';
import { formatPartName } from '@/lib/score/format-part-name';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PlayerFrame } from '@/player/player-frame';
import { AudioStatus } from '@/player/recording/audio-status';
import { describeAudioProblem } from '@/player/recording/describe-audio-problem';
import { type SongDocument, STEP_MODE_PARAMETER } from '@/player/recording/song-document';
import { usePlayableChart } from '@/player/recording/use-playable-chart';
import { useSongAudio } from '@/player/recording/use-song-audio';
import { useSongMix } from '@/player/recording/use-song-mix';
import { usePlaybackGestures } from '@/player/tools/use-playback-gestures';
import { PERCENT_TEMPO_SCALE } from '@/player/tools/use-speed-trainer';
import { useCoverUri } from '@/stores/library/use-cover-uri';
import { useItemSong } from '@/stores/library/use-item-content';

import { GameHeader } from './game-header';
import { GameResults } from './game-results';
import { GameStage } from './game-stage';
import { PauseMenu } from './pause-menu';
import { SongProgressBar } from './song-progress-bar';
import { useGameLifecycle } from './use-game-lifecycle';
import { useGameSession } from './use-game-session';
import { parseSpeedParameter } from '../game-speed';
import { SongBackdrop } from '../song-backdrop';

export function GameScreen(): ReactElement {
  const { id, mode, speed } = useLocalSearchParams<{ id: string; mode?: string; speed?: string }>();
  const state = useItemSong(id);
  if (state.status !== 'ready') return <ItemStatusScreen state={state} />;
  return (
    <HighwayGame
      song={state}
      initialPlayback={{ isStepMode: mode === STEP_MODE_PARAMETER, rate: parseSpeedParameter(speed) }}
    />
  );
}

function HighwayGame({
  song,
  initialPlayback,
}: {
  song: SongDocument;
  initialPlayback: InitialPlayback;
}): ReactElement {
  const { item, storageKey } = song;
  const isFocused = useIsFocused();
  const isKitConnected = useIsKitConnected();
  const coverUri = useCoverUri(item);
  const chart = usePlayableChart(song);
  const audio = useSongAudio(song, useSongMix(storageKey).volumes);
  const { recordingSettings } = audio;
  const { session, outcome, hasWideLanes } = useGameSession({ song, chart, recordingSettings, initialPlayback });
  const { isPauseMenuOpen, pauseGame, resumeGame, restartGame } = useGameLifecycle(session, audio.isReady);
  const gestures = usePlaybackGestures(session, { tempoScale: PERCENT_TEMPO_SCALE, onRestart: restartGame });

  const audioProblem = describeAudioProblem(audio.state, !initialPlayback.isStepMode);
  useEffect(() => void (audioProblem && presentToast(audioProblem)), [audioProblem]);

  const header = (
    <GameHeader
      session={session}
      title={item.title}
      difficultyLabel={formatPartName(chart.part)}
      coverUri={coverUri}
      gestures={gestures}
      onPause={pauseGame}
    />
  );

  return (
    <PlayerFrame isImmersive={isKitConnected} background={<SongBackdrop title={item.title} coverUri={coverUri} />}>
      <SongProgressBar session={session} recordingDurationMs={recordingSettings.recordingDurationMs} />
      <GameStage
        session={session}
        header={header}
        hasWideLanes={hasWideLanes}
        placeholder={!audio.isReady && !isPauseMenuOpen && <AudioStatus audio={audio} />}
      />
      {isPauseMenuOpen && isFocused && (
        <PauseMenu
          session={session}
          storageKey={storageKey}
          audio={audio}
          onResume={resumeGame}
          onRestart={restartGame}
        />
      )}
      <KitDisconnectSheet session={session} />
      {outcome && <GameResults session={session} song={song} chart={chart} outcome={outcome} onRestart={restartGame} />}
    </PlayerFrame>
  );
}
