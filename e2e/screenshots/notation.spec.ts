import type { Page } from '@playwright/test';

import { buildGuitarPro } from '../../test/support/guitar-pro/build-guitar-pro';
import { createChartTab } from '../../test/support/guitar-pro/chart-tab';
import { startKitReplay } from '../support/kit';
import { addLibraryFiles, openLibraryItem } from '../support/library';
import { getButton } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

const BAR_MS = 2000;

async function toggleOptions(page: Page, names: string[]) {
  await getButton(page, 'Options').click();
  for (const name of names) await page.getByRole('switch', { name }).click();
  await getButton(page, 'Close').click();
}

defineScreenshotTour('notation styles', async (page, captureScreen) => {
  const tab = createChartTab();
  tab.marks.at(-1).tripletFeel = 'Triplet8th';
  await addLibraryFiles(page, { 'chart.gp': buildGuitarPro(tab) });
  await openLibraryItem(page, 'sheet', tab.title);
  await getButton(page, 'Play').waitFor();
  await startKitReplay(page, { jitterMs: 70 });
  await toggleOptions(page, ['Coloured notes']);
  await captureScreen('notation-written-out');

  await getButton(page, 'Play').click();
  await page.getByLabel(/^Count-in/).waitFor();
  await page.getByLabel('Timing meter').waitFor();
  await page.waitForTimeout(BAR_MS);
  await getButton(page, 'Pause').click();
  await captureScreen('notation-rest-countdown');

  await toggleOptions(page, ['Coloured notes', 'Chart view', 'Two voices']);
  await getButton(page, 'Loop').click();
  await getButton(page, 'Loop Verse').click();
  await getButton(page, 'Play').click();
  // The count-in, the first pass, and the second up to the end of its bar-repeat mark.
  await page.waitForTimeout(7 * BAR_MS);
  await getButton(page, 'Pause').click();
  await captureScreen('notation-chart');

  await getButton(page, 'Options').click();
  await captureScreen('notation-options');
});
