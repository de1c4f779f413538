import { LIMITS } from '../../constants/limits';
import { validateRepeatCount, validateText } from '../fieldValidation';

// A draft is a sequence as typed: `{ name, phrases: [{ id, text, target }] }`, with `target` a string.

/** Returns `{ value }` with the cleaned name and phrases, or `{ errors: { name, phrases: { [id]: … } } }`. */
export function validateSequenceDraft(draft) {
  const name = validateText(draft.name, LIMITS.sequenceNameLength);
  const phrases = draft.phrases.map((phrase) => ({
    id: phrase.id,
    text: validateText(phrase.text, LIMITS.phraseLength),
    target: validateRepeatCount(phrase.target),
  }));

  if (name.error || phrases.some(({ text, target }) => text.error || target.error)) {
    const phraseErrors = phrases.map(({ id, text, target }) => [
      id,
      { text: text.error, target: target.error },
    ]);
    return { errors: { name: name.error, phrases: Object.fromEntries(phraseErrors) } };
  }
  return {
    value: {
      name: name.value,
      phrases: phrases.map(({ id, text, target }) => ({ id, text: text.value, target: target.value })),
    },
  };
}

export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((_, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}
