import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';

/** The server accepts a new entry from the clock for this long after its clockIn. */
export const MAX_UPLOAD_AGE_MS = 7 * DAY_MS;
/** A tap further ahead of the server's time than this indicates a wrong device clock. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** An entry longer than this is treated as a forgotten clock-out and needs the office's review. */
export const MAX_SHIFT_MS = 16 * HOUR_MS;
/** The longest entry that a person can type in. */
export const MAX_TYPED_ENTRY_MS = 24 * HOUR_MS;
/** A break that ends within this time is paid (29 CFR 785.18). */
export const MAX_PAID_BREAK_MS = 20 * MINUTE_MS;
export const LOCATION_TIMEOUT_MS = 10_000;
