- id: lib-064
  name:
    ko: 부산도서관
    en: Busan Library
    ja: 釜山図書館
  summary:
    ko: 햇살이 드는 두 층의 자료실을 계단식 열람 공간으로 이은 부산의 대표 도서관입니다.
    en: Busan's flagship library joins two daylit floors of books with a stepped reading area.
    ja: 日差しが入る2フロアの資料室を階段状の閲覧スペースでつないだ、釜山の代表図書館です。
    zh: 釜山的代表图书馆，以阶梯式阅读区连接两层洒满阳光的阅览室。
  kinds: [landmark]
  district: { ko: 사상구, en: Sasang-gu, ja: 沙上区, zh: 沙上区 }
  address:
    ko: 부산광역시 사상구 사상로310번길 33
    en: 33 Sasang-ro 310beon-gil, Sasang-gu, Busan
  lat: 35.17272
  lng: 128.9853
  phone: 051-310-5400
  website: https://library.busan.go.kr
  data4library_code: '126157'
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
    ko: 어린이자료실은 평일 20:00에 문을 닫습니다.
    en: The children's room closes at 20:00 on weekdays.
    ja: 児童資料室は平日20:00に閉まります。
    zh: 儿童阅览室工作日20:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, nursingRoom, exhibitionSpace, terrace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/85/4060285_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - https://www.asiae.co.kr/article/2020110208455177127
    - https://evglory.tistory.com/entry/아이들도-어른들도-좋아할-사상구-부산도서관
    - https://limitt.tistory.com/87
  updated_at: 2027-01-10

- id: lib-065
  name:
    ko: 국회부산도서관
    en: National Assembly Busan Library
    ja: 国会釜山図書館
  summary:
    ko: 높은 천장 아래 책 읽는 계단과 국회 전시실을 갖춘 국회도서관의 첫 분관입니다.
    en: The National Assembly Library's first branch has high ceilings, reading steps and an exhibition about parliament.
    ja: 高い天井の下に読書階段と国会の展示室を備えた、国会図書館初の分館です。
    zh: 韩国国会图书馆的首座分馆，挑高空间里设有阅读阶梯和国会主题展厅。
  kinds: [landmark]
  district: { ko: 강서구, en: Gangseo-gu, ja: 江西区, zh: 江西区 }
  address:
    ko: 부산광역시 강서구 명지국제1로 161
    en: 161 Myeongjigukje 1-ro, Gangseo-gu, Busan
  lat: 35.10351
  lng: 128.9044
  hours:
    mon: 09:00-21:00
    tue: closed
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_source: webReport
  hours_source_date: 2022-03-24
  parking: free
  amenities: [childrenRoom, nursingRoom, cafe, exhibitionSpace, mediaRoom, elevator]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/44/3546344_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://www.busan.com/view/busan/view.php?code=20220324000087
    - https://www.kmib.co.kr/article/view_amp.asp?arcid=0924237563
    - http://pnuh.ggad.co.kr/vol_252/sub0210.jsp
    - https://adailylog.com/m/185
    - https://bluefarmer.tistory.com/15
  updated_at: 2027-01-10

- id: lib-066
  name:
    ko: 연제만화도서관
    en: Yeonje Comics Library
    ja: 蓮堤漫画図書館
  summary:
    ko: 만화책 약 3만 권을 빈백에 기대어 읽을 수 있는 만화·웹툰 전문 공공도서관입니다.
    en: Sink into a beanbag with one of about 30,000 comics at this public library devoted to comics and webtoons.
    ja: 約3万冊の漫画をビーズクッションでくつろぎながら読める、漫画とウェブトゥーンの専門図書館です。
    zh: 漫画与网络漫画专题公共图书馆，可以靠在懒人沙发上翻阅约3万册漫画。
  kinds: [art]
  district: { ko: 연제구, en: Yeonje-gu, ja: 蓮堤区, zh: 莲堤区 }
  address:
    ko: 부산광역시 연제구 연수로208번길 16
    en: 16 Yeonsu-ro 208beon-gil, Yeonje-gu, Busan
  lat: 35.17296
  lng: 129.09291
  phone: 051-665-5530
  website: https://www.yeonje.go.kr/manhwalib
  data4library_code: '126167'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 평일 20:00까지 연다는 안내도 있으니 저녁 방문 전에 확인해 주세요.
    en: Some listings show weekday hours until 20:00; check before an evening visit.
    ja: 平日は20:00まで開館との案内もあります。夜の訪問前にご確認ください。
    zh: 另有资料显示工作日开放至20:00，晚间前往请先确认。
  hours_source: nationalStandardData
  hours_source_date: 2025-11-12
  parking: paid
  amenities: [childrenRoom, performanceHall, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/52/4111252_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://mobile.newsis.com/view/NISX20250617_0003215704
    - https://www.busan.go.kr/news/storyreport/view?dataNo=71436&gugun=Prev
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-067
  name:
    ko: 북두칠성도서관
    en: Big Dipper Library
    ja: 北斗七星図書館
  summary:
    ko: 부산역 뒤 북항 곁에서 별자리를 본뜬 일곱 개의 원형 서가를 거닐 수 있는 도서관입니다.
    en: Wander among seven circular bookcases modeled on the constellation, by the North Port behind Busan Station.
    ja: 釜山駅裏の北港のそばで、星座をかたどった7つの円形書架を巡れる図書館です。
    zh: 位于釜山站后方的北港旁，可漫步于七座以星座为灵感的圆形书架之间。
  kinds: [seaside, landmark]
  district: { ko: 동구, en: Dong-gu, ja: 東区, zh: 东区 }
  address:
    ko: 부산광역시 동구 충장대로 160, 협성마리나G7 B동 1층
    en: 1F, Building B, Hyeopsung Marina G7, 160 Chungjang-daero, Dong-gu, Busan
  lat: 35.11573
  lng: 129.04527
  hours:
    mon: 10:00-20:00
    tue: closed
    wed: 10:00-20:00
    thu: 10:00-20:00
    fri: 10:00-20:00
    sat: 10:00-20:00
    sun: 10:00-20:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_note:
    ko: 주말과 겹친 공휴일에는 문을 열기도 하니 방문 전에 확인해 주세요.
    en: It may open on public holidays that fall on a weekend; check before visiting.
    ja: 週末と重なる祝日は開館する場合があります。訪問前にご確認ください。
    zh: 公休日适逢周末时可能开放，请事先确认。
  hours_source: localGovernment
  hours_source_date: 2026-02-09
  parking: paid
  amenities: [nursingRoom, accessibleRestroom]
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.busan.go.kr/news/storyreport/view?curPage=1&dataNo=72393
    - https://kidm.tistory.com/1242
    - https://ilovegangwon.com/news/69332
    - https://timenseaon1229.tistory.com/entry/책과-문화가-어우러진-공간-북두칠성-도서관-방문-후기
  updated_at: 2027-01-10

- id: lib-068
  name:
    ko: 부산 동구도서관
    en: Busan Dong-gu Library
    ja: 釜山東区図書館
  summary:
    ko: 책을 읽다 옥상 책마루전망대에 오르면 부산의 도심과 바다가 한눈에 펼쳐집니다.
    en: Take a break from reading on the rooftop Chaekmaru Observatory, with Busan and the sea spread out below.
    ja: 読書の合間に屋上のチェンマル展望台へ上がれば、釜山の街と海を一望できます。
    zh: 读书之余登上屋顶的观景台，釜山市区与大海尽收眼底。
  kinds: [landmark, neighborhood]
  district: { ko: 동구, en: Dong-gu, ja: 東区, zh: 东区 }
  address:
    ko: 부산광역시 동구 성북로36번길 54
    en: 54 Seongbuk-ro 36beon-gil, Dong-gu, Busan
  lat: 35.13805
  lng: 129.05241
  phone: 051-440-6411
  website: http://www.bsdonggu.go.kr/library
  data4library_code: '121021'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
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
  hours_source_date: 2025-03-19
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, studyRoom, mediaRoom, terrace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/48/3343348_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://tour.goodhada.com/entry/부산갈만한곳-동구-도서관아미산-전망대에서-바라보는-바다
  updated_at: 2027-01-10

- id: lib-069
  name:
    ko: 영도도서관
    en: Yeongdo Library
    ja: 釜山広域市影島図書館
  summary:
    ko: 체험형 동화 구연과 어린이 과학 교실이 열리는 영도의 도서관입니다.
    en: Yeongdo's library hosts interactive story times and science classes for children.
    ja: 体験型の読み聞かせや子ども科学教室が開かれる、影島の図書館です。
    zh: 位于影岛的图书馆，开设体验式故事会和儿童科学课堂。
  kinds: [neighborhood]
  district: { ko: 영도구, en: Yeongdo-gu, ja: 影島区, zh: 影岛区 }
  address:
    ko: 부산광역시 영도구 함지로79번길 6
    en: 6 Hamji-ro 79beon-gil, Yeongdo-gu, Busan
  lat: 35.07546
  lng: 129.06601
  phone: 051-419-4831
  website: https://www.yeongdo.go.kr/library.web
  data4library_code: '121014'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 평일 22:00까지 연다는 안내도 있으니 저녁 방문 전에 확인해 주세요.
    en: Some listings show weekday hours until 22:00; check before an evening visit.
    ja: 平日は22:00まで開館との案内もあります。夜の訪問前にご確認ください。
    zh: 另有资料显示工作日开放至22:00，晚间前往请先确认。
  hours_source: nationalStandardData
  hours_source_date: 2026-01-02
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, studyRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/44/3032044_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-070
  name:
    ko: 부산진구 기적의도서관
    en: Busanjin-gu Miracle Library
  summary:
    ko: 미디어 체험방과 다락방까지 네 개 층을 어린이 중심으로 꾸민 열여덟 번째 기적의도서관입니다.
    en: The eighteenth Miracle Library puts children first across four floors, with a media playroom and an attic.
    ja: メディア体験室や屋根裏部屋まで、4つのフロアを子ども中心に整えた18番目の「奇跡の図書館」です。
    zh: 第十八座“奇迹图书馆”，四层空间以儿童为中心，设有媒体体验室和小阁楼。
  kinds: [children]
  district: { ko: 부산진구, en: Busanjin-gu, ja: 釜山鎮区, zh: 釜山镇区 }
  address:
    ko: 부산광역시 부산진구 범양로125번길 19
    en: 19 Beomyang-ro 125beon-gil, Busanjin-gu, Busan
  lat: 35.17424
  lng: 129.06469
  phone: 051-605-8751
  website: https://www.busanjin.go.kr/library
  data4library_code: '126169'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, mediaRoom, studyRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.busan.com/view/busan/view.php?code=2024042409310398827
    - http://www.busan.com/view/busan/view.php?code=2024041618152601899
  updated_at: 2027-01-10

- id: lib-071
  name:
    ko: 우암도서관
    en: Uam Library
  summary:
    ko: 물결치는 붉은 벽돌 건물에 어린이 영어책 공간과 옥상 쉼터를 담은 언덕 골목의 도서관입니다.
    en: Rippling red brick wraps this hillside library, home to English books for children and a rooftop rest area.
    ja: 波打つ赤れんがの建物に子ども向け英語本コーナーと屋上の憩いの場を備えた、坂道の図書館です。
    zh: 坡道小巷里的图书馆，波浪般的红砖建筑内设有儿童英语图书区和屋顶休息区。
  kinds: [children, neighborhood]
  district: { ko: 남구, en: Nam-gu, ja: 南区, zh: 南区 }
  address:
    ko: 부산광역시 남구 당산로 22
    en: 22 Dangsan-ro, Nam-gu, Busan
  lat: 35.12556
  lng: 129.07773
  phone: 051-607-6511
  website: https://library.bsnamgu.go.kr
  data4library_code: '126171'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 20:00에 문을 닫습니다.
    en: The children's room closes at 20:00 on weekdays.
    ja: 児童資料室は平日20:00に閉まります。
    zh: 儿童阅览室工作日20:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, cafe, terrace]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - https://brunch.co.kr/@citevoix/150
    - https://www.globalnewsagency.kr/news/articleView.html?idxno=348566
  updated_at: 2027-01-10
