languageName: Korean
separators: { ordinal: ·, list: ', ', all: ', ', any: ' 또는 ', condition: ' · ' }
quote: ‘{text}’
weekdays: { 0: 일요일, 1: 월요일, 2: 화요일, 3: 수요일, 4: 목요일, 5: 금요일, 6: 토요일 }
months: { 1: 1월, 2: 2월, 3: 3월, 4: 4월, 5: 5월, 6: 6월, 7: 7월, 8: 8월, 9: 9월, 10: 10월, 11: 11월, 12: 12월 }
date: '{month} {day}일 {weekday}'
dateWithYear: '{year}년 {month} {day}일 {weekday}'
dateRange: { all: '{first}부터 {last}까지 매일', any: '{first}부터 {last}까지 하루 이상', weekday: '{first}부터 {last}까지의 평일 중 하루 이상' }
area: '{region} {district}'
regions:
  { seoul: 서울, busan: 부산, daegu: 대구, incheon: 인천, gwangju: 광주, daejeon: 대전, ulsan: 울산, sejong: 세종,
    gyeonggi: 경기, gangwon: 강원, chungbuk: 충북, chungnam: 충남, jeonbuk: 전북, jeonnam: 전남, gyeongbuk: 경북,
    gyeongnam: 경남, jeju: 제주 }
kinds:
  { music: 음악, art: 미술, pictureBook: 그림책, children: 어린이, seaside: 바닷가, forest: 숲속, hanok: 한옥,
    literature: 문학, science: 과학, landmark: 랜드마크, neighborhood: 동네 도서관 }
amenities:
  { childrenRoom: 어린이 자료실, nursingRoom: 수유실, cafe: 카페, restaurant: 식당, wifi: 와이파이,
    wheelchairAccess: 휠체어 접근로, elevator: 엘리베이터, accessibleRestroom: 장애인 화장실, exhibitionSpace: 전시 공간,
    performanceHall: 공연장, musicListening: 음악 감상 공간, mediaRoom: 미디어실, makerSpace: 메이커 스페이스,
    studyRoom: 열람실, garden: 정원, terrace: 테라스, lockers: 사물함 }
conditions:
  name: 이름에 {name} 포함
  areas: '{areas}'
  excludedAreas: '{areas} 제외'
  excluded: '{items} 제외'
  children: 아이와 가기 좋은 곳
  parking: { any: 주차 가능, free: 무료 주차, paid: 유료 주차, none: 주차장 없음 }
  amenities: '{amenities} 있음'
  excludedAmenities: '{amenities} 있는 곳 제외'
  open: '{dates} 운영'
  openAtTimes: '{dates} {times} 운영'
  closed: '{dates} 휴관'
  times: { at: '{time}에', until: '적어도 {time}까지', after: '{time} 이후', before: '{time} 이전' }
results:
  one: "도서관 한 곳을 찾았어요.\n조건: {conditions}"
  many: "도서관 {count}곳을 찾았어요.\n조건: {conditions}"
  none: "맞는 도서관을 찾지 못했어요. 조건을 줄이거나 날짜를 바꿔 보세요.\n조건: {conditions}"
  unfiltered: 책길에는 도서관 {count}곳이 있어요. 날짜나 지역, 종류를 알려 주시면 골라 드릴게요.
  nearby: 위치를 켜면 가까운 곳부터 보여 드려요.
  openCard: 자세한 내용은 카드를 눌러 확인해 보세요.
followUp:
  one: "앞의 {total}곳 중 한 곳을 찾았어요.\n조건: {conditions}"
  many: "앞의 {total}곳 중 {count}곳을 찾았어요.\n조건: {conditions}"
  none: "앞의 {total}곳 중에서는 찾지 못했어요.\n조건: {conditions}"
  unfiltered: 앞의 {count}곳을 다시 보여 드려요.
unchecked: '{phrases} 부분은 확인할 수 없어서 답변에 반영하지 못했어요.'
refusals:
  greeting: 언제든 물어보세요!
  notUnderstood: 책길에 실린 도서관에 관한 질문에만 답할 수 있어요.
  unknownLocation: '{phrases}에 해당하는 지역이나 도서관을 책길에서 찾지 못했어요.'
  unsupportedCondition: '{phrases} 조건으로는 찾을 수 없어요.'
capabilities: 날짜, 지역, 종류, 어린이, 주차, 야간 운영으로 찾거나 도서관의 운영시간, 휴관일, 주차, 주소를 물어보세요.
facts:
  dayOpen: '{date}에는 {hours}에 운영해요.'
  dayClosed: '{date}에는 휴관해요.'
  dayUnknown: '{date}의 운영시간은 정보가 없어요.'
  withBreak: '{hours}(휴게 {start}–{end})'
  weeklyHours: '{weekdays}: {hours}'
  weekdayRange: '{first}–{last}'
  closed: 휴관
  unknown: 정보 없음
  closingDays: '{rules}에 쉬어요.'
  closingDaysUnknown: 등록된 정기 휴관일이 없어요.
  nextClosingDay: 다음 휴관일은 {date}이에요.
  weekly: 매주 {weekday}
  nthWeekday: 매월 {ordinals} {weekday}
  ordinals: { 1: 첫째, 2: 둘째, 3: 셋째, 4: 넷째, 5: 다섯째, -1: 마지막 }
  publicHolidays: 공휴일
  namedHolidays: '{holidays}'
  parking: { free: 무료로 주차할 수 있어요., paid: 유료 주차장이 있어요., none: 주차장이 없어요., unknown: 주차 정보가 없어요. }
  address: '주소: {address}'
  phone: '전화: {phone}'
  phoneUnknown: 등록된 전화번호가 없어요.
  amenitiesListed: '이용할 수 있는 시설: {amenities}'
  amenitiesNotListed: '{amenities} 정보는 없어요.'
  childrenListed: 아이와 가기 좋은 곳이에요.
  childrenNotListed: 어린이 시설 정보는 없어요.
checkedModelAnswer:
  some: 질문에 맞는 도서관이에요.
  someOpen: '{dates}에 문을 여는 도서관이에요.'
  none: 질문에 맞는 도서관을 책길에서 찾지 못했어요.
  noneOpen: 질문에 맞으면서 {dates}에 여는 것으로 확인된 도서관을 찾지 못했어요.
