- id: lib-098
  name:
    ko: 아중호수도서관
    en: Ajung Lake Library
    ja: アジュン湖水図書館
  summary:
    ko: 나무와 유리로 지은 호숫가 건물에서 물결을 바라보며 LP를 듣는 음악 도서관입니다.
    en: Put on a record and watch the water at this lakeside music library of timber and glass.
    ja: 木とガラスでできた湖畔の建物で、水面を眺めながらレコードを聴ける音楽図書館です。
    zh: 以木材和玻璃建成的湖畔音乐图书馆，可以望着湖水聆听黑胶唱片。
  kinds: [music, landmark]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 덕진구 아중호수길 132
    en: 132 Ajunghosu-gil, Deokjin-gu, Jeonju-si, Jeonbuk-do
  lat: 35.82381
  lng: 127.17462
  website: https://lib.jeonju.go.kr/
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
  hours_note:
    ko: 운영 시간은 2025년 방문 후기 기준이니 저녁 방문 전에 확인해 주세요.
    en: Hours come from a visitor's report in 2025; check before an evening visit.
    ja: 開館時間は2025年の訪問記に基づきます。夜の訪問前にご確認ください。
    zh: 开放时间依据2025年的访客记录，晚间前往请先确认。
  hours_source: webReport
  parking: none
  amenities: [musicListening]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/42/4098842_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://mjb.nocutnews.co.kr/news/6360296
    - https://theqoo.net/square/3802142246
    - https://community.fanmaum.com/Jeolla/112610937
  updated_at: 2027-01-10

- id: lib-099
  name:
    ko: 서학예술마을도서관
    en: Seohak Art Village Library
    ja: 棲鶴芸術村図書館
    zh: 栖鹤艺术村图书馆
  summary:
    ko: 오래된 카페와 갤러리를 고쳐 예술 책과 지역 작가의 작품, 정원을 함께 담은 도서관입니다.
    en: An old cafe and gallery now hold art books, work by local artists and a garden.
    ja: 古いカフェとギャラリーを改装し、芸術書と地元作家の作品、庭を楽しめる図書館です。
    zh: 由老咖啡馆和画廊改建而成，汇集艺术书籍、本地艺术家作品与庭院。
  kinds: [art]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 완산구 서학로 12-1
    en: 12-1 Seohak-ro, Wansan-gu, Jeonju-si, Jeonbuk-do
  lat: 35.80956
  lng: 127.1508
  website: https://lib.jeonju.go.kr/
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
    ko: 책은 관내에서만 볼 수 있습니다.
    en: Books are for reading on site only.
    ja: 本は館内閲覧のみです。
    zh: 图书仅限馆内阅览。
  hours_source: webReport
  hours_source_date: 2022-06-28
  amenities: [exhibitionSpace, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/78/3019378_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://www.jeollailbo.com/news/articleView.html?idxno=660601
    - https://m.hankookilbo.com/News/Read/A2022062815320001867
  updated_at: 2027-01-10

- id: lib-100
  name:
    ko: 연화정도서관
    en: Yeonhwajeong Library
    ja: 蓮花亭図書館
    zh: 莲华亭图书馆
  summary:
    ko: 여름이면 연꽃으로 둘러싸이는 덕진공원 연못 한가운데의 한옥 도서관입니다.
    en: This hanok library stands in the middle of Deokjin Park's pond, ringed by lotus flowers in summer.
    ja: 夏には蓮の花に囲まれる、徳津公園の池の真ん中に建つ韓屋図書館です。
    zh: 坐落于德津公园池塘中央的韩屋图书馆，夏日里荷花环绕。
  kinds: [hanok, landmark]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 덕진구 권삼득로 390-1
    en: 390-1 Gwonsamdeuk-ro, Deokjin-gu, Jeonju-si, Jeonbuk-do
  lat: 35.84909
  lng: 127.12334
  phone: 063-714-3527
  website: https://lib.jeonju.go.kr/
  hours:
    mon: closed
    tue: 10:00-19:00
    wed: 10:00-19:00
    thu: 10:00-19:00
    fri: 10:00-19:00
    sat: 10:00-19:00
    sun: 10:00-19:00
  closing_rules:
    - { type: weekly, weekday: mon }
  hours_note:
    ko: 공휴일 운영 여부는 방문 전에 확인해 주세요.
    en: Check before visiting on a public holiday.
    ja: 祝日の開館状況は訪問前にご確認ください。
    zh: 公休日是否开放请事先确认。
  hours_source: tourApi
  hours_source_date: 2024-11-05
  parking: free
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/93/3380293_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.fnnews.com/news/202206021534205146
    - https://malrangis.tistory.com/entry/전주-여행-가볼만한-곳-연화정-도서관-덕진공원
  updated_at: 2027-01-10

- id: lib-101
  name:
    ko: 학산숲속시집도서관
    en: Haksan Forest Poetry Library
    ja: 鶴山森の中の詩集図書館
  summary:
    ko: 학산 숲에서 시인의 친필 서명본과 세계의 시집을 골라 읽는 시 전문 도서관입니다.
    en: Browse signed collections and verse from around the world at this poetry library in the Haksan woods.
    ja: 鶴山の森で、詩人のサイン本や世界の詩集を選んで読める詩の専門図書館です。
    zh: 鹤山林间的诗歌专题图书馆，可以挑选诗人签名本和世界各国诗集细读。
  kinds: [literature, forest]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 완산구 평화5길 36-46
    en: 36-46 Pyeonghwa 5-gil, Wansan-gu, Jeonju-si, Jeonbuk-do
  lat: 35.78361
  lng: 127.14251
  phone: 063-714-3525
  hours:
    mon: closed
    tue: 09:00-17:00
    wed: 09:00-17:00
    thu: 09:00-17:00
    fri: 09:00-17:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 하절기에는 18:00까지 엽니다.
    en: Open until 18:00 in the summer season.
    ja: 夏季は18:00まで開館します。
    zh: 夏季开放至18:00。
  hours_source: tourApi
  parking: free
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/17/3562117_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://174travel.com/전주-가볼만한-곳-학산-숲속-시집-도서관/
  updated_at: 2027-01-10

- id: lib-102
  name:
    ko: 전주한옥마을도서관
    en: Jeonju Hanok Village Library
    ja: 全州韓屋村図書館
  summary:
    ko: 전주한옥마을을 걷던 여행자가 한옥 세 채에서 책을 읽으며 쉬어 가는 도서관입니다.
    en: Three traditional houses give travelers a place to read and rest inside Jeonju Hanok Village.
    ja: 全州韓屋村を歩く旅行者が、3棟の韓屋で本を読みながら休める図書館です。
    zh: 由三栋韩屋组成，供漫步全州韩屋村的旅人读书歇脚。
  kinds: [hanok]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 완산구 한지길 68-3
    en: 68-3 Hanji-gil, Wansan-gu, Jeonju-si, Jeonbuk-do
  lat: 35.81728
  lng: 127.15332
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
  hours_source: webReport
  hours_source_date: 2022-11-08
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/39/3358039_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://v.daum.net/v/20221108171512028
    - https://hyanggyo.tistory.com/1337
  updated_at: 2027-01-10

- id: lib-103
  name:
    ko: 첫마중길 여행자도서관
    en: Cheotmajung-gil Travelers' Library
    ja: チョンマジュン道旅行者図書館
  summary:
    ko: 전주역 앞 컨테이너에 여행자 라운지와 아트북 갤러리를 꾸민 도서관입니다.
    en: A converted container in front of Jeonju Station houses a travelers' lounge and an art book gallery.
    ja: 全州駅前のコンテナに、旅行者ラウンジとアートブックギャラリーを設けた図書館です。
    zh: 全州站前由集装箱改建的图书馆，设有旅行者休息室和艺术书画廊。
  kinds: [art]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 덕진구 백제대로 823
    en: 823 Baekje-daero, Deokjin-gu, Jeonju-si, Jeonbuk-do
  lat: 35.84887
  lng: 127.15808
  phone: 063-714-3524
  website: https://blog.naver.com/traveller_lib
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
  hours_note:
    ko: 공휴일 운영 여부는 방문 전에 확인해 주세요.
    en: Check before visiting on a public holiday.
    ja: 祝日の開館状況は訪問前にご確認ください。
    zh: 公休日是否开放请事先确认。
  hours_source: tourApi
  parking: free
  amenities: [wheelchairAccess]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/93/3377693_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.hankyung.com/politics/article/202007227082Y
  updated_at: 2027-01-10

- id: lib-104
  name:
    ko: 고창황윤석도서관
    en: Gochang Hwang Yun-seok Library
    ja: 高敞黄胤錫図書館
  summary:
    ko: 건축가 유현준이 종묘에서 영감을 얻어 지은 목구조 건물에 책의 산 같은 서가가 솟아 있습니다.
    en: Shelves rise like a mountain of books inside architect Yoo Hyun-joon's timber hall, inspired by Jongmyo Shrine.
    ja: 建築家ユ・ヒョンジュンが宗廟に着想を得た木造の建物に、本の山のような書架がそびえます。
    zh: 建筑师以宗庙为灵感设计的木结构图书馆，馆内书架如书山般层层叠起。
  kinds: [landmark, hanok]
  district: { ko: 고창군, en: Gochang-gun, ja: 高敞郡, zh: 高敞郡 }
  address:
    ko: 전북특별자치도 고창군 고창읍 중앙로 340
    en: 340 Jungang-ro, Gochang-eup, Gochang-gun, Jeonbuk-do
  lat: 35.43462
  lng: 126.71323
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
  hours_source: webReport
  hours_source_date: 2025-12-03
  amenities: [childrenRoom, cafe, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/42/4085642_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://ir.newspim.com/news/view/20251203000328
    - https://www.asiae.co.kr/article/2026012811331812041
  updated_at: 2027-01-10

- id: lib-105
  name:
    ko: 정읍기적의도서관
    en: Jeongeup Miracle Library
  summary:
    ko: 건축가 정기용이 무지개와 달팽이에 아이들의 성장을 담아 설계한 어린이 도서관입니다.
    en: Architect Chung Guyon designed this children's library around a rainbow and a snail, images of growing at one's own pace.
    ja: 建築家チョン・ギヨンが虹とカタツムリに子どもの成長への願いを込めた子ども図書館です。
    zh: 建筑师郑奇镕以彩虹和蜗牛寄托对孩子成长的期望，设计了这座儿童图书馆。
  kinds: [children]
  district: { ko: 정읍시, en: Jeongeup-si, ja: 井邑市, zh: 井邑市 }
  address:
    ko: 전북특별자치도 정읍시 수성5로 45-5
    en: 45-5 Suseong 5-ro, Jeongeup-si, Jeonbuk-do
  lat: 35.58427
  lng: 126.86065
  phone: 063-539-6452
  website: https://lib.jeongeup.go.kr
  data4library_code: '145047'
  hours:
    mon: 09:00-17:30
    tue: 09:00-17:30
    wed: 09:00-17:30
    thu: 09:00-17:30
    fri: 09:00-17:30
    sat: 09:00-17:30
    sun: 09:00-17:30
  closing_rules:
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.thepennews.net/news/tag_list_all.html?tag=어린이워크숍
  updated_at: 2027-01-10

- id: lib-106
  name:
    ko: 건지산숲속작은도서관
    en: Geonjisan Forest Small Library
    ja: 乾止山森の小さな図書館
  summary:
    ko: 편백나무 오솔길을 따라 들어가 창 너머 숲을 보며 자연에 관한 책을 읽는 작은 도서관입니다.
    en: Follow a cypress trail to this little library and read about nature with the forest at the window.
    ja: ヒノキの小道の先で、窓越しの森を眺めながら自然の本を読める小さな図書館です。
    zh: 沿扁柏小径走进这座小图书馆，对着窗外的森林阅读自然主题图书。
  kinds: [forest]
  district: { ko: 전주시, en: Jeonju-si, ja: 全州市, zh: 全州市 }
  address:
    ko: 전북특별자치도 전주시 덕진구 건지산로 40
    en: 40 Geonjisan-ro, Deokjin-gu, Jeonju-si, Jeonbuk-do
  lat: 35.84976
  lng: 127.14468
  phone: 063-714-2812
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
  hours_source: localGovernment
  amenities: [terrace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/87/4065087_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 전국도서관표준데이터 2026-10
    - https://tour.jb.go.kr/travel/info/view.do?category_top_id=a&contentsSid=32&ctnt_id=25747
    - https://img.kgnewskorea.com/news/view.php?bIdx=23887
  updated_at: 2027-01-10
