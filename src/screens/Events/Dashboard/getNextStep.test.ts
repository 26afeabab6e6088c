import {INITIAL_EVENT_COUNTERS} from '@foyer/domain/model';
import {getNextStep} from './getNextStep';

function getStepTitle(eventFields, counterFields) {
  const event = {seatingMode: 'assigned', ticketsHeld: false, ...eventFields};
  return getNextStep(event, {...INITIAL_EVENT_COUNTERS, ...counterFields})
    ?.title;
}

it('asks for guests first', () => {
  expect(getStepTitle({}, {})).toBe('Add your first guests');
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
