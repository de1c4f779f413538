import { drawVerseText, formatVerseMarker } from '../../utils/quran/drawing';
import { hasBasmalaHeading } from '../../utils/quran/fragments';
import { foldSearchText } from '../../utils/searchText';

function sliceVerse(verse, range, nextVerseText = '') {
  const words = verse.text.split(' ');
  const startIndex = verse.ayah === range.from ? (range.fromWord ?? 1) - 1 : 0;
  const endIndex = verse.ayah === range.to ? (range.toWord ?? words.length) : words.length;
  const text = words.slice(startIndex, endIndex).join(' ');
  const followingText = [...words.slice(endIndex), nextVerseText].join(' ');
  const marker = endIndex === words.length ? formatVerseMarker(verse.ayah) : '';
  return {
    text: text + marker,
    drawnText: drawVerseText(text, followingText) + marker,
    // The whole verse, because the two spellings do not split into the same words.
    searchText: foldSearchText(verse.textSimple),
  };
}

/**
 * Returns the texts of an entry that lists `verses`: `text` (unchanged, for copying), `drawnText`,
 * `searchText`, and `basmala` if the passage opens a surah.
 */
export function resolvePassage({ verses: ranges, opensInReader }, sourceVerses) {
  const slices = ranges.flatMap((range) =>
    sourceVerses.flatMap((verse, index) => {
      const isInRange = verse.surah === range.surah && verse.ayah >= range.from && verse.ayah <= range.to;
      return isInRange ? [sliceVerse(verse, range, sourceVerses[index + 1]?.text)] : [];
    }),
  );
  const joinSlices = (field) => slices.map((slice) => slice[field]).join(' ');
  if (opensInReader) return { searchText: joinSlices('searchText') };

  const [{ surah, from, fromWord = 1 }] = ranges;
  const hasBasmala = from === 1 && fromWord === 1 && hasBasmalaHeading(surah);
  return {
    text: joinSlices('text'),
    drawnText: joinSlices('drawnText'),
    searchText: joinSlices('searchText'),
    basmala: hasBasmala ? drawVerseText(sourceVerses[0].text) : undefined,
  };
}
