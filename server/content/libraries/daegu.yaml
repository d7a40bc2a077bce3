- id: lib-072
  name:
    ko: 대구도서관
    en: Daegu Library
  summary:
    ko: 옛 미군 헬기장 터에 세운 대구의 대표 도서관으로, LP 감상 코너와 옥상 정원이 있습니다.
    en: Built on a former US Army helipad, Daegu's flagship library has a vinyl listening corner and a roof garden.
    ja: 米軍ヘリポートの跡地に建つ大邱の代表図書館で、レコード鑑賞コーナーと屋上庭園があります。
    zh: 大邱的代表图书馆，建于美军直升机场旧址，设有黑胶唱片欣赏区和屋顶花园。
  kinds: [landmark]
  district: { ko: 남구, en: Nam-gu, ja: 南区, zh: 南区 }
  address:
    ko: 대구광역시 남구 중앙대로22길 26
    en: 26 Jungang-daero 22-gil, Nam-gu, Daegu
  lat: 35.84245
  lng: 128.59187
  phone: 053-803-8700
  website: https://library.daegu.go.kr/dglib/index.do
  data4library_code: '127111'
  hours:
    mon: closed
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, cafe, exhibitionSpace, musicListening, mediaRoom, garden]
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 도서관 정보나루 2026-12
    - https://www.yeongnam.com/web/view.php?key=20251104025206298
    - https://www.kmib.co.kr/article/view.asp?arcid=1760948099
  updated_at: 2027-01-10

- id: lib-073
  name:
    ko: 국채보상운동기념도서관
    en: National Debt Redemption Movement Memorial Library
    ja: 国債報償運動記念図書館
  summary:
    ko: 1919년에 문을 연 도심 도서관으로, 아래 두 층에서 국채보상운동의 기록을 만날 수 있습니다.
    en: Founded in 1919, this downtown library gives its lower two floors to records of the National Debt Redemption Movement.
    ja: 1919年開館の都心の図書館で、1・2階では国債報償運動の記録に触れられます。
    zh: 创办于1919年的市中心图书馆，一、二层展出国债报偿运动的历史记录。
  kinds: [landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 대구광역시 중구 공평로10길 25
    en: 25 Gongpyeong-ro 10-gil, Jung-gu, Daegu
  lat: 35.86844
  lng: 128.60171
  phone: 053-231-2000
  website: https://library.daegu.go.kr/gukbo/index.do
  data4library_code: '122004'
  hours:
    mon: 09:00-20:00
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_note:
    ko: 평일에 어린이자료실은 18:00, 인문자료실은 22:00에 문을 닫습니다.
    en: On weekdays the children's room closes at 18:00 and the humanities room at 22:00.
    ja: 平日は児童資料室が18:00、人文資料室が22:00に閉まります。
    zh: 工作日儿童阅览室18:00关闭，人文阅览室22:00关闭。
  hours_source: tourApi
  hours_source_date: 2025-11-19
  parking: paid
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/48/3569648_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - 전국주차장정보표준데이터 2021-06
  updated_at: 2027-01-10

- id: lib-074
  name:
    ko: 수성못그림책도서관
    en: Suseongmot Picture Book Library
  summary:
    ko: 수성못 나들이 길에 어른과 아이가 함께 국내외 그림책을 펼쳐 보기 좋은 도서관입니다.
    en: Stop in on an outing to Suseongmot Lake for picture books from Korea and abroad, chosen for all ages.
    ja: 寿城池への散策がてら、大人も子どもも国内外の絵本を楽しめる図書館です。
    zh: 游览寿城池时不妨顺路走进这里，大人孩子都能欣赏韩国及海外绘本。
  kinds: [pictureBook]
  district: { ko: 수성구, en: Suseong-gu, ja: 寿城区, zh: 寿城区 }
  address:
    ko: 대구광역시 수성구 무학로 112, 1층
    en: 1F, 112 Muhak-ro, Suseong-gu, Daegu
  lat: 35.82938
  lng: 128.62058
  phone: 053-668-1770
  website: https://library.daegu.go.kr/yonghak/html/yonghakCalendar3.do?menu_idx=195
  hours:
    mon: closed
    tue: 09:00-21:00
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-21:00
    sun: 09:00-21:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 책은 관내에서만 볼 수 있습니다.
    en: Books are for reading on site only.
    ja: 本は館内閲覧のみです。
    zh: 图书仅限馆内阅览。
  hours_source: webReport
  hours_source_date: 2024-09-30
  amenities: []
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - http://sentv.co.kr/article/view/sentv202409300066
    - https://news1.kr/amp/local/daegu-gyeongbuk/5555706
  updated_at: 2027-01-10

- id: lib-075
  name:
    ko: 무학숲도서관
    en: Muhak Forest Library
  summary:
    ko: 아이들이 책을 읽다가 무학산공원 숲에서 뛰어놀 수 있는 아담한 도서관입니다.
    en: At this small library, children can go from their books straight out to play in the woods of Muhaksan Park.
    ja: 子どもたちが読書の合間にムハク山公園の森で遊べる、こぢんまりとした図書館です。
    zh: 小巧的图书馆，孩子们读完书就能到舞鹤山公园的树林里玩耍。
  kinds: [forest, children]
  district: { ko: 수성구, en: Suseong-gu, ja: 寿城区, zh: 寿城区 }
  address:
    ko: 대구광역시 수성구 청수로40길 73-10
    en: 73-10 Cheongsu-ro 40-gil, Suseong-gu, Daegu
  lat: 35.83526
  lng: 128.63056
  phone: 053-668-1760
  website: https://library.daegu.go.kr/yonghak/html/yonghakCalendar2.do?menu_idx=147
  data4library_code: '127096'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://www.kbmaeil.com/news/articleView.html?idxno=812068
  updated_at: 2027-01-10

- id: lib-076
  name:
    ko: 반야월역사작은도서관
    en: Banyawol Station Small Library
    ja: 半夜月駅舎小さな図書館
  summary:
    ko: 1932년에 지은 기차역을 공원으로 옮겨 철도 유물과 책을 함께 담은 작은 도서관입니다.
    en: A 1932 railway station, moved into a park, now holds books alongside railway relics.
    ja: 1932年築の駅舎を公園に移し、鉄道の遺物と本を収めた小さな図書館です。
    zh: 建于1932年的火车站迁入公园后，成了兼藏图书与铁路文物的小图书馆。
  kinds: [landmark]
  district: { ko: 동구, en: Dong-gu, ja: 東区, zh: 东区 }
  address:
    ko: 대구광역시 동구 신서로 50
    en: 50 Sinseo-ro, Dong-gu, Daegu
  lat: 35.87246
  lng: 128.72493
  phone: 053-957-9766
  website: https://library.daegu.go.kr/donggu/index.do
  data4library_code: '127031'
  hours:
    mon: 09:00-13:00, 14:00-18:00
    tue: 09:00-13:00, 14:00-18:00
    wed: 09:00-13:00, 14:00-18:00
    thu: 09:00-13:00, 14:00-18:00
    fri: 09:00-13:00, 14:00-18:00
    sat: closed
    sun: closed
  closing_rules:
    - { type: weekly, weekday: sat }
    - { type: weekly, weekday: sun }
    - { type: publicHoliday }
  hours_source: tourApi
  amenities: [childrenRoom, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/30/3342730_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-077
  name:
    ko: 고산도서관
    en: Gosan Library
    ja: 寿城区立コサン図書館
  summary:
    ko: 국제 건축 공모로 설계한 스페인풍 건물에서 책을 읽을 수 있는 수성구의 도서관입니다.
    en: Read inside a Spanish-style building that came out of an international architecture competition.
    ja: 国際建築コンペから生まれたスペイン風の建物で読書を楽しめる図書館です。
    zh: 在经国际建筑竞赛设计的西班牙风格建筑里享受阅读。
  kinds: [landmark]
  district: { ko: 수성구, en: Suseong-gu, ja: 寿城区, zh: 寿城区 }
  address:
    ko: 대구광역시 수성구 달구벌대로650길 6
    en: 6 Dalgubeol-daero 650-gil, Suseong-gu, Daegu
  lat: 35.8379
  lng: 128.71063
  phone: 053-668-1900
  website: https://library.daegu.go.kr/gosan/
  data4library_code: '127085'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: tourApi
  hours_source_date: 2025-03-18
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/91/3342691_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
