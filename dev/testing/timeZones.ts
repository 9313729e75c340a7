export const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

const initialTimeZone = getDeviceTimeZone();

afterEach(() => globalThis.setProcessTimeZone(initialTimeZone));

/** Changes the zone of `Date` until the end of the current test. */
export function setDeviceTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
  expect(getDeviceTimeZone()).toBe(timeZone);
}
