const { expo } = require('../app.json');

// Plugins and icons belong to the native projects, which only the root project builds.
module.exports = {
  ...expo,
  icon: undefined,
  plugins: [],
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
  experiments: { ...expo.experiments, typedRoutes: false },
};
