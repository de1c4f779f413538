import { createSelector, createSlice } from '@reduxjs/toolkit';
import { BUILT_IN_SEQUENCE } from '../../constants/builtInSequence';
import { LIMITS } from '../../constants/limits';
import { toIsoString } from '../../utils/dates';

const sequencesSlice = createSlice({
  name: 'sequences',
  initialState: [],
  reducers: {
    sequenceAdded(state, { payload: sequence }) {
      state.push(sequence);
    },
    /** The payload also carries `previousPhrases`, for the counter slice. */
    sequenceUpdated(state, { payload: { id, name, phrases } }) {
      const sequence = state.find((candidate) => candidate.id === id);
      sequence.name = name;
      sequence.phrases = phrases;
    },
    sequenceDeleted: (state, { payload: id }) => state.filter((sequence) => sequence.id !== id),
  },
});

export const { sequenceUpdated, sequenceDeleted } = sequencesSlice.actions;
export default sequencesSlice.reducer;

export const selectSequences = createSelector([(state) => state.sequences], (sequences) => [
  BUILT_IN_SEQUENCE,
  ...sequences,
]);
export const selectSequence = (state, id) => selectSequences(state).find((sequence) => sequence.id === id);
export const selectCanAddSequence = (state) => state.sequences.length < LIMITS.sequenceCount;

/** Returns the id of the new sequence. */
export const addSequence =
  ({ name, phrases }) =>
  (dispatch, getState, { clock, createId }) => {
    const id = createId();
    const createdAt = toIsoString(clock.now());
    dispatch(sequencesSlice.actions.sequenceAdded({ id, name, builtIn: false, phrases, createdAt }));
    return id;
  };

export const updateSequence =
  ({ id, name, phrases }) =>
  (dispatch, getState) => {
    dispatch(sequenceUpdated({ id, name, phrases, previousPhrases: selectSequence(getState(), id).phrases }));
  };
