import { useSelector } from 'react-redux';
import { selectFavouriteIds } from '../../redux/adhkar/favouritesSlice';
import { selectProgress } from '../../redux/adhkar/progressSlice';
import { getRemainingCount } from '../../utils/adhkar/progress';

/** Each card selects its own state, so a tap re-renders one card. */
export function useDhikrState(category, entry) {
  return {
    remainingCount: useSelector((state) => getRemainingCount(entry, selectProgress(state, category))),
    isFavourite: useSelector((state) => selectFavouriteIds(state).includes(entry.id)),
  };
}
