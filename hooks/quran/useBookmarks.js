import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { translate } from '../../locales/translate';
import { bookmarkToggled, selectBookmarks } from '../../redux/quran/bookmarksSlice';
import { noticeShown } from '../../redux/sessionSlice';
import { getVerseIndex } from '../../utils/quran/verseReference';

export function useBookmarks() {
  const dispatch = useDispatch();
  const bookmarks = useSelector(selectBookmarks);
  const bookmarkedIndexes = useMemo(() => bookmarks.map(getVerseIndex), [bookmarks]);

  function toggleBookmark(verseIndex) {
    dispatch(bookmarkToggled(verseIndex));
    dispatch(
      noticeShown(
        translate(`quran.bookmarks.${bookmarkedIndexes.includes(verseIndex) ? 'removed' : 'added'}`),
      ),
    );
  }

  return { bookmarkedIndexes, toggleBookmark };
}
