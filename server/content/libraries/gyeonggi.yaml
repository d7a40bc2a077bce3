- id: lib-035
  name:
    ko: 의정부음악도서관
    en: Uijeongbu Music Library
    ja: 議政府音楽図書館
  summary:
    ko: 재즈와 힙합 등 블랙뮤직을 주제로 꾸민 공간에서 LP와 CD를 듣고 악보도 펼쳐 봅니다.
    en: Play LPs and CDs and browse sheet music in a library themed on jazz, blues, hip-hop and R&B.
    ja: ジャズやヒップホップなどブラックミュージックをテーマにした空間で、LPやCD、楽譜を楽しめます。
    zh: 在以爵士、蓝调和嘻哈为主题的空间里，聆听黑胶与CD，翻阅乐谱。
  kinds: [music]
  district: { ko: 의정부시, en: Uijeongbu-si, ja: 議政府市, zh: 议政府市 }
  address:
    ko: 경기도 의정부시 장곡로 280
    en: 280 Janggok-ro, Uijeongbu-si, Gyeonggi-do
  lat: 37.728462
  lng: 127.053773
  phone: 031-828-4850
  website: http://www.uilib.go.kr/music
  data4library_code: '141642'
  hours:
    mon: closed
    tue: 10:00-21:00
    wed: 10:00-21:00
    thu: 10:00-21:00
    fri: 10:00-21:00
    sat: 10:00-18:00
    sun: 10:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 09:00에 연다는 안내도 있으니 이른 방문은 전화로 확인해 주세요.
    en: Opening is also listed as 09:00, so call before an early visit.
    ja: 09:00開館との案内もあります。早い時間は電話でご確認ください。
    zh: 另有信息显示09:00开馆，较早前往请先致电确认。
  hours_source: nationalStandardData
  hours_source_date: 2025-06-30
  amenities: [performanceHall, musicListening]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/05/4006705_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://libns.com/View.aspx?No=2473027
  updated_at: 2027-01-10

- id: lib-036
  name:
    ko: 의정부미술도서관
    en: Uijeongbu Art Library
    ja: 議政府美術図書館
    zh: 议政府美术图书馆
  summary:
    ko: 나선형 계단으로 이어진 세 개 층에서 미술 책과 전시를 함께 즐기는, 미술관을 닮은 도서관입니다.
    en: Part gallery and part library, it links three open floors of art books and exhibitions with a spiral staircase.
    ja: らせん階段でつながる3つのフロアで美術書と展示を楽しめる、美術館のような図書館です。
    zh: 旋转楼梯串起三层空间，艺术书籍与展览相伴，宛如一座美术馆。
  kinds: [art, landmark]
  district: { ko: 의정부시, en: Uijeongbu-si, ja: 議政府市, zh: 议政府市 }
  address:
    ko: 경기도 의정부시 민락로 248
    en: 248 Millak-ro, Uijeongbu-si, Gyeonggi-do
  lat: 37.745145
  lng: 127.106127
  phone: 031-828-8870
  website: https://www.uilib.go.kr
  data4library_code: '141627'
  hours:
    mon: closed
    tue: 10:00-21:00
    wed: 10:00-21:00
    thu: 10:00-21:00
    fri: 10:00-21:00
    sat: 10:00-18:00
    sun: 10:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 09:00에 연다는 안내도 있으니 이른 방문은 전화로 확인해 주세요.
    en: Opening is also listed as 09:00, so call before an early visit.
    ja: 09:00開館との案内もあります。早い時間は電話でご確認ください。
    zh: 另有信息显示09:00开馆，较早前往请先致电确认。
  hours_source: nationalStandardData
  hours_source_date: 2025-06-30
  amenities: [childrenRoom, wheelchairAccess, elevator, accessibleRestroom, exhibitionSpace, performanceHall]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/97/2947297_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://korean.visitkorea.or.kr/detail/rem_detail.do?cotid=dfda9756-f22f-4d7b-8b27-3f821af5e49f
    - https://www.kyeonggi.com/articleAmp/20220517580108
  updated_at: 2027-01-10

- id: lib-037
  name:
    ko: 의정부과학도서관
    en: Uijeongbu Science Library
    ja: 議政府科学図書館
  summary:
    ko: 어린이 과학체험실과 북카페, 아트홀을 갖춰 온 가족이 함께 머물기 좋은 도서관입니다.
    en: A hands-on science room for children, a book café and an arts hall make this a library for the whole family.
    ja: 子ども科学体験室やブックカフェ、アートホールがあり、家族みんなで過ごせる図書館です。
    zh: 设有儿童科学体验室、书吧和艺术厅，适合全家一起前往。
  kinds: [science]
  district: { ko: 의정부시, en: Uijeongbu-si, ja: 議政府市, zh: 议政府市 }
  address:
    ko: 경기도 의정부시 추동로124번길 52
    en: 52 Chudong-ro 124beon-gil, Uijeongbu-si, Gyeonggi-do
  lat: 37.744915
  lng: 127.069092
  phone: 031-828-8670
  website: http://www.uilib.go.kr/
  data4library_code: '141131'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, cafe, wheelchairAccess, elevator, accessibleRestroom, performanceHall]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/86/4064686_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-038
  name:
    ko: 소리울도서관
    en: Soriul Library
  summary:
    ko: 180여 종의 악기를 구경하고 직접 연주도 해 보는 전국 최초의 악기 전문 도서관입니다.
    en: See some 180 kinds of instruments and play many of them at Korea’s first musical instrument library.
    ja: 約180種の楽器を見て、実際に演奏も体験できる韓国初の楽器専門図書館です。
    zh: 韩国首家乐器主题图书馆，可以参观约180种乐器并亲手试奏。
  kinds: [music]
  district: { ko: 오산시, en: Osan-si, ja: 烏山市, zh: 乌山市 }
  address:
    ko: 경기도 오산시 경기대로 102-25
    en: 102-25 Gyeonggi-daero, Osan-si, Gyeonggi-do
  lat: 37.132593
  lng: 127.074914
  phone: 031-8036-6670
  website: https://www.osanlibrary.go.kr/soriul/main.do
  data4library_code: '141610'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  closures: ['2028-01-29..2028-01-30', '2028-09-30..2028-10-01', '2029-02-10..2029-02-11']
  hours_note:
    ko: 설·추석 연휴와 이어지는 토요일과 일요일에도 쉽니다.
    en: Also closed on a Saturday or Sunday that adjoins the Seollal or Chuseok holidays.
    ja: 旧正月・秋夕の連休に続く土曜日と日曜日も休館します。
    zh: 与春节、中秋连假相连的周六和周日也闭馆。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, nursingRoom, cafe, elevator, exhibitionSpace, performanceHall]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/08/3408908_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - https://gnews.gg.go.kr/news/news_detail.do?number=202510160759095310C049&page=1&s_code=C049
    - https://jdistep.tistory.com/70?category=799854
    - https://rich-smile.tistory.com/325
  updated_at: 2027-01-10

- id: lib-039
  name:
    ko: 지혜의 숲
    en: Forest of Wisdom
    ja: 知恵の森
    zh: 智慧之林
  summary:
    ko: 파주출판도시에서 기증받은 책으로 채운 8m 높이의 서가 사이를 거니는 모두의 서재입니다.
    en: Walk among eight-meter shelves of donated books in this shared study in Paju Book City.
    ja: 坡州出版都市にある、寄贈本で埋まった高さ8mの書架の間を歩けるみんなの書斎です。
    zh: 坡州出版城里的公共书房，可以漫步在摆满捐赠图书的8米高书架之间。
  kinds: [landmark]
  district: { ko: 파주시, en: Paju-si, ja: 坡州市, zh: 坡州市 }
  address:
    ko: 경기도 파주시 회동길 145
    en: 145 Hoedong-gil, Paju-si, Gyeonggi-do
  lat: 37.708597
  lng: 126.68722
  phone: 0507-1335-0144
  website: http://www.forestofwisdom.or.kr
  hours:
    mon: 10:00-20:00
    tue: 10:00-20:00
    wed: 10:00-20:00
    thu: 10:00-20:00
    fri: 10:00-20:00
    sat: 10:00-20:00
    sun: 10:00-20:00
    holiday: 10:00-20:00
  closing_rules: []
  hours_source: tourApi
  hours_source_date: 2025-10-24
  amenities: [cafe]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/23/3039023_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://realog.net/1683
    - https://ontimeless.com/113?category=585161
  updated_at: 2027-01-10

- id: lib-040
  name:
    ko: 정약용도서관
    en: Jeong Yak-yong Library
    ja: 丁若鏞図書館
  summary:
    ko: 스톡홀름의 도서관에서 영감을 얻은 거실 같은 공간에 베이커리 카페와 공연장까지 갖췄습니다.
    en: Inspired by Stockholm’s public library, this civic living room comes with a bakery café and a performance hall.
    ja: ストックホルムの図書館に着想を得たリビングのような空間に、ベーカリーカフェやホールもそろっています。
    zh: 灵感来自斯德哥尔摩的图书馆，客厅般的空间里还有烘焙咖啡馆和演出厅。
  kinds: [landmark]
  district: { ko: 남양주시, en: Namyangju-si, ja: 南楊州市, zh: 南杨州市 }
  address:
    ko: 경기도 남양주시 다산중앙로82번안길 138
    en: 138 Dasanjungang-ro 82beonan-gil, Namyangju-si, Gyeonggi-do
  lat: 37.612158
  lng: 127.167357
  phone: 031-590-2586
  website: https://lib.nyj.go.kr/jyy
  data4library_code: '141035'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: fri, nth: 1 }
    - { type: nthWeekday, weekday: fri, nth: 3 }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  hours_note:
    ko: 일요일에도 열지만 마감 시간은 전화로 확인해 주세요. 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The library opens on Sundays, but call to check the closing time. The children’s room closes at 18:00 on weekdays.
    ja: 日曜日も開館しますが、閉館時刻は電話でご確認ください。子ども資料室は平日18:00に閉まります。
    zh: 周日也开馆，闭馆时间请致电确认。儿童阅览室工作日18:00关闭。
  hours_source: nationalStandardData
  hours_source_date: 2026-03-11
  parking: paid
  amenities: [childrenRoom, nursingRoom, cafe, elevator, performanceHall, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/27/3507827_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://www.bundangnews.co.kr/sub_read.html?uid=28787&section=sc44
    - https://reverting.tistory.com/entry/아이와주말나들이-도서관?category=883317
    - https://kyeonggi.com/article/20230118580185
  updated_at: 2027-01-10

- id: lib-041
  name:
    ko: 경기도서관
    en: Gyeonggi Library
    ja: 京畿道図書館
  summary:
    ko: 달팽이를 닮은 나선형 건물 안에서 산책하듯 서가를 오르는 경기도의 대표 도서관입니다.
    en: Stroll up past the shelves inside the snail-shaped spiral of Gyeonggi Province’s flagship library.
    ja: カタツムリのようならせん状の建物で、散歩するように書架をめぐる京畿道の代表図書館です。
    zh: 京畿道的代表图书馆，在形似蜗牛的螺旋建筑里，像散步一样沿着书架向上走。
  kinds: [landmark]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 영통구 도청로 40
    en: 40 Docheong-ro, Yeongtong-gu, Suwon-si, Gyeonggi-do
  lat: 37.287905
  lng: 127.053329
  phone: 031-8008-5300
  website: https://www.library.kr
  data4library_code: '141674'
  hours:
    mon: 10:00-21:00
    tue: 10:00-21:00
    wed: 10:00-21:00
    thu: 10:00-21:00
    fri: 10:00-21:00
    sat: 10:00-18:00
    sun: 10:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday, kinds: [newYear] }
  closures: [seollalDay, chuseokDay]
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, cafe, exhibitionSpace, performanceHall, makerSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource_photo/39/3582039_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://biz.heraldcorp.com/article/10604677
    - http://ggzine.com/7433
    - https://m.etoday.co.kr/news/view/2517283?trc=m_view_joinnews
  updated_at: 2027-01-10

- id: lib-042
  name:
    ko: 광교푸른숲도서관
    en: Gwanggyo Pureunsup Library
    ja: 光教プルンスプ図書館
  summary:
    ko: 광교호수공원의 푸른 숲에 둘러싸여 호수 산책길에 들르기 좋은 도서관입니다.
    en: Surrounded by the woods of Gwanggyo Lake Park, it makes a fine stop on a walk around the lake.
    ja: 光教湖水公園の緑の森に囲まれ、湖畔の散歩の途中に立ち寄りたい図書館です。
    zh: 被光教湖水公园的绿林环抱，环湖散步时很适合顺路一访。
  kinds: [forest]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 영통구 광교호수로 131
    en: 131 Gwanggyohosu-ro, Yeongtong-gu, Suwon-si, Gyeonggi-do
  lat: 37.280956
  lng: 127.066818
  phone: 031-5191-1457
  website: https://www.suwonlib.go.kr/gps/
  data4library_code: '141595'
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
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/60/4075660_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://fiancee.tistory.com/1634
  updated_at: 2027-01-10

- id: lib-043
  name:
    ko: 바른샘어린이도서관
    en: Bareunsaem Children’s Library
    ja: パルンセム子ども図書館
  summary:
    ko: 영유아를 위한 아기 둥지가 있어 아주 어릴 때부터 함께 책을 읽기 좋은 어린이 도서관입니다.
    en: With a nest room for babies and toddlers, this children’s library is a good place to start reading together.
    ja: 乳幼児のための「赤ちゃんの巣」があり、小さいうちから親子で本に親しめる子ども図書館です。
    zh: 这座儿童图书馆设有婴幼儿专属的“宝宝小窝”，适合从小开始亲子共读。
  kinds: [children]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 영통구 매봉로 10
    en: 10 Maebong-ro, Yeongtong-gu, Suwon-si, Gyeonggi-do
  lat: 37.268856
  lng: 127.05237
  phone: 031-216-9933
  website: https://www.suwonlib.go.kr/bkid/
  data4library_code: '141087'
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
  hours_source_date: 2025-05-22
  parking: free
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/97/3475897_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-044
  name:
    ko: 선경도서관
    en: Seongyeong Library
    ja: 水原鮮京図書館
  summary:
    ko: 팔달산 기슭에서 고서와 족보, 향토 자료로 수원의 역사를 들여다보는 도서관입니다.
    en: Look into Suwon’s past through old books, genealogies and local records on the slope of Paldalsan.
    ja: 八達山の中腹で、古書や族譜、郷土資料を通して水原の歴史にふれられる図書館です。
    zh: 在八达山山腰，通过古籍、族谱和乡土资料了解水原的历史。
  kinds: [neighborhood]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 팔달구 신풍로23번길 68
    en: 68 Sinpung-ro 23beon-gil, Paldal-gu, Suwon-si, Gyeonggi-do
  lat: 37.283842
  lng: 127.011075
  phone: 031-5191-1251
  website: https://www.suwonlib.go.kr/sk/
  data4library_code: '141025'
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
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/60/3057760_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://readonly.wiki/w/선경도서관
  updated_at: 2027-01-10

- id: lib-045
  name:
    ko: 슬기샘어린이도서관
    en: Seulgisaem Children’s Library
    ja: スルギセム子ども図書館
  summary:
    ko: 우주와 과학에 호기심 많은 아이에게 어울리는, 14만여 권의 책을 갖춘 어린이 도서관입니다.
    en: A children’s library of some 140,000 books, well suited to young minds curious about space and science.
    ja: 宇宙や科学が好きな子どもにぴったりの、約14万冊をそろえた子ども図書館です。
    zh: 藏书约14万册的儿童图书馆，很适合对宇宙和科学充满好奇的孩子。
  kinds: [children, science]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 장안구 송정로 9
    en: 9 Songjeong-ro, Jangan-gu, Suwon-si, Gyeonggi-do
  lat: 37.297577
  lng: 126.999113
  phone: 031-242-6633
  website: https://www.suwonlib.go.kr/skid/
  data4library_code: '141085'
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
  hours_source_date: 2025-05-23
  parking: paid
  amenities: [childrenRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/56/3057856_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-046
  name:
    ko: 지혜샘어린이도서관
    en: Jihyesaem Children’s Library
    ja: チヘセム子ども図書館
  summary:
    ko: 유아, 초등학생, 가족을 위한 자료실이 층마다 있고 미디어아트로 환경도 배우는 도서관입니다.
    en: Toddlers, schoolchildren and families each get a floor, along with a media art hall about the environment.
    ja: 幼児、小学生、家族向けの資料室が階ごとにあり、メディアアートで環境についても学べます。
    zh: 幼儿、小学生和家庭各有一层阅览室，还能通过媒体艺术学习环保知识。
  kinds: [children]
  district: { ko: 수원시, en: Suwon-si, ja: 水原市, zh: 水原市 }
  address:
    ko: 경기도 수원시 권선구 동탄원천로 818
    en: 818 Dongtanwoncheon-ro, Gwonseon-gu, Suwon-si, Gyeonggi-do
  lat: 37.248082
  lng: 127.039908
  phone: 031-225-5566
  website: https://www.suwonlib.go.kr/jkid/
  data4library_code: '141086'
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
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/35/3584735_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-047
  name:
    ko: 책테마파크도서관
    en: Book Theme Park Library
    ja: 本のテーマパーク図書館
  summary:
    ko: 율동공원의 호수와 조각 작품을 지나 만나는, 책을 주제로 한 공원 속 그림책 도서관입니다.
    en: Past the lake and sculptures of Yuldong Park, this picture book library sits in grounds themed on books.
    ja: 栗洞公園の湖や彫刻を通り抜けた先にある、本をテーマにした公園の絵本図書館です。
    zh: 走过栗洞公园的湖泊与雕塑，就是这座书籍主题园区里的绘本图书馆。
  kinds: [pictureBook, children]
  district: { ko: 성남시, en: Seongnam-si, ja: 城南市, zh: 城南市 }
  address:
    ko: 경기도 성남시 분당구 문정로 145
    en: 145 Munjeong-ro, Bundang-gu, Seongnam-si, Gyeonggi-do
  lat: 37.382664
  lng: 127.15096
  phone: 031-729-1765
  website: https://www.snlib.go.kr/bt
  data4library_code: '141649'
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
  parking: paid
  amenities: [childrenRoom, exhibitionSpace, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/86/3333286_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://m.ajunews.com/amp/20221027105907685
    - https://kafuri.tistory.com/1154
    - https://welfarehello.com/community/hometownNews/e8453a7a-fa20-4e99-b7fa-b5d6c88975be
  updated_at: 2027-01-10

- id: lib-048
  name:
    ko: 중원어린이도서관
    en: Jungwon Children’s Library
  summary:
    ko: 천체투영실과 관측실을 갖춘 우주체험관이 있어 책과 별을 함께 만나는 어린이 도서관입니다.
    en: Books meet the stars at this children’s library with its own planetarium and observatory.
    ja: プラネタリウムと天体観測室を備え、本と星の両方に出会える子ども図書館です。
    zh: 这座儿童图书馆设有天象厅和天文观测室，让孩子同时遇见书本与星空。
  kinds: [science, children]
  district: { ko: 성남시, en: Seongnam-si, ja: 城南市, zh: 城南市 }
  address:
    ko: 경기도 성남시 중원구 산성대로408번길 42
    en: 42 Sanseong-daero 408beon-gil, Jungwon-gu, Seongnam-si, Gyeonggi-do
  lat: 37.447566
  lng: 127.163135
  phone: 031-729-4350
  website: https://www.snlib.go.kr/cjw
  data4library_code: '141258'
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
    ko: 3~10월 평일에는 20:00까지 엽니다.
    en: Open until 20:00 on weekdays from March to October.
    ja: 3～10月の平日は20:00まで開館します。
    zh: 3至10月工作日开放至20:00。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, exhibitionSpace, performanceHall, mediaRoom]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - https://kyeonggi.com/article/201011090382087
    - https://fiancee.tistory.com/1596
    - 전국주차장정보표준데이터 2021-06
  updated_at: 2027-01-10

- id: lib-049
  name:
    ko: 과천시 정보과학도서관
    en: Gwacheon Information and Science Library
  summary:
    ko: 과학 프로그램을 이어 온 과천의 도서관으로, 새로 단장한 어린이 공간에서 인터랙티브 월도 체험합니다.
    en: Long a home of science programs in Gwacheon, it now has a renovated children’s center with an interactive wall.
    ja: 科学プログラムを続けてきた果川の図書館で、改装された子どもスペースではインタラクティブウォールも体験できます。
    zh: 这座果川的图书馆长期开展科学活动，翻新后的儿童区还可体验互动墙。
  kinds: [science]
  district: { ko: 과천시, en: Gwacheon-si, ja: 果川市, zh: 果川市 }
  address:
    ko: 경기도 과천시 중앙로 24
    en: 24 Jungang-ro, Gwacheon-si, Gyeonggi-do
  lat: 37.418729
  lng: 126.989709
  phone: 02-2150-3008
  website: https://www.gclib.go.kr/
  data4library_code: '141062'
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
    ko: 도서관 개관기념일에도 쉽니다. 날짜는 도서관에 확인해 주세요.
    en: Also closed on the anniversary of its opening; ask the library for the date.
    ja: 開館記念日も休館します。日付は図書館にご確認ください。
    zh: 开馆纪念日也闭馆，具体日期请向图书馆确认。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, cafe, studyRoom]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - https://kyeongin.com/article/131084
    - https://ja-media.kr/mobile/article.html?no=1625363
    - http://seohyundailynewspaper.com/mobile/article.html?no=264946
  updated_at: 2027-01-10

- id: lib-050
  name:
    ko: 월피예술도서관
    en: Wolpi Arts Library
  summary:
    ko: 서울예술대학교 가까이, 음악이 흐르는 공간에서 도록과 공연 영상을 즐기는 예술 도서관입니다.
    en: Enjoy exhibition catalogs and recorded performances with music playing, near the Seoul Institute of the Arts.
    ja: ソウル芸術大学の近く、音楽が流れる空間で図録や公演映像を楽しめる芸術図書館です。
    zh: 邻近首尔艺术大学的艺术图书馆，可在音乐声中欣赏展览图录和演出影像。
  kinds: [art]
  district: { ko: 안산시, en: Ansan-si, ja: 安山市, zh: 安山市 }
  address:
    ko: 경기도 안산시 상록구 광덕산안길 32
    en: 32 Gwangdeoksanan-gil, Sangnok-gu, Ansan-si, Gyeonggi-do
  lat: 37.336208
  lng: 126.84556
  phone: 031-369-1850
  website: https://lib.ansan.go.kr/wolpi
  data4library_code: '141654'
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
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - https://sports.donga.com/article/all/20230226/118078835/1
  updated_at: 2027-01-10

- id: lib-051
  name:
    ko: 별빛마루도서관
    en: Byeolbit Maru Library
  summary:
    ko: 아이들이 문학을 놀이로 만나는 목일신 문학 체험 공간과 가족 공방이 있는 도서관입니다.
    en: Children discover the writer Mok Il-sin through play, and families make things together in the workshop.
    ja: 子どもが遊びながら文学にふれる睦一新の体験スペースと、家族向けの工房がある図書館です。
    zh: 这里有让孩子在游戏中接触文学的睦一新文学体验区，还有家庭创意工坊。
  kinds: [children, literature]
  district: { ko: 부천시, en: Bucheon-si, ja: 富川市, zh: 富川市 }
  address:
    ko: 경기도 부천시 소사구 옥길로 105
    en: 105 Okgil-ro, Sosa-gu, Bucheon-si, Gyeonggi-do
  lat: 37.466719
  lng: 126.821156
  phone: 032-625-9780
  website: https://www.bcl.go.kr
  data4library_code: '141652'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, makerSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/64/3408764_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - https://fnnews.com/news/202207070853239121
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-052
  name:
    ko: 양평물빛정원도서관
    en: Yangpyeong Mulbit Garden Library
  summary:
    ko: 2024년 남한강 변에 문을 연 넉넉한 도서관으로, 강가 나들이와 독서를 함께 즐기기 좋습니다.
    en: Opened in 2024 on the bank of the Namhan River, this spacious library pairs well with a day by the water.
    ja: 2024年に南漢江のほとりに開館した広々とした図書館で、川辺の散策と読書を一緒に楽しめます。
    zh: 2024年在南汉江畔开馆的宽敞图书馆，江边出游与阅读可以兼得。
  kinds: [landmark]
  district: { ko: 양평군, en: Yangpyeong-gun, ja: 楊平郡, zh: 杨平郡 }
  address:
    ko: 경기도 양평군 양평읍 마유산로 1
    en: 1 Mayusan-ro, Yangpyeong-eup, Yangpyeong-gun, Gyeonggi-do
  lat: 37.496838
  lng: 127.484604
  phone: 031-770-2706
  website: https://www.yplib.go.kr/
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-18:00
    sun: 09:00-18:00
    holiday: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: tourApi
  hours_source_date: 2024-11-28
  parking: free
  amenities: [childrenRoom, nursingRoom, elevator, accessibleRestroom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/75/3428375_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
  updated_at: 2027-01-10

- id: lib-053
  name:
    ko: 모담도서관
    en: Modam Library
    ja: モダム図書館
  summary:
    ko: 모담산을 감싸 안은 건물에서 물결 모양 서가와 LP 청음, 미술 전시를 즐기는 도서관입니다.
    en: Wave-shaped shelves, an LP listening area and art exhibitions fill this library at the foot of Modamsan.
    ja: モダム山を抱くような建物で、波形の書架やLP鑑賞、美術展示を楽しめる図書館です。
    zh: 这座依山而建的图书馆里有波浪形书架、黑胶试听区和美术展览。
  kinds: [art, music]
  district: { ko: 김포시, en: Gimpo-si, ja: 金浦市, zh: 金浦市 }
  address:
    ko: 경기도 김포시 모담공원로 118
    en: 118 Modamgongwon-ro, Gimpo-si, Gyeonggi-do
  lat: 37.649849
  lng: 126.691782
  phone: 031-5186-3950
  website: https://www.gimpo.go.kr/modam/index.do
  data4library_code: '141670'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, exhibitionSpace, musicListening]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/94/3508794_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://gimpomaru.gimpo.go.kr/1291
    - https://m.moneys.co.kr/article/2025050216280040901
  updated_at: 2027-01-10

- id: lib-054
  name:
    ko: 주엽어린이도서관
    en: Juyeop Children’s Library
  summary:
    ko: 10만 권이 넘는 책과 세계 여러 나라의 동화로 아이들이 지구촌 문화를 만나는 도서관입니다.
    en: Children meet the cultures of the world through tales from many countries and more than 100,000 books.
    ja: 10万冊を超える本と世界各国の童話で、子どもたちが世界の文化に出会える図書館です。
    zh: 十万多册图书和各国童话，带孩子们认识世界各地的文化。
  kinds: [children]
  district: { ko: 고양시, en: Goyang-si, ja: 高陽市, zh: 高阳市 }
  address:
    ko: 경기도 고양시 일산서구 주엽로 104
    en: 104 Juyeop-ro, Ilsanseo-gu, Goyang-si, Gyeonggi-do
  lat: 37.668463
  lng: 126.756504
  phone: 031-8075-9168
  website: https://www.goyanglib.or.kr/MG/index.do
  data4library_code: '141124'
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
  amenities: [childrenRoom, performanceHall]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/50/3590250_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
  updated_at: 2027-01-10

- id: lib-055
  name:
    ko: 수주도서관
    en: Suju Library
  summary:
    ko: 고강선사유적공원 안에서 역사 책과 수주문학관, 선사 체험관을 한자리에서 만납니다.
    en: History books, the Suju Literature Museum and a prehistory center share one building in Gogang Prehistoric Site Park.
    ja: 古康先史遺跡公園の中で、歴史の本と樹州文学館、先史体験館を一度に楽しめます。
    zh: 在古康史前遗址公园内，历史图书、树州文学馆和史前体验馆汇聚一处。
  kinds: [literature]
  district: { ko: 부천시, en: Bucheon-si, ja: 富川市, zh: 富川市 }
  address:
    ko: 경기도 부천시 오정구 고리울로8번길 77
    en: 77 Goriul-ro 8beon-gil, Ojeong-gu, Bucheon-si, Gyeonggi-do
  lat: 37.524325
  lng: 126.816943
  phone: 032-625-4330
  website: https://www.bcl.go.kr
  data4library_code: '141651'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, cafe, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/85/3408785_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - https://m.kyeonggi.com/article/20220412580073
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10
