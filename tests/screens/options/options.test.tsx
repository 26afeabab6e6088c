import {paths} from '@foyer/domain/model';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MEAL_QUESTION} from '../../functions/admission/helpers';
import {
  addGuests,
  addTicketedGuest,
  endEvent,
  registerGuest,
  setUpTestBackend,
  waitUntil,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {setUpEvent} from '../guests/support';

const backend = setUpTestBackend({deliversNotifications: false});

const readEvent = ({id}) => backend.readDocument(paths.event(id));

describe('Event options', () => {
  it('says which tickets stop working before a switch to assigned seats', async () => {
    const {event, openScreen} = await setUpEvent(backend, {
      seatingMode: 'open',
    });
    await registerGuest(backend, event);
    await openScreen('EventOptions');

    await press('Assigned seats', 'radio');
    expect(
      await screen.findByText(/^1 ticket without a seat will stop working/),
    ).toBeOnTheScreen();
    await press('Cancel');

    expect(
      await screen.findByRole('radio', {name: 'Open seating'}),
    ).toBeChecked();
  });

  it('saves the last of several quick party size changes', async () => {
    const {event, openScreen} = await setUpEvent(backend);
    await openScreen('EventOptions');

    for (let pressCount = 0; pressCount < 3; pressCount++) {
      await press('Decrease largest party');
    }

    await waitUntil(async () => (await readEvent(event)).maxPartySize === 7);
    expect(screen.getByText('A guest and up to 6 more')).toBeOnTheScreen();
  });

  it('reverts an option whose save is refused', async () => {
    const {event, openScreen} = await setUpEvent(backend);
    await openScreen('EventOptions');
    backend.clock.setTime(event.endAt * 2);

    fireEvent(await screen.findByLabelText('Waitlist'), 'valueChange', true);

    expect(await screen.findByText(/This event has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Waitlist')).not.toBeChecked();
  });

  it('sends the held tickets when the hold is turned off', async () => {
    const {host, event, openScreen} = await setUpEvent(backend, {
      ticketsHeld: true,
    });
    await addTicketedGuest(host, event);
    await openScreen('EventOptions');
    await screen.findByText('Send tickets (1)');

    fireEvent(screen.getByLabelText('Hold tickets'), 'valueChange', false);
    await press('Send');

    expect(await screen.findByText('Sent 1 ticket.')).toBeOnTheScreen();
  });

  it('disables the controls of an ended event', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    await endEvent(host, event);
    await openScreen('EventOptions');

    expect(
      await screen.findByRole('radio', {name: 'Open seating'}),
    ).toBeDisabled();
  });
});

describe('Questions', () => {
  it('saves a text question without asking for choices', async () => {
    const {openScreen} = await setUpEvent(backend);
    await openScreen('Questions');

    await press('Add question');
    await fillFields({Question: 'Allergies'});
    fireEvent.press(screen.getByText('Text'));
    await press('Save question');

    expect(
      await screen.findByText('Text · Per party · Optional'),
    ).toBeOnTheScreen();
  });

  it('shows an error for equal choices', async () => {
    const {openScreen} = await setUpEvent(backend);
    await openScreen('QuestionEditor');

    await fillFields({
      Question: 'Meal',
      'Choice 1': 'Fish',
      'Choice 2': 'fish',
    });
    await press('Save question');

    expect(
      await screen.findByText('Make each choice different'),
    ).toBeOnTheScreen();
  });

  it('keeps the totals of a renamed choice', async () => {
    const {event, openScreen} = await setUpEvent(backend, {
      questions: [MEAL_QUESTION],
    });
    await registerGuest(backend, event, {answers: {meal: ['fish']}});
    await openScreen('Questions');

    await press(/^Meal/);
    await fillFields({'Choice 1': 'Trout'});
    await press('Save question');
    await press('See answers');

    expect(await screen.findByLabelText('Trout: 1')).toBeOnTheScreen();
  });

  it.each([
    ['Meal', 'Move down'],
    ['Drink', 'Move up'],
  ])('reorders the questions when "%s" gets "%s"', async (label, action) => {
    const {event, openScreen} = await setUpEvent(backend, {
      questions: [
        MEAL_QUESTION,
        {...MEAL_QUESTION, id: 'drink', label: 'Drink'},
      ],
    });
    await openScreen('Questions');

    await press(`Options for ${label}`);
    await press(action);

    await waitFor(async () =>
      expect((await readEvent(event)).questions).toMatchObject([
        {id: 'drink'},
        {id: 'meal'},
      ]),
    );
  });

  it('asks a removed question again', async () => {
    const {event, openScreen} = await setUpEvent(backend, {
      questions: [MEAL_QUESTION],
    });
    await registerGuest(backend, event, {answers: {meal: ['fish']}});
    await openScreen('Questions');

    await press('Options for Meal');
    await press('Remove');
    await press('Remove');
    await press('Ask Meal again');

    await screen.findByText('1 of 10');
    expect((await readEvent(event)).questions).toEqual([MEAL_QUESTION]);
  });
});

describe('Waitlist', () => {
  async function openWaitlist() {
    const {event, openScreen} = await setUpEvent(backend, {
      capacity: 1,
      waitlistEnabled: true,
    });
    await registerGuest(backend, event);
    await registerGuest(backend, event, {
      name: 'Kofi',
      partySize: 2,
      joinWaitlist: true,
    });
    await openScreen('Waitlist');
    return event;
  }

  it('raises the capacity to admit a party', async () => {
    const event = await openWaitlist();

    await press('Admit Kofi');
    await press('Raise capacity and admit');

    await screen.findByText('Nobody is waiting');
    expect(await readEvent(event)).toMatchObject({capacity: 3});
  });

  it('removes a party', async () => {
    await openWaitlist();

    await press('Remove Kofi');
    await press('Remove');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });
});

describe('Invitations', () => {
  it('records a phoned-in reply and reminds only the others', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    await addGuests(host, event, 2);
    await host.call('sendInvitations', {eventId: event.id});
    await openScreen('Invitations');

    await press(/^Guest 1/);
    fireEvent.press(await screen.findByText('Coming'));
    await press('Close');
    await press('Send reminders (1)');
    await press('Send reminders');

    expect(await screen.findByText('1 reminder sent.')).toBeOnTheScreen();
  });
});
