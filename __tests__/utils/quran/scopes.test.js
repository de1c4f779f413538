import { getReadingProgress, getSurahTarget, isInScope } from '../../../utils/quran/scopes';

test.each([
  ['kahf', 18, 110, true],
  ['kahf', 19, 1, false],
  ['baqarah', 1, 8, false],
  ['full', 114, 6, true],
])('isInScope(%s, %i:%i) is %p', (scopeId, surah, ayah, expected) => {
  expect(isInScope(scopeId, { surah, ayah })).toBe(expected);
});

test.each([
  ['full', { readCount: 16, verseCount: 6236 }],
  [null, { readCount: 9, verseCount: 286 }],
])('getReadingProgress at 2:10 with scopeId %p is %j', (scopeId, expected) => {
  expect(getReadingProgress({ scopeId, surah: 2, ayah: 10 })).toEqual(expected);
});

describe('getSurahTarget', () => {
  test('opens a featured surah in its own scope, even when the whole-Quran position is there', () => {
    expect(getSurahTarget(2, 2)).toEqual({ scopeId: 'baqarah' });
  });

  test('resumes the whole-Quran scope from the surah that holds its position', () => {
    expect(getSurahTarget(5, 5)).toEqual({ scopeId: 'full' });
  });

  test('looks up any other surah', () => {
    expect(getSurahTarget(67, 5)).toEqual({ surah: 67, ayah: 1 });
  });
});
