const { TestEnvironment } = require("jest-environment-node");

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Exposes `setTimeZone` as a global. A test cannot set `TZ` itself, because
 * Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setTimeZone("UTC");
  }
};
