import { test as baseTest, expect, type Page } from '@playwright/test';

/** Chromium's software GPU reports its own pixel read-backs. */
const GPU_DRIVER_NOTICE = /GL Driver Message|software WebGL/;

/** Playwright's `test`, which also fails on a console error or warning and on a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type()) && !GPU_DRIVER_NOTICE.test(message.text());
      if (isProblem) problems.push(`Console: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Request: ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Stores `state` as the record of a persistent store before the app starts, unless one exists. */
export async function seedStore(page: Page, name: string, state: object, version = 1) {
  await page.addInitScript(
    ([key, record]) => {
      if (window === window.top && localStorage.getItem(key) === null) localStorage.setItem(key, record);
    },
    [`store/${name}`, JSON.stringify({ version, state })],
  );
}

/** Opens the developer panel, runs `action` and closes the panel. */
export async function runInDeveloperPanel(page: Page, action: () => Promise<unknown>) {
  await getButton(page, 'Open developer panel').click();
  await action();
  await getButton(page, 'Close developer panel').click();
}
