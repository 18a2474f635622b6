/** Turns an imported asset into its absolute path, so that a test can read the real file. */
module.exports = { process: (_, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }) };
