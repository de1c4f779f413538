import { createSelector, createSlice } from '@reduxjs/toolkit';
import { advancePlan, createPlan, getPortion, relocatePlan } from '../../utils/quran/readingPlan';
import { FULL_SCOPE_ID } from '../../utils/quran/scopes';
import { getPageNumber, getVerseIndex } from '../../utils/quran/verseReference';
import { readingSaved, scopeCompleted, scopeRelocated } from '../actions';
import { selectToday } from '../sessionSlice';
import { selectScope } from './scopeSlice';

const getVersePage = (reference) => getPageNumber(getVerseIndex(reference));

/** The plan follows the whole-Quran scope and ends with its completion. */
const readingPlanSlice = createSlice({
  name: 'readingPlan',
  initialState: null,
  reducers: {
    planCreated: (state, { payload: plan }) => plan,
    planRemoved: () => null,
  },
  extraReducers: (builder) => {
    builder
      .addCase(readingSaved, (plan, { payload: { scopeId, nextPage, date } }) =>
        plan && scopeId === FULL_SCOPE_ID && nextPage !== plan.nextPage
          ? advancePlan(plan, nextPage, date)
          : plan,
      )
      .addCase(
        scopeRelocated,
        (plan, { payload: { reference, date } }) => plan && relocatePlan(plan, getVersePage(reference), date),
      )
      .addCase(scopeCompleted, (plan, { payload: { scopeId } }) => (scopeId === FULL_SCOPE_ID ? null : plan));
  },
});

export const { planRemoved } = readingPlanSlice.actions;
export default readingPlanSlice.reducer;

export const selectReadingPlan = (state) => state.readingPlan;

export const selectNextPage = (state) =>
  selectReadingPlan(state)?.nextPage ?? getVersePage(selectScope(state, FULL_SCOPE_ID));

/** Returns today's portion, or null if there is no plan or it has not started. */
export const selectPortion = createSelector(
  [selectReadingPlan, selectToday],
  (plan, today) => plan && getPortion(plan, today),
);

export const startPlan = (period) => (dispatch, getState) => {
  const plan = createPlan(period, selectNextPage(getState()), selectToday(getState()));
  dispatch(readingPlanSlice.actions.planCreated(plan));
};
