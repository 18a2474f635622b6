import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getItemId } from '@/lib/library/library-item';

import { buildGrooveChart, buildGrooveMidi } from '../../test/support/library-files';
import { plugKit } from '../support/kit';
import { addLibraryFiles } from '../support/library';
import { getButton, test } from '../support/preview-test';
import { seedProgress } from '../support/progress';

const ROUTE_TIMEOUT_MS = 30_000;
/** The buttons of the not-found, crash and load-error screens. */
const FAILURE_BUTTON_NAME = /^(Go to Home|Try again)$/;
/** A canvas is measured, mounted and drawn in successive frames. */
const DRAW_FRAME_COUNT = 6;
const LIBRARY_FILES = { 'Groove.mid': buildGrooveMidi('Groove'), 'Song/notes.chart': buildGrooveChart() };
const IDS_BY_ROUTE = {
  '/play/game/[id]': getItemId('Song'),
  '/play/lesson/[id]': 'hihat-1',
  // An unknown take: review.spec.ts records one and opens it.
  '/play/review/[id]': '1',
  '/play/rudiment/[id]': '1',
  '/play/sheet/[id]': getItemId('Groove.mid'),
  '/play/sync/[id]': getItemId('Groove.mid'),
  '/song/[id]': getItemId('Song'),
};

/** Returns the route of every screen file. Layouts and `+` files have none; groups and `index` add no segment. */
function listRoutes() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /^[^_+].*\.tsx$/.test(path.basename(file)))
    .map((file) => file.replace(/\.tsx$/, '').split(path.sep))
    .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`);
}

function getRoutePath(route: string) {
  if (!route.includes('[')) return route;
  if (!(route in IDS_BY_ROUTE)) throw new Error(`IDS_BY_ROUTE has no entry for route "${route}"`);
  return route.replace('[id]', IDS_BY_ROUTE[route]);
}

// Software rendering time grows with the area of the window.
test.use({ viewport: { width: 390, height: 844 } });

test('every route opens without a console error or an external request', async ({ page }) => {
  const routes = listRoutes();
  expect(routes).toEqual(expect.arrayContaining(Object.keys(IDS_BY_ROUTE)));
  test.setTimeout(routes.length * ROUTE_TIMEOUT_MS);
  await seedProgress(page);
  await addLibraryFiles(page, LIBRARY_FILES);

  for (const route of routes) {
    await test.step(route, async () => {
      await page.goto(getRoutePath(route));
      if (route.startsWith('/kit')) await plugKit(page);
      await expect(page.getByRole('heading').or(getButton(page, 'Pause')).first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: /^(Loading|Opening)/ })).toHaveCount(0);
      await page.evaluate(async (frameCount) => {
        for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
      }, DRAW_FRAME_COUNT);
      await expect(getButton(page, FAILURE_BUTTON_NAME)).toHaveCount(0);
    });
  }
});
