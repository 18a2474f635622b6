/** Copies Skia's WebAssembly build to the directory that the browser preview serves. */
import { cpSync } from 'node:fs';

cpSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'dev/public/canvaskit.wasm');
