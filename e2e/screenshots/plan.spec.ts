import { getDayKey } from '@/lib/progress/calendar-days';

import { addStarterSongs, openLibraryItem } from '../support/library';
import { getButton, seedStore } from '../support/preview-test';
import { seedProgress } from '../support/progress';
import { defineScreenshotTour } from '../support/screenshots';

const SETTINGS = { setupDismissed: true };

function createDoneStep(assignment, before, after) {
  const result = { runCount: 1, accuracy: 0.88, before, after };
  return { assignment: { reason: 'faster', minutes: 2, ...assignment }, status: 'done', result };
}

defineScreenshotTour(
  'plan',
  async (page, captureScreen) => {
    await seedProgress(page, 25);
    await page.goto('/');
    await getButton(page, 'Start plan').waitFor();
    await captureScreen('home');

    await getButton(page, 'See today’s plan').click();
    await captureScreen('plan');

    await getButton(page, 'Start plan').last().click();
    await getButton(page, 'Skip this step').waitFor();
    await captureScreen('plan-rudiment');
    await getButton(page, 'Close player').click();

    await getButton(page, /Next in the course/)
      .first()
      .click();
    await getButton(page, 'Skip this step').waitFor();
    await captureScreen('plan-lesson');
  },
  SETTINGS,
);

defineScreenshotTour('plan summary', async (page, captureScreen) => {
  const steps = [
    createDoneStep({ kind: 'rudiment', rudimentId: 16, bpm: 85 }, 80, 85),
    createDoneStep({ kind: 'lesson', lessonId: 'kick-3', tempoLevel: 2 }, 1, 2),
    createDoneStep({ kind: 'drill', lineCount: 4 }, 5, 5),
    {
      ...createDoneStep({ kind: 'lesson', lessonId: 'snare-2', tempoLevel: 1 }, 0, 0),
      status: 'skipped',
      result: null,
    },
  ];
  await seedProgress(page, 25);
  await seedStore(page, 'daily-plan', {
    lengthMinutes: 10,
    plan: { dayKey: getDayKey(Date.now()), steps, lastRunNumber: 0 },
  });
  await page.goto('/plan');
  await getButton(page, 'New plan').waitFor();
  await captureScreen('plan-summary');
});

defineScreenshotTour('passages', async (page, captureScreen) => {
  await addStarterSongs(page);
  await openLibraryItem(page, 'chart', 'Night Drive');
  await page.getByRole('radio', { name: /^Expert/ }).click();
  await getButton(page, /^Passages/).click();
  await page.getByText(/^This song is/).waitFor();
  await captureScreen('passages');

  await getButton(page, /^Loop /)
    .first()
    .click();
  await getButton(page, 'Pause').click();
  await captureScreen('passage-loop');
});
