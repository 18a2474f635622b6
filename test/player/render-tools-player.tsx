import { useState } from 'react';
import { Text } from 'react-native';

import { NO_ACTIVE_KIT, useActiveKitStore } from '@/input/active-kit-store';
import { buildPatternScore } from '@/lib/score/pattern';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayButton } from '@/player/play-button';
import { ResultsSheet } from '@/player/results/results-sheet';
import { usePracticeSession, useSessionState } from '@/player/session/use-practice-session';
import { useMetronomeOptionsStore } from '@/player/tools/metronome-options-store';
import { SessionKitControl } from '@/player/tools/session-kit-control';
import { SpeedTrainerChip } from '@/player/tools/speed-trainer-chip';
import { SpeedTrainerSheet } from '@/player/tools/speed-trainer-sheet';
import { PERCENT_TEMPO_SCALE, useSpeedTrainer } from '@/player/tools/use-speed-trainer';

import { renderApp } from '../support/render-app';

/** Hosts the results sheet, the practice tools and `children` in a minimal player. A bar lasts one second. */
export async function renderToolsPlayer({ rows = { snare: 'xx' }, barCount = 1, children = null } = {}) {
  const score = buildPatternScore({ bpm: 240, rows, barCount });
  const onNext = jest.fn();
  const onBestCleanTempo = jest.fn();

  function Player() {
    const session = usePracticeSession({
      score,
      notes: score.drumParts[0].notes,
      settings: useMetronomeOptionsStore(),
    });
    const result = useSessionState(session, (state) => state.result);
    const trainer = useSpeedTrainer(session, PERCENT_TEMPO_SCALE, onBestCleanTempo);
    const [isTrainerOpen, setIsTrainerOpen] = useState(false);

    function startPracticeLoop({ range, rate }) {
      session.setLoop(range);
      session.setRate(rate);
      void session.startPlayback();
    }

    return (
      <>
        {children}
        <PlayButton session={session} />
        <KitPads session={session} style={{ flex: 1 }} />
        <SessionKitControl session={session} />
        <SpeedTrainerChip trainer={trainer} onPress={() => setIsTrainerOpen(true)} />
        <SpeedTrainerSheet trainer={trainer} isOpen={isTrainerOpen} onClose={() => setIsTrainerOpen(false)} />
        <ResultsSheet
          result={result}
          onClose={() => session.resetPlayback()}
          title="Finished"
          stats={[{ label: 'Score', value: String(result?.score) }]}
          weakBars={{ bars: session.score.bars, finalRate: 1, onPractise: startPracticeLoop }}
          primaryAction={{ label: 'Next', gesture: 'continue', onPress: onNext }}
          secondaryAction={{ label: 'Retry', gesture: 'retry', onPress: () => void session.restartPlayback() }}
        />
      </>
    );
  }

  useActiveKitStore.setState(NO_ACTIVE_KIT);
  const routes = { 'play/pattern': Player, 'play/calibration': () => <Text>Calibration route</Text> };
  return { ...(await renderApp('/play/pattern', { routes })), onNext, onBestCleanTempo };
}
