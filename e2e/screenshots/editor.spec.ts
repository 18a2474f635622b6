import { getCell, holdCell } from '../support/editor';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

defineScreenshotTour('groove editor', async (page, captureScreen) => {
  await page.goto('/play/editor');
  await getButton(page, 'Starter grooves').waitFor();
  await captureScreen('editor-blank');

  await getButton(page, 'Starter grooves').click();
  await page.getByRole('switch', { name: 'Funk' }).click();
  await captureScreen('editor-starters');
  await getButton(page, 'Edit Hat Bark').click();
  await getButton(page, 'Duplicate bar').click();
  await holdCell(page, getCell(page, 'Snare', 2));
  await captureScreen('editor-note');
  await page.getByRole('switch', { name: 'Flam' }).click();
  await getButton(page, 'Play').click();
  await captureScreen('editor');
  await getButton(page, 'Pause').click();

  await getButton(page, 'Record').click();
  await captureScreen('editor-recording');
  await getButton(page, 'Stop recording').click();
});

defineScreenshotTour('groove editor sheets', async (page, captureScreen) => {
  await page.goto('/play/editor');
  await getCell(page, 'Kick', 1).click();
  await getButton(page, 'Duplicate bar').click();
  for (const [buttonName, screenName] of [
    [/^Tempo and meter/, 'editor-tempo'],
    ['Bar options', 'editor-bar'],
    ['Groove menu', 'editor-menu'],
  ] as const) {
    await getButton(page, buttonName).click();
    await captureScreen(screenName);
    await getButton(page, 'Close').click();
  }

  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Week 3');
  await page.getByRole('textbox', { name: 'Note for the student' }).fill('Count aloud, and keep your heel down.');
  await page.getByRole('switch', { name: 'Goal tempo' }).click();
  await captureScreen('editor-details');
  await getButton(page, 'Save in My Grooves').click();
  await getButton(page, 'Practise').click();
  await getButton(page, 'Options').waitFor();
  await captureScreen('sheet-groove');

  await getButton(page, 'Bars 1–2').click();
  await getButton(page, 'Copy these bars to a new groove').click();
  await getCell(page, 'Snare', 2).click();
  await getButton(page, 'Groove menu').click();
  await getButton(page, 'Blank groove').click();
  await captureScreen('editor-replace');
});
