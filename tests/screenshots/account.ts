import {paths} from '@foyer/domain/model';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  createUser,
} from '../support';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {
  async welcome({page, openApp, press, waitForText, capture, setOffline}) {
    await openApp();
    await waitForText('I’m hosting');
    await capture('sign-up');
    await press('Create account');
    await waitForText('Enter a name');
    await capture('invalid');
    await press('Sign in');
    await page.getByLabel('Email').fill('maya@example.test');
    await page.getByLabel('Password', {exact: true}).fill('not-the-password');
    await press('Sign in');
    await waitForText(/don’t match/);
    await capture('refused');
    await press('Forgot your password?');
    await capture('reset');
    await press('Send reset link');
    await waitForText('Check your inbox');
    await capture('reset-sent');
    await press('Back to sign-in');
    await setOffline();
    await waitForText(/You’re offline/);
    await capture('offline');
  },

  async signingIn({page, openApp, press, holdServer, capture}) {
    await openApp();
    await press('Sign in');
    await page.getByLabel('Email').fill('maya@example.test');
    await page.getByLabel('Password', {exact: true}).fill('orangery-2027');
    await holdServer();
    await press('Sign in');
    await capture();
  },

  async crash({backend, page, openApp, press, waitForText, capture}) {
    // React logs each error that a boundary catches.
    page.removeAllListeners('console');
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    const profile = backend.firestore.doc(paths.user(host.userId));
    await openApp({user: host});
    await waitForText(event.title);
    // The navigator has no home route for an unknown role.
    await profile.update({role: 'unknown'});
    await waitForText('Something went wrong');
    await capture('app');
    await profile.update({role: 'host'});
    await page.waitForTimeout(1000);
    await press('Try again');
    await press(event.title);
    // The dashboard reads the length of `questions`.
    await backend.firestore
      .doc(paths.event(event.id))
      .update({questions: null});
    await waitForText('Something went wrong');
    await capture('screen');
  },

  async resumedSignUp({backend, openApp, waitForText, capture}) {
    await openApp({user: await createUser(backend, null)});
    await waitForText('Finish setting up');
    await capture();
  },

  async hostSettings({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    setOffline,
  }) {
    const host = await createHost(backend, {isEmailVerified: true});
    await createPublishedEvent(host);
    await openApp({user: host, route: 'Settings'});
    await waitForText('1 of 3 active events');
    await capture('filled', {height: 1000});
    await press('Maya Okafor');
    await capture('profile');
    await page.getByLabel('Name').fill('');
    await press('Save profile');
    await capture('profile-invalid');
    await page.getByLabel('Name').fill('Maya Okafor');
    await press('Close');
    await press('Sign out');
    await capture('sign-out');
    await press('Stay signed in');
    await setOffline();
    await waitForText(/You’re offline/);
    await capture('offline');
    await press('Delete account');
    await waitForText('This can’t be undone');
    await capture('delete');
  },

  async deletedAccount({backend, page, openApp, press, waitForText, capture}) {
    const host = await createHost(backend);
    await createPublishedEvent(host);
    await openApp({user: host});
    await waitForText('0 registered');
    await press('Settings');
    await press('Delete account');
    await page.getByLabel('Password', {exact: true}).fill('not-the-password');
    await press('Delete my account');
    await waitForText('That isn’t your password');
    await capture('refused');
    await page.getByLabel('Password', {exact: true}).fill(host.password);
    await press('Delete my account');
    await waitForText('Your account has been deleted');
    await capture('done');
  },

  async guestSettings({backend, page, openApp, waitForText, capture}) {
    await page.context().clearPermissions();
    const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
    await openApp({
      user: await createGuestUser(backend, {name, isEmailVerified: false}),
      route: 'Settings',
    });
    await waitForText('Become a host');
    await capture('unverified', {height: 1250});
  },
};
