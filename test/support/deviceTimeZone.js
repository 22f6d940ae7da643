import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of process.env, and only a write to the real one changes the zone of Date.
const { env } = runInThisContext('process');
const machineTimeZone = env.TZ;

afterEach(() => {
  if (machineTimeZone === undefined) {
    delete env.TZ;
  } else {
    env.TZ = machineTimeZone;
  }
});

/** Puts the phone in an IANA time zone until the end of the test. */
export function setDeviceTimeZone(timeZone) {
  env.TZ = timeZone;
}
