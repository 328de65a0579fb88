const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of process.env, so the real time zone is set from out here. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = 'Europe/London') => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};
