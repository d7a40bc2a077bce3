- id: lib-122
  name:
    ko: 한라도서관
    en: Halla Library
  summary:
    ko: 나무숲과 잔디밭에 둘러싸여 소풍 가듯 찾기 좋은 제주의 대표 도서관입니다.
    en: Surrounded by woods and lawns, Jeju's flagship library feels like a picnic outing.
    ja: 木立と芝生に囲まれ、ピクニック気分で訪れたい済州の代表図書館です。
    zh: 济州的代表图书馆，树林与草坪环绕，来这里就像一次郊游。
  kinds: [forest, landmark]
  district: { ko: 제주시, en: Jeju-si, ja: 済州市, zh: 济州市 }
  address:
    ko: 제주특별자치도 제주시 오남로 221
    en: 221 Onam-ro, Jeju-si, Jeju-do
  lat: 33.47621
  lng: 126.5162
  phone: 064-710-8666
  website: http://lib.jeju.go.kr/
  data4library_code: '149023'
  hours:
    mon: 08:00-22:00
    tue: 08:00-22:00
    wed: 08:00-22:00
    thu: 08:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  # Substitute holidays are listed by date; extend the list with the holiday calendar.
  closures:
    - '12-31'
    - '2027-05-03'
    - '2027-07-19'
    - '2027-08-16'
    - '2027-10-04'
    - '2027-10-11'
    - '2027-12-27'
    - '2029-05-07'
    - '2029-05-21'
  hours_note:
    ko: 어린이자료실은 09:00~18:00에 엽니다. 12월 31일과 대체공휴일에도 쉽니다.
    en: The children's room is open 09:00–18:00. Also closed on December 31 and substitute holidays.
    ja: 児童資料室は09:00～18:00の開室です。12月31日と振替休日も休館です。
    zh: 儿童阅览室09:00至18:00开放。12月31日及补休日也闭馆。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [childrenRoom, mediaRoom, garden]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://childmildwild2.tistory.com/entry/오늘의-제주-한라도서관
    - http://jejuinfo.tistory.com/124
    - https://chiil.tistory.com/8309132?category=1175894
  updated_at: 2027-01-10

- id: lib-123
  name:
    ko: 삼매봉도서관
    en: Sammaebong Library
    ja: 三梅峰図書館
  summary:
    ko: 서귀포 해안의 올레 7코스를 걷다가 실내 식물 사이에서 책을 읽으며 쉬어 가는 도서관입니다.
    en: Pause on Olle Trail Route 7 near the Seogwipo coast to read among indoor greenery.
    ja: 西帰浦の海岸近く、オルレ7コースの途中で、室内の緑に囲まれて読書できる図書館です。
    zh: 位于西归浦海岸附近的偶来7号路线上，可在室内绿植间读书小憩。
  kinds: [seaside]
  district: { ko: 서귀포시, en: Seogwipo-si, ja: 西帰浦市, zh: 西归浦市 }
  address:
    ko: 제주특별자치도 서귀포시 남성중로153번길 15
    en: 15 Namseongjung-ro 153beon-gil, Seogwipo-si, Jeju-do
  lat: 33.24483
  lng: 126.55196
  phone: 064-733-1524
  website: http://lib.jeju.go.kr/
  data4library_code: '149002'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok, temporary] }
  # Substitute holidays are listed by date; extend the list with the holiday calendar.
  closures:
    - '12-31'
    - '2027-05-03'
    - '2027-07-19'
    - '2027-08-16'
    - '2027-10-04'
    - '2027-10-11'
    - '2027-12-27'
    - '2029-05-07'
    - '2029-05-21'
  hours_note:
    ko: 12월 31일과 대체공휴일에도 쉽니다.
    en: Also closed on December 31 and substitute holidays.
    ja: 12月31日と振替休日も休館です。
    zh: 12月31日及补休日也闭馆。
  hours_source: tourApi
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/49/3383849_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-124
  name:
    ko: 우당도서관
    en: Udang Library
  summary:
    ko: 수직 정원 속 서가와 제주 향토 자료를 만날 수 있는 사라봉의 도서관입니다.
    en: This library at Sarabong has shelves set into a vertical garden and a collection all about Jeju.
    ja: 垂直庭園の中の書架と済州の郷土資料に出会える、紗羅峰の図書館です。
    zh: 位于纱罗峰的图书馆，书架嵌于垂直花园之中，还藏有济州乡土资料。
  kinds: [neighborhood]
  district: { ko: 제주시, en: Jeju-si, ja: 済州市, zh: 济州市 }
  address:
    ko: 제주특별자치도 제주시 사라봉동길 30
    en: 30 Sarabongdong-gil, Jeju-si, Jeju-do
  lat: 33.51487
  lng: 126.54787
  phone: 064-728-1503
  website: http://lib.jeju.go.kr/
  data4library_code: '149006'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  closures:
    - '12-31'
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다. 12월 31일은 쉬며, 대체공휴일 운영 여부는 방문 전에 확인해 주세요.
    en: The children's room closes at 18:00 on weekdays. Closed on December 31; check before visiting on a substitute holiday.
    ja: 児童資料室は平日18:00に閉まります。12月31日は休館です。振替休日の開館状況は訪問前にご確認ください。
    zh: 儿童阅览室工作日18:00关闭。12月31日闭馆；补休日是否开放请事先确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, studyRoom, restaurant]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://m.hallailbo.co.kr/article.php?aid=1764563714779404036
    - https://s1.ihalla.com/print.php?aid=1704173616751378036
    - https://childmildwild2.tistory.com/entry/2024-리뉴얼-우당도서관
  updated_at: 2027-01-10

- id: lib-125
  name:
    ko: 제주꿈바당어린이도서관
    en: Jeju Kkumbadang Children's Library
  summary:
    ko: 대통령이 묵던 옛 공관이 그림책방과 잔디 마당을 갖춘 어린이 도서관이 되었습니다.
    en: A former presidential residence is now a children's library with a picture book room and a lawn to play on.
    ja: 大統領が滞在した旧公邸が、絵本の部屋と芝生の庭がある子ども図書館になりました。
    zh: 昔日总统下榻的官邸，如今成了拥有绘本室和草坪庭院的儿童图书馆。
  kinds: [children, pictureBook]
  district: { ko: 제주시, en: Jeju-si, ja: 済州市, zh: 济州市 }
  address:
    ko: 제주특별자치도 제주시 연오로 140
    en: 140 Yeono-ro, Jeju-si, Jeju-do
  lat: 33.48067
  lng: 126.49999
  phone: 064-745-7101
  website: https://www.jjdreamlib.or.kr/index.htm
  data4library_code: '149036'
  hours:
    mon: 09:00-18:00
    tue: closed
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  # Substitute holidays are listed by date; extend the list with the holiday calendar.
  closures:
    - '12-31'
    - '2027-05-03'
    - '2027-07-19'
    - '2027-08-16'
    - '2027-10-04'
    - '2027-10-11'
    - '2027-12-27'
    - '2029-05-07'
    - '2029-05-21'
  hours_note:
    ko: 12월 31일과 대체공휴일에도 쉽니다.
    en: Also closed on December 31 and substitute holidays.
    ja: 12月31日と振替休日も休館です。
    zh: 12月31日及补休日也闭馆。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, garden, exhibitionSpace]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - https://m.visitjeju.net/kr/detail/view?contentsid=CNTS_200000000009864
    - https://jejuzine.com/5087
    - https://pressian.com/pages/articles/171872
  updated_at: 2027-01-10

- id: lib-126
  name:
    ko: 서귀포기적의도서관
    en: Seogwipo Miracle Library
  summary:
    ko: 소나무를 베지 않고 둥글게 감싸 지어 어디서나 솔숲이 보이는 어린이 도서관입니다.
    en: Built in a ring around a stand of pines, this children's library has a view of the trees from every side.
    ja: 松の木を切らずに丸く囲んで建てられ、どこからでも松が見える子ども図書館です。
    zh: 这座儿童图书馆环抱原有的松树而建，馆内处处都能望见松林。
  kinds: [children, forest]
  district: { ko: 서귀포시, en: Seogwipo-si, ja: 西帰浦市, zh: 西归浦市 }
  address:
    ko: 제주특별자치도 서귀포시 일주동로 8593
    en: 8593 Iljudong-ro, Seogwipo-si, Jeju-do
  lat: 33.25431
  lng: 126.56999
  phone: 064-732-3251
  website: http://lib.jeju.go.kr/
  data4library_code: '149022'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  # Substitute holidays are listed by date; extend the list with the holiday calendar.
  closures:
    - '12-31'
    - '2027-05-03'
    - '2027-07-19'
    - '2027-08-16'
    - '2027-10-04'
    - '2027-10-11'
    - '2027-12-27'
    - '2029-05-07'
    - '2029-05-21'
  hours_note:
    ko: 12월 31일과 대체공휴일에도 쉽니다.
    en: Also closed on December 31 and substitute holidays.
    ja: 12月31日と振替休日も休館です。
    zh: 12月31日及补休日也闭馆。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [childrenRoom, garden, mediaRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://www.jejunews.com/news/articleView.html?idxno=1991793
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-127
  name:
    ko: 조천읍도서관
    en: Jocheon-eup Library
    ja: 朝天邑図書館
  summary:
    ko: 아이가 온돌방에 눕거나 기대어 부모와 함께 책을 볼 수 있는 조천의 마을 도서관입니다.
    en: At Jocheon's village library, little ones can stretch out on a heated floor and read with their parents.
    ja: オンドル部屋で寝転びながら親子で本を楽しめる、朝天の町の図書館です。
    zh: 朝天的社区图书馆，孩子可以在暖炕房里或躺或靠，与父母一起看书。
  kinds: [neighborhood]
  district: { ko: 제주시, en: Jeju-si, ja: 済州市, zh: 济州市 }
  address:
    ko: 제주특별자치도 제주시 조천읍 일주동로 1189
    en: 1189 Iljudong-ro, Jocheon-eup, Jeju-si, Jeju-do
  lat: 33.53768
  lng: 126.66767
  phone: 064-728-1505
  website: http://lib.jeju.go.kr/
  data4library_code: '149014'
  hours:
    mon: 08:00-22:00
    tue: 08:00-22:00
    wed: 08:00-22:00
    thu: 08:00-22:00
    fri: closed
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  # Substitute holidays are listed by date; extend the list with the holiday calendar.
  closures:
    - '12-31'
    - '2027-05-03'
    - '2027-07-19'
    - '2027-08-16'
    - '2027-10-04'
    - '2027-10-11'
    - '2027-12-27'
    - '2029-05-07'
    - '2029-05-21'
  hours_note:
    ko: 어린이자료실은 09:00~18:00에 엽니다. 12월 31일과 대체공휴일에도 쉽니다.
    en: The children's room is open 09:00–18:00. Also closed on December 31 and substitute holidays.
    ja: 児童資料室は09:00～18:00の開室です。12月31日と振替休日も休館です。
    zh: 儿童阅览室09:00至18:00开放。12月31日及补休日也闭馆。
  hours_source: tourApi
  parking: free
  amenities: [childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/88/3553088_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
