import { useIsFocused } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectResumeTarget } from '../../redux/quran/lastReadSlice';
import { selectPortion, selectReadingPlan } from '../../redux/quran/readingPlanSlice';
import { selectScopes } from '../../redux/quran/scopeSlice';
import { selectTodayLog } from '../../redux/streak/logSlice';

const selectReadingSummary = (state) => ({
  scopes: selectScopes(state),
  resumeTarget: selectResumeTarget(state),
  plan: selectReadingPlan(state),
  portion: selectPortion(state),
  todayVerseCount: selectTodayLog(state).quranVerses,
});

/** What Home and the Quran index show. It is frozen under the reader, whose saves would re-render them. */
export function useReadingSummary() {
  const isFocused = useIsFocused();
  return useSelector(selectReadingSummary, (previous, next) => !isFocused || shallowEqual(previous, next));
}
