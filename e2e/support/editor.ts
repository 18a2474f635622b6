import type { Locator, Page } from '@playwright/test';

export function getCell(page: Page, row: string, beat: number, step = 1) {
  return page.getByRole('checkbox', { name: `${row}, beat ${beat}, step ${step}` });
}

/** Drags from the centre of one cell to the centre of another. */
export async function dragOverCells(page: Page, firstCell: Locator, lastCell: Locator) {
  const { x, y, width, height } = await lastCell.boundingBox();
  await firstCell.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

export async function holdCell(page: Page, cell: Locator) {
  await cell.hover();
  await page.mouse.down();
  await page.getByRole('heading', { name: 'Loudness' }).waitFor();
  await page.mouse.up();
}
