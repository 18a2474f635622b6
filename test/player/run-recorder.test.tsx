import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { Chip } from '@/components/ui/chip';
import { getCurrentStreak, getDayKey } from '@/lib/progress/calendar-days';
import { buildPatternScore } from '@/lib/score/pattern';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayButton } from '@/player/play-button';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { useHistoryStore } from '@/stores/progress/progress-stores';
import { recordRun } from '@/stores/progress/record-run';
import { getFileProgress } from '@/stores/progress/song-progress-store';
import { getSheetFile, updateSheetFile, useSheetFile } from '@/stores/sheet-file-store';

import { createPartReference, createSheetActivity, JAM_ACTIVITY } from '../support/activities';
import { bringAppToForeground, sendAppToBackground } from '../support/app-state';
import { getActiveSession, playAllNotes, tapPads } from '../support/play-pads';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

const SHEET = createSheetActivity();
/** Each part has four bars of snare quarter notes at 120 BPM, then an outro of four bars. */
const PARTS = ['First', 'Second'].map((name) => ({
  name,
  score: buildPatternScore({ bpm: 120, rows: { snare: 'xxxx|xxxx|xxxx|xxxx|----|----|----|----' } }),
}));
const BEAT_MS = 500;
/** The start delay and one bar of count-in. */
const LEAD_IN_MS = 2100;

function Player() {
  const { name, score } = PARTS[useSheetFile(SHEET.storageKey, (file) => file.partIndex)];
  const session = usePracticeSession({ score, notes: score.drumParts[0].notes });
  const { addCleanTempo } = useRunRecorder(session, () => ({ ...SHEET, part: createPartReference(name) }));
  return (
    <PlayerFrame>
      <PlayerHeader title="Pattern" />
      <PlayButton session={session} />
      <Chip label="Clean pass" onPress={() => addCleanTempo(85)} />
      <KitPads session={session} style={{ flex: 1 }} />
    </PlayerFrame>
  );
}

function renderPlayer() {
  return renderApp('/play/pattern', { routes: { 'play/pattern': Player } });
}

async function playNotes(noteCount) {
  await pressButton('Play');
  await advanceTime(LEAD_IN_MS);
  for (let index = 0; index < noteCount; index++) {
    tapPads('Snare');
    await advanceTime(BEAT_MS);
  }
}

const getProgress = () => getFileProgress(SHEET.storageKey);
const getHistory = () => useHistoryStore.getState();

test('a finished run is recorded once', async () => {
  await renderPlayer();
  await pressButton('Play');
  await playAllNotes();
  await pressButton('Close player');
  expect(getProgress()).toMatchObject([{ bestAccuracy: 1, playCount: 1 }]);
});

test('leaving during the count-in records nothing', async () => {
  await renderPlayer();
  await pressButton('Play');
  await advanceTime(1000);
  await pressButton('Close player');
  expect(getProgress()).toEqual([]);
  expect(getHistory().recentRuns).toEqual([]);
});

test('a loop that is closed without Finish counts as a play', async () => {
  await renderPlayer();
  act(() => getActiveSession().setLoop({ startBar: 0, endBar: 1 }));
  await playNotes(6);
  await pressButton('Close player');
  expect(getProgress()).toMatchObject([{ bestScore: 0, playCount: 1 }]);
});

test('closing during the outro sets a best', async () => {
  await renderPlayer();
  await playNotes(16);
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  await pressButton('Close player');
  expect(getProgress()).toMatchObject([{ bestAccuracy: 1, maxCombo: 16 }]);
});

test('a clean tempo is stored with its run', async () => {
  await renderPlayer();
  await playNotes(2);
  await pressButton('Clean pass');
  await pressButton('Close player');
  expect(getSheetFile(SHEET.storageKey).bestCleanTempo).toBe(85);
});

test('a run belongs to the part that was played when another part replaces it', async () => {
  await renderPlayer();
  await playNotes(2);
  act(() => updateSheetFile(SHEET.storageKey, { partIndex: 1 }));
  expect(getProgress()).toMatchObject([{ difficulty: 'First', playCount: 1 }]);
});

describe('after three days of practice and a screen lock mid-piece on day 4', () => {
  const getDate = (dayNumber) => addDays(new Date('2027-03-01T12:00'), dayNumber - 1);
  const getPracticeMs = (dayNumber) => getHistory().days[getDayKey(getDate(dayNumber))]?.practiceMs;

  beforeEach(async () => {
    await renderPlayer();
    for (const dayNumber of [1, 2, 3]) {
      jest.setSystemTime(getDate(dayNumber));
      act(() => void recordRun(JAM_ACTIVITY, { durationMs: 60_000, hitCount: 100 }));
    }
    jest.setSystemTime(getDate(4));
    await playNotes(8);
    await sendAppToBackground();
    jest.setSystemTime(getDate(5));
    await bringAppToForeground();
  });

  test('finishing on day 5 makes a streak of 5 with one run', async () => {
    await playNotes(8);
    await advanceTime(10_000);
    expect(getCurrentStreak(Object.keys(getHistory().days), getDayKey(getDate(5)))).toBe(5);
    expect(getProgress()).toMatchObject([{ playCount: 1 }]);
  });

  test('closing on day 5 leaves the time on day 4', async () => {
    await pressButton('Close player');
    expect(getPracticeMs(4) / 1000).toBeCloseTo(4, 0);
    expect(getPracticeMs(5)).toBeUndefined();
  });
});
