import {buildRegistrationUrl} from '@foyer/domain/links';
import {collections} from '@foyer/domain/model';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  createHost,
  createPublishedEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
} from '../support';
import {renderApp} from '../support/renderApp';

const backend = setUpTestBackend();

async function registerFromColdStart(event, email) {
  const initialUrl = buildRegistrationUrl(
    backend.settings.publicBaseUrl,
    event.slug,
  );
  await renderApp(backend, {device: {initialUrl}});
  await screen.findByLabelText('Phone (optional)');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana Ribeiro');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Register'}));
}

it('3. Self registration: a guest registers in the app with source "self" and gets a confirmation email', async () => {
  const event = await createPublishedEvent(await createHost(backend));

  await registerFromColdStart(event, 'ana@example.test');

  expect(await screen.findByText('You’re registered')).toBeOnTheScreen();
  expect(
    await backend.readCollection(collections.guests(event.id)),
  ).toMatchObject([{email: 'ana@example.test', source: 'self'}]);
  expect(await readEmails(backend, 'ana@example.test')).toMatchObject([
    {subject: expect.stringContaining('Spring Seminar')},
  ]);
});

it('4. Duplicate registration: the app shows "Already registered." and creates no record', async () => {
  const event = await createPublishedEvent(await createHost(backend));
  await registerGuest(backend, event, {email: 'ana@example.test'});

  await registerFromColdStart(event, 'Ana@example.test ');

  expect(await screen.findByText('Already registered.')).toBeOnTheScreen();
  expect(
    await backend.readCollection(collections.guests(event.id)),
  ).toHaveLength(1);
});
