import type { LocalizedText } from './library';

export interface RailLine {
  nameI18n: Required<LocalizedText>;
  /** The color of the line on route maps and station signs. */
  color: string;
}

function defineLine(color: string, ko: string, en: string, ja: string, zh: string): RailLine {
  return { color, nameI18n: { ko, en, ja, zh } };
}

const LINES: readonly RailLine[] = [
  defineLine('#0052A4', '1호선', 'Line 1', '1号線', '1号线'),
  defineLine('#00A84D', '2호선', 'Line 2', '2号線', '2号线'),
  defineLine('#EF7C1C', '3호선', 'Line 3', '3号線', '3号线'),
  defineLine('#00A5DE', '4호선', 'Line 4', '4号線', '4号线'),
  defineLine('#996CAC', '5호선', 'Line 5', '5号線', '5号线'),
  defineLine('#CD7C2F', '6호선', 'Line 6', '6号線', '6号线'),
  defineLine('#747F00', '7호선', 'Line 7', '7号線', '7号线'),
  defineLine('#E6186C', '8호선', 'Line 8', '8号線', '8号线'),
  defineLine('#BDB092', '9호선', 'Line 9', '9号線', '9号线'),
  defineLine('#D4003B', '신분당선', 'Shinbundang', '新盆唐線', '新盆唐线'),
  defineLine('#F5A200', '수인분당선', 'Suin–Bundang', '水仁・盆唐線', '水仁·盆唐线'),
  defineLine('#77C4A3', '경의중앙선', 'Gyeongui–Jungang', '京義・中央線', '京义·中央线'),
  defineLine('#0090D2', '공항철도', 'AREX', '空港鉄道', '机场铁路'),
  defineLine('#0C8E72', '경춘선', 'Gyeongchun', '京春線', '京春线'),
  defineLine('#003DA5', '경강선', 'Gyeonggang', '京江線', '京江线'),
  defineLine('#81A914', '서해선', 'Seohae', '西海線', '西海线'),
  defineLine('#B0CE18', '우이신설선', 'Ui–Sinseol', '牛耳新設線', '牛耳新设线'),
  defineLine('#6789CA', '신림선', 'Sillim', '新林線', '新林线'),
  defineLine('#A17800', '김포골드라인', 'Gimpo Goldline', '金浦ゴールドライン', '金浦黄金线'),
  defineLine('#6FB245', '에버라인', 'EverLine', 'エバーライン', '爱宝线'),
  defineLine('#FDA600', '의정부경전철', 'Uijeongbu LRT', '議政府軽電鉄', '议政府轻轨'),
  defineLine('#7CA8D5', '인천 1호선', 'Incheon 1', '仁川1号線', '仁川1号线'),
  defineLine('#ED8B00', '인천 2호선', 'Incheon 2', '仁川2号線', '仁川2号线'),
  defineLine('#FFCD12', '자기부상철도', 'Airport Maglev', '磁気浮上鉄道', '磁悬浮线'),
  defineLine('#9A6292', 'GTX-A', 'GTX-A', 'GTX-A', 'GTX-A'),
  defineLine('#F06A00', '부산 1호선', 'Busan 1', '釜山1号線', '釜山1号线'),
  defineLine('#81BF48', '부산 2호선', 'Busan 2', '釜山2号線', '釜山2号线'),
  defineLine('#BB8C00', '부산 3호선', 'Busan 3', '釜山3号線', '釜山3号线'),
  defineLine('#217DCB', '부산 4호선', 'Busan 4', '釜山4号線', '釜山4号线'),
  defineLine('#8652A1', '부산김해경전철', 'Busan–Gimhae LRT', '釜山金海軽電鉄', '釜山金海轻轨'),
  defineLine('#0054A6', '동해선', 'Donghae', '東海線', '东海线'),
  defineLine('#D93F5C', '대구 1호선', 'Daegu 1', '大邱1号線', '大邱1号线'),
  defineLine('#00AA80', '대구 2호선', 'Daegu 2', '大邱2号線', '大邱2号线'),
  defineLine('#FFB100', '대구 3호선', 'Daegu 3', '大邱3号線', '大邱3号线'),
  defineLine('#0075C8', '대경선', 'Daegyeong', '大慶線', '大庆线'),
  defineLine('#007448', '대전 1호선', 'Daejeon 1', '大田1号線', '大田1号线'),
  defineLine('#009088', '광주 1호선', 'Gwangju 1', '光州1号線', '光州1号线'),
  defineLine('#004EA2', 'KTX', 'KTX', 'KTX', 'KTX'),
];

/** Passenger rail lines by Korean name, in display order. */
export const RAIL_LINES: Readonly<Record<string, RailLine | undefined>> = Object.fromEntries(
  LINES.map((line) => [line.nameI18n.ko, line]),
);
