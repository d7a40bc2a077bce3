- id: lib-116
  name:
    ko: 마산지혜의바다도서관
    en: Masan Sea of Wisdom Library
  summary:
    ko: 문 닫은 중학교 체육관을 책으로 채우고 레고방과 웹툰방까지 들인 도서관입니다.
    en: A former school gym is now filled with books, with Lego and webtoon rooms downstairs.
    ja: 閉校した中学校の体育館を本で満たし、レゴやウェブトゥーンの部屋も設けた図書館です。
    zh: 停办中学的体育馆如今摆满了书，还设有乐高室和网络漫画室。
  kinds: [landmark, children]
  district: { ko: 창원시, en: Changwon-si, ja: 昌原市, zh: 昌原市 }
  address:
    ko: 경상남도 창원시 마산회원구 구암북12길 24-1
    en: 24-1 Guambuk 12-gil, Masanhoewon-gu, Changwon-si, Gyeongsangnam-do
  lat: 35.25647
  lng: 128.59839
  phone: 055-252-3860
  website: https://jhlib.gne.go.kr
  data4library_code: '148310'
  hours:
    mon: 09:00-21:00
    tue: 09:00-21:00
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 1층 체험 공간은 17:30~18:00에 문을 닫습니다.
    en: The first-floor activity rooms close between 17:30 and 18:00.
    ja: 1階の体験スペースは17:30～18:00に閉まります。
    zh: 一层体验空间于17:30至18:00之间关闭。
  hours_source: webReport
  amenities: [childrenRoom, nursingRoom, cafe, elevator, accessibleRestroom, makerSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/19/4091019_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://happyedu.moe.go.kr/happy/bbs/selectBoardArticleInfo.do?bbsId=BBSMSTR_000000000231&nttId=13652
    - https://xyeoin.tistory.com/1025
  updated_at: 2027-01-10

- id: lib-117
  name:
    ko: 김해지혜의바다도서관
    en: Gimhae Sea of Wisdom Library
  summary:
    ko: 옛 초등학교의 체육관은 서가로, 교실은 체험실과 카페로 바꾼 도서관입니다.
    en: An old elementary school lives on as a library, with books in the gym and activity rooms and a cafe in the classrooms.
    ja: かつての小学校の体育館を書架に、教室を体験室やカフェに変えた図書館です。
    zh: 昔日小学的体育馆变成了书库，教室则成了体验室和咖啡馆。
  kinds: [landmark]
  district: { ko: 김해시, en: Gimhae-si, ja: 金海市, zh: 金海市 }
  address:
    ko: 경상남도 김해시 주촌면 서부로1541번길 8
    en: 8 Seobu-ro 1541beon-gil, Juchon-myeon, Gimhae-si, Gyeongsangnam-do
  lat: 35.23613
  lng: 128.82187
  phone: 055-330-9800
  website: http://ghjhlib.gne.go.kr
  data4library_code: '148312'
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
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [cafe]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://hudadag.tistory.com/1407
  updated_at: 2027-01-10

- id: lib-118
  name:
    ko: 김해기적의도서관
    en: Gimhae Miracle Library
  summary:
    ko: 율하천 공원과 이어지는 초록 지붕을 얹은, 건축가 정기용의 마지막 어린이 도서관입니다.
    en: Architect Chung Guyon's last children's library has a green roof that blends into the park along Yulhacheon Stream.
    ja: 栗下川沿いの公園に溶け込む緑の屋根が目印の、建築家チョン・ギヨン最後の子ども図書館です。
    zh: 建筑师郑奇镕设计的最后一座儿童图书馆，绿色屋顶与栗下川畔的公园融为一体。
  kinds: [children]
  district: { ko: 김해시, en: Gimhae-si, ja: 金海市, zh: 金海市 }
  address:
    ko: 경상남도 김해시 율하1로 55
    en: 55 Yulha 1-ro, Gimhae-si, Gyeongsangnam-do
  lat: 35.17568
  lng: 128.81033
  phone: 055-330-4651
  website: http://lib.gimhae.go.kr/miracle.web
  data4library_code: '148180'
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_note:
    ko: 평일 22:00까지 연다는 안내도 있으니 저녁 방문 전에 확인해 주세요.
    en: Some listings show weekday hours until 22:00; check before an evening visit.
    ja: 平日は22:00まで開館との案内もあります。夜の訪問前にご確認ください。
    zh: 另有资料显示工作日开放至22:00，晚间前往请先确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, garden]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://pcap.go.kr/sub.cs?m=37
    - http://www.aurum.re.kr/Bits/BuildingDoc.aspx?mm=4&ss=1&num=2214
  updated_at: 2027-01-10

- id: lib-119
  name:
    ko: 꿈이랑도서관
    en: Kkumirang Library
    ja: クミラン図書館
  summary:
    ko: 책과 전시, 요리 체험으로 통영의 맛을 배우는 어린이 미각 도서관입니다.
    en: Children discover the flavors of Tongyeong through books, exhibits and cooking at this food-themed library.
    ja: 本と展示、料理体験を通して統営の味を学べる、食がテーマの子ども図書館です。
    zh: 以味觉为主题的儿童图书馆，通过图书、展览和烹饪体验认识统营的美味。
  kinds: [children]
  district: { ko: 통영시, en: Tongyeong-si, ja: 統営市, zh: 统营市 }
  address:
    ko: 경상남도 통영시 산양읍 둔전길 155
    en: 155 Dunjeon-gil, Sanyang-eup, Tongyeong-si, Gyeongsangnam-do
  lat: 34.80287
  lng: 128.39345
  phone: 055-650-2500
  website: http://www.tongyeonglib.or.kr/
  data4library_code: '148038'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, cafe, exhibitionSpace, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/88/3556788_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.tynp.com/27876
    - http://gjbs789.com/view.php?seq=12593&seq_cat=9
  updated_at: 2027-01-10

- id: lib-120
  name:
    ko: 외포바다마을작은도서관
    en: Oepo Seaside Village Small Library
  summary:
    ko: 거제 동쪽 외포항 마을을 둘러보다 쉬어 가기 좋은 서른 석의 작은 도서관입니다.
    en: This thirty-seat library is a place to pause in the harbor village of Oepo on Geoje's east coast.
    ja: 巨済島東岸の港町・外浦を巡る途中でひと休みできる、30席の小さな図書館です。
    zh: 有三十个座位的小图书馆，游览巨济东岸外浦渔港村时可在此歇脚。
  kinds: [seaside]
  district: { ko: 거제시, en: Geoje-si, ja: 巨済市, zh: 巨济市 }
  address:
    ko: 경상남도 거제시 장목면 외포4길 12, 2층
    en: 2F, 12 Oepo 4-gil, Jangmok-myeon, Geoje-si, Gyeongsangnam-do
  lat: 34.94326
  lng: 128.71526
  phone: 055-639-6745
  website: https://lib.geoje.go.kr/
  data4library_code: '748165'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: closed
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: weekly, weekday: sun }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: []
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://solutus.tistory.com/2759
  updated_at: 2027-01-10

- id: lib-121
  name:
    ko: 함안도서관
    en: Haman Library
    ja: 慶尚南道教育庁咸安図書館
  summary:
    ko: 2023년 새 건물로 옮겨 책과 지역 문화 프로그램을 함께 즐길 수 있는 함안의 도서관입니다.
    en: In a new building since 2023, Haman's library combines books with programs on local heritage.
    ja: 2023年に新館へ移り、本と地域文化のプログラムを楽しめる咸安の図書館です。
    zh: 2023年迁入新馆的咸安图书馆，既能读书，也能参加地方文化活动。
  kinds: [neighborhood]
  district: { ko: 함안군, en: Haman-gun, ja: 咸安郡, zh: 咸安郡 }
  address:
    ko: 경상남도 함안군 가야읍 선왕길 16
    en: 16 Seonwang-gil, Gaya-eup, Haman-gun, Gyeongsangnam-do
  lat: 35.28478
  lng: 128.40192
  phone: 055-583-6919
  website: http://hmlib.gne.go.kr
  data4library_code: '148028'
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
    ko: 평일 22:00까지 연다는 안내도 있으니 저녁 방문 전에 확인해 주세요.
    en: Some listings show weekday hours until 22:00; check before an evening visit.
    ja: 平日は22:00まで開館との案内もあります。夜の訪問前にご確認ください。
    zh: 另有资料显示工作日开放至22:00，晚间前往请先确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, studyRoom, wheelchairAccess, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/34/3077434_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
