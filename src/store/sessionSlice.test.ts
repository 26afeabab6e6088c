import {createStore} from './createStore';
import {profileReceived} from './sessionSlice';

it('marks the profile as missing when the server has none', () => {
  const store = createStore();

  store.dispatch(profileReceived(null));

  expect(store.getState().session.isProfileMissing).toBe(true);
});

it('keeps a new profile when an earlier empty snapshot arrives', () => {
  const store = createStore();
  store.dispatch(profileReceived({name: 'Maya'}));

  store.dispatch(profileReceived(null));

  expect(store.getState().session).toMatchObject({
    profile: {name: 'Maya'},
    isProfileMissing: false,
  });
});
