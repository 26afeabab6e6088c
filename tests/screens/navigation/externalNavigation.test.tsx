import {act, screen} from '@testing-library/react-native';
import {
  addGuest,
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../../support';
import {fillFields} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();
const DRAFT = 'Ana, about your invoice';
let host;
let event;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
});

describe('a pressed push while a message is being written', () => {
  let app;
  let ana;

  const pressPush = guest =>
    act(async () =>
      app.device.pressNotification({
        type: 'message',
        recipientRole: 'host',
        eventId: event.id,
        guestId: guest.id,
      }),
    );

  beforeEach(async () => {
    ana = await addGuest(host, event, {name: 'Ana Ribeiro'});
    app = await renderApp(backend, {
      user: host,
      route: 'Thread',
      params: {eventId: event.id, guestId: ana.id, role: 'host'},
    });
    await fillFields({Message: DRAFT});
  });

  it('leaves the draft in its own thread', async () => {
    await pressPush(await addGuest(host, event, {name: 'Chen Wei'}));
    await screen.findByText('Chen Wei');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await app.goBack();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(DRAFT);
  });

  it('does not open the same thread twice', async () => {
    await pressPush(ana);

    await app.goBack();

    expect(app.getRouteName()).toBe('HostHome');
  });
});
