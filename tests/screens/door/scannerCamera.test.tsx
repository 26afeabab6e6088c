import {act, screen} from '@testing-library/react-native';
import {createDoorEvent} from '../../door/doorFixtures';
import {endEvent, setUpTestBackend, waitUntil} from '../../support';
import {press} from '../../support/interactions';
import {openDoor, openScanner} from './doorScreen';

const backend = setUpTestBackend({deliversNotifications: false});

describe('camera permission', () => {
  async function openWithPermission(cameraPermission) {
    const {host, event} = await createDoorEvent(backend, 1);
    return openScanner(host, event, {device: {cameraPermission}});
  }

  it('explains before asking, and scans once allowed', async () => {
    await openWithPermission('notAsked');

    await press('Allow camera');

    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  });

  it('offers settings when blocked, and checks again on return', async () => {
    const app = await openWithPermission('blocked');
    await press('Open settings');
    expect(app.device.state.openSettingsCount).toBe(1);

    await act(async () => app.device.setForeground(false));
    app.device.state.cameraPermission = 'granted';
    await act(async () => app.device.setForeground(true));

    expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  });

  it('offers only manual check-in without a camera', async () => {
    await openWithPermission('noCamera');

    expect(
      await screen.findByText('This device has no camera'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Find by name'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Open settings'})).toBeNull();
  });
});

it('stops the camera and lets the screen sleep when it loses focus', async () => {
  const {app, event} = await openDoor(backend);
  await press('Turn torch on');
  expect(app.device.viewState.scanner).toMatchObject({
    isActive: true,
    isTorchOn: true,
  });
  expect(app.device.state.isKeptAwake).toBe(true);

  await app.navigate('Attendance', {eventId: event.id});

  expect(app.device.viewState.scanner).toMatchObject({
    isActive: false,
    isTorchOn: false,
  });
  expect(app.device.state.isKeptAwake).toBe(false);
});

it('closes check-in when the event ends while the scanner is open', async () => {
  const {app, host, event} = await openDoor(backend);

  await endEvent(host, event);

  expect(
    await screen.findByText(
      'Check-in is closed. Anything scanned earlier still syncs.',
    ),
  ).toBeOnTheScreen();
  await waitUntil(() => app.device.viewState.scanner === null);
});

it('says so when the event is deleted while the scanner is open', async () => {
  const {host, event} = await openDoor(backend);

  await host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: event.title,
  });

  expect(
    await screen.findByText('This event no longer exists.'),
  ).toBeOnTheScreen();
});
