// A position is `{ phraseIndex, count, rounds }`. `count` is always below the phrase's target.

export const START_POSITION = { phraseIndex: 0, count: 0, rounds: 0 };

export function isStartPosition({ phraseIndex, count, rounds }) {
  return phraseIndex === 0 && count === 0 && rounds === 0;
}

export function incrementPosition({ phraseIndex, count, rounds }, phrases) {
  if (count + 1 < phrases[phraseIndex].target) return { phraseIndex, count: count + 1, rounds };
  if (phraseIndex + 1 < phrases.length) return { phraseIndex: phraseIndex + 1, count: 0, rounds };
  return { phraseIndex: 0, count: 0, rounds: rounds + 1 };
}

/** The exact inverse of incrementPosition, so undo needs no stored history. */
export function decrementPosition({ phraseIndex, count, rounds }, phrases) {
  if (count > 0) return { phraseIndex, count: count - 1, rounds };
  if (phraseIndex > 0) {
    return { phraseIndex: phraseIndex - 1, count: phrases[phraseIndex - 1].target - 1, rounds };
  }
  if (rounds > 0) {
    return { phraseIndex: phrases.length - 1, count: phrases.at(-1).target - 1, rounds: rounds - 1 };
  }
  return START_POSITION;
}

export function clampPosition({ phraseIndex, count, rounds }, phrases) {
  const phrase = phrases[phraseIndex];
  if (!phrase) return { ...START_POSITION, rounds };
  return { phraseIndex, count: Math.min(count, phrase.target - 1), rounds };
}

/** Follows the current phrase through an edit. If it was removed, the round starts again. */
export function remapPosition(position, oldPhrases, newPhrases) {
  const phraseId = oldPhrases[position.phraseIndex].id;
  const phraseIndex = newPhrases.findIndex((phrase) => phrase.id === phraseId);
  return clampPosition({ ...position, phraseIndex }, newPhrases);
}
