const { constants, createContext } = require('node:vm');

const { ModernFakeTimers } = require('@jest/fake-timers');
const { TestEnvironment } = require('jest-environment-node');
const { ModuleMocker } = require('jest-mock');
const { installCommonGlobals } = require('jest-util');

/** Defines Node's global `name` on `testGlobal`. It is read at first use, as some of Node's getters load code or warn. */
function forwardNodeGlobal(testGlobal, name) {
  const { enumerable } = Object.getOwnPropertyDescriptor(globalThis, name);

  function setValue(value) {
    Object.defineProperty(testGlobal, name, { configurable: true, enumerable, writable: true, value });
    return value;
  }

  Object.defineProperty(testGlobal, name, {
    configurable: true,
    enumerable,
    get: () => setValue(globalThis[name]),
    set: setValue,
  });
}

/**
 * Jest's Node environment with an ordinary global object. In a contextified one, every read of a global such as
 * `Math` or `undefined` calls a C++ interceptor, which V8 cannot optimise.
 *
 * `Error.stackTraceLimit` keeps Node's default instead of Jest's 100: in development, React captures a stack for each
 * element, and the worklets plugin for each closure.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  realTimers = [];

  constructor(config, context) {
    super(config, context);
    const testGlobal = createContext(constants.DONT_CONTEXTIFY);
    for (const name of Object.getOwnPropertyNames(globalThis)) {
      if (name in this.global && !(name in testGlobal)) forwardNodeGlobal(testGlobal, name);
    }
    // Node's APIs return its own buffer types, which must pass `instanceof` in a test.
    Object.assign(testGlobal, { global: testGlobal, ArrayBuffer, Uint8Array });
    testGlobal.setTimeout = this.trackTimers(setTimeout);
    testGlobal.setInterval = this.trackTimers(setInterval);
    installCommonGlobals(testGlobal, config.projectConfig.globals);

    this.context = testGlobal;
    this.global = testGlobal;
    this.moduleMocker = new ModuleMocker(testGlobal);
    this.fakeTimersModern = new ModernFakeTimers({ config: config.projectConfig, global: testGlobal });
  }

  trackTimers(startTimer) {
    return (...values) => {
      const timer = startTimer(...values);
      this.realTimers.push(timer);
      return timer;
    };
  }

  /**
   * Clears the test file's timers, as the end of the app's process would. A pending one, such as a toast's timeout or
   * the write queue's retry, would retain every module of the file and keep the worker from exiting.
   */
  async teardown() {
    for (const timer of this.realTimers) clearTimeout(timer);
    await super.teardown();
  }
};
