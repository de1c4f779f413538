import { createResource } from './resource';

/** The text of every verse, by verse index. */
export const quranTextResource = createResource(
  async () => (await import('../assets/data/quran/text.json')).default,
);

/** The folded and encoded everyday spelling of every verse, by verse index. It is never shown. */
export const quranSearchIndexResource = createResource(
  async () => (await import('../assets/data/quran/search-index.json')).default,
);
