import { createSlice, nanoid } from '@reduxjs/toolkit';

const MAX_TOASTS = 2;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { toasts: [] },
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
  },
});

export const { toastAdded, toastDismissed } = toastSlice.actions;
