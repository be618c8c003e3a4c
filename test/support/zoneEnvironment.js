const { TestEnvironment } = require('jest-environment-node');

/** Tests see only a copy of `process.env`, so the process's time zone is set from out here. */
module.exports = class extends TestEnvironment {
  homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
