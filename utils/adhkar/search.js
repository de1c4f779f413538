import { foldSearchText } from '../searchText';

/** `getHeading(entry)` returns the title of the set or chapter that contains the entry. */
export function createAdhkarIndex(entries, getHeading) {
  return entries.map((entry) => ({
    entry,
    title: foldSearchText(`${getHeading(entry)} ${entry.title ?? ''}`),
    // The content build folds bundled entries; only the user's own are folded here.
    text: entry.searchText ?? foldSearchText(entry.text),
  }));
}

/** Returns matching entries: title matches, then exact phrase matches, then those that hold every word. */
export function searchAdhkar(index, query) {
  const phrase = foldSearchText(query);
  if (phrase === '') return [];

  const words = phrase.split(' ');
  const getRank = ({ title, text }) => [title.includes(phrase), text.includes(phrase), true].indexOf(true);
  return index
    .filter(({ title, text }) => words.every((word) => title.includes(word) || text.includes(word)))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ entry }) => entry);
}
