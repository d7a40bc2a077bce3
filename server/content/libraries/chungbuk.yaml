- id: lib-091
  name:
    ko: 제천기적의도서관
    en: Jecheon Miracle Library
    ja: 堤川奇跡の図書館
  summary:
    ko: 아이들이 집 거실에서처럼 마음에 드는 자리를 골라 편하게 책을 읽는 어린이 도서관입니다.
    en: Children pick a favorite spot and read as comfortably as in their own living room.
    ja: 子どもたちがお気に入りの場所を選び、家の居間のようにくつろいで本を読める図書館です。
    zh: 孩子们可以挑个喜欢的角落，像在自家客厅一样自在地读书。
  kinds: [children]
  district: { ko: 제천시, en: Jecheon-si, ja: 堤川市, zh: 堤川市 }
  address:
    ko: 충청북도 제천시 용두천로38길 30
    en: 30 Yongducheon-ro 38-gil, Jecheon-si, Chungcheongbuk-do
  lat: 37.1552
  lng: 128.22002
  phone: 043-644-1215
  website: http://www.kidslib.org/
  data4library_code: '143025'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: tourApi
  hours_source_date: 2025-07-29
  amenities: [childrenRoom, wheelchairAccess, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/00/3349000_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-092
  name:
    ko: 오창호수도서관
    en: Ochang Lake Library
  summary:
    ko: 오창호수공원 곁에서 책과 미술 전시를 한 건물에서 즐길 수 있는 도서관입니다.
    en: Books and an art gallery share one building beside Ochang Lake Park.
    ja: 梧倉湖水公園のそばで、本と美術展示をひとつの建物で楽しめる図書館です。
    zh: 毗邻梧仓湖水公园，在同一栋楼里就能读书、看美术展。
  kinds: [art, landmark]
  district: { ko: 청주시, en: Cheongju-si, ja: 清州市, zh: 清州市 }
  address:
    ko: 충청북도 청주시 청원구 오창읍 오창공원로 102
    en: 102 Ochanggongwon-ro, Ochang-eup, Cheongwon-gu, Cheongju-si, Chungcheongbuk-do
  lat: 36.71295
  lng: 127.42388
  phone: 043-201-4096
  website: https://library.cheongju.go.kr/lib/front/index.php
  data4library_code: '143126'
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
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, exhibitionSpace, cafe, mediaRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://www.jbnews.com/news/articleView.html?idxno=731802
    - https://bds.nzine.co.kr/m/local/detail/1331
  updated_at: 2027-01-10

- id: lib-093
  name:
    ko: 옥천교육도서관
    en: Okcheon Education Library
    ja: 沃川教育図書館
  summary:
    ko: 볕 좋은 자리에서 책을 읽고, 청소년은 방송과 악기 연주도 해 볼 수 있는 도서관입니다.
    en: Find a sunny seat to read in while teens try broadcasting or playing music in rooms of their own.
    ja: 日当たりのよい席で読書ができ、中高生は放送や楽器演奏にも挑戦できる図書館です。
    zh: 可以在阳光充足的座位上读书，青少年还能体验广播和乐器演奏。
  kinds: [neighborhood]
  district: { ko: 옥천군, en: Okcheon-gun, ja: 沃川郡, zh: 沃川郡 }
  address:
    ko: 충청북도 옥천군 옥천읍 관성로3길 7
    en: 7 Gwanseong-ro 3-gil, Okcheon-eup, Okcheon-gun, Chungcheongbuk-do
  lat: 36.30104
  lng: 127.57224
  phone: 043-731-7051
  website: http://www.ocelib.go.kr/
  data4library_code: '143005'
  hours:
    mon: closed
    tue: 09:00-21:00
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: tourApi
  hours_source_date: 2025-01-15
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/06/2989906_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
