import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/find-chromium';

/** Renders SVG `content` to a square image of `size` pixels. A PNG keeps its transparency. */
export async function renderSvg(content: string, size: number, type: 'png' | 'jpeg'): Promise<Uint8Array> {
  const browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-background-networking'] });
  try {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg width="${size}" height="${size}" style="position: fixed; inset: 0">${content}</svg>`);
    return await page.screenshot({ type, omitBackground: true });
  } finally {
    await browser.close();
  }
}
