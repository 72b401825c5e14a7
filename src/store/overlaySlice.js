import { createSlice } from '@reduxjs/toolkit';

// A modal covers whatever the root draws, so each modal mounts its own host for
// toasts, the lock screen and confirmations.
export const overlaySlice = createSlice({
  name: 'overlay',
  initialState: { toast: [], lock: [], confirmation: [] },
  reducers: {
    hostMounted(state, { payload: { overlay, hostId } }) {
      state[overlay].push(hostId);
    },
    hostUnmounted(state, { payload: { overlay, hostId } }) {
      state[overlay] = state[overlay].filter(id => id !== hostId);
    },
  },
});

export const { hostMounted, hostUnmounted } = overlaySlice.actions;
