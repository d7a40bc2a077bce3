import * as v from 'valibot';

import type { LocalizedText } from '@/domain/library';

export const isoDateSchema = v.pipe(v.string(), v.isoDate());

export const timeSchema = v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));

export const coordinateEntries = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

export const localizedTextSchema: v.GenericSchema<unknown, LocalizedText> = v.object({
  ko: v.string(),
  en: v.optional(v.string()),
  ja: v.optional(v.string()),
  zh: v.optional(v.string()),
});
