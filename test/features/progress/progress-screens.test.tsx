import { act, screen } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { Text } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { announceAchievements } from '@/components/progress/announce-achievements';
import { LevelChip } from '@/features/progress/level-chip';
import { WeeklyCard } from '@/features/progress/weekly-card';
import { ACHIEVEMENT_DEFINITIONS } from '@/lib/progress/achievement-definitions';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { NewAchievements } from '@/player/results/new-achievements';
import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { createTestServices } from '../../support/create-test-services';
import { createRunResult, INITIAL_PROGRESS, listProgressRecords } from '../../support/progress-state';
import { advanceTime, pressButton, pressControl, renderApp } from '../../support/render-app';
import { simulatePracticeMonth } from '../../support/simulate-practice';

const SUNDAY_EVENING = new Date('2027-01-10T18:00');
const PRACTICE_MONTH = simulatePracticeMonth(SUNDAY_EVENING);
const LESSON = createLessonActivity();

function PathnameScreen() {
  return <Text>{usePathname()}</Text>;
}

/** Sets the clock and waits until the app has polled it. */
async function setDate(date: Date) {
  jest.setSystemTime(date);
  await advanceTime(30_000);
}

async function renderWithProgress(url, progress, routes = {}) {
  const services = createTestServices();
  for (const { name, ...record } of listProgressRecords(progress)) {
    await services.keyValueStore.writeValue(`store/${name}`, JSON.stringify(record));
  }
  await renderApp(url, { services, routes });
  await setDate(SUNDAY_EVENING);
}

describe('Progress tab', () => {
  test('the first day offers a lesson', async () => {
    await renderWithProgress('/progress', INITIAL_PROGRESS, { lessons: PathnameScreen });
    await pressButton('Start a lesson');
    expect(screen.getByText('/lessons')).toBeOnTheScreen();
  });

  test('the first run replaces the first-day card with the charts', async () => {
    await renderWithProgress('/progress', INITIAL_PROGRESS);
    await act(async () => recordRun(LESSON, createRunResult()));
    await advanceTime(0);
    expect(screen.queryByText('Day one starts here')).toBeNull();
    expect(screen.getByRole('img', { name: 'Practice time. Sunday: 1 min' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Timing spread. Sunday: 10 ms' })).toBeOnTheScreen();
  });

  test('the summary shows the XP to the next level', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH);
    expect(screen.getByText('70 XP to level 4')).toBeOnTheScreen();
  });

  test('the summary names no next level after the last star', async () => {
    await renderWithProgress('/progress', INITIAL_PROGRESS);
    await act(async () => COURSE_OUTLINE.forEach(({ id }) => recordRun(createLessonActivity(id), createRunResult())));
    expect(screen.getByText('Top level. You’ve earned every star.')).toBeOnTheScreen();
  });

  test('Year charts the practice time per month', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH);
    await pressControl('radio', 'Year');
    expect(screen.getByRole('img', { name: /^Practice time\. December: .+, January: / })).toBeOnTheScreen();
  });

  test('the streak asks for practice after midnight', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH);
    await setDate(new Date('2027-01-11T00:00'));
    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
    expect(screen.getByText('Play today to keep it going.')).toBeOnTheScreen();
  });

  test('the streak card shows the time played today', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH);
    expect(screen.getByText('You’ve played 14 min today.')).toBeOnTheScreen();
  });

  test('More shows the older runs', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH);
    expect(screen.queryByRole('button', { name: 'Jam' })).toBeNull();
    await pressButton('More recent runs');
    expect(screen.getByRole('button', { name: 'Jam' })).toBeOnTheScreen();
  });

  test('a rudiment tempo opens its rudiment', async () => {
    await renderWithProgress('/progress', PRACTICE_MONTH, { 'play/rudiment/[id]': PathnameScreen });
    await pressButton('Single Paradiddle, best 116 BPM, speed trainer 116 BPM');
    expect(screen.getByText('/play/rudiment/16')).toBeOnTheScreen();
  });

  test('See all opens the grid of every achievement', async () => {
    await renderWithProgress('/progress', INITIAL_PROGRESS);
    await pressButton('See all achievements');
    expect(screen.getAllByRole('group', { name: /, locked\./ })).toHaveLength(ACHIEVEMENT_DEFINITIONS.length);
  });
});

describe('achievements', () => {
  test('an earned badge shows its date', async () => {
    await renderWithProgress('/achievements', PRACTICE_MONTH);
    expect(screen.getByRole('group', { name: /^First notes/ })).toHaveTextContent(/Earned 15 Dec 2026/);
  });

  test('a locked badge shows its rule and progress', async () => {
    await renderWithProgress('/achievements', PRACTICE_MONTH);
    expect(screen.getByRole('group', { name: /^Backbeat, locked/ })).toHaveTextContent(
      /Pass every Snare lesson\..*1 of 8 lessons/,
    );
  });

  test('NewAchievements fades a badge in', async () => {
    const achievements = [{ ...ACHIEVEMENT_DEFINITIONS[0], earnedAt: SUNDAY_EVENING.toISOString() }];
    await renderApp('/host', { routes: { host: () => <NewAchievements achievements={achievements} /> } });
    const row = screen.getByRole('group', { name: 'New achievement: First notes' });
    expect(getAnimatedStyle(row).opacity).toBe(0);
    await advanceTime(2000);
    expect(getAnimatedStyle(row).opacity).toBe(1);
  });

  test('announceAchievements names each achievement in a toast', async () => {
    await renderApp();
    await act(async () => announceAchievements(recordRun(LESSON, createRunResult()).newAchievements));
    expect(screen.getByText('New achievements: First notes · Top marks')).toBeOnTheScreen();
  });
});

test.each([
  ['This week: 1 h 48 min. Streak: 4 days', WeeklyCard],
  ['Level 3 · 230 XP', LevelChip],
])('"%s" opens the Progress tab', async (name, component) => {
  await renderWithProgress('/host', PRACTICE_MONTH, { host: component });
  await pressButton(name);
  expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();
});
