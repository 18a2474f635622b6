import { screen, within } from '@testing-library/react-native';

import { playAllNotes } from '../support/play-pads';
import { pressButton, renderApp, restartApp } from '../support/render-app';

async function playFirstLessonOnTime() {
  const services = await renderApp();
  for (const name of ['Lessons', 'Meet the staff', 'Play']) await pressButton(name);
  await playAllNotes();
  return services;
}

test('acceptance 1: the first lesson played on time gives 3 stars and +30 XP, and unlocks lesson 2', async () => {
  await playFirstLessonOnTime();
  expect(screen.getByLabelText('3 of 3 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('XP: +30')).toBeOnTheScreen();
  await pressButton('Next');
  expect(screen.getByRole('heading', { name: 'Feel the pulse' })).toBeOnTheScreen();
});

test('acceptance 2: a 2-star replay of a 3-star lesson changes neither XP nor stars', async () => {
  const services = await playFirstLessonOnTime();
  await pressButton('Retry');
  await playAllNotes((_, index) => (index < 3 ? null : 0));
  expect(screen.getByLabelText('2 of 3 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('XP: +0')).toBeOnTheScreen();
  await restartApp(services, '/lessons');
  expect(screen.getByText(/\b30 XP/)).toBeOnTheScreen();
  expect(
    within(screen.getByRole('button', { name: 'Meet the staff' })).getByLabelText('3 of 3 stars'),
  ).toBeOnTheScreen();
});
