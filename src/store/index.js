import { configureStore } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { connectionSlice } from './connectionSlice';
import { overlaySlice } from './overlaySlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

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
