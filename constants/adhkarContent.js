import adhkarIndex from '../assets/data/adhkar-index.json';
import { CATEGORIES } from './adhkarCategories';
import { createResource } from './resource';

/** `{ id, repeat, kind?, prayers?, isWeak? }` for each entry of each set: enough to compute progress. */
export const SET_SUMMARIES = adhkarIndex.sets;
export const SUPPLICATION_COUNT = adhkarIndex.supplicationCount;

const createJsonResource = (importJson) => createResource(async () => (await importJson()).default);

/** The entries of each category, with their Quran passages resolved by the content build. */
export const categoryResources = {
  morning: createJsonResource(() => import('../assets/data/adhkar-compiled/morning.json')),
  evening: createJsonResource(() => import('../assets/data/adhkar-compiled/evening.json')),
  bedtime: createJsonResource(() => import('../assets/data/adhkar-compiled/bedtime.json')),
  after_prayer: createJsonResource(() => import('../assets/data/adhkar-compiled/after_prayer.json')),
  ruqyah: createJsonResource(() => import('../assets/data/adhkar-compiled/ruqyah.json')),
  supplication: createJsonResource(() => import('../assets/data/adhkar-compiled/supplication.json')),
};

export const allAdhkarResource = createResource(async () => {
  const entryLists = await Promise.all(CATEGORIES.map((category) => categoryResources[category].load()));
  return entryLists.flat();
});
