import {buildCalendarFile} from '.';

function buildLines(fields = {}) {
  const event = {
    id: 'event1',
    slug: 'k7Qm2xW9pL',
    title: 'Spring Seminar',
    description: '',
    venueName: '',
    venueAddress: null,
    startAt: Date.parse('2027-06-12T16:00Z'),
    endAt: Date.parse('2027-06-12T20:00Z'),
    ...fields,
  };
  return buildCalendarFile(event, 'https://foyer.test').content.split('\r\n');
}

it('writes one entry in UTC and omits empty properties', () => {
  expect(buildLines()).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Foyer//Foyer//EN',
    'BEGIN:VEVENT',
    expect.stringMatching(/^DTSTAMP:\d{8}T\d{6}Z$/),
    'DTSTART:20270612T160000Z',
    'DTEND:20270612T200000Z',
    'UID:event1@foyer',
    'SUMMARY:Spring Seminar',
    'URL:https://foyer.test/r/k7Qm2xW9pL',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

it('escapes separators and line breaks', () => {
  expect(buildLines({description: 'Tea; cake,\r\nand\u000B more'})).toContain(
    'DESCRIPTION:Tea\\; cake\\,\\nand more',
  );
});

it('folds a long line between characters', () => {
  expect(buildLines({title: '🎉'.repeat(20)})).toEqual(
    expect.arrayContaining([`SUMMARY:${'🎉'.repeat(16)}`, ' 🎉🎉🎉🎉']),
  );
});
