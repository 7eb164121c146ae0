const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy, so setting TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = 'Europe/Helsinki') => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
