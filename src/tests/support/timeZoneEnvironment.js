const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`. Tests get a copy of process.env, which does not reach the clock. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }

  async teardown() {
    if (this.original === undefined) delete process.env.TZ;
    else process.env.TZ = this.original;
    await super.teardown();
  }
};
