- id: lib-078
  name:
    ko: 책정원도서관
    en: Chaekjeongwon Library
  summary:
    ko: 가족과 생태를 주제로 지어 북카페처럼 편안하게 머물 수 있는 3층 도서관입니다.
    en: Planned around family and nature, this three-story library feels as relaxed as a book cafe.
    ja: 家族と自然をテーマに建てられた、ブックカフェのようにくつろげる3階建ての図書館です。
    zh: 以家庭与生态为主题建造的三层图书馆，氛围如书吧般惬意。
  kinds: [neighborhood]
  district: { ko: 동구, en: Dong-gu, ja: 東区, zh: 东区 }
  address:
    ko: 전남광주통합특별시 동구 남계길 49
    en: 49 Namgye-gil, Dong-gu, Jeonnam-Gwangju
  lat: 35.09314
  lng: 126.9404
  phone: 062-608-4700
  website: https://lib.donggu.kr
  data4library_code: '129231'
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
    ko: 평일 21:00까지 연다는 안내도 있으니 저녁 방문 전에 확인해 주세요.
    en: Some listings show weekday hours until 21:00; check before an evening visit.
    ja: 平日は21:00まで開館との案内もあります。夜の訪問前にご確認ください。
    zh: 另有资料显示工作日开放至21:00，晚间前往请先确认。
  hours_source: nationalStandardData
  hours_source_date: 2026-07-31
  amenities: [childrenRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://hotn.kr/324971
    - https://news1.kr/amp/local/gwangju-jeonnam/5368148
    - https://sannasdas.tistory.com/13391036
  updated_at: 2027-01-10

- id: lib-079
  name:
    ko: 송정다가치문화도서관
    en: Songjeong Dagachi Culture Library
    ja: 光州松汀ダガチ文化図書館
  summary:
    ko: 여러 문화가 어울려 사는 법을 책과 평생교육으로 배우는 광산구의 도서관입니다.
    en: This Gwangsan-gu library pairs books and lifelong learning with a focus on multicultural life.
    ja: 本と生涯学習を通して多文化共生を学べる、光山区の図書館です。
    zh: 位于光山区的图书馆，通过阅读与终身教育增进对多元文化的理解。
  kinds: [neighborhood]
  district: { ko: 광산구, en: Gwangsan-gu, ja: 光山区, zh: 光山区 }
  address:
    ko: 전남광주통합특별시 광산구 송정공원로 8-13
    en: 8-13 Songjeonggongwon-ro, Gwangsan-gu, Jeonnam-Gwangju
  lat: 35.14487
  lng: 126.79979
  phone: 062-940-8900
  website: http://lib.gen.go.kr/songjung
  data4library_code: '124001'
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
  closures:
    - '04-10'
  hours_note:
    ko: 개관기념일인 4월 10일은 쉬며, 공휴일에는 학습실만 엽니다(설날·추석 당일 제외).
    en: Closed on its anniversary, April 10. On public holidays only the study room opens, except on Seollal and Chuseok day.
    ja: 開館記念日の4月10日は休館です。祝日は学習室のみ開きます（旧正月・秋夕当日を除く）。
    zh: 4月10日建馆纪念日闭馆。公休日仅开放自习室（春节、中秋当天除外）。
  hours_source: tourApi
  hours_source_date: 2026-06-30
  amenities: [wheelchairAccess, elevator, childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/27/1587327_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-080
  name:
    ko: 광주 사직도서관
    en: Gwangju Sajik Library
    ja: 全南光州統合特別市サジク図書館
  summary:
    ko: 양림동과 사직공원을 걷다가 로비 갤러리와 서가에서 쉬어 가기 좋은 시립 도서관입니다.
    en: With a gallery in its lobby, this city library makes a good stop on a walk through Yangnim-dong and Sajik Park.
    ja: 楊林洞や社稷公園の散策途中に、ロビーのギャラリーと書架でひと休みできる市立図書館です。
    zh: 漫步杨林洞和社稷公园时，可到这座市立图书馆看看大厅画廊、翻书歇脚。
  kinds: [neighborhood]
  district: { ko: 남구, en: Nam-gu, ja: 南区, zh: 南区 }
  address:
    ko: 전남광주통합특별시 남구 제중로 56
    en: 56 Jejung-ro, Nam-gu, Jeonnam-Gwangju
  lat: 35.13948
  lng: 126.91396
  phone: 062-613-7779
  website: https://gjlib.jeonnam-gwangju.go.kr
  data4library_code: '124004'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [wheelchairAccess, accessibleRestroom, childrenRoom, studyRoom, exhibitionSpace, cafe]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/15/3367615_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://welfarehello.com/community/hometownNews/2b9b8125-28e1-4c1a-b5c8-5e89117894e2
  updated_at: 2027-01-10
