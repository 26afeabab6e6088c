import {formatGuestCounts} from './guestLabels';

const SINGLE = {partySize: 1, replyStatus: 'coming'};
const COUPLE = {partySize: 2, replyStatus: 'noReply'};
const DECLINED = {partySize: 3, replyStatus: 'notComing'};

it.each([
  [[SINGLE, SINGLE], '2 guests'],
  [[SINGLE, COUPLE], '2 guests · 3 people'],
  [[SINGLE, COUPLE, DECLINED], '2 guests · 3 people'],
])('counts %j as "%s"', (guests, expectedLabel) => {
  expect(formatGuestCounts(guests)).toBe(expectedLabel);
});
