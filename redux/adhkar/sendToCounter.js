import { LIMITS } from '../../constants/limits';
import { removeVowelMarks } from '../../utils/vowelMarks';
import { sequenceActivated } from '../counter/counterSlice';
import { addSequence, selectCanAddSequence, selectSequences } from '../counter/sequencesSlice';

/** A dhikr that is said once gets a full string of beads, since a target of 1 would always display 0. */
const DEFAULT_TARGET = 33;

function createSequenceName({ title, text }) {
  const name = title ?? (removeVowelMarks(text) || text);
  if (name.length <= LIMITS.sequenceNameLength) return name;
  return `${name.slice(0, LIMITS.sequenceNameLength - 1).replace(/\s+\S*$/, '')}…`;
}

/**
 * Activates a one-phrase sequence for `entry`, creating it unless it exists.
 * Returns "sent", or the reason for refusing: "tooLong" or "tooManySequences".
 */
export const sendToCounter =
  (entry) =>
  (dispatch, getState, { createId }) => {
    if (entry.text.length > LIMITS.phraseLength) return 'tooLong';

    const existingSequence = selectSequences(getState()).find(
      ({ phrases }) => phrases.length === 1 && phrases[0].text === entry.text,
    );
    if (!existingSequence && !selectCanAddSequence(getState())) return 'tooManySequences';

    const phrase = {
      id: createId(),
      text: entry.text,
      target: entry.repeat > 1 ? entry.repeat : DEFAULT_TARGET,
    };
    const sequenceId =
      existingSequence?.id ?? dispatch(addSequence({ name: createSequenceName(entry), phrases: [phrase] }));
    dispatch(sequenceActivated(sequenceId));
    return 'sent';
  };
