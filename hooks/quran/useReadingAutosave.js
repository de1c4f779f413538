import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { saveReading } from '../../redux/quran/readingThunks';
import { useOnLeave } from './useOnLeave';

const DEBOUNCE_MS = 1000;
/** Auto-scroll never rests, so the debounce alone would never fire. */
const MAX_WAIT_MS = 3000;

/** Returns `scheduleSave(viewport, passedRange)` and `flushSave()`. Leaving the reader flushes. */
export function useReadingAutosave(scopeId) {
  const dispatch = useDispatch();
  const pendingSave = useRef(null);

  const flushSave = useCallback(() => {
    if (!pendingSave.current) return;
    const { viewport, passedRanges, debounceTimer, maxWaitTimer } = pendingSave.current;
    pendingSave.current = null;
    clearTimeout(debounceTimer);
    clearTimeout(maxWaitTimer);
    dispatch(saveReading({ ...viewport, scopeId, passedRanges }));
  }, [dispatch, scopeId]);

  const scheduleSave = useCallback(
    (viewport, passedRange) => {
      const { passedRanges = [], debounceTimer, maxWaitTimer } = pendingSave.current ?? {};
      clearTimeout(debounceTimer);
      pendingSave.current = {
        viewport,
        passedRanges: passedRange ? [...passedRanges, passedRange] : passedRanges,
        debounceTimer: setTimeout(flushSave, DEBOUNCE_MS),
        maxWaitTimer: maxWaitTimer ?? setTimeout(flushSave, MAX_WAIT_MS),
      };
    },
    [flushSave],
  );

  useOnLeave(flushSave);
  return { scheduleSave, flushSave };
}
