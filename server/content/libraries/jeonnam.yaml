- id: lib-107
  name:
    ko: 순천시립그림책도서관
    en: Suncheon Picture Book Library
    ja: 順天市立絵本図書館
  summary:
    ko: 신발을 벗고 세계의 그림책과 원화 전시를 즐기는 우리나라 첫 그림책 도서관입니다.
    en: Slip off your shoes for picture books from around the world and original artwork at Korea's first picture book library.
    ja: 靴を脱いで世界の絵本と原画展を楽しめる、韓国初の絵本図書館です。
    zh: 韩国首座绘本图书馆，脱鞋入内即可欣赏世界各地的绘本和原画展。
  kinds: [pictureBook, art]
  district: { ko: 순천시, en: Suncheon-si, ja: 順天市, zh: 顺天市 }
  address:
    ko: 전남광주통합특별시 순천시 도서관길 33
    en: 33 Doseogwan-gil, Suncheon-si, Jeonnam-Gwangju
  lat: 34.95732
  lng: 127.48634
  phone: 061-749-8892
  website: https://library.suncheon.go.kr/pblibrary/
  data4library_code: '146014'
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
  # Tuesdays after a Monday holiday are listed by date; extend the list with the holiday calendar.
  closures:
    - seollalDay
    - chuseokDay
    - '2027-02-09'
    - '2027-03-02'
    - '2027-05-04'
    - '2027-07-20'
    - '2027-08-17'
    - '2027-10-05'
    - '2027-10-12'
    - '2027-12-28'
    - '2028-05-02'
    - '2028-07-18'
    - '2028-10-03'
    - '2028-10-10'
    - '2028-12-26'
    - '2029-01-02'
    - '2029-02-13'
    - '2029-05-08'
    - '2029-05-22'
    - '2029-09-25'
  special_openings:
    - { date: 2027-02-08, hours: 09:00-18:00 }
    - { date: 2027-03-01, hours: 09:00-18:00 }
    - { date: 2027-05-03, hours: 09:00-18:00 }
    - { date: 2027-07-19, hours: 09:00-18:00 }
    - { date: 2027-08-16, hours: 09:00-18:00 }
    - { date: 2027-10-04, hours: 09:00-18:00 }
    - { date: 2027-10-11, hours: 09:00-18:00 }
    - { date: 2027-12-27, hours: 09:00-18:00 }
    - { date: 2028-05-01, hours: 09:00-18:00 }
    - { date: 2028-07-17, hours: 09:00-18:00 }
    - { date: 2028-10-02, hours: 09:00-18:00 }
    - { date: 2028-10-09, hours: 09:00-18:00 }
    - { date: 2028-12-25, hours: 09:00-18:00 }
    - { date: 2029-01-01, hours: 09:00-18:00 }
    - { date: 2029-02-12, hours: 09:00-18:00 }
    - { date: 2029-05-07, hours: 09:00-18:00 }
    - { date: 2029-05-21, hours: 09:00-18:00 }
    - { date: 2029-09-24, hours: 09:00-18:00 }
  hours_note:
    ko: 입장은 17:00까지입니다. 월요일이 공휴일이면 문을 열고 다음 날 쉬며, 전시 준비 기간에는 공휴일에도 쉽니다.
    en: Last entry is at 17:00. On a Monday holiday it opens and closes the next day instead. Between exhibitions it also closes on public holidays.
    ja: 入館は17:00までです。月曜日が祝日の場合は開館し翌日休館します。展示準備期間は祝日も休館です。
    zh: 17:00停止入馆。周一逢公休日时照常开放、次日闭馆；布展期间公休日也闭馆。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/01/3541901_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-108
  name:
    ko: 순천기적의도서관
    en: Suncheon Miracle Library
    ja: 順天奇跡の図書館
    zh: 顺天奇迹图书馆
  summary:
    ko: 아기 때부터 이야기와 노래, 놀이로 책과 친해지는 우리나라 첫 기적의도서관입니다.
    en: Korea's first Miracle Library introduces children to books from babyhood through stories, songs and play.
    ja: 赤ちゃんの頃からお話や歌、遊びを通して本に親しめる、韓国初の「奇跡の図書館」です。
    zh: 韩国首座“奇迹图书馆”，让孩子从婴儿时期起就在故事、歌曲和游戏中亲近书本。
  kinds: [children]
  district: { ko: 순천시, en: Suncheon-si, ja: 順天市, zh: 顺天市 }
  address:
    ko: 전남광주통합특별시 순천시 해룡면 기적의도서관길 60
    en: 60 Gijeoguidoseogwan-gil, Haeryong-myeon, Suncheon-si, Jeonnam-Gwangju
  lat: 34.94716
  lng: 127.52766
  phone: 061-749-8890
  website: https://library.suncheon.go.kr/miracle/
  data4library_code: '146118'
  hours:
    mon: 13:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/30/3541130_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10

- id: lib-109
  name:
    ko: 조례호수도서관
    en: Jorye Lake Library
  summary:
    ko: 조례호수공원을 산책한 뒤 가족이 함께 책을 읽기 좋은 친환경 도서관입니다.
    en: Round off a walk in Jorye Lake Park with family reading time at this eco-friendly library.
    ja: チョリェ湖水公園を散歩したあと、家族で読書を楽しめる環境にやさしい図書館です。
    zh: 环保型图书馆，适合在照礼湖水公园散步后全家一起读书。
  kinds: [neighborhood]
  district: { ko: 순천시, en: Suncheon-si, ja: 順天市, zh: 顺天市 }
  address:
    ko: 전남광주통합특별시 순천시 조례2길 31
    en: 31 Jorye 2-gil, Suncheon-si, Jeonnam-Gwangju
  lat: 34.96404
  lng: 127.52455
  phone: 061-749-8891
  website: https://library.suncheon.go.kr/
  data4library_code: '146068'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: publicHoliday }
  hours_note:
    ko: 열람실은 08:00부터 엽니다.
    en: The study room opens at 08:00.
    ja: 学習室は08:00から開きます。
    zh: 自习室08:00开放。
  hours_source: webReport
  hours_source_date: 2023-11-30
  amenities: [childrenRoom, studyRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - http://www.dynews1.com/news/articleView.html?idxno=575613
    - https://mpmbc.co.kr/NewsArticle/155299
  updated_at: 2027-01-10

- id: lib-110
  name:
    ko: 곡성어린이도서관
    en: Gokseong Children's Library
    ja: 谷城子ども図書館
  summary:
    ko: 실감형 동화 체험실과 가족 자료실에서 이야기 속으로 빠져드는 어린이 도서관입니다.
    en: Children can step into a tale in the immersive story room, then read together in the family room.
    ja: 没入型の童話体験室と家族資料室で、物語の世界に入り込める子ども図書館です。
    zh: 设有沉浸式童话体验室和家庭阅览室，让孩子走进故事的世界。
  kinds: [children]
  district: { ko: 곡성군, en: Gokseong-gun, ja: 谷城郡, zh: 谷城郡 }
  address:
    ko: 전남광주통합특별시 곡성군 곡성읍 곡성로 903
    en: 903 Gokseong-ro, Gokseong-eup, Gokseong-gun, Jeonnam-Gwangju
  lat: 35.28203
  lng: 127.30165
  phone: 061-363-9852
  website: https://www.gokseong.go.kr/library
  data4library_code: '146186'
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
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, nursingRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/10/4081410_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://busan.fnnews.com/news/202404011507505401
  updated_at: 2027-01-10

- id: lib-111
  name:
    ko: 목포시립도서관
    en: Mokpo City Library
    ja: 木浦市立図書館
  summary:
    ko: 1974년에 문을 열어 2022년에 새로 단장한 도서관으로, 족보와 점자책까지 갖추고 있습니다.
    en: Opened in 1974 and renewed in 2022, Mokpo's library holds everything from family genealogies to braille books.
    ja: 1974年に開館し2022年に改装された図書館で、族譜や点字図書もそろっています。
    zh: 1974年开馆、2022年焕新的图书馆，馆藏还包括族谱和盲文图书。
  kinds: [neighborhood]
  district: { ko: 목포시, en: Mokpo-si, ja: 木浦市, zh: 木浦市 }
  address:
    ko: 전남광주통합특별시 목포시 용당로160번길 32
    en: 32 Yongdang-ro 160beon-gil, Mokpo-si, Jeonnam-Gwangju
  lat: 34.80328
  lng: 126.40259
  phone: 061-278-3320
  website: https://www.mokpolib.or.kr
  data4library_code: '146009'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  closures:
    - '03-31'
    - '06-30'
    - '09-30'
    - '12-31'
  hours_note:
    ko: 어린이자료실은 18:00에 문을 닫으며, 매 분기 마지막 날은 쉽니다.
    en: The children's room closes at 18:00. Closed on the last day of each quarter.
    ja: 児童資料室は18:00に閉まります。各四半期の最終日は休館です。
    zh: 儿童阅览室18:00关闭。每季度最后一天闭馆。
  hours_source: tourApi
  hours_source_date: 2026-06-30
  parking: free
  amenities: [wheelchairAccess, elevator, accessibleRestroom, childrenRoom, studyRoom, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/68/3381468_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
  updated_at: 2027-01-10
