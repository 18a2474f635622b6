const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv.js').default;

const GRADIENT_FACTORIES = ['MakeLinearGradient', 'MakeRadialGradient', 'MakeSweepGradient'];

module.exports = class ScreenEnvironment extends SkiaEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit loads outside the test's realm and checks gradient colours with `instanceof Array`.
    const { Shader } = this.global.CanvasKit;
    for (const name of GRADIENT_FACTORIES) {
      const createGradient = Shader[name];
      Shader[name] = (...values) =>
        createGradient(...values.map((value) => (Array.isArray(value) ? Array.from(value) : value)));
    }
  }
};
