// A phone's clock can be wrong by hours or days, and a sealed date is permanent.
const MINUTE_MS = 60_000;
// Larger than the delay of any reply, so that a correct clock is never adjusted.
const TOLERANCE_MS = 5 * MINUTE_MS;

let clockOffsetMs = 0;

export const getClockOffset = () => clockOffsetMs;

export const setClockOffset = (offsetMs) => {
  clockOffsetMs = offsetMs;
};

/** Returns the server's current time, as well as the phone knows it, in epoch milliseconds. */
export const getCurrentTime = () => Date.now() + clockOffsetMs;

export const getCurrentInstant = () => new Date(getCurrentTime()).toISOString();

/** Returns how far `serverTime` is ahead of the phone's clock, rounded to whole minutes. */
export const measureClockOffset = (serverTime) => {
  const offsetMs = Math.round((serverTime - Date.now()) / MINUTE_MS) * MINUTE_MS;
  return Math.abs(offsetMs) > TOLERANCE_MS ? offsetMs : 0;
};
