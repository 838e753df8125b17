export const MIN_TRADING_DAYS = 30;
export const MAX_YEARS = 100;

/** Calendar days by which history may start or end inside the range. */
export const EDGE_DAYS = 7;
export const MONTHLY_EDGE_DAYS = 31;

/** Beyond this a float no longer holds every minor unit. */
export const MAX_VALUE = 1e13;
