import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual, useDispatch, useSelector, useStore } from 'react-redux';
import { translate } from '../../locales/translate';
import { selectProgress } from '../../redux/adhkar/progressSlice';
import {
  closeReader,
  countDhikr,
  finishDhikr,
  resetAdhkar,
  undoDhikr,
} from '../../redux/adhkar/progressThunks';
import { findUnfinishedIndex, getRemainingCount, summarizeProgress } from '../../utils/adhkar/progress';
import { useCardScroll } from './useCardScroll';
import { useStrayTapFilter } from './useStrayTapFilter';

/** The reader opens at `initialDhikrId` if it is listed, and otherwise at the first unfinished card. */
export function useAdhkarReader(category, entries, initialDhikrId) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const summary = useSelector(
    (state) => summarizeProgress(entries, selectProgress(state, category)),
    shallowEqual,
  );
  const [menuEntry, setMenuEntry] = useState(null);
  const [initialIndex] = useState(() => {
    const linkedIndex = entries.findIndex((entry) => entry.id === initialDhikrId);
    if (linkedIndex !== -1) return linkedIndex;
    return Math.max(0, findUnfinishedIndex(entries, selectProgress(store.getState(), category)));
  });
  const { scrollToCard, ...list } = useCardScroll(entries, initialIndex);
  const strayTapFilter = useStrayTapFilter();

  useEffect(() => () => dispatch(closeReader(category)), [category, dispatch]);

  const cardHandlers = useMemo(() => {
    function applyTap(createThunk, entry, event) {
      const hasFinished = dispatch(createThunk(category, entry));
      const progress = selectProgress(store.getState(), category);
      AccessibilityInfo.announceForAccessibility(
        translate('adhkar.remaining', { count: getRemainingCount(entry, progress) }),
      );
      if (!hasFinished) return;

      strayTapFilter.startBurst(event);
      const nextIndex = findUnfinishedIndex(entries, progress, entries.indexOf(entry));
      if (nextIndex !== -1) scrollToCard(nextIndex);
    }

    return {
      guardTap: strayTapFilter.guardTap,
      onCount: (entry, event) => applyTap(countDhikr, entry, event),
      onFinish: (entry, event) => applyTap(finishDhikr, entry, event),
      onUndo: (entry) => dispatch(undoDhikr(category, entry)),
      onOpenMenu: setMenuEntry,
      onOpenQuran: ({ verses: [{ surah, from }] }) =>
        navigation.navigate('QuranLookup', { surah, ayah: from }),
    };
  }, [category, dispatch, entries, navigation, scrollToCard, store, strayTapFilter]);

  return {
    summary,
    list,
    cardHandlers,
    menuEntry,
    closeMenu: () => setMenuEntry(null),
    resetCounts() {
      dispatch(resetAdhkar(category, entries));
      scrollToCard(0);
    },
  };
}
