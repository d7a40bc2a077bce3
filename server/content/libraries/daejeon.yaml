- id: lib-081
  name:
    ko: 별똥별과학도서관
    en: Shooting Star Science Library
  summary:
    ko: 장서의 절반 이상이 과학책이고 과학 프로그램도 열리는 유성의 작은 도서관입니다.
    en: More than half the books are about science at this small Yuseong library, which also runs science programs.
    ja: 蔵書の半分以上が科学の本で、科学プログラムも開かれる儒城の小さな図書館です。
    zh: 儒城区的小图书馆，半数以上藏书为科学图书，还举办各类科学活动。
  kinds: [science, children]
  district: { ko: 유성구, en: Yuseong-gu, ja: 儒城区, zh: 儒城区 }
  address:
    ko: 대전광역시 유성구 죽동로 322
    en: 322 Jukdong-ro, Yuseong-gu, Daejeon
  lat: 36.36943
  lng: 127.33566
  phone: 042-825-6987
  website: http://small.u-library.kr
  hours:
    mon: closed
    tue: 10:00-17:00
    wed: 10:00-17:00
    thu: 10:00-17:00
    fri: 10:00-17:00
    sat: 10:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: nationalStandardData
  hours_source_date: 2026-07-09
  amenities: [childrenRoom]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - https://smalllibrary.org/program/bestPractice/2273
  updated_at: 2027-01-10

- id: lib-082
  name:
    ko: 한밭도서관
    en: Hanbat Library
    ja: 大田ハンバッ図書館
  summary:
    ko: 1989년부터 대전을 대표해 온 도서관으로, 약 90만 권의 장서를 둘러볼 수 있습니다.
    en: Daejeon's flagship library since 1989 has some 900,000 books to explore.
    ja: 1989年から大田を代表してきた図書館で、約90万冊の蔵書に出会えます。
    zh: 自1989年起便是大田的代表图书馆，藏书约90万册。
  kinds: [landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 대전광역시 중구 서문로 10
    en: 10 Seomun-ro, Jung-gu, Daejeon
  lat: 36.30923
  lng: 127.40911
  phone: 042-270-7420
  website: https://www.daejeon.go.kr/hanbatlibrary
  data4library_code: '125003'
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
  hours_note:
    ko: 자료실 시간은 방문 전에 확인해 주세요. 열람실은 23:00까지이며, 공휴일에는 열람실만 엽니다(1월 1일·설날·추석 당일 제외).
    en: Confirm collection room hours before visiting. Study rooms stay open until 23:00 and are the only rooms open on public holidays, except New Year's Day, Seollal and Chuseok day.
    ja: 資料室の時間は訪問前にご確認ください。学習室は23:00までで、祝日は学習室のみ開きます（元日・旧正月・秋夕当日を除く）。
    zh: 阅览室开放时间请事先确认。自习室开放至23:00，公休日仅开放自习室（元旦、春节、中秋当天除外）。
  hours_source: webReport
  amenities: [wheelchairAccess, elevator, accessibleRestroom, studyRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/23/3063023_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://tcatmon.com/wiki/한밭도서관
    - https://thewiki.kr/w/한밭도서관
    - http://www.newsnbook.com/news/articleView.html?idxno=3454
  updated_at: 2027-01-10

- id: lib-083
  name:
    ko: 대전 서구 어린이도서관
    en: Daejeon Seo-gu Children's Library
  summary:
    ko: 7만 권에 가까운 책을 갖추고 주말에도 아이들을 맞이하는 어린이 도서관입니다.
    en: This children's library welcomes young readers on weekends too, with nearly 70,000 books.
    ja: 7万冊近い本をそろえ、週末も子どもたちを迎える子ども図書館です。
    zh: 藏书近7万册的儿童图书馆，周末也欢迎小读者到来。
  kinds: [children]
  district: { ko: 서구, en: Seo-gu, ja: 西区, zh: 西区 }
  address:
    ko: 대전광역시 서구 정림동로 25
    en: 25 Jeongnimdong-ro, Seo-gu, Daejeon
  lat: 36.30505
  lng: 127.36846
  phone: 042-288-4830
  website: http://www.seogu.go.kr/learning/childlib/index.do
  data4library_code: '130007'
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
