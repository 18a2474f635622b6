import { expect } from '@playwright/test';

import { hitKit, plugKit, startKitReplay } from '../support/kit';
import { getButton, test } from '../support/preview-test';

test('a learnt pad keeps its lane after a restart', async ({ page }) => {
  await page.goto('/');
  await plugKit(page);
  await getButton(page, 'Kit connected: TD-17').click();
  await getButton(page, 'Pad mapping').click();
  await getButton(page, 'Learn Snare').click();
  await expect(page.getByText('Hit the snare')).toBeVisible();
  await hitKit(page, 'tom1');
  await expect(getButton(page, 'Remove note 48 from Snare')).toBeVisible();

  await page.goto('/kit');
  await plugKit(page);
  await expect(getButton(page, 'Disconnect TD-17')).toBeVisible();
  await hitKit(page, 'tom1');
  await expect(page.getByLabel('Note 48, lane Snare, velocity 100: Hit')).toBeVisible();
});

test('calibrating a kit that plays 40 ms late stores about 40 ms', async ({ page }) => {
  await page.goto('/kit');
  await startKitReplay(page, { offsetMs: 40, jitterMs: 10 });
  await getButton(page, 'Latency calibration').click();
  await getButton(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Calibrated' })).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Close player').click();

  const [, latencyText] = /\+(\d+) ms/.exec(await getButton(page, 'Latency calibration').innerText());
  expect(Math.abs(Number(latencyText) - 40)).toBeLessThanOrEqual(10);
});
