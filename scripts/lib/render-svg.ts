import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/find-chromium';

/** Renders SVG `content` to an image that is `width` pixels wide and square by default. A PNG keeps its transparency. */
export async function renderSvg(
  content: string,
  width: number,
  type: 'png' | 'jpeg',
  height = width,
): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-background-networking'] });
  try {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(
      `<svg width="${width}" height="${height}" style="position: fixed; inset: 0">${content}</svg>`,
    );
    return await page.screenshot({ type, omitBackground: true });
  } finally {
    await browser.close();
  }
}
