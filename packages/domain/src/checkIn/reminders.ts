/** A guest receives at most one arrival reminder within this interval. */
export const REMINDER_INTERVAL_MINUTES = 15;
