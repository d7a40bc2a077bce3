languageName: English
separators: { ordinal: ' and ', list: ', ', all: ' and ', any: ' or ', condition: ', ' }
quote: “{text}”
weekdays: { 0: Sunday, 1: Monday, 2: Tuesday, 3: Wednesday, 4: Thursday, 5: Friday, 6: Saturday }
months:
  { 1: January, 2: February, 3: March, 4: April, 5: May, 6: June, 7: July, 8: August, 9: September,
    10: October, 11: November, 12: December }
date: '{weekday}, {month} {day}'
dateWithYear: '{weekday}, {month} {day}, {year}'
dateRange:
  all: each day from {first} to {last}
  any: at least one day between {first} and {last}
  weekday: at least one weekday between {first} and {last}
area: '{district}, {region}'
regions:
  { seoul: Seoul, busan: Busan, daegu: Daegu, incheon: Incheon, gwangju: Gwangju, daejeon: Daejeon, ulsan: Ulsan,
    sejong: Sejong, gyeonggi: Gyeonggi, gangwon: Gangwon, chungbuk: Chungbuk, chungnam: Chungnam,
    jeonbuk: Jeonbuk, jeonnam: Jeonnam, gyeongbuk: Gyeongbuk, gyeongnam: Gyeongnam, jeju: Jeju }
kinds:
  { music: for music, art: for art, pictureBook: for picture books, children: for children, seaside: by the sea,
    forest: in the woods, hanok: in a hanok, literature: for literature, science: for science,
    landmark: in a landmark building, neighborhood: of the neighborhood kind }
amenities:
  { childrenRoom: a children’s room, nursingRoom: a nursing room, cafe: a café, restaurant: a restaurant, wifi: Wi-Fi,
    wheelchairAccess: wheelchair access, elevator: an elevator, accessibleRestroom: an accessible restroom,
    exhibitionSpace: an exhibition space, performanceHall: a performance hall, musicListening: music listening,
    mediaRoom: a media room, makerSpace: a makerspace, studyRoom: a study room, garden: a garden, terrace: a terrace,
    lockers: lockers }
conditions:
  name: with {name} in the name
  areas: in {areas}
  excludedAreas: outside {areas}
  excluded: not {items}
  children: good for children
  parking: { any: with parking, free: with free parking, paid: with paid parking, none: without parking }
  amenities: with {amenities}
  excludedAmenities: not listed with {amenities}
  open: open on {dates}
  openAtTimes: open {times} on {dates}
  closed: closed on {dates}
  times: { at: 'at {time}', until: 'until {time} or later', after: 'after {time}', before: 'before {time}' }
results:
  one: I found one library {conditions}.
  many: I found {count} libraries {conditions}.
  none: I couldn’t find a library in this guide {conditions}. Try fewer conditions or another day.
  unfiltered: This guide has {count} libraries. Tell me a day, a region or a kind to narrow them down.
  nearby: With location on, the nearest come first.
  openCard: Open a card for the details.
followUp:
  one: Of those {total}, I found one {conditions}.
  many: Of those {total}, I found {count} {conditions}.
  none: Of those {total}, I couldn’t find one {conditions}.
  unfiltered: Here are those {count} again.
unchecked: I can’t check {phrases}, so this answer doesn’t take it into account.
refusals:
  greeting: Happy to help!
  notUnderstood: I can only answer questions about the libraries in this guide.
  unknownLocation: I couldn’t match {phrases} to a region, city or library in this guide.
  unsupportedCondition: I can’t search by {phrases}.
capabilities: >-
  Ask me by day, region or city, kind, children, parking or late hours, or ask for a library’s hours,
  closing days, parking or address.
facts:
  dayOpen: Open {hours} on {date}.
  dayClosed: Closed on {date}.
  dayUnknown: The hours on {date} aren’t known.
  withBreak: '{hours} (break {start}–{end})'
  weeklyHours: '{weekdays}: {hours}'
  weekdayRange: '{first}–{last}'
  closed: closed
  unknown: not known
  closingDays: Closed {rules}.
  closingDaysUnknown: No regular closing day is listed.
  nextClosingDay: The next closing day is {date}.
  weekly: every {weekday}
  nthWeekday: on the {ordinals} {weekday} of the month
  ordinals: { 1: first, 2: second, 3: third, 4: fourth, 5: fifth, -1: last }
  publicHolidays: on public holidays
  namedHolidays: on {holidays}
  parking: { free: Parking is free., paid: There is paid parking., none: There is no parking., unknown: I have no parking information. }
  address: 'Address: {address}'
  phone: 'Phone: {phone}'
  phoneUnknown: No phone number is listed.
  amenitiesListed: It has {amenities}.
  amenitiesNotListed: The guide doesn’t list {amenities} here.
  childrenListed: It’s good for children.
  childrenNotListed: The guide doesn’t list children’s facilities here.
checkedModelAnswer:
  some: These libraries in this guide fit your question.
  someOpen: These libraries in this guide are open on {dates}.
  none: I couldn’t find a library in this guide for that question.
  noneOpen: I couldn’t find a library for that question that is known to be open on {dates}.
