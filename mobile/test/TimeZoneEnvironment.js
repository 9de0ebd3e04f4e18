const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * Provides the global `setTimeZone(name)`, which lasts until the end of the test. Assigning
 * `process.env.TZ` inside a test has no effect, because Jest gives tests a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
