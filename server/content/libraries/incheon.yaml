- id: lib-029
  name:
    ko: 바람숲그림책도서관
    en: Baramsup Picture Book Library
    ja: パラムスプ絵本図書館
  summary:
    ko: 강화도의 자연 속에서 그림책 1만 권과 북카페, 북스테이를 즐기는 도서관입니다.
    en: Ten thousand picture books, a small café and overnight stays await in the Ganghwa Island countryside.
    ja: 江華島の自然の中で、1万冊の絵本とブックカフェ、宿泊も楽しめる図書館です。
    zh: 在江华岛的田园间，有一万册绘本、小书吧和可以过夜的书宿。
  kinds: [pictureBook, children]
  district: { ko: 강화군, en: Ganghwa-gun, ja: 江華郡, zh: 江华郡 }
  address:
    ko: 인천광역시 강화군 덕진로159번길 66-34
    en: 66-34 Deokjin-ro 159beon-gil, Ganghwa-gun, Incheon
  lat: 37.648629
  lng: 126.506847
  phone: 070-4109-6280
  website: https://blog.naver.com/baramsupai
  hours:
    mon: closed
    tue: closed
    wed: 10:00-13:00, 14:00-17:00
    thu: 10:00-13:00, 14:00-17:00
    fri: 10:00-13:00, 14:00-17:00
    sat: 10:00-13:00, 14:00-17:00
    sun: 10:00-13:00, 14:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: weekly, weekday: tue }
  hours_note:
    ko: 예약제로 운영하며 이용료가 있습니다. 예약한 뒤 방문해 주세요.
    en: Visits are by reservation only, and there is an admission fee.
    ja: 予約制で、利用料がかかります。予約のうえお越しください。
    zh: 实行预约制并收取入馆费，请预约后前往。
  hours_source: tourApi
  amenities: [cafe, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/36/2848436_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://welfarehello.com/community/hometownNews/fb2cea8a-c4e4-4538-a444-48df9b222683
  updated_at: 2027-01-10

- id: lib-030
  name:
    ko: 부평기적의도서관
    en: Bupyeong Miracle Library
    ja: 富平奇跡の図書館
  summary:
    ko: 설계부터 어린이를 중심에 둔 도서관으로, 통창 너머 공원을 보며 자유롭게 책을 읽습니다.
    en: Designed around children from the start, this library lets them read freely with a park outside the big windows.
    ja: 設計から子どもを中心に考えた図書館で、大きな窓越しに公園を眺めながらのびのび読書できます。
    zh: 从设计之初就以孩子为中心，可以望着落地窗外的公园自在阅读。
  kinds: [children]
  district: { ko: 부평구, en: Bupyeong-gu, ja: 富平区, zh: 富平区 }
  address:
    ko: 인천광역시 부평구 길주남로 166
    en: 166 Giljunam-ro, Bupyeong-gu, Incheon
  lat: 37.503448
  lng: 126.740194
  phone: 032-505-0612
  website: https://www.bppl.or.kr/miracle/index.do
  data4library_code: '128007'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-20:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: tourApi
  amenities: [childrenRoom, nursingRoom, wheelchairAccess, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/97/3078597_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-031
  name:
    ko: 청라호수도서관
    en: Cheongna Lake Library
    ja: 青羅湖水図書館
  summary:
    ko: 청라호수공원 안에 있어 호숫가 산책과 독서를 한 번에 즐길 수 있습니다.
    en: Pair a lakeside walk with a good book at this library inside Cheongna Lake Park.
    ja: 青羅湖水公園の中にあり、湖畔の散歩と読書を一度に楽しめます。
    zh: 位于青罗湖水公园内，湖畔散步与阅读可以一次享受。
  kinds: [neighborhood]
  district: { ko: 서해구, en: Seohae-gu, ja: 西海区, zh: 西海区 }
  address:
    ko: 인천광역시 서해구 크리스탈로 59
    en: 59 Crystal-ro, Seohae-gu, Incheon
  lat: 37.530542
  lng: 126.636267
  phone: 032-563-9579
  website: https://www.incheonlib.go.kr/cnl/main.do
  data4library_code: '128097'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00, 주말 17:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays and 17:00 on weekends.
    ja: 子ども資料室は平日18:00、週末17:00に閉まります。
    zh: 儿童阅览室工作日18:00、周末17:00关闭。
  hours_source: tourApi
  amenities: [childrenRoom, exhibitionSpace, performanceHall, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/12/3529712_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-032
  name:
    ko: 해돋이도서관
    en: Haedoji Library
    ja: ヘドジ図書館
  summary:
    ko: 송도 해돋이공원 안에서 아이부터 어른까지 책과 함께 쉬어 가는 도서관입니다.
    en: Readers of every age take a break with a book at this library inside Songdo’s Haedoji Park.
    ja: 松島のヘドジ公園の中で、子どもから大人まで本と一緒にひと休みできる図書館です。
    zh: 位于松岛日出公园内，大人孩子都能在此伴书小憩。
  kinds: [neighborhood]
  district: { ko: 연수구, en: Yeonsu-gu, ja: 延寿区, zh: 延寿区 }
  address:
    ko: 인천광역시 연수구 해돋이로 7
    en: 7 Haedoji-ro, Yeonsu-gu, Incheon
  lat: 37.38573
  lng: 126.659013
  phone: 032-749-6950
  website: http://www.yspubliclib.go.kr
  data4library_code: '128099'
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
    ko: 일요일에 쉰다는 안내도 있으니 일요일 방문은 전화로 확인해 주세요. 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: One listing shows it closed on Sundays, so call before a Sunday visit. The children’s room closes at 18:00 on weekdays.
    ja: 日曜休館とする案内もあるため、日曜日は電話でご確認ください。子ども資料室は平日18:00に閉まります。
    zh: 也有资料称周日闭馆，周日前往请先致电确认。儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, wheelchairAccess, performanceHall, terrace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/95/3533395_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.incheonin.com/news/articleView.html?idxno=32418
    - http://kjtoday.com/bbs/board.php?bo_table=news&page=7723&wr_id=7355
  updated_at: 2027-01-10

- id: lib-033
  name:
    ko: 화도진도서관
    en: Hwadojin Library
    ja: 仁川広域市教育庁花島鎮図書館
  summary:
    ko: 화도진공원과 인천항 가까이에서 인천 개항기의 자료를 살펴볼 수 있는 도서관입니다.
    en: Explore records of Incheon’s opening as a treaty port at this library near Hwadojin Park and the harbor.
    ja: 花島鎮公園と仁川港の近くで、仁川開港期の資料にふれられる図書館です。
    zh: 邻近花岛镇公园和仁川港，可以查阅仁川开港时期的史料。
  kinds: [neighborhood]
  district: { ko: 제물포구, en: Jemulpo-gu, ja: 済物浦区, zh: 济物浦区 }
  address:
    ko: 인천광역시 제물포구 화도진로 122
    en: 122 Hwadojin-ro, Jemulpo-gu, Incheon
  lat: 37.481837
  lng: 126.628347
  phone: 032-760-4100
  website: https://lib.ice.go.kr/hwadojin
  data4library_code: '123007'
  hours:
    mon: 09:00-20:00
    tue: 09:00-20:00
    wed: closed
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: wed }
    - { type: publicHoliday }
  hours_note:
    ko: 일요일에도 열지만 자료실 운영 시간은 전화로 확인해 주세요.
    en: The library opens on Sundays, but call to check the collection rooms’ hours.
    ja: 日曜日も開館しますが、資料室の利用時間は電話でご確認ください。
    zh: 周日也开馆，阅览室开放时间请致电确认。
  hours_source: nationalStandardData
  hours_source_date: 2026-08-06
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/03/3529003_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-034
  name:
    ko: 인천도서관
    en: Incheon Metropolitan Library
    ja: 仁川図書館
  summary:
    ko: 1922년 인천 최초의 공공도서관으로 출발해 100년 넘게 이어 온 인천의 대표 도서관입니다.
    en: Incheon’s flagship library began in 1922 as the city’s first public library and has served readers for over a century.
    ja: 1922年に仁川初の公共図書館として始まり、100年以上続く仁川の代表図書館です。
    zh: 仁川的代表图书馆，1922年作为全市首座公共图书馆开馆，至今已逾百年。
  kinds: [landmark]
  district: { ko: 남동구, en: Namdong-gu, ja: 南洞区, zh: 南洞区 }
  address:
    ko: 인천광역시 남동구 인주대로776번길 53
    en: 53 Inju-daero 776beon-gil, Namdong-gu, Incheon
  lat: 37.447069
  lng: 126.724852
  phone: 032-462-3900
  website: https://www.incheonlib.go.kr/
  data4library_code: '123001'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00, 주말 17:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays and 17:00 on weekends.
    ja: 子ども資料室は平日18:00、週末17:00に閉まります。
    zh: 儿童阅览室工作日18:00、周末17:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/31/3528731_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.moneys.co.kr/article/2025022508535488593
  updated_at: 2027-01-10
