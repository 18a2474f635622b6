module.exports = {
  extends: '../babel.config.js',
  overrides: [
    {
      // Like the production entry, the preview starts without evaluating Skia.
      test: (filePath = '') => filePath.endsWith('transient-canvas.tsx'),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: true }]],
    },
  ],
};
