import {TestEnvironment} from 'jest-environment-node';

declare global {
  function setTimeZone(timeZone: string): void;
}

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setProcessTimeZone(timeZone: string) {
  process.env.TZ = timeZone;
}

/** Provides `setTimeZone`. A test's own `process.env` is a copy that `Date` ignores. */
export default class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(INITIAL_TIME_ZONE);
    await super.teardown();
  }
}
