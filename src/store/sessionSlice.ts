import type {User} from '@foyer/domain/model';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account} from '../api/session';

export type SessionState = {
  /** False until the cached session has been read. */
  isRestored: boolean;
  account: Account | null;
  profile: User | null;
  /** The server has confirmed that `account` has no profile: its sign-up is unfinished. */
  isProfileMissing: boolean;
  /** True from the account's deletion until its session ends. */
  isAccountDeleted: boolean;
};

const initialState: SessionState = {
  isRestored: false,
  account: null,
  profile: null,
  isProfileMissing: false,
  isAccountDeleted: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      {payload}: PayloadAction<Pick<SessionState, 'account' | 'profile'>>,
    ) => ({...initialState, ...payload, isRestored: true}),
    sessionEnded: () => ({...initialState, isRestored: true}),
    accountUpdated(state, {payload}: PayloadAction<Account>) {
      state.account = payload;
    },
    accountDeleted(state) {
      state.isAccountDeleted = true;
    },
    profileReceived(state, {payload}: PayloadAction<User | null>) {
      // A snapshot from before the profile was created can arrive after the response that returned it.
      state.profile = payload ?? state.profile;
      state.isProfileMissing = state.profile === null;
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  accountUpdated,
  accountDeleted,
  profileReceived,
} = sessionSlice.actions;
