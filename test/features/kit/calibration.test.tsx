import { act, screen } from '@testing-library/react-native';

import { updateKitTiming } from '@/stores/kits/known-kits-store';
import { useSettingsStore } from '@/stores/settings-store';

import { plugKit, renderAppWithKit, sendKitBytes, startKitReplay, unplugKit, waitForRunEnd } from '../../support/kit';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { advanceTime, pressButton, pressControl, renderApp } from '../../support/render-app';

const CLICK_INTERVAL_MS = 750;
/** The start delay and the count-in. */
const FIRST_CLICK_DELAY_MS = 100 + 4 * CLICK_INTERVAL_MS;
const LATE_OFFSETS_MS = Array(16).fill(40);

function getLatencyMs() {
  return useSettingsStore.getState().latencyMs;
}

async function renderCalibration(latencyMs = 0) {
  const services = await renderAppWithKit('/play/calibration');
  act(() => updateKitTiming({ name: 'TD-17', transport: 'usb' }, { latencyMs }));
  return services;
}

/** Starts a run and sends one snare hit for each of `offsetsMs`, relative to successive clicks. */
async function playClicks(services, offsetsMs, options = {}) {
  await pressButton(/^(Start|Again)$/);
  const firstClickMs = performance.now() + FIRST_CLICK_DELAY_MS;
  for (const [clickIndex, offsetMs] of offsetsMs.entries()) {
    await advanceTime(firstClickMs + clickIndex * CLICK_INTERVAL_MS + offsetMs - performance.now());
    await sendKitBytes(services, '99 26 64', options);
  }
}

async function runCalibration(services, offsetsMs, options) {
  await playClicks(services, offsetsMs, options);
  await waitForRunEnd();
}

test('a run sounds only a count-in and 16 clicks at 80 BPM', async () => {
  const services = await renderCalibration();
  await runCalibration(services, []);
  const { sounds } = services.audioOutput;
  expect(sounds.map(({ type, timeMs }) => [type, timeMs - sounds[0].timeMs])).toEqual(
    Array.from({ length: 20 }, (_, index) => ['click', index * CLICK_INTERVAL_MS]),
  );
});

test('15 hits 40 ms late and one 250 ms late give +40 ms, twice', async () => {
  const services = await renderCalibration();
  const offsetsMs = LATE_OFFSETS_MS.with(7, 250);
  await runCalibration(services, offsetsMs);
  expect(getLatencyMs()).toBe(40);
  await runCalibration(services, offsetsMs);
  expect(getLatencyMs()).toBe(40);
  expect(screen.getByText('Calibrated')).toBeOnTheScreen();
});

test('with +40 ms stored, a hit 40 ms after its note has no error', async () => {
  const services = await renderCalibration(40);
  await pressControl('radio', 'Try it');
  await playClicks(services, [40]);
  expect(getActiveSession().getResult().hitErrors).toMatchObject([{ errorMs: 0 }]);
});

test.each([-250, 250])('an offset of %d ms, outside the hit windows, is measured', async (offsetMs) => {
  await runCalibration(await renderCalibration(), Array(16).fill(offsetMs));
  expect(screen.getByLabelText('Clicks: 16/16')).toBeOnTheScreen();
  expect(getLatencyMs()).toBe(offsetMs);
});

test('each hit is plotted with the running median and spread', async () => {
  await playClicks(await renderCalibration(), [30, 40, 55]);
  for (const label of ['Timing plot of 3 hits', 'Median: +40 ms', 'Spread: ±10 ms']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a hit in the count-in is not plotted', async () => {
  await playClicks(await renderCalibration(), [-400]);
  expect(screen.getByLabelText('Timing plot of 0 hits')).toBeOnTheScreen();
});

test.each([
  ['Not enough hits', LATE_OFFSETS_MS.slice(0, 5)],
  ['Too uneven to measure', LATE_OFFSETS_MS.map((_, index) => (index % 2 === 0 ? -100 : 100))],
])('"%s" keeps the stored offset', async (title, offsetsMs) => {
  await runCalibration(await renderCalibration(12), offsetsMs);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getLatencyMs()).toBe(12);
});

test('hits 460 ms late are refused, also when the count-in is played', async () => {
  const offsetsMs = Array(17).fill(460 - CLICK_INTERVAL_MS);
  await runCalibration(await renderCalibration(12), offsetsMs);
  expect(screen.getByText('More than 300 ms out')).toBeOnTheScreen();
  expect(getLatencyMs()).toBe(12);
});

test.each([651, 750, 820])('hits %d ms late are refused', async (offsetMs) => {
  await runCalibration(await renderCalibration(12), Array(16).fill(offsetMs));
  expect(screen.getByText('More than 300 ms out')).toBeOnTheScreen();
  expect(getLatencyMs()).toBe(12);
});

test('Done returns to MIDI Setup after a measurement', async () => {
  const services = await renderAppWithKit('/kit');
  await pressButton('Latency calibration');
  await runCalibration(services, LATE_OFFSETS_MS);
  await pressButton('Done');
  expect(screen.getByRole('button', { name: 'Latency calibration' })).toHaveTextContent(/\+40 ms/);
});

test('no touch pad is shown while the kit is the input', async () => {
  await renderCalibration();
  expect(screen.queryByLabelText('Playing surface')).toBeNull();
});

test('the hits of a second device are not measured', async () => {
  const services = await renderCalibration();
  await plugKit(services, 'DTX502');
  await playClicks(services, [40], { deviceName: 'DTX502' });
  expect(screen.getByLabelText('Clicks: 0/16')).toBeOnTheScreen();
});

describe('unplugging the kit during a run', () => {
  async function unplugDuringRun() {
    const services = await renderCalibration(12);
    await playClicks(services, LATE_OFFSETS_MS.slice(0, 12));
    await unplugKit(services);
    await advanceTime(5000);
    return services;
  }

  test('shows "Kit disconnected" until the kit is plugged in', async () => {
    const services = await unplugDuringRun();
    expect(screen.getByText('Kit disconnected')).toBeOnTheScreen();
    await plugKit(services);
    expect(screen.queryByText('Kit disconnected')).toBeNull();
  });

  test('keeps both offsets', async () => {
    const services = await unplugDuringRun();
    await plugKit(services);
    expect(useSettingsStore.getState()).toMatchObject({ latencyMs: 12, touchLatencyMs: 0 });
  });
});

test('stopping a run keeps the stored offset', async () => {
  await playClicks(await renderCalibration(12), LATE_OFFSETS_MS.slice(0, 12));
  await pressButton('Stop');
  await advanceTime(5000);
  expect(getLatencyMs()).toBe(12);
});

test('touch pads are calibrated without a kit', async () => {
  await renderApp('/play/calibration');
  await pressButton('Start');
  await playAllNotes(() => 65);
  expect(useSettingsStore.getState()).toMatchObject({ latencyMs: 65, touchLatencyMs: 65 });
});

test('the touch offset can be changed while a kit keeps its own', async () => {
  await renderCalibration(12);
  await pressControl('radio', 'Touch');
  await pressButton('Decrease offset');
  expect(useSettingsStore.getState()).toMatchObject({ latencyMs: 12, touchLatencyMs: -1 });
});

test.each([
  ['Increase offset', 299, 300],
  ['Decrease offset', -299, -300],
])('%s nudges %d ms to the limit of %d ms', async (name, latencyMs, limitMs) => {
  await renderCalibration(latencyMs);
  await pressButton(name);
  expect(getLatencyMs()).toBe(limitMs);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

describe('Try it, after 20 s of hits that are 10 ms later than the offset', () => {
  beforeEach(async () => {
    await startKitReplay(await renderCalibration(30), { offsetMs: 40 });
    await pressControl('radio', 'Try it');
    await pressButton('Start');
    await advanceTime(20_000);
  });

  test('plots the remaining error', () => {
    expect(screen.getByLabelText('Timing plot of 16 hits')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median: +10 ms')).toBeOnTheScreen();
  });

  test('is still running', () => {
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('leaves the offset unchanged', () => {
    expect(getLatencyMs()).toBe(30);
  });
});
