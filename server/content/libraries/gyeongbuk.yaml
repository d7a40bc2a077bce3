- id: lib-112
  name:
    ko: 국립경주박물관 신라천년서고
    en: Library of the Silla Millennium
    ja: 国立慶州博物館新羅千年書庫
    zh: 国立庆州博物馆新罗千年书库
  summary:
    ko: 한옥을 본뜬 국립경주박물관의 옛 수장고에서 신라에 관한 책과 전시 도록을 읽는 서재입니다.
    en: Read about Silla and leaf through exhibition catalogs in Gyeongju National Museum's former storehouse, styled after a hanok.
    ja: 韓屋をかたどった国立慶州博物館の旧収蔵庫で、新羅の本や展覧会図録を読める図書館です。
    zh: 由国立庆州博物馆韩屋风格的旧库房改建，可阅览新罗相关书籍和展览图录。
  kinds: [hanok, art]
  district: { ko: 경주시, en: Gyeongju-si, ja: 慶州市, zh: 庆州市 }
  address:
    ko: 경상북도 경주시 일정로 186
    en: 186 Iljeong-ro, Gyeongju-si, Gyeongsangbuk-do
  lat: 35.8293
  lng: 129.2269
  website: https://gyeongju.museum.go.kr/
  hours:
    mon: 10:00-18:00
    tue: 10:00-18:00
    wed: 10:00-18:00
    thu: 10:00-18:00
    fri: 10:00-18:00
    sat: 10:00-18:00
    sun: closed
  closing_rules:
    - { type: weekly, weekday: sun }
    - { type: nthWeekday, weekday: sat, nth: 2 }
    - { type: nthWeekday, weekday: sat, nth: 4 }
    - { type: nthWeekday, weekday: sat, nth: 5 }
  closures:
    - '01-01'
    - seollalDay
    - chuseokDay
  hours_note:
    ko: 토요일은 첫째·셋째 주에만 엽니다. 공휴일 운영 여부는 방문 전에 확인해 주세요.
    en: Open only on the first and third Saturday of the month. Check before visiting on a public holiday.
    ja: 土曜日は第1・第3週のみ開館します。祝日の開館状況は訪問前にご確認ください。
    zh: 周六仅每月第一、第三周开放。公休日是否开放请事先确认。
  hours_source: webReport
  hours_source_date: 2025-07-18
  parking: free
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/27/3022927_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://m-news.korea.com/newsView/20250718687989d346db5
    - https://gyeongbukzine.com/5618
    - http://www.kyongbuk.co.kr/?mod=news&act=articleView&idxno=997536
  updated_at: 2027-01-10

- id: lib-113
  name:
    ko: 포은중앙도서관
    en: Poeun Central Library
  summary:
    ko: 햇빛이 드는 천장 아래 만화 자료실을 둘러보고 옥상 전망대에 오를 수 있는 포항의 중앙 도서관입니다.
    en: Pohang's central library has a sunlit ceiling, a comics room and a rooftop lookout.
    ja: 光が差し込む天井と漫画資料室、屋上展望台がある浦項の中央図書館です。
    zh: 浦项的中央图书馆，拥有透光天顶、漫画阅览室和屋顶观景台。
  kinds: [landmark]
  district: { ko: 포항시, en: Pohang-si, ja: 浦項市, zh: 浦项市 }
  address:
    ko: 경상북도 포항시 북구 삼호로 31
    en: 31 Samho-ro, Buk-gu, Pohang-si, Gyeongsangbuk-do
  lat: 36.04391
  lng: 129.36758
  phone: 054-270-4600
  website: http://phlib.pohang.go.kr/
  data4library_code: '147059'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [terrace, mediaRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.kbmaeil.com/news/articleView.html?idxno=365765
  updated_at: 2027-01-10

- id: lib-114
  name:
    ko: 두호동 책이랑바다랑작은도서관
    en: Duho-dong Books and Sea Small Library
  summary:
    ko: 포항 두호동 바닷가를 걷다가 평일 오후에 들르기 좋은 여덟 석의 작은 도서관입니다.
    en: This eight-seat library makes a quiet weekday afternoon stop on a walk along Pohang's Duho-dong shore.
    ja: 浦項・斗湖洞の海辺を歩く平日の午後に立ち寄りたい、8席の小さな図書館です。
    zh: 仅有八个座位的小图书馆，适合工作日下午漫步浦项斗湖洞海边时顺路一坐。
  kinds: [seaside]
  district: { ko: 포항시, en: Pohang-si, ja: 浦項市, zh: 浦项市 }
  address:
    ko: 경상북도 포항시 북구 삼호로 260
    en: 260 Samho-ro, Buk-gu, Pohang-si, Gyeongsangbuk-do
  lat: 36.06091
  lng: 129.38011
  phone: 070-7730-5119
  website: http://phlib.pohang.go.kr/
  data4library_code: '147146'
  hours:
    mon: 13:00-18:00
    tue: 13:00-18:00
    wed: 13:00-18:00
    thu: 13:00-18:00
    fri: 13:00-18:00
    sat: closed
    sun: closed
  closing_rules:
    - { type: weekly, weekday: sat }
    - { type: weekly, weekday: sun }
    - { type: publicHoliday }
  hours_source: nationalStandardData
  hours_source_date: 2026-03-05
  amenities: []
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-115
  name:
    ko: 영주선비도서관
    en: Yeongju Seonbi Library
    ja: 慶尚北道教育庁栄州ソンビ図書館
  summary:
    ko: 유아 자료실부터 넉넉한 열람실까지 갖추고 신재생에너지를 쓰는 영주의 도서관입니다.
    en: Yeongju's library draws on renewable energy and has room for everyone, from toddlers to serious students.
    ja: 幼児資料室から広い学習室まで備え、再生可能エネルギーを活用する栄州の図書館です。
    zh: 荣州的图书馆利用可再生能源，从幼儿阅览室到宽敞的自习室一应俱全。
  kinds: [neighborhood]
  district: { ko: 영주시, en: Yeongju-si, ja: 栄州市, zh: 荣州市 }
  address:
    ko: 경상북도 영주시 영주로60번길 38
    en: 38 Yeongju-ro 60beon-gil, Yeongju-si, Gyeongsangbuk-do
  lat: 36.81967
  lng: 128.60595
  phone: 054-630-3800
  website: http://www.gbelib.kr/yj
  data4library_code: '147032'
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 열람실은 08:00~22:00에 엽니다.
    en: The study room is open 08:00–22:00.
    ja: 学習室は08:00～22:00の開室です。
    zh: 自习室08:00至22:00开放。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, studyRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/48/4087548_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://www.yjinews.com/news/articleView.html?idxno=45063
  updated_at: 2027-01-10
