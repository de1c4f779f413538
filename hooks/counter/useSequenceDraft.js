import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LIMITS } from '../../constants/limits';
import { translate } from '../../locales/translate';
import { sequenceActivated } from '../../redux/counter/counterSlice';
import { addSequence, selectSequence, updateSequence } from '../../redux/counter/sequencesSlice';
import { moveItem, validateSequenceDraft } from '../../utils/counter/sequenceDraft';
import { useServices } from '../useServices';

const EMPTY_PHRASE = { text: '', target: '33' };

function createDraft(editedSequence, template, createId) {
  const source = editedSequence ?? template;
  if (!source) return { name: '', phrases: [{ ...EMPTY_PHRASE, id: createId() }] };

  const phrases = source.phrases.map(({ id, text, target }) => ({
    id: editedSequence ? id : createId(),
    text,
    target: String(target),
  }));
  const copyName = translate('sequences.copyName', source).slice(0, LIMITS.sequenceNameLength);
  return { name: editedSequence ? source.name : copyName, phrases };
}

/** Edits the user's sequence `sequenceId`, or a new one that starts as a copy of `templateId` or empty. */
export function useSequenceDraft({ sequenceId, templateId } = {}) {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const linkedSequence = useSelector((state) => selectSequence(state, sequenceId));
  const editedSequence = linkedSequence?.builtIn ? undefined : linkedSequence;
  const template = useSelector((state) => selectSequence(state, templateId));
  const [initialDraft] = useState(() => createDraft(editedSequence, template, createId));
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasSaved, setHasSaved] = useState(false);

  const { value, errors } = validateSequenceDraft(draft);
  const setPhrases = (phrases) => setDraft({ ...draft, phrases });

  /** Returns false, and shows the errors, if the draft is invalid. */
  function saveDraft() {
    setHasSubmitted(true);
    // The screen stays tappable while it animates out.
    if (errors || hasSaved) return false;
    setHasSaved(true);
    if (editedSequence) dispatch(updateSequence({ ...value, id: editedSequence.id }));
    else dispatch(sequenceActivated(dispatch(addSequence(value))));
    return true;
  }

  return {
    draft,
    errors: hasSubmitted ? errors : undefined,
    isNew: !editedSequence,
    hasChanges: draft !== initialDraft,
    saveDraft,
    setName: (name) => setDraft({ ...draft, name }),
    addPhrase: () => setPhrases([...draft.phrases, { ...EMPTY_PHRASE, id: createId() }]),
    changePhrase: (changed) =>
      setPhrases(draft.phrases.map((phrase) => (phrase.id === changed.id ? changed : phrase))),
    removePhrase: (id) => setPhrases(draft.phrases.filter((phrase) => phrase.id !== id)),
    movePhrase: (fromIndex, toIndex) => setPhrases(moveItem(draft.phrases, fromIndex, toIndex)),
  };
}
