- id: lib-056
  name:
    ko: 인제기적의도서관
    en: Inje Miracle Library
    ja: 麟蹄奇跡の図書館
  summary:
    ko: 산에 둘러싸인 인제에서 책으로 두른 원형 홀과 탁 트인 계단식 열람석을 만나는 도서관입니다.
    en: Among the mountains of Inje, a round hall ringed with books opens onto tiers of reading seats.
    ja: 山に囲まれた麟蹄で、本に包まれた円形ホールと開放的な階段状の閲覧席に出会えます。
    zh: 在群山环抱的麟蹄，图书环绕的圆形大厅里铺展着开阔的阶梯式阅览席。
  kinds: [landmark]
  district: { ko: 인제군, en: Inje-gun, ja: 麟蹄郡, zh: 麟蹄郡 }
  address:
    ko: 강원특별자치도 인제군 인제읍 인제로140번길 52-7
    en: 52-7 Inje-ro 140beon-gil, Inje-eup, Inje-gun, Gangwon-do
  lat: 38.061919
  lng: 128.170687
  phone: 033-460-4321
  website: https://lib.inje.go.kr/main/
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이 공간은 더 일찍 문을 닫습니다.
    en: The children’s area closes earlier.
    ja: 子どもスペースは早めに閉まります。
    zh: 儿童区关闭时间较早。
  hours_source: webReport
  hours_source_date: 2023-06-18
  amenities: [childrenRoom, performanceHall]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/50/4074650_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.hankyung.com/amp/202306186665Y
    - https://cafe.daum.net/_c21_/bbs_read?datanum=3544&fldid=GFiQ&grpid=z4Vq
    - https://www.keyzard.cc/albatross_01/nb/223490367777
  updated_at: 2027-01-10

- id: lib-057
  name:
    ko: 원주시립그림책도서관
    en: Wonju Picture Book Library
  summary:
    ko: 그림책 1만 6천여 권에 전시실과 미디어 체험 공간까지 갖춘 원주의 그림책 도서관입니다.
    en: Wonju’s picture book library brings together some 16,000 titles, a gallery and a digital sketchbook corner.
    ja: 約1万6千冊の絵本に加え、展示室やメディア体験スペースもある原州の絵本図書館です。
    zh: 原州的绘本图书馆，藏有约1.6万册绘本，还设有展厅和多媒体体验区。
  kinds: [pictureBook, children]
  district: { ko: 원주시, en: Wonju-si, ja: 原州市, zh: 原州市 }
  address:
    ko: 강원특별자치도 원주시 향교길 77
    en: 77 Hyanggyo-gil, Wonju-si, Gangwon-do
  lat: 37.340256
  lng: 127.950996
  phone: 033-737-4702
  website: https://lib.wonju.go.kr/pb
  data4library_code: '142124'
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
  closures: ['12-31']
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, exhibitionSpace]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - https://m.khan.co.kr/national/national-general/article/202404250945001
  updated_at: 2027-01-10

- id: lib-058
  name:
    ko: 생각자람어린이도서관
    en: Saenggak Jaram Children’s Library
    ja: センガクチャラム子ども図書館
  summary:
    ko: 숲길과 나무집처럼 꾸민 자료실에서 책을 읽고 미디어아트도 체험하는 원주의 첫 공공 어린이 도서관입니다.
    en: Wonju’s first public children’s library has rooms styled as forest paths and tree houses, plus a media art gallery.
    ja: 森の小道やツリーハウスのような部屋で読書し、メディアアートも体験できる原州初の公共子ども図書館です。
    zh: 原州首座公共儿童图书馆，可在布置成林间小路和树屋的阅览室里读书，并体验媒体艺术。
  kinds: [children]
  district: { ko: 원주시, en: Wonju-si, ja: 原州市, zh: 原州市 }
  address:
    ko: 강원특별자치도 원주시 시청로 160-9
    en: 160-9 Sicheong-ro, Wonju-si, Gangwon-do
  lat: 37.33022
  lng: 127.93407
  phone: 033-737-3700
  website: https://lib.wonju.go.kr/sj
  data4library_code: '142129'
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
  closures: ['12-31']
  hours_note:
    ko: 평일 20:00까지 연다는 안내도 있으니 저녁 방문은 전화로 확인해 주세요.
    en: Weekday closing is also listed as 20:00, so call before an evening visit.
    ja: 平日20:00までとの案内もあります。夕方以降は電話でご確認ください。
    zh: 另有信息显示工作日开放至20:00，傍晚前往请先致电确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/11/4080611_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://ilovegangwon.com/gangwon_news/56976
  updated_at: 2027-01-10

- id: lib-059
  name:
    ko: 원주시립미리내도서관
    en: Wonju Mirinae Library
    ja: 原州市立ミリネ図書館
  summary:
    ko: 은하수라는 뜻의 이름처럼 부드러운 곡선의 건물 안에 탁 트인 복층 서가가 펼쳐집니다.
    en: Named after the Milky Way, this softly curved building opens into an airy two-level reading hall.
    ja: 「天の川」という名のとおり、やわらかな曲線の建物に開放的な吹き抜けの書架が広がります。
    zh: 馆名意为“银河”，线条柔和的建筑里是通透的复式阅览空间。
  kinds: [neighborhood]
  district: { ko: 원주시, en: Wonju-si, ja: 原州市, zh: 原州市 }
  address:
    ko: 강원특별자치도 원주시 양지로 46
    en: 46 Yangji-ro, Wonju-si, Gangwon-do
  lat: 37.325279
  lng: 127.983803
  phone: 033-737-2828
  website: https://lib.wonju.go.kr/mr
  data4library_code: '142118'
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
  closures: ['12-31']
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: tourApi
  parking: paid
  amenities: [childrenRoom, cafe, wheelchairAccess, elevator, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/50/3440050_image2_1.jpeg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://story.bizfor.co.kr/board/board_view.php?board_name=se_report&page=3&view_id=470
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-060
  name:
    ko: 춘천시립도서관
    en: Chuncheon City Library
  summary:
    ko: 삼면이 숲으로 둘러싸인 도서관으로, 1층에는 어린이도서관과 장난감 놀이 공간이 있습니다.
    en: Woods border this library on three sides, and its ground floor holds a children’s library and a toy playroom.
    ja: 三方を森に囲まれた図書館で、1階には子ども図書館とおもちゃの遊び場があります。
    zh: 三面环林的图书馆，一层设有儿童图书馆和玩具游乐区。
  kinds: [children, forest]
  district: { ko: 춘천시, en: Chuncheon-si, ja: 春川市, zh: 春川市 }
  address:
    ko: 강원특별자치도 춘천시 우석로 100
    en: 100 Useok-ro, Chuncheon-si, Gangwon-do
  lat: 37.861991
  lng: 127.755017
  phone: 033-245-5102
  website: https://library.chuncheon.go.kr/
  data4library_code: '142020'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  closures: ['12-30..12-31']
  hours_note:
    ko: 어린이도서관은 18:00에 닫습니다. 장난감도서관은 10:00~18:00에 회차별 정원제로 운영합니다.
    en: The children’s library closes at 18:00. The toy library runs limited-capacity sessions between 10:00 and 18:00.
    ja: 子ども図書館は18:00に閉まります。おもちゃ図書館は10:00～18:00の定員入れ替え制です。
    zh: 儿童图书馆18:00关闭。玩具图书馆10:00–18:00分场次限额开放。
  hours_source: tourApi
  hours_source_date: 2025-07-29
  parking: free
  amenities: [childrenRoom, nursingRoom, wheelchairAccess, elevator, accessibleRestroom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/99/2745899_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - https://wowtv.co.kr/NewsCenter/News/Read?articleId=AKR20170909038300062
  updated_at: 2027-01-10

- id: lib-061
  name:
    ko: 소양도서관
    en: Soyang Library
    ja: ソヤン図書館
  summary:
    ko: 영상자료실과 계단식 상영 공간을 갖춰 책만큼 영화도 즐기기 좋은 춘천의 도서관입니다.
    en: With a film collection and a tiered screening room, this Chuncheon library is as much for movies as for books.
    ja: 映像資料室と階段式の上映スペースがあり、本と同じくらい映画も楽しめる春川の図書館です。
    zh: 这座春川的图书馆设有影像资料室和阶梯式放映厅，看书、看电影两相宜。
  kinds: [neighborhood]
  district: { ko: 춘천시, en: Chuncheon-si, ja: 春川市, zh: 春川市 }
  address:
    ko: 강원특별자치도 춘천시 삭주로145번길 69-8
    en: 69-8 Sakju-ro 145beon-gil, Chuncheon-si, Gangwon-do
  lat: 37.892816
  lng: 127.745059
  phone: 033-245-5142
  website: https://library.chuncheon.go.kr/
  data4library_code: '142041'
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
  closures: ['12-30..12-31']
  hours_source: tourApi
  hours_source_date: 2025-07-23
  parking: free
  amenities: [childrenRoom, wheelchairAccess, elevator, accessibleRestroom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/56/3475356_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-062
  name:
    ko: 고성교육도서관
    en: Goseong Education Library
    ja: 高城教育図書館
  summary:
    ko: 동해 바다가 걸어서 닿는 거진읍에 자리한, 우리나라 최북단의 공공도서관입니다.
    en: South Korea’s northernmost public library stands a short walk from the East Sea in the town of Geojin.
    ja: 海まで歩いて行ける巨津の町にある、韓国最北端の公共図書館です。
    zh: 韩国最北端的公共图书馆，位于巨津邑，步行即可到达海边。
  kinds: [seaside]
  district: { ko: 고성군, en: Goseong-gun, ja: 高城郡, zh: 高城郡 }
  address:
    ko: 강원특별자치도 고성군 거진읍 거탄진로29번길 7
    en: 7 Geotanjin-ro 29beon-gil, Geojin-eup, Goseong-gun, Gangwon-do
  lat: 38.439137
  lng: 128.449985
  phone: 033-682-4886
  website: https://lib.gwe.go.kr/gslib
  data4library_code: '142003'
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
  hours_source_date: 2025-11-11
  parking: free
  amenities: [childrenRoom, wheelchairAccess, accessibleRestroom, mediaRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/43/3564543_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-063
  name:
    ko: 등대작은도서관
    en: Deungdae Small Library
  summary:
    ko: 묵호항 위 언덕 마을에 있어 논골담길과 묵호등대를 걷는 날 들르기 좋은 작은 도서관입니다.
    en: This small library in the hillside village above Mukho Port is an easy stop on a walk to the murals and the lighthouse.
    ja: 墨湖港を見下ろす丘の集落にあり、壁画の路地や灯台を歩く日に立ち寄りたい小さな図書館です。
    zh: 墨湖港上方山坡村落里的小图书馆，游览壁画小巷和灯塔时可以顺路一访。
  kinds: [seaside, neighborhood]
  district: { ko: 동해시, en: Donghae-si, ja: 東海市, zh: 东海市 }
  address:
    ko: 강원특별자치도 동해시 논골길 78, 2층
    en: 2F, 78 Nongol-gil, Donghae-si, Gangwon-do
  lat: 37.558704
  lng: 129.114261
  phone: 033-535-5162
  website: http://donghaelib.go.kr
  data4library_code: '142057'
  hours:
    mon: closed
    tue: 09:00-17:00
    wed: 09:00-17:00
    thu: 09:00-17:00
    fri: closed
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_note:
    ko: 정기 휴관일이 월요일이라는 안내와 금요일이라는 안내가 있습니다. 두 요일에는 전화로 확인해 주세요.
    en: The weekly closing day is listed as Monday in one source and Friday in another. Call before visiting on either day.
    ja: 定休日は月曜日との案内と金曜日との案内があります。どちらの曜日も電話でご確認ください。
    zh: 每周闭馆日有周一和周五两种说法，这两天前往请先致电确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: []
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - https://kyobolifeblog.co.kr/3496?category=1008365
  updated_at: 2027-01-10
