const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const JAVASCRIPT_EXTENSION = /\.c?js$/;

/** Source text that one of Babel's plugins acts on. */
const BABEL_PLUGIN_INPUTS = [
  /@flow/,
  /codegenNative/,
  /worklet|useAnimated|useDerivedValue|runOnUI|scheduleOnUI/,
  /process\.env\.EXPO_/,
  /jest\./,
];

/** A change to one of these files can change the output for any script. npm lists the installed versions in the first. */
const TOOLCHAIN_PATHS = [
  '../../node_modules/.package-lock.json',
  '../../babel.config.js',
  '../device/support/require-context-plugin.js',
  './script-transformer.js',
];

function computeHash(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

function requiresBabel(source, path) {
  return !JAVASCRIPT_EXTENSION.test(path) || BABEL_PLUGIN_INPUTS.some((pattern) => pattern.test(source));
}

function convertToCommonJs(source, path) {
  const options = { format: 'cjs', loader: 'jsx', jsx: 'automatic', sourcefile: path, sourcemap: true };
  const { code, map } = esbuild.transformSync(source, options);
  return { code, map };
}

function readOrCreateCacheFile(cachePath, createValue) {
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
  const value = createValue();
  // The rename keeps another worker from reading a partly written file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(dirname(cachePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, cachePath);
  return value;
}

/**
 * Compiles with babel-jest and `babelOptions`, or with esbuild where a package's script needs no Babel plugin.
 * Jest caches per project, so a second cache lets the screen and device projects compile each script once.
 */
exports.createTransformer = (babelOptions) => {
  const sourceTransformer = babelJest.createTransformer(babelOptions);
  // As in Metro, `isNodeModule` keeps React Compiler from running on packages.
  const packageTransformer = babelJest.createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, isNodeModule: true },
  });
  const { platform, ...caller } = babelOptions.caller;
  const configurationHash = computeHash([
    JSON.stringify({ ...babelOptions, caller }),
    ...TOOLCHAIN_PATHS.map((path) => readFileSync(require.resolve(path), 'utf8')),
  ]);

  function getCacheKey(source, path, { instrument }) {
    // Outside a production build, the output for iOS and Android differs only in the inlined `process.env.EXPO_OS`.
    const inlinedPlatform = source.includes('EXPO_OS') ? platform : '';
    return computeHash([configurationHash, inlinedPlatform, instrument, path, source]);
  }

  function compileScript(source, path, options) {
    if (!path.includes('node_modules')) return sourceTransformer.process(source, path, options);
    if (requiresBabel(source, path)) return packageTransformer.process(source, path, options);
    return convertToCommonJs(source, path);
  }

  function processScript(source, path, options) {
    const cachePath = join(options.config.cacheDirectory, 'compiled-scripts', getCacheKey(source, path, options));
    return readOrCreateCacheFile(cachePath, () => compileScript(source, path, options));
  }

  return { canInstrument: true, getCacheKey, process: processScript };
};
