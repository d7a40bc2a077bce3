import * as v from 'valibot';

import { AMENITIES, type Dataset, KIND_TAGS, REGIONS } from '@/domain/library';

import { coordinateEntries, isoDateSchema, localizedTextSchema, timeSchema } from './fieldSchemas';

/** Drops values that a later server adds. Only for lists that do not affect opening status. */
function createKnownValuesSchema<Value extends string>(
  knownValues: readonly Value[],
): v.GenericSchema<unknown, Value[]> {
  return v.pipe(
    v.array(v.string()),
    v.transform((values) => values.filter((value) => v.is(v.picklist(knownValues), value))),
  );
}

const holidayKindSchema = v.picklist([
  'newYear',
  'seollal',
  'independenceMovement',
  'labor',
  'children',
  'buddha',
  'memorial',
  'constitution',
  'liberation',
  'chuseok',
  'foundation',
  'hangul',
  'christmas',
  'election',
  'temporary',
]);

const dayHoursSchema = v.pipe(
  v.object({
    open: timeSchema,
    close: timeSchema,
    breakTime: v.optional(v.object({ start: timeSchema, end: timeSchema })),
  }),
  v.check(({ open, close }) => open < close, 'close must be after open'),
);

const weekdaySchema = v.picklist([0, 1, 2, 3, 4, 5, 6]);

const closingRuleSchema = v.variant('type', [
  v.object({ type: v.literal('weekly'), weekday: weekdaySchema }),
  v.object({
    type: v.literal('nthWeekday'),
    weekday: weekdaySchema,
    nth: v.picklist([1, 2, 3, 4, 5, -1]),
  }),
  v.object({
    type: v.literal('publicHoliday'),
    holidayKinds: v.optional(v.array(holidayKindSchema)),
  }),
]);

const transitStopSchema = v.object({
  name: v.string(),
  nameI18n: v.optional(localizedTextSchema),
  mode: v.picklist(['bus', 'subway']),
  routes: v.array(v.string()),
  walkMinutes: v.number(),
  isWalkEstimated: v.boolean(),
});

const librarySchema = v.object({
  id: v.string(),
  nameI18n: localizedTextSchema,
  summaryI18n: localizedTextSchema,
  addressI18n: localizedTextSchema,
  districtI18n: localizedTextSchema,
  kindTags: createKnownValuesSchema(KIND_TAGS),
  region: v.picklist(REGIONS),
  ...coordinateEntries,
  phone: v.optional(v.string()),
  websiteUrl: v.optional(v.string()),
  weeklyHours: v.record(
    v.picklist(['0', '1', '2', '3', '4', '5', '6']),
    v.nullable(dayHoursSchema),
  ),
  closingRules: v.array(closingRuleSchema),
  holidayClosures: v.array(isoDateSchema),
  holidayHours: v.optional(dayHoursSchema),
  specialOpenings: v.array(v.object({ date: isoDateSchema, open: timeSchema, close: timeSchema })),
  hoursNote: v.optional(localizedTextSchema),
  hoursSource: v.picklist([
    'nationalStandardData',
    'data4library',
    'seoulOpenData',
    'tourApi',
    'libraryWebsite',
    'localGovernment',
    'webReport',
  ]),
  hoursSourceDate: v.optional(isoDateSchema),
  parking: v.nullable(v.picklist(['none', 'free', 'paid'])),
  amenities: createKnownValuesSchema(AMENITIES),
  photos: v.array(v.string()),
  photoCredit: v.optional(v.string()),
  transitStops: v.array(transitStopSchema),
  data4libraryCode: v.optional(v.string()),
  source: v.picklist(['guidebook', 'public']),
  updatedAt: v.string(),
});

const programSchema = v.object({
  id: v.string(),
  libraryId: v.string(),
  title: localizedTextSchema,
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  audience: v.fallback(
    v.picklist(['all', 'infant', 'child', 'teen', 'adult', 'family', 'senior', 'unspecified']),
    'unspecified',
  ),
  schedule: v.optional(v.string()),
  signUpUrl: v.optional(v.string()),
});

const publicHolidaySchema = v.object({
  date: isoDateSchema,
  kind: v.fallback(holidayKindSchema, 'temporary'),
  nameI18n: localizedTextSchema,
});

export const datasetVersionSchema = v.object({ version: v.pipe(v.number(), v.integer()) });

export const datasetSchema: v.GenericSchema<unknown, Dataset> = v.object({
  ...datasetVersionSchema.entries,
  libraries: v.pipe(v.array(librarySchema), v.nonEmpty()),
  programs: v.array(programSchema),
  publicHolidays: v.pipe(v.array(publicHolidaySchema), v.nonEmpty()),
});
