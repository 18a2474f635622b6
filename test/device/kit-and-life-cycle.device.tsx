import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { inputEvents } from '@/input/input-events';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { findStretchedRows } from './support/find-stretched-rows';
import { mockDrumModule } from './support/mock-drum-module';
import { killAndRelaunchApp, launchApp, openRoute } from './support/production-app';
import { bringAppToForeground, sendAppToBackground } from '../support/app-state';
import { getActiveSession, waitForPlaySegment } from '../support/play-pads';
import { advanceTime, pressButton } from '../support/render-app';

let drumModule;

beforeEach(async () => {
  await AsyncStorage.clear();
  drumModule = mockDrumModule();
  await launchApp();
  await drumModule.addTransport('usb');
});

afterEach(() => drumModule.unplugUsb());

describe('one module on USB and Bluetooth', () => {
  beforeEach(() => drumModule.addTransport('bluetooth'));

  test('sends one hit per stroke, over USB', async () => {
    const handleHit = jest.fn();
    const unsubscribe = inputEvents.on('hit', handleHit);
    await drumModule.strikeSnare();
    unsubscribe();
    expect(drumModule.listOpenTransports()).toEqual(['usb']);
    expect(handleHit).toHaveBeenCalledTimes(1);
  });

  test('changes to Bluetooth when USB is unplugged', async () => {
    await drumModule.unplugUsb();
    expect(drumModule.listOpenTransports()).toEqual(['bluetooth']);
  });

  test('changes back to USB when it is plugged in again', async () => {
    await drumModule.unplugUsb();
    await drumModule.addTransport('usb');
    expect(drumModule.listOpenTransports()).toEqual(['usb']);
  });
});

describe('a run that is sent to the background', () => {
  const STROKE_INTERVAL_MS = 500;
  const STROKE_COUNT = 6;
  const getRecentRuns = () => useHistoryStore.getState().recentRuns;

  beforeEach(async () => {
    await openRoute('/play/rudiment/1');
    await pressButton('Play');
    const { audioStartMs } = await waitForPlaySegment();
    await advanceTime(Math.max(0, Math.round(audioStartMs - performance.now())));
    for (let index = 0; index < STROKE_COUNT; index++) {
      await drumModule.strikeSnare();
      await advanceTime(STROKE_INTERVAL_MS);
    }
    await sendAppToBackground();
  });

  test('is paused and not yet recorded when the app returns', async () => {
    await bringAppToForeground();
    expect(getActiveSession().getState().status).toBe('paused');
    expect(getRecentRuns()).toEqual([]);
  });

  test('can be finished and reviewed', async () => {
    await bringAppToForeground();
    await pressButton('Finish');
    await advanceTime(2000);
    await pressButton('Review this take');
    await advanceTime(100);
    expect(screen.getByRole('radio', { name: 'Mine' })).toBeOnTheScreen();
    expect(findStretchedRows(screen.toJSON())).toEqual([]);
  });

  test('is recorded once, with its time, after the app is killed and relaunched twice', async () => {
    await killAndRelaunchApp();
    await killAndRelaunchApp();
    const [day] = Object.values(useHistoryStore.getState().days);
    expect(getRecentRuns()).toHaveLength(1);
    expect(day.practiceMs / 1000).toBeCloseTo((STROKE_COUNT * STROKE_INTERVAL_MS) / 1000, 0);
  });
});
