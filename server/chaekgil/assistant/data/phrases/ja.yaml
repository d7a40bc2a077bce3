languageName: Japanese
separators: { ordinal: ・, list: 、, all: と, any: または, condition: ／ }
quote: 「{text}」
weekdays: { 0: 日曜日, 1: 月曜日, 2: 火曜日, 3: 水曜日, 4: 木曜日, 5: 金曜日, 6: 土曜日 }
months: { 1: 1月, 2: 2月, 3: 3月, 4: 4月, 5: 5月, 6: 6月, 7: 7月, 8: 8月, 9: 9月, 10: 10月, 11: 11月, 12: 12月 }
date: '{month}{day}日（{weekday}）'
dateWithYear: '{year}年{month}{day}日（{weekday}）'
dateRange: { all: '{first}〜{last}の毎日', any: '{first}〜{last}のいずれかの日', weekday: '{first}〜{last}のいずれかの平日' }
area: '{region} {district}'
regions:
  { seoul: ソウル, busan: 釜山, daegu: 大邱, incheon: 仁川, gwangju: 光州, daejeon: 大田, ulsan: 蔚山, sejong: 世宗,
    gyeonggi: 京畿道, gangwon: 江原, chungbuk: 忠清北道, chungnam: 忠清南道, jeonbuk: 全北, jeonnam: 全羅南道,
    gyeongbuk: 慶尚北道, gyeongnam: 慶尚南道, jeju: 済州 }
kinds:
  { music: 音楽, art: 美術, pictureBook: 絵本, children: 子ども, seaside: 海辺, forest: 森, hanok: 韓屋,
    literature: 文学, science: 科学, landmark: ランドマーク, neighborhood: まちの図書館 }
amenities:
  { childrenRoom: 児童室, nursingRoom: 授乳室, cafe: カフェ, restaurant: 食堂, wifi: Wi-Fi, wheelchairAccess: 車いす対応,
    elevator: エレベーター, accessibleRestroom: 多目的トイレ, exhibitionSpace: 展示スペース, performanceHall: ホール,
    musicListening: 音楽鑑賞コーナー, mediaRoom: メディア室, makerSpace: メイカースペース, studyRoom: 学習室,
    garden: 庭園, terrace: テラス, lockers: ロッカー }
conditions:
  name: 名前に{name}を含む
  areas: '{areas}'
  excludedAreas: '{areas}以外'
  excluded: '{items}以外'
  children: 子ども向け
  parking: { any: 駐車場あり, free: 無料駐車場あり, paid: 有料駐車場あり, none: 駐車場なし }
  amenities: '{amenities}あり'
  excludedAmenities: '{amenities}のある館を除く'
  open: '{dates}に開館'
  openAtTimes: '{dates}、{times}開館'
  closed: '{dates}に休館'
  times: { at: '{time}に', until: '少なくとも{time}まで', after: '{time}以降も', before: '{time}より前に' }
results:
  one: "図書館が1館見つかりました。\n条件：{conditions}"
  many: "図書館が{count}館見つかりました。\n条件：{conditions}"
  none: "該当する図書館は見つかりませんでした。条件を減らすか、日にちを変えてみてください。\n条件：{conditions}"
  unfiltered: このガイドには{count}館を掲載しています。日にちや地域、種類を教えていただければ絞り込みます。
  nearby: 位置情報をオンにすると、近い順に表示します。
  openCard: 詳しくはカードをタップしてください。
followUp:
  one: "先ほどの{total}館のうち、1館が該当します。\n条件：{conditions}"
  many: "先ほどの{total}館のうち、{count}館が該当します。\n条件：{conditions}"
  none: "先ほどの{total}館の中には見つかりませんでした。\n条件：{conditions}"
  unfiltered: 先ほどの{count}館をもう一度表示します。
unchecked: '{phrases}は確認できないため、この回答には反映していません。'
refusals:
  greeting: いつでもお尋ねください。
  notUnderstood: お答えできるのは、このガイドに掲載している図書館についてのご質問だけです。
  unknownLocation: '{phrases}に該当する地域や図書館は、このガイドでは見つかりませんでした。'
  unsupportedCondition: '{phrases}という条件では探せません。'
capabilities: 日にち、地域、種類、子ども向け、駐車場、夜間開館で探せます。図書館の開館時間、休館日、駐車場、住所もお尋ねください。
facts:
  dayOpen: '{date}の開館時間は{hours}です。'
  dayClosed: '{date}は休館です。'
  dayUnknown: '{date}の開館時間は不明です。'
  withBreak: '{hours}（休憩 {start}–{end}）'
  weeklyHours: '{weekdays}：{hours}'
  weekdayRange: '{first}〜{last}'
  closed: 休館
  unknown: 不明
  closingDays: 休館日は{rules}です。
  closingDaysUnknown: 定期休館日は登録されていません。
  nextClosingDay: 次の休館日は{date}です。
  weekly: 毎週{weekday}
  nthWeekday: 毎月{ordinals}{weekday}
  ordinals: { 1: 第1, 2: 第2, 3: 第3, 4: 第4, 5: 第5, -1: 最終 }
  publicHolidays: 祝日
  namedHolidays: '{holidays}'
  parking: { free: 無料の駐車場があります。, paid: 有料の駐車場があります。, none: 駐車場はありません。, unknown: 駐車場の情報はありません。 }
  address: 住所：{address}
  phone: 電話：{phone}
  phoneUnknown: 電話番号は登録されていません。
  amenitiesListed: '{amenities}があります。'
  amenitiesNotListed: '{amenities}の情報はありません。'
  childrenListed: お子さま連れに向いています。
  childrenNotListed: 子ども向け設備の情報はありません。
checkedModelAnswer:
  some: ご質問に合う図書館はこちらです。
  someOpen: '{dates}に開館している図書館はこちらです。'
  none: ご質問に合う図書館は、このガイドでは見つかりませんでした。
  noneOpen: ご質問に合い、{dates}の開館を確認できる図書館は見つかりませんでした。
