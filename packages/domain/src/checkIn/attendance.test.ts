import {computeAttendance, getAttendancePercentage} from '.';

const FAMILY = {id: 'family', name: 'Family'};
const WORK = {id: 'work', name: 'Work'};

function buildGuest(fields) {
  return {
    ticketCode: 'code',
    partySize: 1,
    arrivedCount: 0,
    checkedInAt: fields.arrivedCount ? 1 : null,
    categoryId: null,
    ...fields,
  };
}

it('counts ticket holders, their parties and people without a ticket separately', () => {
  const guests = [
    buildGuest({partySize: 4, arrivedCount: 2}),
    buildGuest({id: 'late', partySize: 2}),
    buildGuest({ticketCode: null, partySize: 3, arrivedCount: 3}),
    buildGuest({ticketCode: null}),
  ];

  expect(computeAttendance(guests, [FAMILY])).toMatchObject({
    ticketCount: 2,
    checkedInTicketCount: 1,
    checkedInCount: 2,
    expectedHeadcount: 6,
    arrivedHeadcount: 2,
    ticketlessHeadcount: 3,
    categories: [],
    notArrivedGuests: [{id: 'late'}],
  });
});

it('omits an empty category and counts a deleted one as uncategorised', () => {
  const guests = [
    buildGuest({categoryId: 'family', arrivedCount: 1}),
    buildGuest({categoryId: 'deleted'}),
    buildGuest({}),
  ];

  expect(computeAttendance(guests, [FAMILY, WORK]).categories).toMatchObject([
    {category: FAMILY, checkedInTicketCount: 1, ticketCount: 1},
    {category: null, checkedInTicketCount: 0, ticketCount: 2},
  ]);
});

it.each([
  [0, 0, 0],
  [96, 142, 68],
  [299, 300, 99],
  [300, 300, 100],
])(
  'shows %i of %i as %i percent',
  (checkedInTicketCount, ticketCount, expected) => {
    expect(getAttendancePercentage({checkedInTicketCount, ticketCount})).toBe(
      expected,
    );
  },
);
