import {collections} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  createHost,
  createPublishedEvent,
  type TestBackend,
} from '../../support';
import {renderApp} from '../../support/renderApp';

export async function setUpEvent(
  backend: TestBackend,
  overrides = {},
  plan?: object,
) {
  const host = await createHost(backend, {plan});
  const event = await createPublishedEvent(host, overrides);
  return {
    host,
    event,
    openScreen: (route, params = {}) =>
      renderApp(backend, {
        user: host,
        route,
        params: {eventId: event.id, ...params},
      }),
    readGuests: async () =>
      (await backend.readCollection(collections.guests(event.id))).sort(
        (left, right) => left.name.localeCompare(right.name),
      ),
  };
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pickCsvFile(app, content: string | Buffer) {
  app.device.queuePickedFile({name: 'guests.csv', content});
  await pressText('Choose a CSV file');
}
