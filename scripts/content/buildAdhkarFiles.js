import { SET_CATEGORIES } from '../../constants/adhkarCategories';
import { isWeakToAlbani } from '../../utils/adhkar/grades';
import { isCountable } from '../../utils/adhkar/progress';
import { foldSearchText } from '../../utils/searchText';
import { readSourceVerses } from './buildQuranFiles';
import { readDataFile } from './dataFiles';
import { resolvePassage } from './resolvePassage';

function readCategoryEntries() {
  const sets = SET_CATEGORIES.map((category) => [
    category,
    readDataFile(`adhkar/${category.replace('_', '-')}.json`),
  ]);
  const supplications = readDataFile('supplication-groups.json').flatMap((group) =>
    readDataFile(`adhkar/supplications-${group.id}.json`),
  );
  return [...sets, ['supplication', supplications]];
}

function compileEntry(entry, sourceVerses) {
  const texts = entry.verses
    ? resolvePassage(entry, sourceVerses)
    : { searchText: foldSearchText(entry.text) };
  return { ...entry, ...texts, isWeak: isWeakToAlbani(entry) || undefined };
}

/** Builds one file per category, so that opening a set loads neither the other sets nor the Quran. */
export function buildAdhkarFiles() {
  const sourceVerses = readSourceVerses();
  const files = {};
  const summaries = {};
  for (const [category, entries] of readCategoryEntries()) {
    const compiledEntries = entries.map((entry) => compileEntry(entry, sourceVerses));
    files[`adhkar-compiled/${category}.json`] = compiledEntries;
    summaries[category] = compiledEntries.map(({ id, repeat, kind, prayers, isWeak }) => ({
      id,
      repeat,
      kind,
      prayers,
      isWeak,
    }));
  }

  const { supplication, ...sets } = summaries;
  return {
    ...files,
    'adhkar-index.json': { sets, supplicationCount: supplication.filter(isCountable).length },
  };
}
