import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';

// `status` is `restoring`, `signedOut`, `choosingOrganization`, `signedIn`,
// `storageFailed` or `openElsewhere`. `profile` is
// `{ user, organization, organizations }`. Tokens stay out of Redux.
const initialState = {
  status: 'restoring',
  profile: null,
  isLocked: false,
  isSwitchingUser: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (state, { payload }) => ({ ...initialState, ...payload }),
    sessionClosed: () => ({ ...initialState, status: 'signedOut' }),
    sessionHalted: (state, { payload: status }) => ({
      ...initialState,
      status,
    }),
    sessionLocked(state) {
      state.isLocked = state.profile !== null;
    },
    sessionUnlocked(state) {
      state.isLocked = false;
      state.isSwitchingUser = false;
    },
    userSwitchToggled(state, { payload: isSwitchingUser }) {
      state.isSwitchingUser = isSwitchingUser;
    },
    organizationConfirmed(state) {
      state.status = 'signedIn';
    },
    profileReloaded(state, { payload: profile }) {
      if (!isEqual(state.profile, profile)) {
        state.profile = profile;
      }
    },
  },
});

export const {
  sessionOpened,
  sessionClosed,
  sessionHalted,
  sessionLocked,
  sessionUnlocked,
  userSwitchToggled,
  organizationConfirmed,
  profileReloaded,
} = sessionSlice.actions;
