const NodeEnvironment = require('./node-environment');

/** Adds a global `setTimeZone`. A test's own `process.env` is a copy, so assigning `TZ` there has no effect. */
module.exports = class TimeZoneEnvironment extends NodeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
