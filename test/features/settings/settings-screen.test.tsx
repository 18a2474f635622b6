import { screen } from 'expo-router/testing-library';

import { usePlayerOptionsStore } from '@/stores/player-options-store';

import { plugKit } from '../../support/kit';
import { adjustSlider, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';

let services;

beforeEach(async () => {
  services = await renderApp('/settings');
});

test('the master volume slider sets the output volume', async () => {
  await adjustSlider('Master volume', -2);
  expect(services.audioOutput.setMasterVolume).toHaveBeenLastCalledWith(0.8);
});

test('the metronome volume slider sets the metronome volume', async () => {
  await adjustSlider('Metronome volume', 1);
  expect(services.audioOutput.setMetronomeVolume).toHaveBeenLastCalledWith(0.75);
});

test('the sound check plays drums over four clicks', async () => {
  const scheduleClick = jest.spyOn(services.audioOutput, 'scheduleClick');
  const scheduleDrum = jest.spyOn(services.audioOutput, 'scheduleDrum');
  await pressButton('Play sound check');
  expect(scheduleClick).toHaveBeenCalledTimes(4);
  expect(scheduleDrum).toHaveBeenCalled();
});

test('the sound check plays no drum with own kit sounds', async () => {
  const scheduleDrum = jest.spyOn(services.audioOutput, 'scheduleDrum');
  await pressControl('switch', 'Use own kit sounds');
  await pressButton('Play sound check');
  expect(scheduleDrum).not.toHaveBeenCalled();
});

test.each(['Paper', 'Teal'])('the choice %s persists after a restart', async (name) => {
  await pressControl('radio', name);
  await restartApp(services, '/settings');
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('a player option applies to the whole app', async () => {
  await pressControl('switch', 'Left-handed');
  expect(usePlayerOptionsStore.getState().isLeftHanded).toBe(true);
});

test('the MIDI Setup row names the connected kit', async () => {
  await plugKit(services);
  expect(screen.getByRole('button', { name: 'MIDI Setup' })).toHaveTextContent(/TD-17/);
});

test.each([
  ['MIDI Setup', '/kit'],
  ['Latency Calibration', '/play/calibration'],
  ['View log', '/settings/log'],
  ['Credits', '/settings/credits'],
])('the %s row opens %s', async (name, pathname) => {
  await pressButton(name);
  expect(screen).toHavePathname(pathname);
});
