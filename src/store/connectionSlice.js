import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => ({ isOnline }),
  },
});

export const { connectionChanged } = connectionSlice.actions;
