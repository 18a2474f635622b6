import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildSongFiles, GAME_URL } from '../support/game';
import { renderAppWithFiles } from '../support/library';
import { advanceTime, pressButton } from '../support/render-app';
import { buildBackbeatMidi, SHEET_URL } from '../support/sheet';

const DEFAULT_BUTTONS = { startButtons: ['Play'], resumeButton: 'Play', closeButtons: ['Close player'] };

export const LESSON = { ...DEFAULT_BUTTONS, name: 'lesson', url: '/play/lesson/hihat-1' };
export const RUDIMENT = { ...DEFAULT_BUTTONS, name: 'rudiment', url: '/play/rudiment/1' };

/** The players that open a library file. */
export const FILE_PLAYERS = [
  { ...DEFAULT_BUTTONS, name: 'sheet', url: SHEET_URL, filePath: 'groove.mid' },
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
  { ...DEFAULT_BUTTONS, name: 'calibration', url: '/play/calibration', startButtons: ['Start'] },
];

async function pressButtons(names: string[]) {
  for (const name of names) await pressButton(name);
}

/** Starts the app on Home with a file for every player. */
export function renderHome(options = {}) {
  return renderAppWithFiles('/', { 'groove.mid': buildBackbeatMidi(2), ...buildSongFiles() }, options);
}

/** Opens `player` above the current screen and starts playback. */
export async function openPlayer({ url, startButtons }) {
  act(() => router.navigate(url));
  await advanceTime(0);
  await pressButtons(startButtons);
}

export function closePlayer({ closeButtons }) {
  return pressButtons(closeButtons);
}

/** Returns the scheduled sounds that have not ended. */
export function listPendingSounds({ audioOutput }) {
  return audioOutput.sounds.filter(({ timeMs, durationMs = 0 }) => timeMs + durationMs > performance.now());
}
