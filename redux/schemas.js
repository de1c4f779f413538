import * as v from 'valibot';
import { MAX_LEAD_MINUTES } from '../constants/alerts';
import { BADGE_IDS } from '../constants/badges';
import { BUILT_IN_SEQUENCE } from '../constants/builtInSequence';
import { LIMITS } from '../constants/limits';
import {
  ASR_RULES,
  MAX_ADJUSTMENT_MINUTES,
  MAX_HIJRI_OFFSET_DAYS,
  METHOD_IDS,
  OBLIGATORY_PRAYERS,
  TIME_NAMES,
} from '../constants/prayerMethods';
import { FONT_SCALE } from '../constants/scales';
import { THEME_NAMES } from '../constants/themeNames';
import { translate } from '../locales/translate';
import { isKnownTimeZone } from '../utils/timeZones';
import {
  countField,
  countSchema,
  createBooleanField,
  createEnumField,
  createIntegerSchema,
  createListField,
  createMapField,
  createNullableField,
  createNumberSchema,
  createObjectField,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  timeSchema,
} from './schemaFields';

const repeatCountSchema = createIntegerSchema(1, LIMITS.repeatCount);
const createOffsetField = (limit) => v.fallback(createIntegerSchema(-limit, limit), 0);
const createUniformField = (keys, field) => createObjectField(v.entriesFromList(keys, field));
const createReminderField = (on, time) =>
  createObjectField({ on: createBooleanField(on), time: v.fallback(timeSchema, time) });

export const settingsSchema = createObjectField({
  theme: createEnumField(THEME_NAMES, 'system'),
  fontScale: v.fallback(createNumberSchema(FONT_SCALE.min, FONT_SCALE.max), 1),
  morningReminder: createReminderField(true, '05:30'),
  eveningReminder: createReminderField(true, '17:00'),
  method: createEnumField(['auto', ...METHOD_IDS], 'auto'),
  asr: createEnumField(['auto', ...ASR_RULES], 'auto'),
  haptics: createBooleanField(true),
  onboarded: createBooleanField(false),
  adjustments: createUniformField(TIME_NAMES, createOffsetField(MAX_ADJUSTMENT_MINUTES)),
  mosqueMatched: createBooleanField(false),
  ramadanIsha: createBooleanField(true),
  hijriOffset: createOffsetField(MAX_HIJRI_OFFSET_DAYS),
  hideWeakAdhkar: createBooleanField(false),
  autoScrollSpeed: v.fallback(createIntegerSchema(1, 10), 4),
});

export const alertsSchema = createObjectField({
  prayers: createUniformField(OBLIGATORY_PRAYERS, createBooleanField(false)),
  leadMinutes: v.fallback(createIntegerSchema(0, MAX_LEAD_MINUTES), 0),
  followsPrayer: createUniformField(['morning', 'evening'], createBooleanField(false)),
  bedtime: createReminderField(false, '22:00'),
  kahf: createReminderField(false, '09:00'),
  reading: createReminderField(false, '20:00'),
});

/** Coordinates and zone have no defaults: without them there is no location, and the app asks for one. */
export const locationSchema = createNullableField(
  v.object({
    lat: createNumberSchema(-90, 90),
    lon: createNumberSchema(-180, 180),
    name: v.fallback(createTextSchema(100), translate('location.gpsName')),
    source: createEnumField(['gps', 'manual'], 'manual'),
    tz: v.pipe(v.string(), v.check(isKnownTimeZone)),
    country: createNullableField(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  }),
);

export const streakSchema = createObjectField({
  current: countField,
  best: countField,
  lastCountedDate: createNullableField(dateSchema),
});

/** Lists the earned badges only. */
export const badgesSchema = createListField(
  v.object({ id: v.picklist(BADGE_IDS), earnedAt: dateTimeSchema }),
);

export const counterSchema = createObjectField({
  sequenceId: v.fallback(idSchema, BUILT_IN_SEQUENCE.id),
  phraseIndex: countField,
  count: countField,
  rounds: countField,
  lastTapAt: createNullableField(dateTimeSchema),
  savedPositions: createMapField(
    v.object({ phraseIndex: countSchema, count: countSchema, rounds: countSchema }),
  ),
});

const phraseSchema = v.object({
  id: idSchema,
  text: createTextSchema(LIMITS.phraseLength),
  target: v.fallback(repeatCountSchema, 33),
});

/** Lists the user's sequences only. */
export const sequencesSchema = createListField(
  v.pipe(
    v.object({
      id: v.pipe(idSchema, v.notValue(BUILT_IN_SEQUENCE.id)),
      name: v.fallback(createTextSchema(LIMITS.sequenceNameLength), translate('sequences.untitled')),
      builtIn: v.fallback(v.literal(false), false),
      phrases: createListField(phraseSchema),
      createdAt: createNullableField(dateTimeSchema),
    }),
    v.check((sequence) => sequence.phrases.length > 0),
  ),
);

export const favouritesSchema = createListField(idSchema, (dhikrId) => dhikrId);

export const customAdhkarSchema = createListField(
  v.object({
    id: idSchema,
    text: createTextSchema(LIMITS.customDhikrLength),
    repeat: v.fallback(repeatCountSchema, 1),
  }),
);

export const progressSchema = createNullableField(
  v.object({
    date: dateSchema,
    remaining: createMapField(createIntegerSchema(0, LIMITS.repeatCount)),
    skipped: createMapField(repeatCountSchema),
    lastTapAt: createNullableField(dateTimeSchema),
    completedOn: createNullableField(dateSchema),
  }),
);

export const createLogSchema = (date) =>
  createObjectField({
    date: v.fallback(v.literal(date), date),
    morningDone: createBooleanField(false),
    eveningDone: createBooleanField(false),
    bedtimeDone: createBooleanField(false),
    quranVerses: countField,
    beads: countField,
  });
