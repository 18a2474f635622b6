import { readdirSync, readFileSync } from 'node:fs';

import { getItemId } from '@/lib/library/library-item';

export const SONG_PATH = 'Night Drive.sng';
export const SONG_BYTES = new Uint8Array(readFileSync('assets/starters/night-drive-song.sng'));

/** The `id` of a route that does not take a library item. */
const ROUTE_IDS = { '/play/lesson/[id]': 'hihat-1', '/play/rudiment/[id]': '1', '/play/review/[id]': '1' };

/** One URL for each screen in src/app. The library must hold the song at `SONG_PATH`. */
export const ROUTE_URLS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !/_layout|\+not-found/.test(path))
  .map((path) => `/${path.replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`)
  .map((route) => route.replace('[id]', ROUTE_IDS[route] ?? getItemId(SONG_PATH)));
