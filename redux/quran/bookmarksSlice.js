import { createSlice } from '@reduxjs/toolkit';
import { getVerseIndex, getVerseReference } from '../../utils/quran/verseReference';

/** Verse references, newest first. */
const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: [],
  reducers: {
    bookmarkToggled(state, { payload: verseIndex }) {
      const otherBookmarks = state.filter((bookmark) => getVerseIndex(bookmark) !== verseIndex);
      return otherBookmarks.length < state.length
        ? otherBookmarks
        : [getVerseReference(verseIndex), ...state];
    },
  },
});

export const { bookmarkToggled } = bookmarksSlice.actions;
export default bookmarksSlice.reducer;

export const selectBookmarks = (state) => state.bookmarks;
