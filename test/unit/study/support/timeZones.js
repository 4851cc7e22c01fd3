/** UTC offsets in hours, in January and in July. */
const UTC_OFFSETS_BY_ZONE = {
  'America/New_York': [-5, -4],
  'America/Chicago': [-6, -5],
  'America/Denver': [-7, -6],
  'America/Phoenix': [-7, -7],
  'America/Los_Angeles': [-8, -7],
  'America/Anchorage': [-9, -8],
  'Pacific/Honolulu': [-10, -10],
  UTC: [0, 0],
};

const OFFSET_SAMPLE_INSTANTS = ['2027-01-15T12:00Z', '2027-07-15T12:00Z'];

function getTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function getUtcOffsetHours(timestamp) {
  const instant = new Date(timestamp);
  return instant.getHours() - instant.getUTCHours();
}

/** Changes the zone of the process, and asserts that `Date` follows it. Requires timeZoneEnvironment.js. */
export function switchTimeZone(timeZone) {
  globalThis.setTimeZone(timeZone);
  expect(getTimeZone()).toBe(timeZone);
  expect(OFFSET_SAMPLE_INSTANTS.map(getUtcOffsetHours)).toEqual(UTC_OFFSETS_BY_ZONE[timeZone]);
}

/** Runs the tests of `defineTests` in `timeZone`, then restores the zone, which the worker's next file inherits. */
export function describeInZone(timeZone, defineTests) {
  describe(`in ${timeZone}`, () => {
    const originalZone = getTimeZone();
    beforeAll(() => switchTimeZone(timeZone));
    afterAll(() => globalThis.setTimeZone(originalZone));
    defineTests();
  });
}

export function describeInEachZone(defineTests) {
  for (const timeZone of Object.keys(UTC_OFFSETS_BY_ZONE)) describeInZone(timeZone, defineTests);
}
