import { createSlice } from '@reduxjs/toolkit';
import { customDhikrDeleted } from './customAdhkarSlice';

const removeId = (ids, removedId) => ids.filter((id) => id !== removedId);

const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [],
  reducers: {
    favouriteToggled: (state, { payload: id }) => (state.includes(id) ? removeId(state, id) : [...state, id]),
  },
  extraReducers: (builder) => {
    builder.addCase(customDhikrDeleted, (state, { payload: id }) => removeId(state, id));
  },
});

export const { favouriteToggled } = favouritesSlice.actions;
export default favouritesSlice.reducer;

export const selectFavouriteIds = (state) => state.favourites;
