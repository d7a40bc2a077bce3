languageName: Simplified Chinese
separators: { ordinal: 、, list: 、, all: 和, any: 或, condition: ， }
quote: “{text}”
weekdays: { 0: 周日, 1: 周一, 2: 周二, 3: 周三, 4: 周四, 5: 周五, 6: 周六 }
months: { 1: 1月, 2: 2月, 3: 3月, 4: 4月, 5: 5月, 6: 6月, 7: 7月, 8: 8月, 9: 9月, 10: 10月, 11: 11月, 12: 12月 }
date: '{month}{day}日（{weekday}）'
dateWithYear: '{year}年{month}{day}日（{weekday}）'
dateRange: { all: '{first}至{last}每天', any: '{first}至{last}至少一天', weekday: '{first}至{last}至少一个工作日' }
area: '{region}{district}'
regions:
  { seoul: 首尔, busan: 釜山, daegu: 大邱, incheon: 仁川, gwangju: 光州, daejeon: 大田, ulsan: 蔚山, sejong: 世宗,
    gyeonggi: 京畿道, gangwon: 江原, chungbuk: 忠清北道, chungnam: 忠清南道, jeonbuk: 全北, jeonnam: 全罗南道,
    gyeongbuk: 庆尚北道, gyeongnam: 庆尚南道, jeju: 济州 }
kinds:
  { music: 音乐, art: 美术, pictureBook: 绘本, children: 儿童, seaside: 海边, forest: 森林, hanok: 韩屋,
    literature: 文学, science: 科学, landmark: 地标, neighborhood: 社区图书馆 }
amenities:
  { childrenRoom: 儿童阅览室, nursingRoom: 母婴室, cafe: 咖啡厅, restaurant: 餐厅, wifi: Wi-Fi, wheelchairAccess: 轮椅通道,
    elevator: 电梯, accessibleRestroom: 无障碍卫生间, exhibitionSpace: 展览空间, performanceHall: 演出厅,
    musicListening: 音乐欣赏区, mediaRoom: 多媒体室, makerSpace: 创客空间, studyRoom: 自习室, garden: 花园,
    terrace: 露台, lockers: 储物柜 }
conditions:
  name: 名称含{name}
  areas: '{areas}'
  excludedAreas: '{areas}以外'
  excluded: 不含{items}
  children: 适合儿童
  parking: { any: 可停车, free: 免费停车, paid: 收费停车, none: 无停车场 }
  amenities: 有{amenities}
  excludedAmenities: 不含有{amenities}的图书馆
  open: '{dates}开放'
  openAtTimes: '{dates}{times}'
  closed: '{dates}闭馆'
  times: { at: '{time}开放', until: '开放至{time}或更晚', after: '{time}以后仍开放', before: '{time}以前开馆' }
results:
  one: "找到1家图书馆。\n条件：{conditions}"
  many: "找到{count}家图书馆。\n条件：{conditions}"
  none: "没有找到符合条件的图书馆，可以减少条件或换个日期试试。\n条件：{conditions}"
  unfiltered: 本指南收录了{count}家图书馆。告诉我日期、地区或类型，我来帮你筛选。
  nearby: 开启定位后，会按距离由近到远显示。
  openCard: 点按卡片可查看详情。
followUp:
  one: "刚才的{total}家中有1家符合。\n条件：{conditions}"
  many: "刚才的{total}家中有{count}家符合。\n条件：{conditions}"
  none: "刚才的{total}家中没有找到符合的。\n条件：{conditions}"
  unfiltered: 这是刚才的{count}家。
unchecked: 我无法确认{phrases}，因此这个回答没有考虑这一点。
refusals:
  greeting: 随时可以问我！
  notUnderstood: 我只能回答有关本指南所收录图书馆的问题。
  unknownLocation: 本指南中没有找到与{phrases}对应的地区或图书馆。
  unsupportedCondition: 我无法按{phrases}查找。
capabilities: 你可以按日期、地区、类型、儿童、停车或夜间开放来找，也可以问某家图书馆的开放时间、闭馆日、停车或地址。
facts:
  dayOpen: '{date}的开放时间是{hours}。'
  dayClosed: '{date}闭馆。'
  dayUnknown: '{date}的开放时间未知。'
  withBreak: '{hours}（{start}–{end}暂停开放）'
  weeklyHours: '{weekdays}：{hours}'
  weekdayRange: '{first}至{last}'
  closed: 闭馆
  unknown: 未知
  closingDays: '{rules}闭馆。'
  closingDaysUnknown: 没有登记固定闭馆日。
  nextClosingDay: 下一个闭馆日是{date}。
  weekly: 每{weekday}
  nthWeekday: 每月{ordinals}{weekday}
  ordinals: { 1: 第一个, 2: 第二个, 3: 第三个, 4: 第四个, 5: 第五个, -1: 最后一个 }
  publicHolidays: 法定节假日
  namedHolidays: '{holidays}'
  parking: { free: 可以免费停车。, paid: 有收费停车场。, none: 没有停车场。, unknown: 暂无停车信息。 }
  address: 地址：{address}
  phone: 电话：{phone}
  phoneUnknown: 没有登记电话号码。
  amenitiesListed: 这里有{amenities}。
  amenitiesNotListed: 暂无{amenities}的信息。
  childrenListed: 这里适合带孩子去。
  childrenNotListed: 暂无儿童设施的信息。
checkedModelAnswer:
  some: 这些图书馆符合你的问题。
  someOpen: 这些图书馆在{dates}开放。
  none: 本指南中没有找到符合这个问题的图书馆。
  noneOpen: 没有找到既符合问题、又确认在{dates}开放的图书馆。
