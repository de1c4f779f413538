import * as fc from 'fast-check';
import { foldSearchText } from '../../utils/searchText';

describe('foldSearchText', () => {
  test.each([
    ['vowel marks', 'الصَّلَاةَ', 'الصلاة'],
    ['tatweel', 'الصـــلاة', 'الصلاة'],
    ['ta marbuta', 'الصلاه', 'الصلاة'],
    ['hamza seats', 'إبراهيم آمن بالمؤمنين', 'ابراهيم امن بالمومنين'],
    ['Persian letters', 'کریم', 'كريم'],
    ['presentation forms', 'ﻻ ﺇﻟﻪ', 'لا إله'],
    ['direction marks and stray spaces', '\u200f رب   العالمين\u200e ', 'رب العالمين'],
    ['Arabic-Indic and Persian digits', '٢:۲۵۵', '2 255'],
    ['Latin case and accents', 'İSTANBUL São Diyarbakır', 'istanbul sao diyarbakir'],
    ['a dagger alif that is written out', 'ٱلْعَـٰلَمِينَ', 'العالمين'],
    ['a dagger alif that is not written out', 'ذَٰلِكَ ٱلرَّحْمَـٰنُ اللّٰه', 'ذلك الرحمن الله'],
    ['a dagger alif on waw', 'ٱلصَّلَوٰةَ', 'الصلاة'],
    ['a dagger alif on final ya', 'عَلَىٰ مُوسَىٰٓ', 'على موسى'],
    ['long demonstratives', 'ذالك هاذا هاؤلاء هاكذا أولائك', 'ذلك هذا هؤلاء هكذا أولئك'],
    ['other long spellings', 'لاكن الرحمان إلاه وإلاهكم', 'لكن الرحمن إله وإلهكم'],
    ['alternative spellings', 'السموات داوود رؤوف مسؤولا', 'السماوات داود رءوف مسئولا'],
    ['a joined vocative', 'ياأيها وياقوم', 'يا أيها ويا قوم'],
  ])('ignores %s', (_, variant, standard) => {
    expect(foldSearchText(variant)).toBe(foldSearchText(standard));
  });

  test('keeps the alif of words that only resemble إلاه', () => {
    expect(foldSearchText('الأهلة الأهواز')).toBe('الاهله الاهواز');
  });

  test('returns only letters and digits separated by single spaces', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(foldSearchText(text)).toMatch(/^([a-z0-9ء-ي]+( [a-z0-9ء-ي]+)*)?$/);
      }),
    );
  });
});
