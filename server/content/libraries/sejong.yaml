- id: lib-089
  name:
    ko: 국립세종도서관
    en: National Library of Korea, Sejong
  summary:
    ko: 펼친 책을 닮은 건물에서 세종호수공원을 바라보며 책을 읽는 국립 도서관입니다.
    en: Shaped like an open book, this national library looks out over Sejong Lake Park.
    ja: 開いた本のような建物から世宗湖水公園を眺めて読書できる国立図書館です。
    zh: 外形宛如一本翻开的书的国立图书馆，可以边读书边眺望世宗湖水公园。
  kinds: [landmark]
  district: { ko: 어진동, en: Eojin-dong, ja: オジン洞, zh: 於珍洞 }
  address:
    ko: 세종특별자치시 다솜3로 48
    en: 48 Dasom 3-ro, Sejong
  lat: 36.49882
  lng: 127.26839
  phone: 044-900-9114
  website: http://sejong.nl.go.kr/
  data4library_code: '050001'
  hours:
    mon: 09:00-21:00
    tue: 09:00-21:00
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, nursingRoom, cafe, mediaRoom]
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 도서관 정보나루 2026-12
    - http://www.wooritvnews.com/news/articleView.html?idxno=40800
    - https://hwam.tistory.com/71
  updated_at: 2027-01-10

- id: lib-090
  name:
    ko: 세종시립도서관
    en: Sejong City Library
  summary:
    ko: 어린이 작업실 모야와 청소년 공간 스페이스 이도 등 세대마다 머물 곳을 마련한 도서관입니다.
    en: Every age has its own space here, from the Moya workshop for children to Space Ido for teens.
    ja: 子どもの工房「モヤ」や10代向けの「スペース・イド」など、世代ごとの居場所がある図書館です。
    zh: 从儿童工作室到青少年专属空间，每个年龄段都能在这里找到自己的天地。
  kinds: [landmark, children]
  district: { ko: 고운동, en: Goun-dong, ja: コウン洞, zh: 高云洞 }
  address:
    ko: 세종특별자치시 세종로 1207
    en: 1207 Sejong-ro, Sejong
  lat: 36.51068
  lng: 127.24034
  phone: 044-301-4300
  website: https://lib.sejong.go.kr
  data4library_code: '150012'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이열람실은 평일 10:00~19:00에 엽니다.
    en: The children's room is open 10:00–19:00 on weekdays.
    ja: 児童閲覧室は平日10:00～19:00の開室です。
    zh: 儿童阅览室工作日10:00至19:00开放。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, makerSpace, exhibitionSpace, mediaRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.kmib.co.kr/article/view_amp.asp?arcid=0016459514
    - https://m.korean-vibe.com/news/amp.html?ncode=179566011213704
  updated_at: 2027-01-10
