import {screen} from '@testing-library/react-native';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../../support';
import {press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();

async function openEventScreen(route) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  return renderApp(backend, {user: host, route, params: {eventId: event.id}});
}

const isBackSwipeEnabled = () =>
  navigationRef.getCurrentOptions().gestureEnabled;

describe('the back swipe', () => {
  it('is disabled while a sheet is open', async () => {
    await openEventScreen('EventDashboard');

    await press('More actions');
    expect(isBackSwipeEnabled()).toBe(false);

    await press('Close');
    expect(isBackSwipeEnabled()).toBe(true);
  });

  it('is disabled on a floor plan', async () => {
    await openEventScreen('Seating');

    expect(isBackSwipeEnabled()).toBe(false);
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces only its screen, which "Try again" renders anew', async () => {
    await renderApp(backend, {
      user: await createHost(backend),
      route: 'EventEditor',
      prepareDevice(device) {
        device.views.DateTimePicker = () => {
          throw new Error('DateTimePicker failed to render');
        };
      },
    });
    await press(/^Start date/);
    await screen.findByText('Something went wrong');
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();

    await press('Try again');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });
});
