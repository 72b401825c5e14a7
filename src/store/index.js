import { configureStore } from '@reduxjs/toolkit';
import { api } from '../api/api.js';
import { connectionSlice } from './connectionSlice.js';
import { overlaySlice } from './overlaySlice.js';
import { sessionSlice } from './sessionSlice.js';
import { toastSlice } from './toastSlice.js';

export const createStore = services =>
  configureStore({
    reducer: {
      api: api.reducer,
      connection: connectionSlice.reducer,
      overlay: overlaySlice.reducer,
      session: sessionSlice.reducer,
      toast: toastSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Uploads pass files and callbacks as request arguments.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
