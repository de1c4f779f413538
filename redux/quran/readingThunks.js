import { translate } from '../../locales/translate';
import { toIsoString } from '../../utils/dates';
import { FULL_SCOPE_ID, getScopeRange } from '../../utils/quran/scopes';
import { getVerseReference } from '../../utils/quran/verseReference';
import { readingSaved, scopeCompleted, scopeRelocated } from '../actions';
import { noticeShown, selectToday } from '../sessionSlice';
import { playHaptic } from '../settingsSlice';
import { logPassedVerses } from './passedVersesSlice';
import { selectScope } from './scopeSlice';

const dispatchPosition =
  (createPositionAction, { verseIndex, ...payload }) =>
  (dispatch, getState, { clock }) => {
    const reference = getVerseReference(verseIndex);
    dispatch(
      createPositionAction({
        ...payload,
        reference,
        date: selectToday(getState()),
        updatedAt: toIsoString(clock.now()),
      }),
    );
  };

/** `scopeId` is null for a look-up, which moves no scope. */
export const saveReading =
  ({ scopeId, verseIndex, nextPage, passedRanges }) =>
  (dispatch) => {
    dispatch(dispatchPosition(readingSaved, { scopeId, verseIndex, nextPage }));
    dispatch(logPassedVerses(passedRanges));
  };

export const relocateFullScope = (verseIndex) =>
  dispatchPosition(scopeRelocated, { scopeId: FULL_SCOPE_ID, verseIndex });

export const completeScope = (scopeId) => (dispatch, getState) => {
  dispatch(dispatchPosition(scopeCompleted, { scopeId, verseIndex: getScopeRange(scopeId).first }));

  const count = selectScope(getState(), scopeId).completions;
  dispatch(
    noticeShown(translate('quran.completion.counted', { name: translate(`quran.scopes.${scopeId}`), count })),
  );
  dispatch(playHaptic('target'));
};
