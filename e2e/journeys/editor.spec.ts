import { expect } from '@playwright/test';

import { dragOverCells, getCell } from '../support/editor';
import { getButton, test } from '../support/preview-test';

test.use({ viewport: { width: 360, height: 780 } });

test('a rock beat with a fill takes under 25 gestures on a small phone, and opens as sheet music', async ({ page }) => {
  await page.goto('/play/editor');
  const cellBox = await getCell(page, 'Snare', 2).boundingBox();
  expect(Math.min(cellBox.width, cellBox.height)).toBeGreaterThanOrEqual(44);

  const gestures = [
    () => dragOverCells(page, getCell(page, 'Hi-hat', 1), getCell(page, 'Hi-hat', 4, 2)),
    () => getCell(page, 'Snare', 2).click(),
    () => getCell(page, 'Snare', 4).click(),
    () => getCell(page, 'Kick', 1).click(),
    () => dragOverCells(page, getCell(page, 'Kick', 3), getCell(page, 'Kick', 3, 2)),
    () => getButton(page, 'Duplicate bar').click(),
    () => dragOverCells(page, getCell(page, 'Hi-hat', 4), getCell(page, 'Hi-hat', 4, 2)),
    () => getButton(page, 'Beat 4, 8ths').click(),
    () => page.getByRole('switch', { name: '16ths' }).click(),
    () => getCell(page, 'Snare', 4, 2).click(),
    () => dragOverCells(page, getCell(page, 'Tom 1', 4, 3), getCell(page, 'Tom 1', 4, 4)),
  ];
  for (const performGesture of gestures) await performGesture();
  expect(gestures.length).toBeLessThan(25);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await page.getByRole('tab', { name: 'Bar 1' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(13);

  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Rock & fill');
  await getButton(page, 'Save in My Grooves').click();
  await getButton(page, 'Practise').click();
  await expect(getButton(page, 'Options')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Rock & fill' })).toBeVisible();
});
