const path = require('node:path');

/** The app's source, and the packages with many exports and no native code. */
const COMMONJS_DIRECTORIES = [
  'src',
  ...['@exodus', '@noble', '@shopify/flash-list', '@tamagui', 'date-fns', 'zod'].map((name) => `node_modules/${name}`),
].map((directory) => path.join(__dirname, directory, path.sep));

/** Specifiers of large modules that start-up imports but does not use. Each is evaluated at its first use. */
const LAZY_IMPORTS = [
  '../locales/index.js',
  './create-audio-output',
  './notation-font-loader',
  './read-item-details',
  './restore-sheet',
  './scan/read-item-details',
  '@/lib/sound-pack/unpack-sound-pack',
  '@/storage/backup/backup-files',
  'expo-document-picker',
  'expo-sharing',
  'react-native-audio-api',
  'react-native-webview',
];

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Expo also loads this configuration without a file, which Babel rejects for a string or a pattern.
      test: (filePath = '') => COMMONJS_DIRECTORIES.some((directory) => filePath.startsWith(directory)),
      // This plugin assigns each export. Expo's defines a getter for each, which takes more bytecode.
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: LAZY_IMPORTS }]],
    },
  ],
};
