import {z} from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  MAX_CAPACITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VENUE_ADDRESS_LENGTH,
  MAX_VENUE_NAME_LENGTH,
  OCCASION_TYPES,
} from '../model';
import {DAY_MS, isValidTimeZone} from '../time/zonedTime';

const MAX_DURATION_DAYS = 366;
const CAPACITY_MESSAGE = 'Enter a whole number from 1 to 10,000';

export const eventTimeSchema = z
  .int()
  .min(0)
  .max(Date.UTC(2100, 0, 1), 'Choose a date before 2100');

export const eventTitleSchema = createTextSchema(MAX_TITLE_LENGTH).min(
  1,
  'Enter a title',
);

/** The fields of the Event Editor. */
export const eventDetailsSchema = z
  .object({
    title: eventTitleSchema,
    occasionType: z.enum(OCCASION_TYPES),
    startAt: eventTimeSchema,
    endAt: eventTimeSchema,
    timeZone: z.string().max(64).refine(isValidTimeZone, 'Choose a time zone'),
    venueName: createTextSchema(MAX_VENUE_NAME_LENGTH),
    venueAddress: createOptionalSchema(
      createTextSchema(MAX_VENUE_ADDRESS_LENGTH),
    ),
    hostedBy: createOptionalSchema(createTextSchema(MAX_NAME_LENGTH)),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    capacity: z
      .int(CAPACITY_MESSAGE)
      .min(1, CAPACITY_MESSAGE)
      .max(MAX_CAPACITY, CAPACITY_MESSAGE)
      .nullable(),
    registrationOpen: z.boolean(),
  })
  .refine(({startAt, endAt}) => endAt > startAt, {
    path: ['endAt'],
    error: 'The end must be after the start',
  })
  .refine(({startAt, endAt}) => endAt - startAt <= MAX_DURATION_DAYS * DAY_MS, {
    path: ['endAt'],
    error: 'An event can last up to a year',
  });

export type EventDetails = z.output<typeof eventDetailsSchema>;

const SCHEDULE_AND_VENUE_FIELDS = [
  'startAt',
  'endAt',
  'timeZone',
  'venueName',
  'venueAddress',
] as const;

export function hasScheduleOrVenueChanged(
  previous: EventDetails,
  next: EventDetails,
): boolean {
  return SCHEDULE_AND_VENUE_FIELDS.some(
    field => previous[field] !== next[field],
  );
}

/** Ignores what phone keyboards change while typing: letter case, spacing and the style of quotes. */
export function isTitleConfirmed(title: string, typedTitle: string): boolean {
  const normalizeTitle = (text: string) =>
    text
      .normalize()
      .toLowerCase()
      .replace(/['‘’"“”\s]/g, '');
  return normalizeTitle(title) === normalizeTitle(typedTitle);
}
