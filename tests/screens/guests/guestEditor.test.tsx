import {screen, waitFor} from '@testing-library/react-native';
import {
  addGuest,
  addTicketedGuest,
  readEmails,
  setUpTestBackend,
} from '../../support';
import {fillFields} from '../../support/interactions';
import {pressText, setUpEvent} from './support';

const backend = setUpTestBackend();

describe('the guest editor', () => {
  it('adds a guest with only a name, who then shows in the list', async () => {
    const {openScreen} = await setUpEvent(backend);
    await openScreen('Guests');

    await pressText('Add guest');
    await fillFields({Name: 'Grandma Rose'});
    await pressText('Add to list');

    expect(
      await screen.findByRole('button', {name: 'Grandma Rose'}),
    ).toBeOnTheScreen();
  });

  it('refuses another guest’s email in another case', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    await addGuest(host, event, {email: 'Ana.Lee@example.test'});
    await openScreen('GuestEditor');

    await fillFields({Name: 'Ana Lee'});
    await fillFields({'Email (optional)': 'ana.lee@example.test '});
    await pressText('Add to list');

    expect(
      await screen.findByText('Another guest already has this email address.'),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a failed save, and saves on a retry', async () => {
    const {openScreen, readGuests} = await setUpEvent(backend);
    await openScreen('GuestEditor');
    await fillFields({Name: 'Ana Lee'});
    backend.dropNextResponse('addGuest');

    await pressText('Add to list');
    await screen.findByText(/try again/i);
    await pressText('Add to list');

    await screen.findByText('Added Ana Lee');
    expect(await readGuests()).toHaveLength(1);
  });

  it('shows the upgrade notice at the plan’s limit', async () => {
    const {host, event, openScreen} = await setUpEvent(
      backend,
      {},
      {guestLimitPerEvent: 1},
    );
    await addGuest(host, event);
    await openScreen('GuestEditor');

    await fillFields({Name: 'Bo Kim'});
    await pressText('Add to list');

    expect(await screen.findByText('Upgrade needed')).toBeOnTheScreen();
  });

  it('sends the ticket to a corrected email after a confirmation', async () => {
    const {host, event, openScreen} = await setUpEvent(backend);
    const guest = await addTicketedGuest(host, event);
    await openScreen('GuestEditor', {guestId: guest.id});

    await fillFields({'Email (optional)': 'corrected@example.test'});
    await pressText('Save changes');
    await pressText('Change email');

    await screen.findByText('Saved Ana Ribeiro');
    await waitFor(async () =>
      expect(await readEmails(backend, 'corrected@example.test')).not.toEqual(
        [],
      ),
    );
  });

  it('keeps a change that was made elsewhere while it was open', async () => {
    const {host, event, openScreen, readGuests} = await setUpEvent(backend);
    const guest = await addGuest(host, event, {partySize: 3});
    await openScreen('GuestEditor', {guestId: guest.id});
    await fillFields({Name: 'Ana Lee'});
    await host.call('setReply', {
      eventId: event.id,
      guestId: guest.id,
      replyStatus: 'coming',
      partySize: 2,
    });

    await pressText('Save changes');

    await screen.findByText('Saved Ana Lee');
    expect(await readGuests()).toMatchObject([{name: 'Ana Lee', partySize: 2}]);
  });

  it('asks before discarding typed text', async () => {
    const app = await (await setUpEvent(backend)).openScreen('GuestEditor');
    await fillFields({Name: 'Ana'});

    await app.goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
