import type { Page } from '@playwright/test';

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

/** The phone has a notch. The last entry has the default viewport, in which a test navigates. */
export const DEVICES = [
  { name: 'tablet-portrait', viewport: { width: 820, height: 1180 }, insets: TABLET_INSETS },
  { name: 'phone-portrait', viewport: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  {
    name: 'phone-landscape',
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  { name: 'tablet-landscape', viewport: { width: 1180, height: 820 }, insets: TABLET_INSETS },
];

export const SMALL_PHONES = [
  {
    name: 'narrow-portrait',
    viewport: { width: 360, height: 740 },
    insets: { top: 24, right: 0, bottom: 24, left: 0 },
  },
  { name: 'small-portrait', viewport: { width: 375, height: 667 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  { name: 'small-landscape', viewport: { width: 667, height: 375 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
];

export type Device = (typeof DEVICES)[number];

/** Returns a function that gives `page` the viewport and the safe-area insets of a device. */
export async function createDeviceEmulator(page: Page) {
  const cdpSession = await page.context().newCDPSession(page);
  return async ({ viewport, insets }: Device) => {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}
