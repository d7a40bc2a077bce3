/** Passenger line by 노선명 of the national file, which mixes in track names and variants. */
const LINES_BY_SOURCE_NAME: Record<string, string> = {
  경부선: '1호선',
  경원선: '1호선',
  경인선: '1호선',
  장항선: '1호선',
  일산선: '3호선',
  안산과천선: '4호선',
  진접선: '4호선',
  분당선: '수인분당선',
  수인선: '수인분당선',
  인천국제공항선: '공항철도',
  김포도시철도: '김포골드라인',
  의정부: '의정부경전철',
  '수도권 경량도시철도 신림선': '신림선',
  // Values of line_num in the capital area file.
  경의선: '경의중앙선',
  인천선: '인천 1호선',
  용인경전철: '에버라인',
  우이신설경전철: '우이신설선',
};

const NUMBERED_LINE = /^(부산|대구|대전|광주|인천)?.*?0?(\d)호선$/;

/** Returns the key of `RAIL_LINES` for a line name of either source file. */
export function getPassengerLine(sourceName: string): string {
  const numberedLine = NUMBERED_LINE.exec(sourceName);
  if (!numberedLine) return LINES_BY_SOURCE_NAME[sourceName] ?? sourceName;
  const [, city, lineNumber] = numberedLine;
  return city ? `${city} ${lineNumber}호선` : `${lineNumber}호선`;
}
