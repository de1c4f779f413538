import { createSlice } from '@reduxjs/toolkit';

const locationSlice = createSlice({
  name: 'location',
  initialState: null,
  reducers: {
    locationChanged: (state, { payload: location }) => location,
  },
});

export const { locationChanged } = locationSlice.actions;
export default locationSlice.reducer;

export const selectLocation = (state) => state.location;
