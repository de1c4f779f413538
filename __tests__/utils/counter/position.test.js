import * as fc from 'fast-check';
import {
  decrementPosition,
  incrementPosition,
  remapPosition,
  START_POSITION,
} from '../../../utils/counter/position';
import { createRange, sumNumbers } from '../../../utils/numbers';

const phrasesArbitrary = fc
  .array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 5 })
  .map((targets) => targets.map((target, id) => ({ id, target })));

const countTaps = (phrases, tapCount) =>
  createRange(tapCount).reduce((position) => incrementPosition(position, phrases), START_POSITION);
const sumTargets = (phrases) => sumNumbers(phrases.map(({ target }) => target));

test('a position accounts for every tap', () => {
  fc.assert(
    fc.property(phrasesArbitrary, fc.nat(200), (phrases, tapCount) => {
      const { rounds, phraseIndex, count } = countTaps(phrases, tapCount);
      expect(rounds * sumTargets(phrases) + sumTargets(phrases.slice(0, phraseIndex)) + count).toBe(tapCount);
    }),
  );
});

test('undo reverses a tap at any position', () => {
  fc.assert(
    fc.property(phrasesArbitrary, fc.nat(200), (phrases, tapCount) => {
      expect(decrementPosition(countTaps(phrases, tapCount + 1), phrases)).toEqual(
        countTaps(phrases, tapCount),
      );
    }),
  );
});

describe('editing the phrases', () => {
  const first = { id: 'a', target: 33 };
  const second = { id: 'b', target: 33 };

  test.each([
    ['follows a moved phrase', [second, first], { phraseIndex: 0, count: 20, rounds: 2 }],
    [
      'keeps the count below a lowered target',
      [first, { id: 'b', target: 10 }],
      { phraseIndex: 1, count: 9, rounds: 2 },
    ],
    ['restarts the round if the phrase is removed', [first], { phraseIndex: 0, count: 0, rounds: 2 }],
  ])('%s', (description, newPhrases, expectedPosition) => {
    expect(remapPosition({ phraseIndex: 1, count: 20, rounds: 2 }, [first, second], newPhrases)).toEqual(
      expectedPosition,
    );
  });
});
