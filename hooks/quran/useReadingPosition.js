import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { readerFocused } from '../../redux/quran/lastReadSlice';
import { completeScope } from '../../redux/quran/readingThunks';
import { selectScope } from '../../redux/quran/scopeSlice';
import { getVerseIndex, getVerseReference } from '../../utils/quran/verseReference';
import { useReadingAutosave } from './useReadingAutosave';

/**
 * Holds and saves the reader's position: that of the scope `scopeId`, or else from `lookupVerseIndex` on.
 * `jumpCount` grows whenever the position changes other than by scrolling, and the list must reopen there.
 */
export function useReadingPosition(scopeId, lookupVerseIndex) {
  const dispatch = useDispatch();
  const store = useStore();
  const isFocused = useIsFocused();
  const { scheduleSave, flushSave } = useReadingAutosave(scopeId);
  const readScopePosition = () => getVerseIndex(selectScope(store.getState(), scopeId));

  const [verseIndex, setVerseIndex] = useState(scopeId ? readScopePosition : lookupVerseIndex);
  const [jumpCount, setJumpCount] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const [isLastVerseVisible, setIsLastVerseVisible] = useState(false);
  // Taps and scroll events that were queued before a jump still reach the handlers of the replaced list.
  const latestJumpCount = useRef(0);

  function jumpToScopePosition() {
    latestJumpCount.current += 1;
    setJumpCount(latestJumpCount.current);
    setVerseIndex(readScopePosition());
    setHasScrolled(false);
    setIsLastVerseVisible(false);
  }

  const handleViewportChange = useCallback(
    (viewport, { hasMoved, passedRange }) => {
      if (jumpCount !== latestJumpCount.current) return;
      setIsLastVerseVisible(viewport.isLastVerseVisible);
      // Momentum goes on scrolling a screen that the user has left.
      if (!hasMoved || !isFocused) return;

      setHasScrolled(true);
      setVerseIndex(viewport.verseIndex);
      scheduleSave(viewport, passedRange);
    },
    [jumpCount, isFocused, scheduleSave],
  );

  function countCompletion() {
    if (jumpCount !== latestJumpCount.current) return;
    flushSave();
    dispatch(completeScope(scopeId));
    jumpToScopePosition();
  }

  const handleFocus = useEffectEvent(() => {
    // A screen above this one may have moved the scope.
    const currentVerseIndex = scopeId ? readScopePosition() : verseIndex;
    if (currentVerseIndex !== verseIndex) jumpToScopePosition();
    dispatch(readerFocused({ scopeId, reference: getVerseReference(currentVerseIndex) }));
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return { verseIndex, jumpCount, hasScrolled, isLastVerseVisible, handleViewportChange, countCompletion };
}
