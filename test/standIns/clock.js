/** Local time: a date-time string without an offset is parsed in the current time zone. */
const DEFAULT_START = '2027-01-07T12:00:00';

/** A Clock that moves only when told to. `start` and `setNow` take whatever the Date constructor takes. */
export function createClockStandIn(start = DEFAULT_START) {
  let nowMs = new Date(start).getTime();
  let monotonicMs = 0;
  return {
    getNow: () => new Date(nowMs),
    getMonotonicMs: () => monotonicMs,

    /** Changes the device's date and time. Monotonic time is unaffected. */
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },

    /** Lets `durationMs` pass on both clocks. */
    advanceTime(durationMs) {
      nowMs += durationMs;
      monotonicMs += durationMs;
    },
  };
}
