import { expect, type Page } from '@playwright/test';

import { getButton, runInDeveloperPanel } from './preview-test';
import { KEY_VOICES } from '../../dev/kit/keyboard-kit';
import type { ReplayOptions } from '../../dev/kit/replay-notes';

/** Sets a switch of the developer panel without opening the panel, so it also works while a sheet covers it. */
export async function setKitSwitch(page: Page, name: string, isChecked: boolean) {
  const control = page.getByRole('switch', { name, exact: true, includeHidden: true });
  if ((await control.isChecked()) !== isChecked) await control.dispatchEvent('click');
  await expect(control).toBeChecked({ checked: isChecked });
}

/** Plugs in the USB kit "TD-17". A page load unplugs it. */
export function plugKit(page: Page) {
  return setKitSwitch(page, 'USB kit', true);
}

export function unplugKit(page: Page) {
  return setKitSwitch(page, 'USB kit', false);
}

/** Plugs in the kit and makes it play along with every run until the next page load. No sheet may be open. */
export function startKitReplay(page: Page, { offsetMs = 0, offsetLane, jitterMs = 0 }: ReplayOptions = {}) {
  return runInDeveloperPanel(page, async () => {
    await page.getByRole('textbox', { name: 'Replay offset (ms)' }).fill(String(offsetMs));
    await page.getByRole('textbox', { name: 'Replay jitter (ms)' }).fill(String(jitterMs));
    for (const chip of await page.getByRole('switch', { name: /^Offset only/, checked: true }).all())
      await chip.click();
    if (offsetLane) await setKitSwitch(page, `Offset only ${offsetLane}`, true);
    await setKitSwitch(page, 'Replay notes', true);
  });
}

export function stopKitReplay(page: Page) {
  return setKitSwitch(page, 'Replay notes', false);
}

/** Strikes each of `voices` on the plugged kit, through its keyboard keys. */
export async function hitKit(page: Page, ...voices: string[]) {
  for (const voice of voices) {
    await page.keyboard.press(
      Object.keys(KEY_VOICES).find((code) => KEY_VOICES[code] === voice),
      { delay: 20 },
    );
  }
}

/** Sends `hexText`, such as "99 26 64", from the plugged kit. No sheet may be open. */
export function sendKitBytes(page: Page, hexText: string) {
  return runInDeveloperPanel(page, async () => {
    await page.getByRole('textbox', { name: 'MIDI bytes' }).fill(hexText);
    await getButton(page, 'Send MIDI bytes').click();
  });
}
