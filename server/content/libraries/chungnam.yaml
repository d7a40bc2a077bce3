- id: lib-094
  name:
    ko: 민병갈식물도서관
    en: Min Byeong-gal Botanical Library
    ja: ミン・ビョンガル植物図書館
  summary:
    ko: 서해 바닷가 천리포수목원에서 설립자가 모은 식물 책과 귀한 도감을 만나는 전문 도서관입니다.
    en: Discover the founder's plant books and rare field guides at Chollipo Arboretum on the west coast.
    ja: 西海岸の千里浦樹木園で、創設者が集めた植物の本や貴重な図鑑に出会える専門図書館です。
    zh: 位于西海岸千里浦树木园的专业图书馆，收藏着创始人搜集的植物书籍和珍贵图鉴。
  kinds: [science, seaside]
  district: { ko: 태안군, en: Taean-gun, ja: 泰安郡, zh: 泰安郡 }
  address:
    ko: 충청남도 태안군 소원면 천리포1길 234-5
    en: 234-5 Cheollipo 1-gil, Sowon-myeon, Taean-gun, Chungcheongnam-do
  lat: 36.80277
  lng: 126.15191
  phone: 041-672-9982
  website: https://www.chollipo.org/
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: closed
    sun: closed
  closing_rules:
    - { type: weekly, weekday: sat }
    - { type: weekly, weekday: sun }
    - { type: publicHoliday }
  hours_note:
    ko: 휴관일은 방문 전에 전화로 확인해 주세요. 보존 서고는 사전 허가가 필요합니다.
    en: Call ahead to confirm closing days. The rare book stacks need advance permission.
    ja: 休館日は事前に電話でご確認ください。保存書庫の利用には事前の許可が必要です。
    zh: 闭馆日请事先致电确认。进入保存书库须提前获得许可。
  hours_source: tourApi
  hours_source_date: 2025-05-23
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/36/3493036_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://m.ilyosisa.co.kr/mobile/article.html?no=231717
  updated_at: 2027-01-10

- id: lib-095
  name:
    ko: 토성산맹꽁이작은도서관
    en: Toseongsan Maengkkongi Small Library
    ja: 土城山メンコンイ小さな図書館
  summary:
    ko: 토성산 자락의 야외 열람실에서 소풍하듯 책을 읽고 산책로를 걸을 수 있는 작은 도서관입니다.
    en: Picnic with a book in the outdoor reading area of this small library at the foot of Toseongsan, then stroll its paths.
    ja: 土城山のふもとの屋外閲覧スペースで、ピクニック気分の読書と散策を楽しめる小さな図書館です。
    zh: 土城山脚下的小图书馆，可在户外阅览区边野餐边读书，再沿小径散步。
  kinds: [forest, children]
  district: { ko: 서산시, en: Seosan-si, ja: 瑞山市, zh: 瑞山市 }
  address:
    ko: 충청남도 서산시 인지면 토성산길 29-6
    en: 29-6 Toseongsan-gil, Inji-myeon, Seosan-si, Chungcheongnam-do
  lat: 36.75844
  lng: 126.41545
  phone: 041-665-5224
  hours:
    mon: closed
    tue: 10:00-18:00
    wed: 10:00-18:00
    thu: 10:00-18:00
    fri: 10:00-18:00
    sat: 11:00-17:00
    sun: 11:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok, christmas] }
  hours_source: tourApi
  hours_source_date: 2025-08-28
  amenities: [cafe, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/81/3525981_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-096
  name:
    ko: 배방월천도서관
    en: Baebang Wolcheon Library
    ja: ペバンウォルチョン図書館
  summary:
    ko: 영유아 자료실부터 라운지까지 온 세대가 어울릴 공간을 다섯 층에 담은 도서관입니다.
    en: Five floors bring the generations together, from a room for toddlers to a shared lounge.
    ja: 乳幼児資料室からラウンジまで、全世代が集える空間を5つのフロアに収めた図書館です。
    zh: 五层楼里从婴幼儿阅览室到休息厅一应俱全，适合各个年龄段的人相聚。
  kinds: [neighborhood]
  district: { ko: 아산시, en: Asan-si, ja: 牙山市, zh: 牙山市 }
  address:
    ko: 충청남도 아산시 배방읍 월천5길 13
    en: 13 Wolcheon 5-gil, Baebang-eup, Asan-si, Chungcheongnam-do
  lat: 36.77063
  lng: 127.0783
  phone: 041-530-6380
  website: https://ascl.asan.go.kr
  data4library_code: '144182'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/92/3543292_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://m.cinpnews.kr/news/article.html?no=678837
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-097
  name:
    ko: 삼선산수목원 숲속도서관
    en: Samseonsan Arboretum Forest Library
  summary:
    ko: 입장료 없는 삼선산수목원을 걷다가 책과 함께 쉬어 가는 숲속의 작은 도서관입니다.
    en: Rest with a book at this little woodland library inside the free Samseonsan Arboretum.
    ja: 入園無料のサムソン山樹木園を歩く途中で、本とひと休みできる森の小さな図書館です。
    zh: 藏在免费开放的三仙山树木园里的林间小图书馆，散步途中可捧书小憩。
  kinds: [forest]
  district: { ko: 당진시, en: Dangjin-si, ja: 唐津市, zh: 唐津市 }
  address:
    ko: 충청남도 당진시 고대면 삼선산수목원길 79
    en: 79 Samseonsansumogwon-gil, Godae-myeon, Dangjin-si, Chungcheongnam-do
  lat: 36.90984
  lng: 126.58796
  phone: 041-350-4187
  website: http://www.dangjin.go.kr/samsun.do
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  # Tuesdays after a Monday holiday are listed by date; extend the list with the holiday calendar.
  closures:
    - '2027-02-09'
    - '2027-03-02'
    - '2027-05-04'
    - '2027-07-20'
    - '2027-08-17'
    - '2027-10-05'
    - '2027-10-12'
    - '2027-12-28'
    - '2028-05-02'
    - '2028-07-18'
    - '2028-10-03'
    - '2028-10-10'
    - '2028-12-26'
    - '2029-01-02'
    - '2029-02-13'
    - '2029-05-08'
    - '2029-05-22'
    - '2029-09-25'
  hours_note:
    ko: 월요일이 공휴일이면 수목원은 다음 날 쉽니다.
    en: When Monday is a public holiday, the arboretum closes the next day.
    ja: 月曜日が祝日の場合、樹木園は翌日休園します。
    zh: 周一逢公休日时，树木园于次日休园。
  hours_source: nationalStandardData
  hours_source_date: 2026-07-14
  parking: free
  amenities: [garden]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - https://www.dangjin.go.kr/media/Board/media/0204/View/11794
  updated_at: 2027-01-10
