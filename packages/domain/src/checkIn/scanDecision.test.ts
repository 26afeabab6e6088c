import {buildTicketIndex, decideScan} from '.';

const index = buildTicketIndex(
  [
    {id: 'ana', ticketCode: 'valid', checkedInAt: null},
    {id: 'chen', ticketCode: 'used', checkedInAt: 1000},
    {id: 'sam', ticketCode: 'revoked', checkedInAt: null},
  ],
  [{id: 'revoked', guestName: 'Sam Keller'}],
);

it.each([
  ['EVT:event1:valid', {type: 'accepted', guest: {id: 'ana'}}],
  ['EVT:event1:used', {type: 'alreadyCheckedIn', guest: {id: 'chen'}}],
  ['EVT:event1:revoked', {type: 'revoked', guestName: 'Sam Keller'}],
  ['EVT:event1:constructor', {type: 'unknown', ticketCode: 'constructor'}],
  ['EVT:event2:valid', {type: 'otherEvent'}],
  ['WIFI:S:Barn;;', {type: 'notTicket'}],
])('decides %s', (content, expected) => {
  expect(decideScan(index, 'event1', content)).toMatchObject(expected);
});
