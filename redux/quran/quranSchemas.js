import * as v from 'valibot';
import { PAGE_COUNT, VERSE_COUNT } from '../../constants/quranMetadata';
import { getScopeStart, isInScope, SCOPE_IDS } from '../../utils/quran/scopes';
import { getVerseIndex, isValidVerse } from '../../utils/quran/verseReference';
import {
  countField,
  createIntegerSchema,
  createListField,
  createNullableField,
  createObjectField,
  dateSchema,
  dateTimeSchema,
} from '../schemaFields';

const pageSchema = createIntegerSchema(1, PAGE_COUNT);
const verseIndexSchema = createIntegerSchema(0, VERSE_COUNT - 1);

const createVerseSchema = (fields) =>
  v.pipe(v.object({ surah: v.number(), ayah: v.number(), ...fields }), v.check(isValidVerse));

/** A position outside the scope falls back to the start of its surah, or else of the scope. */
export function createScopeSchema(id) {
  const start = getScopeStart(id);
  const repairPosition = (scope) =>
    [scope, { ...scope, ayah: 1 }, { ...scope, ...start }].find((candidate) => isInScope(id, candidate));

  return v.pipe(
    createObjectField({
      id: v.fallback(v.literal(id), id),
      surah: v.fallback(v.number(), start.surah),
      ayah: v.fallback(v.number(), start.ayah),
      completions: countField,
      updatedAt: createNullableField(dateTimeSchema),
    }),
    v.transform(repairPosition),
  );
}

/** `scopeId` is null for a look-up. */
export const lastReadSchema = createNullableField(
  createVerseSchema({ scopeId: createNullableField(v.picklist(SCOPE_IDS)) }),
);

export const bookmarksSchema = createListField(createVerseSchema(), getVerseIndex);

const verseRangeSchema = v.pipe(
  v.object({ first: verseIndexSchema, last: verseIndexSchema }),
  v.check(({ first, last }) => first <= last),
);

export const passedVersesSchema = createNullableField(
  v.object({ date: dateSchema, ranges: createListField(verseRangeSchema, (range) => range.first) }),
);

export const readingPlanSchema = createNullableField(
  v.pipe(
    v.object({
      startDate: dateSchema,
      endDate: dateSchema,
      nextPage: pageSchema,
      dailyPageCount: pageSchema,
      dayStart: v.object({ date: dateSchema, page: pageSchema }),
    }),
    v.check(({ startDate, endDate }) => startDate <= endDate),
  ),
);
