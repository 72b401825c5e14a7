import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

// `profile` is `{ user, organization, organizations }`. Tokens stay out of Redux.
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', profile: null },
  reducers: {
    sessionOpened: (state, { payload: { profile, status } }) => ({
      status,
      profile,
    }),
    sessionClosed: () => ({ status: 'signedOut', profile: null }),
    organizationConfirmed(state) {
      state.status = 'signedIn';
    },
    profileReloaded(state, { payload: profile }) {
      if (
        state.profile?.user.id === profile.user.id &&
        !isEqual(state.profile, profile)
      ) {
        state.profile = profile;
      }
    },
  },
});

export const {
  sessionOpened,
  sessionClosed,
  organizationConfirmed,
  profileReloaded,
} = sessionSlice.actions;
