import groups from '../assets/data/supplication-groups.json';

/** `{ id, title, icon, chapters: [{ id, title }] }` in display order. */
export const SUPPLICATION_GROUPS = groups;

export const CHAPTER_TITLES = new Map(
  groups.flatMap(({ chapters }) => chapters.map(({ id, title }) => [id, title])),
);
