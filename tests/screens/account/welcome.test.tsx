import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createHost,
  createPublishedEvent,
  createUniqueEmail,
  createUser,
  setUpTestBackend,
  waitUntil,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {waitForAuthLink} from './authLinks';

const backend = setUpTestBackend();

async function submitSignIn({email, password}) {
  await press('Sign in', 'tab');
  await fillFields({Email: email, Password: password});
  await press('Sign in');
}

async function submitSignUp(email) {
  await fillFields({
    Name: 'Ana Ribeiro',
    Email: email,
    Password: 'orangery-2027',
  });
  await press('Create account');
}

describe('an error outside every screen', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces the navigator, which "Try again" renders anew', async () => {
    const app = await renderApp(backend);
    const {subscribeToPress} = app.device.notifications;
    app.device.notifications.subscribeToPress = () => {
      throw new Error('subscribeToPress failed');
    };
    await submitSignIn(await createHost(backend));
    await screen.findByText('Something went wrong');
    app.device.notifications.subscribeToPress = subscribeToPress;

    await press('Try again');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  it('opens Guest Home for the guest role', async () => {
    const app = await renderApp(backend);

    await press('I’m a guest', 'radio');
    await submitSignUp(createUniqueEmail());

    await waitFor(() => expect(app.getRouteName()).toBe('GuestHome'));
  });

  it('preselects the guest role after a registration link was opened', async () => {
    const {slug} = await createPublishedEvent(await createHost(backend));
    const app = await renderApp(backend, {
      route: 'Registration',
      params: {slug},
    });

    await app.goBack();

    expect(screen.getByRole('radio', {name: 'I’m a guest'})).toBeChecked();
  });

  it('shows each invalid field’s error', async () => {
    await renderApp(backend);

    await fillFields({Email: 'ana@', Password: 'short'});
    await press('Create account');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a complete email address'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('refuses an email that has an account, and keeps it for sign-in', async () => {
    const {email} = await createHost(backend);
    await renderApp(backend);

    await submitSignUp(email);
    await screen.findByText(
      'This email already has an account. Sign in instead.',
    );
    await press('Sign in', 'tab');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('retries only the profile when the Auth user was already created', async () => {
    const app = await renderApp(backend);
    // Auth remains reachable, while the app refuses to send operations.
    await act(async () => app.device.setOnline(false));
    await submitSignUp(createUniqueEmail());
    await screen.findByText(
      'You’re offline. Check your connection and try again.',
    );

    await act(async () => app.device.setOnline(true));
    await press('Create account');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  it('resumes at the next sign-in when the profile is missing', async () => {
    const user = await createUser(backend, null);
    await renderApp(backend);

    await submitSignIn(user);
    await screen.findByText('Finish setting up');
    await fillFields({Name: 'Maya Okafor'});
    await press('Continue');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  it('removes the verification notice when the user returns from the emailed link', async () => {
    const email = createUniqueEmail();
    const app = await renderApp(backend);
    await submitSignUp(email);
    await screen.findByText('Confirm your email');

    await fetch(await waitForAuthLink(backend, email, 'VERIFY_EMAIL'));
    await act(async () => app.device.setForeground(true));

    await waitUntil(() => screen.queryByText('Confirm your email') === null);
    expect(
      (await app.client.auth.currentUser.getIdTokenResult()).claims
        .email_verified,
    ).toBe(true);
  });
});

describe('sign-in', () => {
  it('keeps the session after a restart', async () => {
    const app = await renderApp(backend);
    await submitSignIn(await createHost(backend));
    await screen.findByText('No events yet');

    await app.restart();

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  it('refuses an incorrect password and keeps the input', async () => {
    const {email} = await createHost(backend);
    await renderApp(backend);

    await submitSignIn({email, password: 'incorrect'});

    expect(
      await screen.findByText(/That email and password don’t match/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('incorrect');
  });

  it('times out on an unresponsive server, and succeeds on retry', async () => {
    const host = await createHost(backend);
    const app = await renderApp(backend);
    await app.setNetwork('unresponsive');

    await submitSignIn(host);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
    await screen.findByText(
      'That took too long. Check your connection and try again.',
      {},
      {timeout: 30_000},
    );
    await app.setNetwork('online');
    await press('Sign in');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    await renderApp(backend);
    await press('Sign in', 'tab');
    await fillFields({Email: email});
    await press('Forgot your password?');
    await press('Send reset link');
  }

  it('sends a link to the typed email', async () => {
    const {email} = await createHost(backend);

    await requestReset(email);

    expect(await waitForAuthLink(backend, email, 'PASSWORD_RESET')).toContain(
      'mode=resetPassword',
    );
  });

  it('does not reveal that an email has no account', async () => {
    await requestReset(createUniqueEmail());

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });
});
