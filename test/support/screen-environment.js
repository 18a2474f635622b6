const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const NodeEnvironment = require('./node-environment');

const GRADIENT_FACTORIES = ['MakeLinearGradient', 'MakeRadialGradient', 'MakeSweepGradient'];

/** Adds the global `CanvasKit`, on which React Native Skia's mock draws. */
module.exports = class ScreenEnvironment extends NodeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    // CanvasKit loads outside the test's realm and checks gradient colours with `instanceof Array`.
    const { Shader } = this.global.CanvasKit;
    for (const name of GRADIENT_FACTORIES) {
      const createGradient = Shader[name];
      Shader[name] = (...values) =>
        createGradient(...values.map((value) => (Array.isArray(value) ? Array.from(value) : value)));
    }
  }
};
