import {INITIAL_EVENT_COUNTERS} from '@foyer/domain/model';
import {getNextStep} from './getNextStep';

function getStepTitle(eventFields, counterFields, uninvitedCount = 0) {
  const event = {
    seatingMode: 'assigned',
    ticketsHeld: false,
    publishedAt: 1,
    ...eventFields,
  };
  return getNextStep(
    event,
    {...INITIAL_EVENT_COUNTERS, ...counterFields},
    uninvitedCount,
  )?.title;
}

it('asks for guests first', () => {
  expect(getStepTitle({}, {})).toBe('Add your first guests');
});

it('asks to invite guests before anyone is seated', () => {
  expect(getStepTitle({}, {guestCount: 5}, 4)).toBe('Invite 4 guests');
});

it('asks to invite the guests of a draft too', () => {
  expect(getStepTitle({publishedAt: null}, {guestCount: 5}, 4)).toBe(
    'Invite 4 guests',
  );
});

it('stops asking for invitations once seating has started', () => {
  expect(getStepTitle({}, {guestCount: 5, seatedGuestCount: 2}, 4)).toBe(
    'Seat 3 guests',
  );
});

it('does not ask to seat guests who declined', () => {
  expect(
    getStepTitle({}, {guestCount: 5, notComingCount: 1, seatedGuestCount: 1}),
  ).toBe('Seat 3 guests');
});

it('does not ask to seat anyone at an open-seating event', () => {
  expect(getStepTitle({seatingMode: 'open'}, {guestCount: 5})).toBeUndefined();
});

it('asks to send held tickets once everyone is seated', () => {
  expect(
    getStepTitle({ticketsHeld: true}, {guestCount: 2, seatedGuestCount: 2}),
  ).toBe('Send the tickets');
});
