export const COVER_SIZE = 512;

function repeatShape(count: number, createShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createShape(index)).join('');
}

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

const SUNSET_ROAD = `
  ${defineGradient('sky', '#1B1050', '#C23B8F')}${defineGradient('sun', '#FFE066', '#FF4F9A')}
  <rect width="512" height="330" fill="url(#sky)"/>
  <circle cx="256" cy="230" r="132" fill="url(#sun)"/>
  ${repeatShape(5, (index) => `<rect x="110" y="${226 + index * 21}" width="292" height="${3 + index * 2}" fill="#A93486"/>`)}
  <path d="M0 330 70 262l50 40 44-24 60 52h70l70-58 46 30 50-48 52 76Z" fill="#2A1263"/>
  <rect y="330" width="512" height="182" fill="#120A33"/>
  <g stroke="#7A4BFF" stroke-width="2">
    ${repeatShape(13, (index) => `<path d="M${76 + index * 30} 330 ${-584 + index * 140} 512"/>`)}
    ${repeatShape(6, (index) => `<path d="M0 ${330 + index * index * 6.5}h512"/>`)}
  </g>`;

const COIN_COLORS = ['#FFD66B', '#F58A2E', '#B8321F', '#0F6B62'];

const COINS = `
  <rect width="512" height="512" fill="#3A1410"/>
  ${repeatShape(9, (coin) =>
    repeatShape(4, (ring) => {
      const center = `cx="${96 + (coin % 3) * 160}" cy="${96 + Math.floor(coin / 3) * 160 + ring * 9}"`;
      return `<circle ${center} r="${74 - ring * 17}" fill="${COIN_COLORS[(coin + ring) % COIN_COLORS.length]}"/>`;
    }),
  )}`;

const LIGHTNING = `
  ${defineGradient('heat', '#E5322D', '#3B0610')}${defineGradient('steel', '#FFFFFF', '#9FB0C3')}
  <rect width="512" height="512" fill="url(#heat)"/>
  ${repeatShape(12, (index) => `<path d="M256 256 216-140h80Z" transform="rotate(${index * 30} 256 256)" fill="#000" opacity="0.2"/>`)}
  <circle cx="256" cy="256" r="158" fill="#12090C" stroke="url(#steel)" stroke-width="10"/>
  <path d="M312 48 148 286h88l-38 180 168-250h-92Z" fill="url(#steel)" stroke="#12090C" stroke-width="10" stroke-linejoin="round"/>`;

/** SVG content by composition slug. A composition with a cover is also built as a game song. */
export const COVERS: Partial<Record<string, string>> = {
  'night-drive': SUNSET_ROAD,
  'pocket-change': COINS,
  'iron-sprint': LIGHTNING,
};
