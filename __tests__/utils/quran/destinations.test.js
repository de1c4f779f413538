import { SURAHS } from '../../../constants/quranMetadata';
import { findDestinations } from '../../../utils/quran/destinations';

function listDestinations(query) {
  return findDestinations(query).destinations.map(
    ({ kind, reference }) => `${kind} ${reference.surah}:${reference.ayah}`,
  );
}

describe('findDestinations', () => {
  test('finds every surah by its name alone', () => {
    expect(SURAHS.map(({ nameAr }) => listDestinations(nameAr))).toEqual(
      SURAHS.map(({ number }) => [`surah ${number}:1`]),
    );
  });

  test.each([
    '2:255',
    '٢:٢٥٥',
    ' ۲ / ۲۵۵ ',
    'البقرة 255',
    'بقره٢٥٥',
    'سُورَة البقرة، الآية 255',
    'سورة 2 آية 255',
  ])('reads %p as a verse', (query) => {
    expect(listDestinations(query)).toEqual(['verse 2:255']);
  });

  test.each([
    ['صفحة ٢٩٣', ['page 17:105']],
    ['الجزء 30', ['juz 78:1']],
    ['18', ['page 2:113', 'surah 18:1', 'juz 23:1']],
    ['604', ['page 112:1']],
    ['ص 3', ['page 2:6', 'verse 38:3']],
    ['ياسين', ['surah 36:1']],
    ['عمران', ['surah 3:1']],
    ['الكه', ['surah 18:1']],
  ])('reads %p as %j', (query, expected) => {
    expect(listDestinations(query)).toEqual(expected);
  });

  test.each([
    ['البقرة 287', { kind: 'verse', surah: 2, max: 286 }],
    ['115:1', { kind: 'surah', max: 114 }],
    ['605', { kind: 'page', max: 604 }],
    ['جزء ٠', { kind: 'juz', max: 30 }],
  ])('reports the valid range for %p', (query, rangeError) => {
    expect(findDestinations(query)).toEqual({ destinations: [], rangeError });
  });

  test.each(['', 'الحمد لله', '1 2 3'])('finds neither a destination nor an error in %p', (query) => {
    expect(findDestinations(query)).toEqual({ destinations: [], rangeError: null });
  });
});
