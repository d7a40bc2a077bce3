# docs/assistant.md describes the format of this table.
numbers:
  { one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10, eleven: 11,
    twelve: 12, noon: 12, midnight: 24, jan: 1, feb: 2, mar: 3, apr: 4, may: 5, jun: 6, jul: 7, aug: 8,
    sep: 9, oct: 10, nov: 11, dec: 12 }

fragments:
  month: (?P<month>jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\.?
  day: (?P<day>\d{1,2})(?:st|nd|rd|th)?
  count: (?:\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)
  hour: (?P<hour>\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)
  relation: (?:(?P<until>until|till|til|to|through|as late as|clos(?:es?|ing) at)|(?P<after>after|past|later than|beyond)|(?P<before>before|earlier than)|at|by|from|around)
  meridiem: (?:(?P<am>a\.?m\.?|in the morning|(?<=12\s)at night)|(?P<pm>p\.?m\.?|in the (?:afternoon|evening)|at night))

location_patterns:
  - \b(?:in|near|nearby|around|at|close to|next to|visiting|visit|(?:trip|going|driving|heading|travell?ing) to) (?:the )?‹(?=(?-i:[A-Z])|\w+(?<!ing)›)
  - › (?:station|area|district|city|island|province|county|university|dong|gu|si|gun)\b
  - \w[,;]?\s+‹(?-i:[A-Z])
  - ‹(?-i:[A-Z])\w+› librar
name_patterns:
  - ‹(?-i:[A-Z])\w+› (?:(?-i:[A-Z])\w+ )?(?-i:Library)
range_patterns:
  - to|through|thru|until|till|[-–~〜]

terms:
  dayOffset.-1: yesterday
  dayOffset.0: today(?:'?s)?, this day
  dayOffset.1: tomorrow(?:'?s)?, tmrw?, tomm?orr?ow, tmw
  dayOffset.2: day after tomorrow
  dayOffset.0+period.late: tonight, tonite, this evening
  dayOffset.0+period.morning: this morning
  dayOffset.0+period.afternoon: this afternoon
  dayOffset: in (?P<count>\d\d?|two|three|four|five|six) days
  now: now, currently, at the moment, at this (?:hour|time), atm, rn
  weekday.0: sundays?, sun
  weekday.1: mondays?, mon
  weekday.2: tuesdays?, tues?
  weekday.3: wednesdays?, wed
  weekday.4: thursdays?, thu(?:rs?)?
  weekday.5: fridays?, fri
  weekday.6: saturdays?, sat
  weekend: week ends?
  workweek: week days?, during the week
  workweek+period.late: week nights?
  everyDay: every day, daily, (?:7|seven) days a week, all week
  week.0: this week
  week.1: next week, next(?= (?:mon|tue|wed|thu|fri|sat|sun|weekend))
  week.2: week after next
  unsupportedSchedule: |
    (?:(?:next|last|end of(?: the)?) (?:month|year)), in (?:a|a few|<count>) (?:weeks?|months?), (?:a|<count>) weeks? from,
    (?:first|second|third|fourth|fifth|last|1st|2nd|3rd|4th|5th) (?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|week(?: ends?)?),
    days? (?:before|after)(?! (?:\d|work|noon|lunch|dinner)), <month> \d\d? (?:[-–~]|to|through) \d\d?(?![\d:]| [ap]\.?m)
  topic.hours+unsupportedSchedule: clos(?:es?|ing) (?:before|early|earlier)
  date: |
    <month> (?:the )?<day>(?:\W+(?P<year>20\d\d))?, <day> (?:of )?<month>(?:\W+(?P<year>20\d\d))?,
    (?P<year>20\d\d)[-./](?P<month>\d\d?)[-./](?P<day>\d\d?), (?P<month>\d\d?)/(?P<day>\d\d?)(?:/(?P<year>20\d\d))?,
    the (?P<day>\d\d?)(?:st|nd|rd|th)(?! (?:of|one|library|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))
  holiday: (?:public |national |bank )?holidays?
  holiday.newYear: |-
    new year'?s?(?: day)?
  holiday.seollal: |-
    (?:seollal|(?:lunar|korean|chinese) new year'?s?(?: day)?)(?: holidays?)?
  holiday.chuseok: |-
    (?:chuseok|korean thanksgiving)(?: holidays?)?
  holiday.children: children'?s day
  holiday.christmas: |-
    (?:christmas|xmas)(?: day)?(?! eve)
  clock: |
    (?:<relation> )?<hour>(?:[:.](?P<minute>\d\d))?(?: o'?clock)? <meridiem>,
    (?:<relation> )?<hour>(?::(?P<minute>\d\d)| o'?clock),
    <relation> (?!one)<hour>(?! (?:year|yr|yo|month|librar|kid|child|people|of|km|min|hour)|/),
    (?:<relation> )?(?P<hour>noon|midnight)
  period.late: |
    late(?: (?:at )?night| hours| opening)?, later, latest, (?:at )?nights?, night time, evenings?(?: hours)?,
    after (?:work|dinner|dark|hours), night owls?, clos(?:es?|ing) late
  period.early: |-
    early(?: in the morning| morning)?
  period.morning: mornings?
  period.afternoon: afternoons?, after lunch
  period.allDay: |-
    24 (?:hours?|hrs?|h)(?: a day)?, 24/7, all night, over night, a?round the clock
  open: open(?:s|ed|ing)?, operating, running, in operation
  closed: closed, shut, closes?(?= on)

  region.seoul: seoul
  region.busan: busan, pusan
  region.daegu: daegu, taegu
  region.incheon: inche?on
  region.gwangju: gwangju, kwangju
  region.daejeon: daejeon, taejon
  region.ulsan: ulsan
  region.sejong: sejong
  region.gyeonggi: |-
    (?:g|k)ye?onggi(?: do)?
  region.gangwon: |-
    (?:g|k)angwon(?: do)?
  region.chungbuk: |-
    chungbuk, chungcheongbuk(?: do)?, north chungcheong
  region.chungnam: |-
    chungnam, chungcheongnam(?: do)?, south chungcheong
  region.jeonbuk: |-
    jeonbuk(?: do)?, jeollabuk(?: do)?, north jeolla
  region.jeonnam: |-
    jeonnam, jeollanam(?: do)?, south jeolla
  region.gyeongbuk: |-
    gyeongbuk, gyeongsangbuk(?: do)?, north gyeongsang
  region.gyeongnam: |-
    gyeongnam, gyeongsangnam(?: do)?, south gyeongsang
  region.jeju: |-
    (?:jeju|cheju)(?: do)?
  region.chungbuk+region.chungnam: |-
    chungcheong(?: do)?
  region.jeonbuk+region.jeonnam: |-
    jeolla(?: do)?
  region.gyeongbuk+region.gyeongnam: |-
    gyeongsang(?: do)?
  region.seoul+region.incheon+region.gyeonggi: (?:seoul )?capital (?:area|region), greater seoul
  nearby: (?:near|around|close to|closest to|nearest to) (?:me|us|here), near by, nearest, closest, close by

  kind.music: |-
    music(?:al)?, vinyls?(?: records?)?, records, lps?, jazz, turntables?, k pop
  kind.art: arts?, artsy, paintings?, design, artworks?
  kind.pictureBook: picture books?, story books?
  kind.seaside: |
    sea(?: side| views?| shore| front)?, ocean(?: side| views?| front)?, beach(?:es| side| front)?, coast(?:al|line)?, shore
  kind.forest: forests?, forested, woods, woodland, wooded, trees, nature, greenery, mountains?
  kind.hanok: |-
    hanoks?, traditional(?: korean)?(?: (?:houses?|buildings?|architecture|style))?
  kind.literature: literature, literary, poetry, poets?
  kind.science: science, scientific, astronomy
  kind.landmark: landmarks?, architecture, architectural(?:ly)?, iconic, (?:striking|stunning|impressive|beautiful) buildings?
  kind.neighborhood: neighbou?rhood(?= librar), small(?= librar), community(?= librar)
  children: |
    child(?:ren)?(?:'?s)?, kid(?:do|die)?s?(?:'s?)?, toddlers?, bab(?:y|ies), infants?, pre schoolers?, kindergart[e]?ners?,
    famil(?:y|ies), sons?, daughters?, little ones?, nieces?, nephews?, grand(?:kids?|child(?:ren)?|sons?|daughters?),
    (?:1[0-2]|\d|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve) (?:(?:years?|yrs?) olds?|yo|y/o), <count> months? olds?
  parking: |-
    parking(?: (?:lots?|spaces?|spots?|garage))?, car parks?, (?<!a\s)(?<!the\s)park(?: (?:my|our|the|a) car)?
  parking.free: |-
    free (?:parking|car park|to park), park (?:for )?free, parking (?:is |for |that'?s )?free, (?:no|without(?: a)?) parking fees?, (?:without|not) pay(?:ing)? for parking
  parking.paid: paid parking
  car: cars?, driv(?:e|ing)
  amenity.nursingRoom: |-
    (?:nursing|feeding|lactation|baby care) rooms?, breast ?feed(?:ing)?(?: rooms?)?
  amenity.childrenRoom: (?:children|kids?)'?s?'? (?:rooms?|section|corner|area)
  amenity.cafe: |-
    caf[eé]s?, coffee(?: shops?)?
  amenity.restaurant: restaurants?, cafeterias?, canteens?
  amenity.wifi: (?:free )?wi fi, internet
  amenity.wheelchairAccess: wheel chairs?, barrier free, step free
  amenity.elevator: elevators?, lifts?
  amenity.accessibleRestroom: (?:accessible|disabled) (?:restrooms?|toilets?|bathrooms?)
  amenity.exhibitionSpace: exhibition (?:spaces?|halls?|rooms?), galler(?:y|ies)
  amenity.performanceHall: (?:performance|concert) halls?, auditorium
  amenity.mediaRoom: (?:multi)?media rooms?
  amenity.makerSpace: maker spaces?
  amenity.studyRoom: (?:study|reading) (?:rooms?|spaces?|areas?)
  amenity.garden: gardens?
  amenity.terrace: terraces?, roof tops?
  amenity.lockers: lockers?

  topic.hours: |
    (?:opening |operating |business )?hours, (?:opening|closing) times?, what time(?: (?:\S+\s+)??clos(?:e|es|ing))?, how late, how early, schedule,
    (?:until|till) when, close(?!\s+(?:to|by|on)), closes(?! on)
  topic.closingDays: (?:closing|closed|closure|rest|off) days?, days? off, closures?, (?:what|which) days?, regular holidays?
  topic.address: address(?:es)?, location, where(?:'s| is| exactly)(?! (?:an?|there|some|good|open|the best)\b), how (?:do|can) (?:i|we) get (?:to|there), how to get (?:to|there), directions
  topic.phone: |-
    (?:tele)?phone(?: numbers?)?, contact(?: numbers?)?, call
  when: when(?:'s)?
  where: where(?:abouts)?
  library: library(?:'s)?, lib, some where, any where, any thing, some place
  library+listRequest: libraries, no librar(?:y|ies), libs
  listRequest: which, any, recommend(?:ations?|ed)?, suggest(?:ions?)?, list, all
  venue: places?, spots?, options?, what(?:'s| is)(?= (?:still )?(?:open|closed))
  reference: |
    which ones?, ^which(?= (?:is|are|has|have)\b), (?:of|among) (?:them|these|those), those, these, them, they, their, th(?:at|is) (?:one|library|place), the ones?, any ones,
    (?:does|is) it, its
  ordinal.1: (?:first|1st) (?:one|library)
  ordinal.2: (?:second|2nd) (?:one|library)
  ordinal.3: (?:third|3rd) (?:one|library)
  near: near, close to, next to, similar to
  or: or, either
  and: and, nor, plus, both, &
  negatesNext: |
    not, no, non, never, without, except(?: for)?, excluding, exclude, outside(?: of)?, other than, apart from, besides, (?:any where|any thing) but,
    (?:is|are|does|do|wo|ca)n'?t, cannot, neither, away from, instead of, rather than, avoid, skip, out of
  waivesNext: |
    (?:don'?t|do not|won'?t) (?:need|care about|mind), no need (?:for|to|of), (?:live|living|based) in, (?:coming|leaving|driving|trip) from
  waivesPrevious: (?:is )?(?:not|n't) (?:needed|necessary|required|important), (?:doesn'?t|does not) matter, optional
  unsupported: |
    (?:dog|pet|cat)s?(?: friendly)?, pupp(?:y|ies), quiet(?:est|er)?, crowded, busy, co[sz]y, pretty, prettiest, beautiful, biggest, largest, big, large,
    oldest, newest, famous, popular, cheap, free, fees?, admission, english(?: books?)?, foreign(?:ers?)?, japanese, chinese, manga, novels?,
    (?:power )?outlets?, laptops?, print(?:ers?|ing)?, computers?, subway, metro, bus, trains?, public transport(?:ation)?, walking distance,
    programs?, events?, classes, borrow(?:ing)?, membership, reservations?, views?, river, instagram(?:mable)?, photos?, teen(?:ager)?s?,
    (?:swimming )?pool, (?:a|the) park, seats?, strollers?, (?:ev )?charg(?:ers?|ing)
  offTopic: |
    weather, forecast, temperature, translate, recipes?, hotels?, flights?, taxi, stocks?, bitcoin, jokes?, news, write, movies?, museums?, zoo,
    book stores?, pharmac(?:y|ies), banks?, malls?, eat, lunch, dinner, buy, play some, best sellers?, (?:recommend|suggest) (?:me )?(?:a |some )?(?:good )?books?
  greeting: thanks?, hi, hello, hey, what can (?:you do|i ask)
  filler: |
    (?<=day\s)(?:through|thru|until|till), a, an, the, i(?:'m|'d|'ll|'ve|m)?, we(?:'re|'d|'ll|'ve)?, you(?:'d|r)?, me, us, my, our, it(?:'s)?, that(?:'s)?, this, there(?:'s)?, here, he, she, his, her,
    who(?:'s)?, what(?:'?s)?, how, is, are, am, be, been, being, was, were, do, does, did, have, has, having, had, got, get, gets, getting, can, could, will, would,
    should, may, might, must, shall, in, on, at, to, for, of, from, with, by, about, around, into, inside, within, during, over, up, down, out, as, if, so, but,
    also, too, then, than, only, just, still, even, really, very, quite, maybe, perhaps, actually, exactly, ideally, preferably, else, other, more, some, something,
    one, ones, many, much, few, couple, lots?, please, pls, plz, rainy, compare, ok(?:ay)?, well, sorry, show, tell, find, give, know, let(?:'s)?, see,
    check, help, search(?:ing)?, look(?:s|ing)?, want(?:s|ed)?, wanna, needs?, lik(?:e|es), lov(?:e|es), enjoys?, prefer, hop(?:e|ing), wonder(?:ing)?, think(?:ing)?,
    plan(?:s|ning)?, try(?:ing)?, interested, obsessed, crazy, go(?:es|ing)?, gonna, com(?:e|ing), upcoming, head(?:ing|ed)?, visit(?:s|ing)?, stay(?:s|ing)?, remains?, tak(?:e|ing), bring(?:ing)?,
    spend(?:ing)?, stop by, drop by, hang out, sit, relax, use, read(?:ing)?, stud(?:y|ying), brows(?:e|ing), listen(?:ing)?, books?, good, great, nice, best, fun, cool,
    interesting, worth, suitable, suited, friendly, available, accessible, access, possible, able, offers?, offering, provides?, allow(?:s|ed)?, located, situated,
    surrounded, overlooking, themed?, styled?, focus(?:ed|es|ing)?, speciali[sz](?:ed?|es|ing), dedicated, collections?, kind, type, public, local, area, region, city,
    town, province, island, state, metropolitan, (?:south )?korean?, country, guide, trip, travell?(?:ing)?, outing, vacation, day, time, right, on site, wife, husband,
    partner, (?:girl|boy)?friends?, parents?, mom, dad, young, little, together, info(?:rmation)?, details?, ideas?, usually, normally, 's,
    (?:don'?t|do not) know, not sure, not (?:too )?far from, or not, (?:is|are)n'?t there, views? of
