import { useSelector } from 'react-redux';
import { selectBadgeEarnedBy } from '../../redux/adhkar/adhkarSelectors';
import { selectCurrentStreak } from '../../redux/streak/streakSlice';

/** Returns what the banner of a finished `category` celebrates. */
export function useCompletion(category) {
  return {
    streakDayCount: useSelector(selectCurrentStreak),
    newBadge: useSelector((state) => selectBadgeEarnedBy(state, category)),
  };
}
