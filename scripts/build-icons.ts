/** Renders the app icon, the Android adaptive icon and the splash image from one vector mark, then the images of Home. */
import { writeFileSync } from 'node:fs';

import { engraveFirstBar } from './lib/engrave-first-bar';
import { renderSvg } from './lib/render-svg';

const SIZE = 1024;

const STICK = `
  <path d="M -27 330 Q -27 356 0 356 Q 27 356 27 330 L 25 -90 L 11 -290 L -11 -290 L -25 -90 Z" />
  <ellipse cy="-316" rx="25" ry="38" />`;

const MARK = `
  <circle r="292" fill="#38A5FF" fill-opacity="0.16" stroke="#38A5FF" stroke-width="34" />
  <g transform="rotate(38) scale(1.16)" fill="#F3DDB4">${STICK}</g>
  <g transform="rotate(-38) scale(1.16)" fill="#FFFFFF" filter="drop-shadow(0 0 16px #040D14)">${STICK}</g>`;

const BACKGROUND = `
  <radialGradient id="glow" cx="0.8" cy="0.1" r="1.1">
    <stop stop-color="#1A5CA8" /><stop offset="1" stop-color="#040D14" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)" />`;

const GLOW_SIZE = 256;
const GLOW = `
  <radialGradient id="glow">
    <stop stop-color="#FFFFFF" />
    <stop offset="0.5" stop-color="#FFFFFF" stop-opacity="0.35" />
    <stop offset="1" stop-color="#FFFFFF" stop-opacity="0" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)" />`;

/** In points, as on a tablet. */
const FIRST_BAR_SIZE = { width: 368, height: 150 };
const PIXEL_RATIO = 3;

const IMAGES = [
  { fileName: 'icon.png', background: BACKGROUND, scale: 1 },
  // Android masks everything outside the central 61 % of an adaptive icon.
  { fileName: 'adaptive-icon.png', background: '', scale: 0.7 },
  { fileName: 'splash-icon.png', background: '', scale: 1.15 },
];

function renderFirstBar(): Promise<Uint8Array> {
  const content = `<g transform="scale(${PIXEL_RATIO})">${engraveFirstBar(FIRST_BAR_SIZE)}</g>`;
  return renderSvg(content, FIRST_BAR_SIZE.width * PIXEL_RATIO, 'png', FIRST_BAR_SIZE.height * PIXEL_RATIO);
}

async function buildIcons(): Promise<void> {
  for (const { fileName, background, scale } of IMAGES) {
    const mark = `<g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})">${MARK}</g>`;
    writeFileSync(`assets/images/${fileName}`, await renderSvg(background + mark, SIZE, 'png'));
  }
  writeFileSync('assets/images/glow.png', await renderSvg(GLOW, GLOW_SIZE, 'png'));
  writeFileSync('assets/images/first-lesson.png', await renderFirstBar());
}

void buildIcons();
