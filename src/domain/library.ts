import type { components } from '../api/schema.generated';

type Schemas = components['schemas'];

export type Dataset = Schemas['Dataset'];
export type Library = Schemas['Library'];
export type Program = Schemas['Program'];
export type PublicHoliday = Schemas['PublicHoliday'];
export type LocalizedText = Schemas['LocalizedText'];
export type DayHours = Schemas['DayHours'];
export type ClosingRule = Library['closingRules'][number];
export type TransitStop = Library['transitStops'][number];
export type KindTag = Library['kindTags'][number];
export type Amenity = Library['amenities'][number];
export type Region = Library['region'];

export const LANGUAGES = ['ko', 'en', 'ja', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REGIONS = [
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'gwangju',
  'daejeon',
  'ulsan',
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
] as const satisfies readonly Region[];

export const KIND_TAGS = [
  'music',
  'art',
  'pictureBook',
  'children',
  'seaside',
  'forest',
  'hanok',
  'literature',
  'science',
  'landmark',
  'neighborhood',
] as const satisfies readonly KindTag[];

export const AMENITIES = [
  'childrenRoom',
  'nursingRoom',
  'cafe',
  'restaurant',
  'wifi',
  'wheelchairAccess',
  'elevator',
  'accessibleRestroom',
  'exhibitionSpace',
  'performanceHall',
  'musicListening',
  'mediaRoom',
  'makerSpace',
  'studyRoom',
  'garden',
  'terrace',
  'lockers',
] as const satisfies readonly Amenity[];

/** Returns the text in `language`, or in Korean when that translation is missing. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.ko;
}
