import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateJamLayout, updateJamOptions } from '@/features/jam/jam-stores';
import { getItemId } from '@/lib/library/library-item';

import { createFakeAudioBytes } from '../support/fake-audio-output';
import { buildSongFiles, GAME_URL } from '../support/game';
import { renderAppWithFiles } from '../support/library';
import { advanceTime, pressButton, pressControl, revealControls } from '../support/render-app';
import { buildBackbeatMidi, SHEET_PATH, SHEET_URL } from '../support/sheet';

const DEFAULT_BUTTONS = { startButtons: ['Play'], resumeButton: 'Play', closeButtons: ['Close player'] };

export const LESSON = { ...DEFAULT_BUTTONS, name: 'lesson', url: '/play/lesson/hihat-1' };
export const RUDIMENT = { ...DEFAULT_BUTTONS, name: 'rudiment', url: '/play/rudiment/1' };

/** The players that open a library file. */
export const FILE_PLAYERS = [
  { ...DEFAULT_BUTTONS, name: 'sheet', url: SHEET_URL, filePath: SHEET_PATH },
  { ...DEFAULT_BUTTONS, name: 'chart sheet', url: GAME_URL.replace('game', 'sheet'), filePath: 'Song' },
  {
    name: 'game',
    url: GAME_URL,
    filePath: 'Song',
    startButtons: [],
    resumeButton: 'Resume',
    closeButtons: ['Pause', 'Quit'],
  },
];

export const SCORED_PLAYERS = [LESSON, RUDIMENT, ...FILE_PLAYERS];

export const TIMED_PLAYERS = [
  ...SCORED_PLAYERS,
  { ...DEFAULT_BUTTONS, name: 'jam metronome', url: '/play/jam', startButtons: [], startSwitch: 'Metronome' },
  { ...DEFAULT_BUTTONS, name: 'calibration', url: '/play/calibration', startButtons: ['Start'] },
];

export const PLAYERS = [
  ...TIMED_PLAYERS,
  { ...DEFAULT_BUTTONS, name: 'jam track', url: '/play/jam', startButtons: ['Play track'] },
];

async function pressButtons(names: string[]) {
  for (const name of names) await pressButton(name);
}

/** Starts the app on Home with a file for every player. */
export async function renderHome(options = {}) {
  const files = { [SHEET_PATH]: buildBackbeatMidi(2), 'track.mp3': createFakeAudioBytes(60_000), ...buildSongFiles() };
  const services = await renderAppWithFiles('/', files, options);
  updateJamOptions({ backingSource: 'audio' });
  updateJamLayout({ backingItemId: getItemId('track.mp3') });
  return services;
}

/** Opens `player` above the current screen and starts playback. */
export async function openPlayer({ url, startButtons, startSwitch }) {
  act(() => router.navigate(url));
  await advanceTime(0);
  await pressButtons(startButtons);
  if (startSwitch) await pressControl('switch', startSwitch);
}

export async function closePlayer({ closeButtons }) {
  await revealControls();
  await pressButtons(closeButtons);
}

/** Returns the scheduled sounds that end after `fromTimeMs`. */
export function listPendingSounds({ audioOutput }, fromTimeMs = performance.now()) {
  return [...audioOutput.sounds, ...audioOutput.getRecordingSpans()].filter(
    ({ timeMs, durationMs = 0 }) => timeMs + durationMs > fromTimeMs,
  );
}
