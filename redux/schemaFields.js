import * as v from 'valibot';
import { isValidDate } from '../utils/dates';

const MAX_COUNT = 1e9;

export const dateSchema = v.pipe(v.string(), v.check(isValidDate));
export const timeSchema = v.pipe(v.string(), v.isoTime());
export const dateTimeSchema = v.pipe(
  v.string(),
  v.check((text) => isValidDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
);

export const createNumberSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const createIntegerSchema = (min, max) => v.pipe(createNumberSchema(min, max), v.integer());
export const createTextSchema = (maxLength) => v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));

export const idSchema = createTextSchema(100);
export const countSchema = createIntegerSchema(0, MAX_COUNT);

// A "field" is a schema with a default: a missing or invalid value takes the default and never fails.

export const countField = v.fallback(countSchema, 0);
export const createBooleanField = (defaultValue) => v.fallback(v.boolean(), defaultValue);
export const createEnumField = (options, defaultValue) => v.fallback(v.picklist(options), defaultValue);
export const createNullableField = (schema) => v.fallback(v.nullable(schema), null);

/** `fields` must all have defaults. A value that is not an object takes all of them. */
export function createObjectField(fields) {
  const schema = v.object(fields);
  return v.fallback(schema, () => v.parse(schema, {}));
}

/** Drops invalid items, and items that repeat an earlier `getKey(item)`, and keeps the rest. */
export function createListField(itemSchema, getKey = (item) => item.id) {
  function keepValidItems(items) {
    const itemsByKey = new Map();
    for (const item of items) {
      const { success, output } = v.safeParse(itemSchema, item);
      if (success && !itemsByKey.has(getKey(output))) itemsByKey.set(getKey(output), output);
    }
    return [...itemsByKey.values()];
  }
  return v.fallback(v.pipe(v.array(v.unknown()), v.transform(keepValidItems)), []);
}

/** An object with arbitrary keys. Drops the entries whose value is invalid. */
export function createMapField(valueSchema) {
  const keepValidEntries = (map) =>
    Object.fromEntries(Object.entries(map).filter(([, value]) => v.is(valueSchema, value)));
  return v.fallback(v.pipe(v.record(v.string(), v.unknown()), v.transform(keepValidEntries)), {});
}
