import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';

import { NO_ACTIVE_KIT, useActiveKitStore } from '@/input/active-kit-store';
import { buildPatternScore } from '@/lib/score/pattern';
import * as highwayDrawing from '@/player/highway/draw-highway';
import { GradeFlash } from '@/player/highway/grade-flash';
import { Highway } from '@/player/highway/highway';
import { PlayButton } from '@/player/play-button';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { updatePlayerOptions } from '@/stores/player-options-store';

import { getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../support/play-pads';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

const score = buildPatternScore({ bpm: 120, rows: { hihat: 'xoxp', snare: '-Xgf', kick: 'x-x-', ride: '---b' } });
const drawHighway = jest.spyOn(highwayDrawing, 'drawHighway');

async function renderHighway() {
  const onRender = jest.fn();
  function Player() {
    const session = usePracticeSession({ score, notes: score.drumParts[0].notes });
    return (
      <>
        <PlayButton session={session} />
        <Profiler id="highway" onRender={onRender}>
          <Highway session={session} style={{ flex: 1 }} />
        </Profiler>
        <GradeFlash session={session} />
      </>
    );
  }
  useActiveKitStore.setState(NO_ACTIVE_KIT);
  await renderApp('/play/pattern', { routes: { 'play/pattern': Player } });
  return { onRender };
}

function getDrawnFrame() {
  return drawHighway.mock.lastCall[2];
}

function getPadStyle(name) {
  return StyleSheet.flatten(screen.getByLabelText(`${name} pad`).props.style);
}

async function tapFirstBeat(padName, errorMs) {
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs + errorMs - performance.now());
  tapPads(padName);
}

test('the lane pads play every note, chords included', async () => {
  await renderHighway();
  await pressButton('Play');
  await playAllNotes();
  expect(getActiveSession().getResult()).toMatchObject({ accuracy: 1, strayCount: 0 });
});

test('frames and hits are drawn without a React render', async () => {
  const { onRender } = await renderHighway();
  await pressButton('Play');
  onRender.mockClear();
  drawHighway.mockClear();
  await playAllNotes();
  expect(drawHighway.mock.calls.length).toBeGreaterThan(50);
  expect(onRender).not.toHaveBeenCalled();
});

test('a Perfect hit starts a burst in its lane', async () => {
  await renderHighway();
  await tapFirstBeat('Kick', 0);
  await advanceTime(150);
  expect(Object.keys(getDrawnFrame().perfects)).toEqual(['kick']);
});

test('a wrong lane flashes in step mode', async () => {
  await renderHighway();
  act(() => getActiveSession().setStepMode(true));
  await pressButton('Play');
  tapPads('Tom 2');
  await advanceTime(150);
  expect(Object.keys(getDrawnFrame().errors)).toEqual(['tom2']);
});

test('a scroll speed change redraws a stopped highway', async () => {
  await renderHighway();
  act(() => updatePlayerOptions({ scrollSpeed: 1.5 }));
  await advanceTime(200);
  expect(getDrawnFrame().scrollSpeed).toBe(1.5);
});

test('left-handed order puts the ride left of the crash', async () => {
  await renderHighway();
  act(() => updatePlayerOptions({ isLeftHanded: true }));
  expect(getPadStyle('Ride').left).toBeLessThan(getPadStyle('Crash').left);
});

test('the pads collapse when a kit connects', async () => {
  await renderHighway();
  const { height } = getPadStyle('Snare');
  act(() => useActiveKitStore.setState({ kitName: 'TD-17' }));
  expect(getPadStyle('Snare').height).toBeLessThan(height / 2);
});

test.each([
  ['Kick', 0, 'Perfect'],
  ['Kick', -50, 'Early'],
  ['Kick', 50, 'Late'],
  ['Tom 1', 20, 'Extra hit'],
])('GradeFlash for %s at %i ms shows "%s"', async (padName, errorMs, expected) => {
  await renderHighway();
  await tapFirstBeat(padName, errorMs);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
