import { act } from '@testing-library/react-native';
import { Profiler, useState } from 'react';

import { ScreenToast } from '@/components/ui/toast';
import { MAX_ZOOM } from '@/lib/notation/zoom';
import { buildPatternScore } from '@/lib/score/pattern';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { PlayButton } from '@/player/play-button';
import { usePracticeSession } from '@/player/session/use-practice-session';

import {
  convertToViewPoint,
  dragLoop,
  dragOnSheet,
  getBarCenter,
  getSheetDrawing,
  pinchSheet,
  tapBar,
} from '../../support/notation-gestures';
import { getActiveSession } from '../../support/play-pads';
import { advanceTime, pressButton, renderApp } from '../../support/render-app';

async function renderSheet(barCount = 40) {
  const score = buildPatternScore({ bpm: 120, barCount, rows: { hihat: 'xxxxxxxx' } });
  const onRender = jest.fn();
  function Player() {
    const session = usePracticeSession({ score, notes: score.drumParts[0].notes });
    const [zoom, setZoom] = useState(1);
    return (
      <>
        <PlayButton session={session} />
        <ScreenToast />
        <Profiler id="sheet" onRender={onRender}>
          <NotationSheet session={session} scrollMode="page" zoom={zoom} onZoomChange={setZoom} style={{ flex: 1 }} />
        </Profiler>
      </>
    );
  }
  await renderApp('/play/pattern', { routes: { 'play/pattern': Player } });
  await advanceTime(100);
  return { onRender, session: getActiveSession() };
}

function dragSheetUp(distance: number, velocityY = 0) {
  return dragOnSheet({ x: 500, y: 350 }, { x: 502, y: 338 }, { x: 700, y: 350 - distance }, velocityY);
}

function getBarsPerLine() {
  const { startIndex, endIndex } = getSheetDrawing().scene.systems[0].frame;
  return endIndex - startIndex;
}

function getScrollPoints() {
  const { scene, frame } = getSheetDrawing();
  return frame.scrollY * scene.staffSpace;
}

test('a tap seeks to the bar', async () => {
  const { session } = await renderSheet();
  await tapBar(6);
  expect(session.getState().barIndex).toBe(5);
});

test.each([
  ['within a line', 3, 4, { startBar: 2, endBar: 4 }],
  ['within a bar', 2, 2, { startBar: 1, endBar: 2 }],
  ['backwards across lines', 6, 3, { startBar: 2, endBar: 6 }],
])('a drag %s sets the loop', async (_, firstBarNumber, lastBarNumber, expected) => {
  const { session } = await renderSheet();
  await dragLoop(firstBarNumber, lastBarNumber);
  expect(session.getState().loop).toEqual(expected);
});

test('dragging the B handle down extends the loop by a line', async () => {
  const { session } = await renderSheet();
  await dragLoop(1, 2);
  const handle = convertToViewPoint(getSheetDrawing().scene.loopHandles[1]);
  const lineHeight = getBarCenter(1 + getBarsPerLine()).y - getBarCenter(1).y;
  await dragOnSheet(handle, { x: handle.x, y: handle.y + 12 }, { x: handle.x, y: handle.y + lineHeight });
  expect(session.getState().loop).toEqual({ startBar: 0, endBar: 2 + getBarsPerLine() });
});

test('a tap outside the loop clears it and seeks', async () => {
  const { session } = await renderSheet();
  await dragLoop(1, 2);
  await tapBar(4);
  expect(session.getState()).toMatchObject({ loop: null, barIndex: 3 });
});

test('Undo restores a loop that a tap cleared', async () => {
  const { session } = await renderSheet();
  await dragLoop(1, 2);
  await tapBar(6);
  await pressButton('Undo');
  expect(session.getState().loop).toEqual({ startBar: 0, endBar: 2 });
});

test.each([
  ['a tap', () => tapBar(6)],
  ['a sideways drag', () => dragLoop(5, 6)],
])('%s during playback keeps the run', async (_, touchSheet) => {
  const { session } = await renderSheet();
  await pressButton('Play');
  await advanceTime(2500);
  await touchSheet();
  expect(session.getState()).toMatchObject({ status: 'playing', barIndex: 0, loop: null });
});

test('a drag that starts vertically scrolls and sets no loop', async () => {
  const { session } = await renderSheet();
  await dragSheetUp(200);
  await advanceTime(5000);
  expect(getScrollPoints()).toBeCloseTo(200);
  expect(session.getState().loop).toBeNull();
});

test('a fling keeps scrolling after the release', async () => {
  await renderSheet();
  await dragSheetUp(100, -1000);
  await advanceTime(2000);
  expect(getScrollPoints()).toBeGreaterThan(200);
});

test('Play scrolls back to the playhead', async () => {
  await renderSheet();
  await dragSheetUp(300);
  await pressButton('Play');
  await advanceTime(1500);
  expect(getScrollPoints()).toBe(0);
});

test('a pinch zooms up to the limit', async () => {
  await renderSheet();
  const { staffSpace } = getSheetDrawing().scene;
  await pinchSheet(5);
  expect(getSheetDrawing().scene.staffSpace).toBe(staffSpace * MAX_ZOOM);
});

test('a pinch reflows the lines', async () => {
  await renderSheet();
  const barsPerLine = getBarsPerLine();
  await pinchSheet(5);
  expect(getBarsPerLine()).toBeLessThan(barsPerLine);
});

test('a reflow keeps the bar at the top of the view', async () => {
  await renderSheet();
  const barNumber = 1 + 2 * getBarsPerLine();
  await dragSheetUp(getBarCenter(barNumber).y);
  await pinchSheet(1.5);
  await advanceTime(1000);
  expect(getBarCenter(barNumber).y).toBeGreaterThan(0);
  expect(getBarCenter(barNumber).y).toBeLessThan(100);
});

test('a far seek in a long score records only the lines near the playhead', async () => {
  const { session } = await renderSheet(500);
  act(() => session.seekToBar(400));
  await advanceTime(1500);
  expect(getBarCenter(401).y).toBeGreaterThan(0);
  expect(getBarCenter(401).y).toBeLessThan(100);
  expect(getSheetDrawing().scene.systems.length).toBeLessThan(16);
});

test('playback causes no React render of the sheet', async () => {
  const { onRender } = await renderSheet();
  await pressButton('Play');
  onRender.mockClear();
  await advanceTime(5000);
  expect(getSheetDrawing().frame.position.timeMs).toBeGreaterThan(2000);
  expect(onRender).not.toHaveBeenCalled();
});
