import { createSlice } from '@reduxjs/toolkit';

const alertsSlice = createSlice({
  name: 'alerts',
  initialState: null,
  reducers: {
    alertsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { alertsChanged } = alertsSlice.actions;
export default alertsSlice.reducer;

export const selectAlerts = (state) => state.alerts;
