import * as v from 'valibot';

import { type CourseContent, MAX_STOP_COUNT, PLACE_CATEGORIES } from '@/domain/course';

import { coordinateEntries, isoDateSchema, localizedTextSchema } from './fieldSchemas';

export const pathSchema = v.pipe(v.array(v.object(coordinateEntries)), v.minLength(2));

export const placeSchema = v.object({
  externalId: v.string(),
  name: v.string(),
  category: v.picklist(PLACE_CATEGORIES),
  address: v.string(),
  ...coordinateEntries,
});

const legEntries = {
  legWalkMinutes: v.optional(v.number()),
  legDistanceMeters: v.optional(v.number()),
  legPath: v.optional(pathSchema),
  isLegEstimated: v.optional(v.boolean()),
};

const stopSchema = v.variant('kind', [
  v.object({
    kind: v.literal('library'),
    libraryId: v.string(),
    library: v.object({ nameI18n: localizedTextSchema, ...coordinateEntries }),
    ...legEntries,
  }),
  v.object({ kind: v.literal('place'), place: placeSchema, ...legEntries }),
]);

export const courseContentSchema = v.object({
  title: v.string(),
  date: v.optional(isoDateSchema),
  stops: v.pipe(v.array(stopSchema), v.nonEmpty(), v.maxLength(MAX_STOP_COUNT)),
}) satisfies v.GenericSchema<unknown, CourseContent>;
