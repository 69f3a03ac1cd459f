/** Zones with clock changes at midnight, by half an hour, and far to either side of UTC. */
export const ZONES = [
  'UTC',
  'America/Chicago',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Australia/Sydney',
  'Pacific/Kiritimati',
];

/** Moves the process to a zone until the test ends, and proves that it moved. */
export function enterZone(zone) {
  globalThis.setTimeZone(zone);
  const moment = new Date('2027-01-15T00:00:00Z');
  const hour = moment.toLocaleString('en-GB', { timeZone: zone, hour: 'numeric' });
  expect(moment.getHours()).toBe(Number(hour));
}

/** As under Hermes, the new zone shows only after more offsets were asked for than its cache holds. */
export function flyTo(zone) {
  const { getTimezoneOffset } = Date.prototype;
  const asked = new Set();
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    if (asked.add(this.getUTCFullYear()).size > 32) {
      spy.mockRestore();
      enterZone(zone);
    }
    return getTimezoneOffset.call(this);
  });
}
