/** Pages and modal sheets that seldom render again after they mount. React Compiler only adds bytecode to them. */
const UNCOMPILED_PATH_PATTERNS = [
  /\/src\/features\/(home|kit|lessons\/basics|plan|progress|settings|song\/setup)\//,
  /\/src\/features\/.+-sheet\.tsx$/,
];

function isCompiledSource(fileName) {
  const posixPath = fileName.replaceAll('\\', '/');
  return !UNCOMPILED_PATH_PATTERNS.some((pattern) => pattern.test(posixPath));
}

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { sources: isCompiledSource } }]] };
