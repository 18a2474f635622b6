import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { presentToast } from '@/components/ui/toast-store';

import { buildPatternMidi } from '../../support/build-pattern-midi';
import { playKitGesture, plugKit, startKitReplay, stopKitReplay } from '../../support/kit';
import {
  convertToViewPoint,
  dragLoop,
  dragOnSheet,
  getBarCenter,
  getSheetDrawing,
} from '../../support/notation-gestures';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton, pressControl, restartApp } from '../../support/render-app';
import { buildBackbeatMidi, renderSheetPlayer, SHEET_URL } from '../../support/sheet';

const getEngineState = () => getActiveSession().getState();
const queryOptionsButton = () => screen.queryByRole('button', { name: 'Options' });

/** The overview is 1,000 points wide. */
async function tapOverview(x) {
  act(() => fireGestureHandler(getByGestureTestId('overview-tap'), [{ x }]));
  await advanceTime(100);
}

describe('during playback', () => {
  beforeEach(async () => {
    await renderSheetPlayer();
    await pressButton('Play');
  });

  test('the controls recede', () => {
    expect(queryOptionsButton()).toBeNull();
  });

  test('a pause restores the controls', async () => {
    await pressButton('Pause');
    expect(queryOptionsButton()).toBeOnTheScreen();
  });

  test('a touch on the music reveals the controls', () => {
    fireEvent(screen.getByLabelText('Sheet music'), 'startShouldSetResponderCapture');
    expect(queryOptionsButton()).toBeOnTheScreen();
  });

  test('a toast appears in the bar after the count-in', async () => {
    await advanceTime(3000);
    act(() => presentToast('Link copied'));
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  test('a toast from the count-in stays for its whole duration afterwards', async () => {
    // The count-in lasts 2 s and this toast 2.5 s.
    act(() => presentToast('Link copied'));
    await advanceTime(2500);
    await advanceTime(1000);
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  test('a toast from the count-in expires', async () => {
    act(() => presentToast('Link copied'));
    await advanceTime(2500);
    await advanceTime(3000);
    expect(screen.queryByText('Link copied')).toBeNull();
  });

  test('revealed controls recede after four seconds', async () => {
    await pressButton('Show controls');
    await advanceTime(4000);
    expect(queryOptionsButton()).toBeNull();
  });

  test('the overview does not seek', async () => {
    await pressButton('Show controls');
    await tapOverview(550);
    expect(getEngineState().barIndex).toBe(0);
  });
});

test('a tap on the overview seeks to that share of the piece', async () => {
  await renderSheetPlayer();
  await tapOverview(550);
  expect(getEngineState().barIndex).toBe(3);
});

test('Restart counts in to the first bar', async () => {
  await renderSheetPlayer();
  await tapOverview(550);
  await pressButton('Restart');
  expect(getEngineState()).toMatchObject({ status: 'countIn', barIndex: 0 });
});

describe('on a phone', () => {
  beforeEach(async () => {
    await renderSheetPlayer(undefined, { window: PHONE_WINDOW });
    await pressButton('Options');
  });

  test('the header names a mode that was turned on in the options', async () => {
    await pressControl('switch', 'Sight-reading');
    await pressButton('Close');
    expect(screen.getByText('Sight-reading')).toBeOnTheScreen();
  });

  test('step mode closes the options and starts', async () => {
    await pressControl('switch', 'Step mode');
    expect(screen.queryByRole('switch', { name: 'Step mode' })).toBeNull();
    expect(getEngineState()).toMatchObject({ status: 'playing', isStepMode: true });
  });
});

describe('kit gestures during playback', () => {
  async function startWithKit(bytes = buildBackbeatMidi(12)) {
    const services = await renderSheetPlayer(bytes);
    await plugKit(services);
    await pressButton('Play');
    return services;
  }

  test.each([
    ['continue', { status: 'paused' }],
    ['retry', { status: 'countIn', barIndex: 0 }],
    ['slower', { status: 'playing', rate: 0.9 }],
    ['faster', { status: 'playing', rate: 1.1 }],
  ])('%s gives %j', async (gesture, expectedState) => {
    const services = await startWithKit();
    await advanceTime(4000);
    await playKitGesture(services, gesture);
    expect(getEngineState()).toMatchObject(expectedState);
  });

  test('a part that contains a gesture does not trigger it', async () => {
    const rows = { crash: '-|x-x-|-|-', tom1: '-|-x-x|-|-', kick: '-|-|-|---x' };
    await startKitReplay(await startWithKit(buildPatternMidi({ bpm: 120, rows })));
    await advanceTime(8000);
    expect(getEngineState().status).toBe('playing');
  });

  test('pausing a loop from the kit adds no miss', async () => {
    const services = await renderSheetPlayer();
    await dragLoop(1, 2);
    await startKitReplay(services);
    await pressButton('Play');
    await advanceTime(4300);
    stopKitReplay();
    await playKitGesture(services, 'continue');
    expect(getActiveSession().getResult()).toMatchObject({ strayCount: 0, counts: { miss: 0 } });
  });

  test('a hint appears once the drummer has stopped', async () => {
    await startWithKit();
    await advanceTime(5000);
    expect(screen.getByLabelText('Pause: play Crash, Tom 1, Crash, Tom 1')).toBeOnTheScreen();
  });
});

describe('loops', () => {
  test('the A handle moves to a beat', async () => {
    await renderSheetPlayer();
    await dragLoop(2, 2);
    const handle = convertToViewPoint(getSheetDrawing().scene.loopHandles[0]);
    await dragOnSheet(handle, { ...handle, x: handle.x + 12 }, { ...handle, x: getBarCenter(2).x });
    expect(getEngineState().loop).toEqual({ startBar: 1, endBar: 2, startBeat: 2 });
  });

  describe('a saved loop', () => {
    beforeEach(async () => {
      const services = await renderSheetPlayer();
      for (const name of ['Loop', 'Increase start on beat', 'Decrease end after beat']) await pressButton(name);
      fireEvent.changeText(screen.getByLabelText('Name this loop'), ' Fill ');
      for (const name of ['Save loop', 'Clear loop']) await pressButton(name);
      await restartApp(services, SHEET_URL);
      await pressButton('Loop');
    });

    test('is restored by its name after a restart', async () => {
      await pressButton('Fill');
      expect(getEngineState().loop).toEqual({ startBar: 0, endBar: 2, startBeat: 1, endBeat: 3 });
    });

    test('can be deleted', async () => {
      await pressButton('Delete Fill');
      expect(screen.queryByRole('button', { name: 'Fill' })).toBeNull();
    });
  });
});

describe('a drumless run with hands only', () => {
  let services;

  beforeEach(async () => {
    services = await renderSheetPlayer(buildBackbeatMidi(1));
    await pressControl('switch', 'Drumless');
    await pressButton('What you play');
    await pressControl('radio', 'Hands only');
    for (const name of ['Close', 'Play']) await pressButton(name);
    await playAllNotes(({ lane }) => (lane === 'kick' ? null : 0));
  });

  test('has its kicks played by the app', () => {
    expect(services.audioOutput.getSounds('drum').map(({ voice }) => voice)).toEqual(['kick', 'kick']);
  });

  test('judges only the snare', () => {
    expect(getActiveSession().getResult().counts).toEqual({ perfect: 2, good: 0, miss: 0 });
  });

  test('sets no best', () => {
    expect(screen.getByText('Play every drum yourself to set a best.')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
  });
});
