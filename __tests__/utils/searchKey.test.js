import searchIndex from '../../assets/data/quran/search-index.json';
import { createRange } from '../../utils/numbers';
import { encodeSearchKey } from '../../utils/searchKey';
import { foldSearchText } from '../../utils/searchText';

const LATIN_AND_ARABIC_CHARACTERS = String.fromCodePoint(...createRange(0x700));
const FOLDED_CHARACTERS = [...new Set(foldSearchText(LATIN_AND_ARABIC_CHARACTERS))];

test('distinct folded characters have distinct keys', () => {
  expect(new Set(FOLDED_CHARACTERS.map(encodeSearchKey)).size).toBe(FOLDED_CHARACTERS.length);
});

test('a key has no regular expression syntax', () => {
  expect(encodeSearchKey(FOLDED_CHARACTERS.join(''))).not.toMatch(/[\\^$.*+?()[\]{}|-]/);
});

test("the Quran's search index is ASCII", () => {
  expect(searchIndex.filter((key) => /[^ -~]/.test(key))).toEqual([]);
});
