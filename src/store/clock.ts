import { toDateKey } from '../core/dates';

export const MINUTE_MS = 60_000;

/** More than the 32 offsets that Hermes caches. */
const YEARS_TO_EMPTY_CACHE = 40;

/** The present, in the zone that the phone is in now. Hermes sees a new zone only on a cache miss. */
export function localNow(): Date {
  for (let year = 0; year < YEARS_TO_EMPTY_CACHE; year++)
    new Date(Date.UTC(1980 + year, 0)).getTimezoneOffset();
  return new Date();
}

export function readClock() {
  const now = localNow();
  return { today: toDateKey(now), minute: Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS };
}
