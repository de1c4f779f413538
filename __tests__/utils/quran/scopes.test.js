import { getScopeProgress, getSurahTarget, isInScope } from '../../../utils/quran/scopes';

test.each([
  ['kahf', 18, 110, true],
  ['kahf', 19, 1, false],
  ['baqarah', 1, 8, false],
  ['full', 114, 6, true],
])('isInScope(%s, %i:%i) is %p', (scopeId, surah, ayah, expected) => {
  expect(isInScope(scopeId, { surah, ayah })).toBe(expected);
});

test('getScopeProgress counts the verses before the position', () => {
  expect(getScopeProgress({ id: 'kahf', surah: 18, ayah: 1 })).toBe(0);
  expect(getScopeProgress({ id: 'kahf', surah: 18, ayah: 56 })).toBe(0.5);
});

describe('getSurahTarget', () => {
  test('opens a featured surah in its own scope, even when the whole-Quran position is there', () => {
    expect(getSurahTarget(2, { surah: 2, ayah: 30 })).toEqual({ scopeId: 'baqarah' });
  });

  test('resumes the whole-Quran scope from the surah that holds its position', () => {
    expect(getSurahTarget(5, { surah: 5, ayah: 20 })).toEqual({ scopeId: 'full' });
  });

  test('looks up any other surah', () => {
    expect(getSurahTarget(67, { surah: 5, ayah: 20 })).toEqual({ surah: 67, ayah: 1 });
  });
});
