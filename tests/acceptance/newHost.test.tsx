import {paths} from '@foyer/domain/model';
import {screen} from '@testing-library/react-native';
import {createUniqueEmail, setUpTestBackend} from '../support';
import {fillFields, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

const backend = setUpTestBackend();

it('1. New host, empty app: signing up as a host shows "No events yet"', async () => {
  const email = createUniqueEmail('maya');
  const app = await renderApp(backend);

  await press('I’m hosting', 'radio');
  await fillFields({
    Name: 'Maya Okafor',
    Email: email,
    Password: 'orangery-2027',
  });
  await press('Create account');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create an event'})).toBeEnabled();
  expect(
    await backend.readDocument(paths.user(app.client.auth.currentUser.uid)),
  ).toMatchObject({role: 'host', name: 'Maya Okafor', email});
});
