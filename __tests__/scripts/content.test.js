import { buildDataFiles } from '../../scripts/content/buildContent';
import { readSourceVerses } from '../../scripts/content/buildQuranFiles';
import { readDataFile } from '../../scripts/content/dataFiles';
import { resolvePassage } from '../../scripts/content/resolvePassage';

const sourceVerses = readSourceVerses();
const resolveRange = (range) => resolvePassage({ verses: [range] }, sourceVerses);
const getVerseText = (surah, ayah) =>
  sourceVerses.find((verse) => verse.surah === surah && verse.ayah === ayah).text;

test('every generated file is up to date with `npm run content`', () => {
  const staleFiles = Object.entries(buildDataFiles()).filter(
    ([path, value]) => JSON.stringify(readDataFile(path)) !== JSON.stringify(value),
  );
  expect(staleFiles.map(([path]) => path)).toEqual([]);
});

test('a passage is the unchanged verses with their markers', () => {
  expect(resolveRange({ surah: 2, from: 285, to: 286 }).text).toBe(
    `${getVerseText(2, 285)}\u00a0\u06dd٢٨٥ ${getVerseText(2, 286)}\u00a0\u06dd٢٨٦`,
  );
});

test('a word range that ends inside a verse has no marker', () => {
  expect(resolveRange({ surah: 1, from: 2, to: 2, fromWord: 2, toWord: 3 }).text).toBe(
    getVerseText(1, 2).split(' ').slice(1, 3).join(' '),
  );
});

test.each([
  [{ surah: 112, from: 1, to: 4 }, true],
  [{ surah: 1, from: 1, to: 7 }, false],
  [{ surah: 2, from: 255, to: 255 }, false],
])('the passage %j has a basmala heading: %s', (range, hasBasmala) => {
  expect(Boolean(resolveRange(range).basmala)).toBe(hasBasmala);
});
