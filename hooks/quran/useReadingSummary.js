import { useSelector } from 'react-redux';
import { selectResumeTarget } from '../../redux/quran/lastReadSlice';
import { selectPortion, selectReadingPlan } from '../../redux/quran/readingPlanSlice';
import { selectScopes } from '../../redux/quran/scopeSlice';
import { selectTodayLog } from '../../redux/streak/logSlice';

/** What Home and the Quran index show. It changes with every save of the reader above them. */
export function useReadingSummary() {
  return {
    scopes: useSelector(selectScopes),
    resumeTarget: useSelector(selectResumeTarget),
    plan: useSelector(selectReadingPlan),
    portion: useSelector(selectPortion),
    todayVerseCount: useSelector((state) => selectTodayLog(state).quranVerses),
  };
}
