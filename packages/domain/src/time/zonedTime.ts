export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Calendar fields as a clock in some time zone shows them. `month` is 1 to 12. */
export type ZonedFields = {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
};

/** Zones named since 2016, each with an older zone that has the same current rules. */
const OLDER_TIME_ZONES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Argentina/Rio_Gallegos'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Rio_Gallegos'],
  ['Asia/Atyrau', 'Asia/Aqtau'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

// Constructing an Intl.DateTimeFormat is about 100 times slower than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone: OLDER_TIME_ZONES.get(timeZone) ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function getLocalTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Hermes uses the phone's time zone database, and throws for a zone that is newer than it. The phone's own zone then substitutes. */
export function getDisplayedTimeZone(timeZone: string): string {
  return isValidTimeZone(timeZone) ? timeZone : getLocalTimeZone();
}

/** A name for `timeZone` that the phone's native date picker knows. */
export function getCompatibleTimeZone(timeZone: string): string {
  return OLDER_TIME_ZONES.get(timeZone) ?? getDisplayedTimeZone(timeZone);
}

export function getZonedFields(time: number, timeZone: string): ZonedFields {
  const parts = getFormatter(getDisplayedTimeZone(timeZone)).formatToParts(
    time,
  );
  const getField = (type: keyof ZonedFields) =>
    Number(parts.find(part => part.type === type)?.value);
  return {
    year: getField('year'),
    month: getField('month'),
    day: getField('day'),
    // Some engines format midnight as 24.
    hour: getField('hour') % 24,
    minute: getField('minute'),
  };
}

function convertFieldsToUtc({
  year,
  month,
  day,
  hour,
  minute,
}: ZonedFields): number {
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** The offset of `timeZone` from UTC at `time`. */
export function getOffsetMs(time: number, timeZone: string): number {
  return (
    convertFieldsToUtc(getZonedFields(time, timeZone)) -
    Math.floor(time / MINUTE_MS) * MINUTE_MS
  );
}

/** The inverse of `getZonedFields`. */
export function getTimeFromZonedFields(
  fields: ZonedFields,
  timeZone: string,
): number {
  const timeAsUtc = convertFieldsToUtc(fields);
  // The second pass corrects an estimate that fell on the other side of a daylight saving change.
  const estimate = timeAsUtc - getOffsetMs(timeAsUtc, timeZone);
  return timeAsUtc - getOffsetMs(estimate, timeZone);
}
