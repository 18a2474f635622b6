import { screen } from '@testing-library/react-native';

import { renderSong, SETUP_URL, STEM_BYTES } from '../../support/game';
import { getActiveSession } from '../../support/play-pads';
import { adjustSlider, advanceTime, pressButton, pressControl } from '../../support/render-app';

async function openChartSheet(stems?: object) {
  const services = await renderSong(SETUP_URL, stems);
  await pressControl('radio', 'Expert');
  await pressButton('Practise');
  return services;
}

async function playFirstBar() {
  await pressButton('Play');
  await advanceTime(4000);
}

test('"Practise" opens the chosen difficulty as sheet music', async () => {
  await openChartSheet();
  expect(screen.getByLabelText('Sheet music')).toBeOnTheScreen();
  expect(screen.getByText('Expert · 4/4 · 120 BPM')).toBeOnTheScreen();
});

test('at 100 % the recording replaces the written drums', async () => {
  const { audioOutput } = await openChartSheet();
  await playFirstBar();
  expect(audioOutput.getSounds('recording')).toHaveLength(1);
  expect(audioOutput.getSounds('drum')).toEqual([]);
});

test('at another tempo the recording plays at that rate', async () => {
  const { audioOutput } = await openChartSheet();
  await adjustSlider('Tempo', -2);
  await playFirstBar();
  expect(audioOutput.getSounds('recording')).toMatchObject([{ rate: expect.closeTo(0.9) }]);
  expect(audioOutput.getSounds('drum')).toEqual([]);
});

test('Drumless silences the drum stem', async () => {
  const { audioOutput } = await openChartSheet();
  await pressControl('switch', 'Drumless');
  expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 1, 'drums.ogg': 0 });
});

test('Drumless does not carry over into the game', async () => {
  const { audioOutput } = await openChartSheet();
  await pressControl('switch', 'Drumless');
  await pressButton('Close player');
  await pressButton('Play now');
  expect(audioOutput.getLoadedRecording().gains).toEqual({ 'song.ogg': 1, 'drums.ogg': 1 });
});

test('Drumless shows a notice when the recording has no drum stem', async () => {
  await openChartSheet({ 'song.ogg': STEM_BYTES });
  await pressControl('switch', 'Drumless');
  expect(screen.getByText(/Drumless can’t mute it/)).toBeOnTheScreen();
});

test('the Double kick option adds the second-pedal note', async () => {
  await openChartSheet();
  expect(getActiveSession().notes).toHaveLength(12);
  await pressButton('Options');
  await pressControl('switch', 'Double kick');
  expect(getActiveSession().notes).toHaveLength(13);
});
