import { createSlice, nanoid } from '@reduxjs/toolkit';

const MAX_TOASTS = 2;

// A modal covers the root's toasts, so each modal mounts a host of its own, and
// only the last of `hostIds` draws them.
export const toastSlice = createSlice({
  name: 'toast',
  initialState: { toasts: [], hostIds: [] },
  reducers: {
    toastAdded: {
      prepare: toast => ({ payload: { id: nanoid(), ...toast } }),
      reducer(state, { payload: toast }) {
        const others = state.toasts.filter(
          each => each.message !== toast.message,
        );
        state.toasts = [...others, toast].slice(-MAX_TOASTS);
      },
    },
    toastDismissed(state, { payload: id }) {
      state.toasts = state.toasts.filter(toast => toast.id !== id);
    },
    toastHostMounted(state, { payload: hostId }) {
      state.hostIds.push(hostId);
    },
    toastHostUnmounted(state, { payload: hostId }) {
      state.hostIds = state.hostIds.filter(id => id !== hostId);
    },
  },
});

export const {
  toastAdded,
  toastDismissed,
  toastHostMounted,
  toastHostUnmounted,
} = toastSlice.actions;
