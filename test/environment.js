const NativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

// A test sees only a copy of process.env, so the zone has to be set from out here.
function setTimeZone(zone) {
  process.env.TZ = zone;
}

module.exports = class ZonedEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') setTimeZone(this.machineZone);
  }
};
