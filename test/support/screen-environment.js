const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const NodeEnvironment = require('./node-environment');

const GRADIENT_FACTORIES = ['MakeLinearGradient', 'MakeRadialGradient', 'MakeSweepGradient'];

/** A worker's test files share one instance. Each new one allocates 128 MB, which triggers a full garbage collection. */
let canvasKit;

async function createCanvasKit() {
  const instance = await initializeCanvasKit();
  // CanvasKit loads outside the test's realm and checks gradient colours with `instanceof Array`.
  for (const name of GRADIENT_FACTORIES) {
    const createGradient = instance.Shader[name];
    instance.Shader[name] = (...values) =>
      createGradient(...values.map((value) => (Array.isArray(value) ? Array.from(value) : value)));
  }
  return instance;
}

/** Adds the global `CanvasKit`, on which React Native Skia's mock draws. */
module.exports = class ScreenEnvironment extends NodeEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await createCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
