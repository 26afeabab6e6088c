import {
  formatDateTime,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  getLocalTimeZone,
  getTimeFromZonedFields,
  HOUR_MS,
  isValidTimeZone,
} from '.';

it('formats a time in the given zone', () => {
  expect(formatTime(Date.parse('2027-06-13T01:05Z'), 'America/New_York')).toBe(
    '21:05',
  );
});

it("formats a time in a zone that is missing from the phone's database", () => {
  const {DateTimeFormat} = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Invalid timezone name!');
      }
      return new DateTimeFormat(locale, options);
    });

  try {
    expect(formatTime(Date.parse('2027-06-12T15:00Z'), 'Europe/Kyiv')).toBe(
      '18:00',
    );
  } finally {
    constructorSpy.mockRestore();
  }
});

it("formats and labels a time in the phone's zone if the given zone is unknown", () => {
  const time = Date.parse('2027-06-12T15:00Z');
  const schedule = {startAt: time, endAt: time + HOUR_MS};

  expect(formatTimeRange({...schedule, timeZone: 'Europe/Atlantis'})).toBe(
    formatTimeRange({...schedule, timeZone: getLocalTimeZone()}),
  );
});

it('refuses an unknown zone as input, also after formatting with it', () => {
  formatTime(0, 'Europe/Atlantis');

  expect(isValidTimeZone('Europe/Atlantis')).toBe(false);
});

it('formats midnight as 00:00 on the new day', () => {
  expect(formatDateTime(Date.parse('2027-06-12T22:00Z'), 'Europe/Berlin')).toBe(
    'Sun 13 June, 00:00',
  );
});

it.each([
  ['2027-06-12T21:00Z', 'Today'],
  ['2027-06-12T22:30Z', 'Tomorrow'],
  ['2027-07-03T10:00Z', 'Sat 3 July'],
  ['2028-07-03T10:00Z', 'Mon 3 July 2028'],
])('names the day of %s "%s" in Berlin', (time, expected) => {
  expect(
    formatRelativeDay(
      Date.parse(time),
      'Europe/Berlin',
      Date.parse('2027-06-12T10:00Z'),
    ),
  ).toBe(expected);
});

it('names the end date of an event of several days', () => {
  const schedule = {
    startAt: Date.parse('2027-06-12T16:00Z'),
    endAt: Date.parse('2027-06-14T10:00Z'),
    timeZone: 'Europe/Berlin',
  };

  expect(formatTimeRange(schedule)).toBe(
    '18:00 – Mon 14 June, 12:00, Berlin time',
  );
});

it.each([
  [1, '2027-03-28T00:30Z'],
  [3, '2027-03-28T01:30Z'],
])(
  'converts %i:30 on the day of a daylight saving change',
  (hour, expected) => {
    expect(
      getTimeFromZonedFields(
        {year: 2027, month: 3, day: 28, hour, minute: 30},
        'Europe/Berlin',
      ),
    ).toBe(Date.parse(expected));
  },
);
