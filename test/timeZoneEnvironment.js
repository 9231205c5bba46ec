const { TestEnvironment } = require('jest-environment-node');

const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Adds the global `setTimeZone(ianaName)`. A test sees only a copy of `process.env`, so assigning
 * `TZ` there has no effect on `Date`; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(ORIGINAL_TIME_ZONE);
    await super.teardown();
  }
};
