const { TestEnvironment } = require('jest-environment-node');

/**
 * Exposes `setTimeZone` to tests. The sandbox's `process.env` is a copy, so only an assignment made here
 * reaches Node's time zone cache.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
