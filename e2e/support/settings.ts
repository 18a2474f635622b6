import type { Page } from '@playwright/test';

import { runInDeveloperPanel } from './preview-test';

/** Selects the behaviour of the fake download source by its title in the developer panel. */
export function selectDownloadFault(page: Page, title: string) {
  return runInDeveloperPanel(page, () => page.getByRole('radio', { name: title }).click());
}
