import { SET_SUMMARIES } from '../../constants/adhkarContent';
import { selectSetEntries } from '../../redux/adhkar/adhkarSelectors';
import { finishDhikr } from '../../redux/adhkar/progressThunks';

/** Finishes every visible entry of `category` through the store, except the last `unfinishedCount`. */
export function finishSet(store, category, unfinishedCount = 0) {
  const entries = selectSetEntries(store.getState(), SET_SUMMARIES[category]);
  for (const entry of entries.slice(0, entries.length - unfinishedCount))
    store.dispatch(finishDhikr(category, entry));
}
