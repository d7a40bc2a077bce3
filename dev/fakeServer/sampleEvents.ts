import { addDays, getKoreanDate, type IsoDate } from '../../src/domain/koreanTime';
import type { NearbyEvent } from '../../src/domain/nearbyEvent';

/** Start and end are days from today. */
const SAMPLES = [
  { title: '[샘플] 먹과 종이, 편지의 백 년', kind: 'exhibition', start: -20, end: 45 },
  { title: '[샘플] 해 질 녘 가야금', kind: 'performance', start: 2, end: 2 },
  { title: '[샘플] 그림책 원화전', kind: 'exhibition', start: 5, end: 30 },
  {
    title: '[샘플] 온 가족이 함께 보는 겨울 인형극, 눈사람의 긴 여행',
    kind: 'performance',
    start: -3,
    end: 3,
  },
  { title: '[샘플] 골목 사진전', kind: 'exhibition', start: -10, end: 8 },
  { title: '[샘플] 현악 사중주의 밤', kind: 'performance', start: 9, end: 10 },
  { title: '[샘플] 활자와 인쇄', kind: 'exhibition', start: 20, end: 400 },
] as const;

export function createSampleEvents(today: IsoDate = getKoreanDate(new Date())): NearbyEvent[] {
  return SAMPLES.map(({ title, kind, start, end }, index) => ({
    id: `sample-event-${index}`,
    title,
    kind,
    venue: kind === 'exhibition' ? '샘플 미술관' : '샘플 소극장',
    lat: 37.58,
    lng: 126.97,
    startDate: addDays(today, start),
    endDate: addDays(today, end),
    distanceMeters: 450 + 240 * index,
    price: kind === 'exhibition' ? '무료' : '20,000원',
    url: `https://example.org/events/${index}`,
  }));
}
