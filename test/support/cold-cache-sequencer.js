const { default: TestSequencer } = require('@jest/test-sequencer');

/** This file opens every route, so it compiles most of the scripts that the screen and device tests load. */
const ALL_ROUTES_FILE_NAME = 'production-entry.device.tsx';

/** Unit, device and screen tests, in the order in which they start. */
const GROUP_SUFFIXES = ['.test.ts', '.device.tsx', '.test.tsx'];

function getGroupIndex(test) {
  return GROUP_SUFFIXES.findIndex((suffix) => test.path.endsWith(suffix));
}

/**
 * Workers that start screen tests together on an empty cache each compile the same scripts. In this order, one worker
 * fills the cache while the others run the unit tests. Jest's own order applies within each group.
 */
module.exports = class ColdCacheSequencer extends TestSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests).sort((first, second) => getGroupIndex(first) - getGroupIndex(second));
    const allRoutesTest = sortedTests.find((test) => test.path.endsWith(ALL_ROUTES_FILE_NAME));
    if (!allRoutesTest) return sortedTests;
    return [allRoutesTest, ...sortedTests.filter((test) => test !== allRoutesTest)];
  }
};
