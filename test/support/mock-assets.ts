import { readdirSync } from 'node:fs';
import path from 'node:path';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

/** The extensions that metro.config.js adds to `assetExts`. */
const ASSET_EXTENSION = /\.(flac|ogg|opus|mid|sng|txt)$/;

// An imported asset is its absolute path, so that a test can read the real file.
// With a transformer instead of a mock, Jest would decode these megabytes as text for every test file.
for (const relativePath of readdirSync(ASSETS_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  if (!ASSET_EXTENSION.test(relativePath)) continue;
  jest.doMock(`@assets/${relativePath}`, () => path.join(ASSETS_DIRECTORY, relativePath));
}
