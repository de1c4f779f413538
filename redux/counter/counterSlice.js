import { createSlice } from '@reduxjs/toolkit';
import { BUILT_IN_SEQUENCE } from '../../constants/builtInSequence';
import {
  clampPosition,
  decrementPosition,
  incrementPosition,
  isStartPosition,
  remapPosition,
  START_POSITION,
} from '../../utils/counter/position';
import { toIsoString } from '../../utils/dates';
import { beadCounted, beadUndone } from '../actions';
import { selectToday } from '../sessionSlice';
import { playHaptic } from '../settingsSlice';
import { selectSequence, sequenceDeleted, sequenceUpdated } from './sequencesSlice';

/** Makes `sequenceId` active, at the position where it was last left. */
function resumeSequence(state, sequenceId) {
  Object.assign(state, { sequenceId }, state.savedPositions[sequenceId] ?? START_POSITION);
  delete state.savedPositions[sequenceId];
}

const counterSlice = createSlice({
  name: 'counter',
  initialState: null,
  reducers: {
    counterReset(state) {
      Object.assign(state, START_POSITION);
    },
    sequenceActivated(state, { payload: sequenceId }) {
      const { phraseIndex, count, rounds } = state;
      state.savedPositions[state.sequenceId] = { phraseIndex, count, rounds };
      resumeSequence(state, sequenceId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(beadCounted, (state, { payload: { phrases, tappedAt } }) => {
        Object.assign(state, incrementPosition(state, phrases), { lastTapAt: tappedAt });
      })
      .addCase(beadUndone, (state, { payload: { phrases } }) => {
        Object.assign(state, decrementPosition(state, phrases));
      })
      .addCase(sequenceUpdated, (state, { payload: { id, phrases, previousPhrases } }) => {
        const position = id === state.sequenceId ? state : state.savedPositions[id];
        if (position) Object.assign(position, remapPosition(position, previousPhrases, phrases));
      })
      .addCase(sequenceDeleted, (state, { payload: id }) => {
        delete state.savedPositions[id];
        if (id === state.sequenceId) resumeSequence(state, BUILT_IN_SEQUENCE.id);
      });
  },
});

export const { counterReset, sequenceActivated } = counterSlice.actions;
export default counterSlice.reducer;

export const selectCounter = (state) => state.counter;
export const selectActiveSequence = (state) => selectSequence(state, state.counter.sequenceId);
export const selectCurrentPhrase = (state) => selectActiveSequence(state).phrases[state.counter.phraseIndex];

/** Returns the counter record with every position valid for its sequence. */
export function repairCounter(state) {
  const savedPositions = {};
  for (const [id, position] of Object.entries(state.counter.savedPositions)) {
    const savedSequence = selectSequence(state, id);
    if (savedSequence) savedPositions[id] = clampPosition(position, savedSequence.phrases);
  }

  const sequence = selectActiveSequence(state);
  const activePosition = sequence
    ? clampPosition(state.counter, sequence.phrases)
    : { sequenceId: BUILT_IN_SEQUENCE.id, ...START_POSITION };
  return { ...state.counter, ...activePosition, savedPositions };
}

export const countBead =
  () =>
  (dispatch, getState, { clock }) => {
    const { phrases } = selectActiveSequence(getState());
    dispatch(beadCounted({ phrases, date: selectToday(getState()), tappedAt: toIsoString(clock.now()) }));
    dispatch(playHaptic(selectCounter(getState()).count === 0 ? 'target' : 'tap'));
  };

export const undoBead = () => (dispatch, getState) => {
  if (isStartPosition(selectCounter(getState()))) return;
  dispatch(beadUndone({ phrases: selectActiveSequence(getState()).phrases, date: selectToday(getState()) }));
};
