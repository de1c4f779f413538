import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { noticeDismissed, selectNotice } from '../redux/sessionSlice';

const MIN_DURATION_MS = 2500;
const MS_PER_CHARACTER = 80;

/** Returns the text of the current notice, and dismisses the notice once there has been time to read it. */
export function useNoticeText() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);

  useEffect(() => {
    if (!notice) return undefined;
    const durationMs = Math.max(MIN_DURATION_MS, notice.text.length * MS_PER_CHARACTER);
    const timer = setTimeout(() => dispatch(noticeDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
  return notice?.text;
}
