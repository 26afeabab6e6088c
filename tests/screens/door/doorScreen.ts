import type {Event, Guest} from '@foyer/domain/model';
import {act, screen, within} from '@testing-library/react-native';
import {createDoorEvent, getTicketPayload} from '../../door/doorFixtures';
import {waitUntil, type TestBackend, type TestUser} from '../../support';
import {renderApp} from '../../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export function openRoute(
  host: TestUser,
  event: Event,
  route: 'Scanner' | 'Attendance' | 'CheckInConflicts',
  options: Parameters<typeof renderApp>[1] = {},
) {
  return renderApp(host.backend, {
    user: host,
    route,
    params: {eventId: event.id},
    ...options,
  });
}

export async function openScanner(
  host: TestUser,
  event: Event,
  options?: Parameters<typeof renderApp>[1],
) {
  const app = await openRoute(host, event, 'Scanner', options);
  await screen.findByText('Up to date');
  return app;
}

/** Creates an event with guests and opens its scanner. */
export async function openDoor(
  backend: TestBackend,
  rowsOrCount = 1,
  overrides = {},
) {
  const {host, event, guests} = await createDoorEvent(
    backend,
    rowsOrCount,
    overrides,
  );
  const app = await openScanner(host, event);
  return {app, host, event, guests, guest: guests[0]};
}

export function waitUntilReadyOffline(app: App) {
  return waitUntil(() =>
    [...app.device.storedItems.keys()].some(key => key.endsWith('/manifest')),
  );
}

export async function scanCode(app: App, guestOrContent: Guest | string) {
  await waitUntil(() => app.device.viewState.scanner?.isActive);
  await act(async () =>
    app.device.scanCode(
      typeof guestOrContent === 'string'
        ? guestOrContent
        : getTicketPayload(guestOrContent),
    ),
  );
}

export async function findGreenCard() {
  return within(await screen.findByTestId('scan-card-accepted'));
}

export async function findRedCard() {
  return within(await screen.findByTestId('scan-card-refused'));
}
