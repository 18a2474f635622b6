import { expect, type Locator, type Page } from '@playwright/test';

import { FAR_SCALE, layoutHighway } from '@/lib/highway/highway-layout';
import { LANE_IDS } from '@/lib/score/lanes';

import { createDeviceEmulator, type Device, DEVICES, SMALL_PHONES } from '../support/devices';
import { plugKit } from '../support/kit';
import { getButton, test } from '../support/preview-test';
import { openGame, openLongPiece, openLoopedLesson } from '../support/stage';

const MIN_MUSIC_SHARE = 0.85;
const MIN_TITLE_WIDTH = 160;
const MIN_SNARE_PAD_SIZE = 160;
const OVERLAP_TOLERANCE = 0.5;

type Box = { x: number; y: number; width: number; height: number };

async function checkEachDevice(page: Page, checkLayout: (device: Device) => Promise<void>) {
  const emulateDevice = await createDeviceEmulator(page);
  for (const device of [...SMALL_PHONES, ...DEVICES]) {
    await emulateDevice(device);
    await expect(() => checkLayout(device), device.name).toPass({ intervals: [100], timeout: 20_000 });
  }
}

/** A page of notation, or the strip that a lesson shows on a phone in landscape and a rudiment always. */
function getStaff(page: Page) {
  return page.getByLabel(/^(Sheet music|Notation)$/).and(page.getByRole('img'));
}

/** Returns the name and box of each visible control or figure that neither contains `music` nor is part of it. */
function listOtherElements(music: Locator) {
  return music.evaluate((musicElement) =>
    [...document.querySelectorAll('[role][aria-label]:not([aria-label="Open developer panel"])')]
      .filter((element) => !element.contains(musicElement) && !musicElement.contains(element))
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({ name: element.getAttribute('aria-label'), box: element.getBoundingClientRect().toJSON() })),
  );
}

function isOverlapping(first: Box, second: Box) {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return width > OVERLAP_TOLERANCE && height > OVERLAP_TOLERANCE;
}

async function expectUncoveredStaff(page: Page) {
  const staffBox = await getStaff(page).boundingBox();
  const elements = await listOtherElements(getStaff(page));
  expect(elements.filter(({ box }) => isOverlapping(box, staffBox))).toEqual([]);
}

/** The meters lie in the corners of the highway's view, so each is compared with the lanes at its lower edge. */
async function expectUncoveredHighway(page: Page, arePadsCollapsed: boolean) {
  const highway = page.getByLabel('Note highway');
  const view = await highway.boundingBox();
  const layout = layoutHighway({ ...view, lanes: LANE_IDS, hasKickBar: false, isLeftHanded: false, arePadsCollapsed });
  const overlaps = (await listOtherElements(highway)).filter(({ box }) => {
    const scale = FAR_SCALE + ((1 - FAR_SCALE) * (box.y + box.height - view.y)) / layout.strikeY;
    const width = LANE_IDS.length * layout.laneWidth * scale;
    return isOverlapping(box, { ...view, x: view.x + layout.centerX - width / 2, width });
  });
  expect(overlaps).toEqual([]);
}

/** The upper bound rejects a box that still has the size of the previous device. */
async function expectFilledSafeArea(music: Locator, { viewport, insets }: Device) {
  const { x, y, width, height } = await music.boundingBox();
  const safeWidth = viewport.width - insets.left - insets.right;
  const safeHeight = viewport.height - insets.top - insets.bottom;
  expect((width * height) / (safeWidth * safeHeight)).toBeGreaterThanOrEqual(MIN_MUSIC_SHARE);
  expect(x + width).toBeLessThanOrEqual(viewport.width - insets.right);
  expect(y + height).toBeLessThanOrEqual(viewport.height - insets.bottom);
}

const NOTATION_PLAYERS = [
  { name: 'a score', openPlayer: openLongPiece, getMusic: getStaff },
  { name: 'a lesson', openPlayer: openLoopedLesson, getMusic: getStaff },
  {
    name: 'a rudiment',
    openPlayer: (page: Page) => page.goto('/play/rudiment/1'),
    // The staff, the sticks that show its sticking, and the strength of each stroke.
    getMusic: (page: Page) => page.getByLabel('Rudiment', { exact: true }),
  },
];

for (const { name, openPlayer, getMusic } of NOTATION_PLAYERS) {
  test(`with a kit, ${name} is never covered and fills 85 % of the safe area during playback`, async ({ page }) => {
    await openPlayer(page);
    await plugKit(page);
    await page.getByLabel(/^Start: play/).waitFor();
    await checkEachDevice(page, () => expectUncoveredStaff(page));
    await getButton(page, 'Play').click();
    await checkEachDevice(page, async (device) => {
      await expectFilledSafeArea(getMusic(page), device);
      await expectUncoveredStaff(page);
    });
  });
}

test('with a kit, the highway is never covered and fills 85 % of the safe area', async ({ page }) => {
  await openGame(page, { noteCount: 2000, hasKit: true });
  await checkEachDevice(page, async (device) => {
    await expectFilledSafeArea(page.getByLabel('Note highway'), device);
    await expectUncoveredHighway(page, true);
  });
});

test('with touch pads, neither the count-in nor the skip of an outro covers the highway', async ({ page }) => {
  await openGame(page, { noteCount: 2, hasKit: false });
  await page.getByLabel(/^Count-in/).waitFor();
  await expectUncoveredHighway(page, false);
  await getButton(page, 'Skip to results').waitFor();
  await checkEachDevice(page, () => expectUncoveredHighway(page, false));
});

test('with touch pads, the controls leave the staff and the title of a score whole', async ({ page }) => {
  await openLongPiece(page);
  await checkEachDevice(page, async () => {
    await expectUncoveredStaff(page);
    const { width } = await page.getByRole('heading', { name: /^Midnight/ }).boundingBox();
    expect(width).toBeGreaterThanOrEqual(MIN_TITLE_WIDTH);
  });
});

test('the snare pad of a rudiment is large on every device', async ({ page }) => {
  await page.goto('/play/rudiment/1');
  await page.getByRole('radio', { name: 'Snare Pad' }).click();
  await checkEachDevice(page, async () => {
    const { width, height } = await page.getByLabel('Snare pad', { exact: true }).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_SNARE_PAD_SIZE);
  });
});

test('a touch on the music reveals the controls during playback', async ({ page }) => {
  await openLongPiece(page);
  await getButton(page, 'Play').click();
  await getButton(page, 'Show controls').waitFor();
  await getStaff(page).click();
  await expect(getButton(page, 'Options')).toBeVisible();
});
