- id: lib-001
  name:
    ko: 청운문학도서관
    en: Cheongun Literature Library
    ja: 清雲文学図書館
    zh: 清云文学图书馆
  summary:
    ko: 인왕산 자락의 한옥에서 작은 폭포 소리를 들으며 시와 소설을 읽는 도서관입니다.
    en: Read poetry and fiction to the sound of a small waterfall in a hanok on the slopes of Inwangsan.
    ja: 仁王山のふもとの韓屋で、小さな滝の音を聞きながら詩や小説を楽しめる図書館です。
    zh: 在仁王山脚下的韩屋里，伴着小瀑布的水声品读诗歌与小说。
  kinds: [hanok, literature]
  district: { ko: 종로구, en: Jongno-gu, ja: 鍾路区, zh: 钟路区 }
  address:
    ko: 서울특별시 종로구 자하문로36길 40
    en: 40 Jahamun-ro 36-gil, Jongno-gu, Seoul
  lat: 37.590377
  lng: 126.965919
  phone: 070-4680-4032
  website: https://www.jfac.or.kr/site/main/content/chungwoon01
  hours:
    mon: closed
    tue: 10:00-19:00
    wed: 10:00-19:00
    thu: 10:00-19:00
    fri: 10:00-19:00
    sat: 10:00-19:00
    sun: 10:00-19:00
    holiday: 10:00-19:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday, kinds: [newYear, seollal, chuseok] }
  hours_note:
    ko: 3~12월 평일에는 21:00까지 엽니다. 1~2월 평일 마감 시간은 안내마다 분명하지 않으니 저녁 방문은 전화로 확인해 주세요. 09:00에 연다는 안내도 있으며, 한옥 열람실은 10:00~18:00에 엽니다.
    en: Open until 21:00 on weekdays from March to December. The weekday closing time in January and February is not confirmed, so call before an evening visit. Some listings give a 09:00 opening. The hanok reading room is open 10:00–18:00.
    ja: 3～12月の平日は21:00まで開館します。1～2月の平日の閉館時刻は未確認のため、夕方は電話でご確認ください。09:00開館とする案内もあります。韓屋閲覧室は10:00～18:00です。
    zh: 3至12月工作日开放至21:00。1至2月工作日的闭馆时间尚未确认，傍晚前往请先致电。也有资料称09:00开馆。韩屋阅览室开放时间为10:00–18:00。
  hours_source: webReport
  amenities: [childrenRoom, cafe, elevator, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/37/3531837_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - http://ojs7.ohmynews.com/NWS_Web/View/at_pg_w.aspx?CNTN_CD=A0002267260&PAGE_CD=C1700
    - https://psyworld.co.kr/1810
    - https://www.welfarehello.com/community/hometownNews/af042c3e-abf8-49fd-acf6-30ab45ee13e0
  updated_at: 2027-01-10

- id: lib-002
  name:
    ko: 정독도서관
    en: Jeongdok Public Library
  summary:
    ko: 북촌의 옛 경기고등학교 자리에 들어선 도서관으로, 봄이면 앞뜰에 벚꽃이 가득합니다.
    en: Set on the old Kyunggi High School grounds in Bukchon, this library has a garden that fills with cherry blossoms each spring.
    ja: 北村の旧京畿高校跡にある図書館で、春には前庭が桜でいっぱいになります。
    zh: 这座图书馆位于北村的京畿高中旧址，每到春天庭院里樱花盛开。
  kinds: [landmark]
  district: { ko: 종로구, en: Jongno-gu, ja: 鍾路区, zh: 钟路区 }
  address:
    ko: 서울특별시 종로구 북촌로5길 48
    en: 48 Bukchon-ro 5-gil, Jongno-gu, Seoul
  lat: 37.581031
  lng: 126.983694
  phone: 02-2011-5799
  website: http://jdlib.sen.go.kr/
  data4library_code: '111020'
  hours:
    mon: 09:00-20:00
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: wed, nth: 1 }
    - { type: nthWeekday, weekday: wed, nth: 3 }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00 on weekdays.
    ja: 子ども資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: tourApi
  hours_source_date: 2025-12-11
  parking: paid
  amenities: [childrenRoom, restaurant, wheelchairAccess, elevator, accessibleRestroom, mediaRoom, studyRoom, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/66/3510466_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://walkingman2021.tistory.com/entry/정독도서관-주차와-식당-서울교육박물관
  updated_at: 2027-01-10

- id: lib-003
  name:
    ko: 서울특별시교육청 어린이도서관
    en: Seoul Children’s Library
    ja: ソウル特別市教育庁子ども図書館
  summary:
    ko: 1979년 세계 어린이의 해를 기념해 사직공원 곁에 문을 연 어린이 전용 도서관입니다.
    en: A library just for children beside Sajik Park, founded in 1979 to mark the International Year of the Child.
    ja: 1979年の国際児童年を記念して、社稷公園のそばに開館した子ども専用の図書館です。
    zh: 为纪念1979年国际儿童年而在社稷公园旁开设的儿童专属图书馆。
  kinds: [children]
  district: { ko: 종로구, en: Jongno-gu, ja: 鍾路区, zh: 钟路区 }
  address:
    ko: 서울특별시 종로구 사직로9길 7
    en: 7 Sajik-ro 9-gil, Jongno-gu, Seoul
  lat: 37.576286
  lng: 126.968232
  phone: 02-731-2300
  website: http://childlib.sen.go.kr/
  data4library_code: '111017'
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_source: tourApi
  hours_source_date: 2025-08-05
  amenities: [childrenRoom, exhibitionSpace, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/44/3414044_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-004
  name:
    ko: 종로도서관
    en: Jongno Public Library
    ja: ソウル特別市教育庁鐘路図書館
  summary:
    ko: 1920년에 문을 연 서울에서 가장 오래된 공공도서관으로, 인왕산 아래에서 철학 책을 깊이 만날 수 있습니다.
    en: Seoul’s oldest public library, opened in 1920, keeps a special philosophy collection at the foot of Inwangsan.
    ja: 1920年に開館したソウル最古の公共図書館で、仁王山のふもとで哲学の本にじっくり親しめます。
    zh: 首尔历史最悠久的公共图书馆，1920年开馆，坐落在仁王山下，以哲学藏书见长。
  kinds: [landmark]
  district: { ko: 종로구, en: Jongno-gu, ja: 鍾路区, zh: 钟路区 }
  address:
    ko: 서울특별시 종로구 사직로9길 15-14
    en: 15-14 Sajik-ro 9-gil, Jongno-gu, Seoul
  lat: 37.576448
  lng: 126.966469
  phone: 02-721-0707
  website: http://jnlib.sen.go.kr/
  data4library_code: '111021'
  hours:
    mon: 09:00-20:00
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 자연과학정보실은 평일 18:00에 문을 닫습니다.
    en: The natural sciences room closes at 18:00 on weekdays.
    ja: 自然科学情報室は平日18:00に閉まります。
    zh: 自然科学阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [elevator, accessibleRestroom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/81/3497581_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-005
  name:
    ko: 서울도서관
    en: Seoul Metropolitan Library
    ja: ソウル図書館
    zh: 首尔图书馆
  summary:
    ko: 1926년에 지은 옛 서울시청 건물에서 책을 읽고, 복원된 시장실과 옥상정원까지 둘러볼 수 있습니다.
    en: Browse the shelves inside the old City Hall of 1926, then visit the restored mayor’s office and the roof garden.
    ja: 1926年築の旧ソウル市庁舎で本を読み、復元された市長室や屋上庭園も見て回れます。
    zh: 在建于1926年的首尔市政厅旧楼里读书，还能参观复原的市长办公室和屋顶花园。
  kinds: [landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 서울특별시 중구 세종대로 110
    en: 110 Sejong-daero, Jung-gu, Seoul
  lat: 37.566317
  lng: 126.977829
  phone: 02-2133-0300
  website: https://lib.seoul.go.kr/
  data4library_code: '111314'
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
    ko: 일부 자료실은 평일 18:00에 문을 닫습니다.
    en: Some rooms close at 18:00 on weekdays.
    ja: 一部の資料室は平日18:00に閉まります。
    zh: 部分阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [cafe, elevator, exhibitionSpace, mediaRoom, garden]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://lib.seoul.go.kr/rwww/html/en/use.jsp
    - https://www.kmib.co.kr/article/view_amp.asp?arcid=0006536487
    - https://photohistory.tistory.com/14660
  updated_at: 2027-01-10

- id: lib-006
  name:
    ko: 우리소리도서관
    en: Urisori Korean Music Library
  summary:
    ko: 익선동 국악로에서 옛 음반부터 창작 국악까지 LP와 CD로 들어 볼 수 있는 국악 도서관입니다.
    en: Listen to traditional Korean music on LP and CD, from early recordings to new works, right in Ikseon-dong.
    ja: 益善洞の国楽路で、古い音盤から創作国楽までをLPやCDで聴ける韓国伝統音楽の図書館です。
    zh: 位于益善洞的韩国传统音乐图书馆，可用黑胶和CD聆听从老唱片到新创作的国乐。
  kinds: [music]
  district: { ko: 종로구, en: Jongno-gu, ja: 鍾路区, zh: 钟路区 }
  address:
    ko: 서울특별시 종로구 삼일대로30길 47, 4~5층
    en: 4-5F, 47 Samil-daero 30-gil, Jongno-gu, Seoul
  lat: 37.574492
  lng: 126.990233
  phone: 070-4550-5015
  website: http://lib.jongno.go.kr/
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: closed
  closing_rules:
    - { type: weekly, weekday: sun }
    - { type: publicHoliday }
  hours_source: nationalStandardData
  hours_source_date: 2025-12-02
  amenities: [exhibitionSpace, musicListening]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/62/4091262_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - http://www.sctoday.co.kr/news/articleView.html?idxno=25435
  updated_at: 2027-01-10

- id: lib-007
  name:
    ko: 남산도서관
    en: Namsan Public Library
  summary:
    ko: 1922년에 시작된 서울 최초의 공립 도서관으로, 남산 기슭에서 50만 권의 장서와 한국문학자료관을 만납니다.
    en: Founded in 1922 as Seoul’s first municipal library, it holds half a million books and a Korean literature collection on the slope of Namsan.
    ja: 1922年創立のソウル初の公立図書館で、南山の中腹に50万冊の蔵書と韓国文学資料館があります。
    zh: 首尔首座公立图书馆，创立于1922年，在南山山麓藏有50万册图书，并设有韩国文学资料馆。
  kinds: [landmark, literature]
  district: { ko: 용산구, en: Yongsan-gu, ja: 龍山区, zh: 龙山区 }
  address:
    ko: 서울특별시 용산구 소월로 109
    en: 109 Sowol-ro, Yongsan-gu, Seoul
  lat: 37.552552
  lng: 126.982156
  phone: 02-754-7338
  website: http://nslib.sen.go.kr/
  data4library_code: '111010'
  hours:
    mon: 09:00-20:00
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 1 }
    - { type: nthWeekday, weekday: mon, nth: 3 }
    - { type: publicHoliday }
  hours_note:
    ko: 평일에는 자연과학실과 디지털라운지가 18:00에 닫고, 11~2월에는 문학실이 19:00에 닫을 수 있습니다.
    en: On weekdays the natural sciences room and digital lounge close at 18:00, and from November to February the literature room may close at 19:00.
    ja: 平日は自然科学室とデジタルラウンジが18:00に閉まり、11～2月は文学室が19:00に閉まる場合があります。
    zh: 工作日自然科学室和数字休息室18:00关闭，11月至2月文学室可能于19:00关闭。
  hours_source: tourApi
  hours_source_date: 2025-07-03
  parking: paid
  amenities: [restaurant, mediaRoom, studyRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/73/3466473_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
  updated_at: 2027-01-10

- id: lib-008
  name:
    ko: 손기정문화도서관
    en: Sohn Kee-chung Culture Library
    ja: 孫基禎文化図書館
    zh: 孙基祯文化图书馆
  summary:
    ko: 손기정기념관 뒤편, 담쟁이가 감싼 붉은 벽돌 건물에서 정원을 곁에 두고 책과 잡지를 읽습니다.
    en: Settle in with a book or magazine in an ivy-covered red-brick building with a garden, behind the Sohn Kee-chung Memorial Hall.
    ja: 孫基禎記念館の裏手、ツタに覆われた赤レンガの建物で、庭を眺めながら本や雑誌を楽しめます。
    zh: 在孙基祯纪念馆后方爬满常春藤的红砖建筑里，伴着庭园翻阅图书和杂志。
  kinds: [landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 서울특별시 중구 손기정로 101-3
    en: 101-3 Songijeong-ro, Jung-gu, Seoul
  lat: 37.55592
  lng: 126.964537
  phone: 02-2230-2950
  website: https://www.junggulib.or.kr
  data4library_code: '111517'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [elevator, accessibleRestroom, garden]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/14/3458214_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
  updated_at: 2027-01-10

- id: lib-009
  name:
    ko: 다산성곽도서관
    en: Dasan Fortress Library
    ja: 茶山城郭図書館
  summary:
    ko: 한양도성 성곽길 옆에서 곡선 서가와 실내 정원 사이를 거닐고 통창 너머 성벽을 바라봅니다.
    en: Wander between curving shelves and an indoor garden, with the Seoul City Wall just outside the windows.
    ja: 漢陽都城の城郭道沿いで、曲線の書架と室内庭園の間を歩き、大きな窓から城壁を眺められます。
    zh: 在汉阳都城步道旁，漫步于弧形书架与室内花园之间，透过落地窗眺望城墙。
  kinds: [landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 서울특별시 중구 동호로17길 173
    en: 173 Dongho-ro 17-gil, Jung-gu, Seoul
  lat: 37.551647
  lng: 127.004393
  phone: 02-2230-2965
  website: https://www.junggulib.or.kr
  data4library_code: '111513'
  hours:
    mon: closed
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-22:00
    sun: 09:00-22:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, wheelchairAccess, garden, terrace]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://ktriptips.com/kor/culture/3334724
    - https://www.ohmynews.com/NWS_Web/View/at_pg.aspx?CNTN_CD=A0003170312
    - https://mediahub.seoul.go.kr/archives/2001835
  updated_at: 2027-01-10

- id: lib-010
  name:
    ko: 별마당도서관
    en: Starfield Library
    ja: ピョルマダン図書館
  summary:
    ko: 코엑스몰 한가운데 13m 높이의 서가가 솟아 있는, 누구에게나 열린 도서관입니다.
    en: Bookshelves 13 meters tall rise over this open library in the middle of COEX Mall.
    ja: COEXモールの中心に高さ13mの書架がそびえる、誰でも立ち寄れる図書館です。
    zh: 13米高的书架耸立在COEX购物中心正中央，是一座向所有人开放的图书馆。
  kinds: [landmark]
  district: { ko: 강남구, en: Gangnam-gu, ja: 江南区, zh: 江南区 }
  address:
    ko: 서울특별시 강남구 영동대로 513
    en: 513 Yeongdong-daero, Gangnam-gu, Seoul
  lat: 37.511755
  lng: 127.059115
  phone: 02-6002-3031
  website: https://www.starfield.co.kr/coexmall/starfieldLibrary/library.do
  hours:
    mon: 10:30-22:00
    tue: 10:30-22:00
    wed: 10:30-22:00
    thu: 10:30-22:00
    fri: 10:30-22:00
    sat: 10:30-22:00
    sun: 10:30-22:00
    holiday: 10:30-22:00
  closing_rules: []
  hours_source: tourApi
  hours_source_date: 2025-12-16
  parking: paid
  amenities: []
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/29/3584529_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-011
  name:
    ko: 논현문화마루도서관
    en: Nonhyeon Munhwa Maru Library
  summary:
    ko: 햇살이 가득 드는 공간에서 예술 책과 전시를 함께 즐기는 강남의 예술 특화 도서관입니다.
    en: Art books and exhibitions share a sunlit space at this arts library in Gangnam.
    ja: 自然光あふれる空間でアートの本と展示を一緒に楽しめる、江南の芸術特化図書館です。
    zh: 江南的艺术主题图书馆，可在洒满阳光的空间里同时欣赏艺术书籍与展览。
  kinds: [art]
  district: { ko: 강남구, en: Gangnam-gu, ja: 江南区, zh: 江南区 }
  address:
    ko: 서울특별시 강남구 논현로131길 40, 4~5층
    en: 4-5F, 40 Nonhyeon-ro 131-gil, Gangnam-gu, Seoul
  lat: 37.513847
  lng: 127.027106
  phone: 02-512-8580
  website: https://library.gangnam.go.kr/nmmlib
  data4library_code: '111533'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_note:
    ko: 4층 성인 자료실은 평일 22:00, 주말 18:00까지 연다는 안내도 있으니 늦은 방문은 전화로 확인해 주세요.
    en: The adult room on the fourth floor is also listed as open until 22:00 on weekdays and 18:00 on weekends, so call before a late visit.
    ja: 4階の一般資料室は平日22:00、週末18:00までとの案内もあります。遅い時間は電話でご確認ください。
    zh: 另有信息显示4层成人阅览室工作日开放至22:00、周末至18:00，较晚前往请先致电确认。
  hours_source: seoulOpenData
  parking: paid
  amenities: [childrenRoom, exhibitionSpace]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/56/3431756_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-012
  name:
    ko: 못골한옥어린이도서관
    en: Motgol Hanok Children’s Library
  summary:
    ko: 사랑채와 안채, 장독대와 텃밭이 있는 한옥에서 아이와 함께 책을 읽습니다.
    en: Read with your children in a traditional hanok complete with a pavilion, a kitchen garden and rows of earthenware jars.
    ja: 母屋や離れ、甕置き場や菜園のある韓屋で、子どもと一緒に本を楽しめます。
    zh: 在有厢房、正房、酱缸台和菜园的韩屋里，和孩子一起读书。
  kinds: [hanok, children]
  district: { ko: 강남구, en: Gangnam-gu, ja: 江南区, zh: 江南区 }
  address:
    ko: 서울특별시 강남구 자곡로7길 3
    en: 3 Jagok-ro 7-gil, Gangnam-gu, Seoul
  lat: 37.473306
  lng: 127.099728
  phone: 02-2226-5930
  website: https://library.gangnam.go.kr/hchildlib
  data4library_code: '111474'
  hours:
    mon: closed
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: seoulOpenData
  amenities: [childrenRoom, garden]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-013
  name:
    ko: 서초그림책도서관
    en: Seocho Picture Book Library
  summary:
    ko: 빅북과 팝업북부터 어른을 위한 아트북까지, 서가를 그림책으로만 채운 도서관입니다.
    en: Every shelf here holds picture books, from big books and pop-ups to art books for grown-ups.
    ja: 大型絵本やしかけ絵本から大人向けのアートブックまで、絵本だけを集めた図書館です。
    zh: 从大开本、立体书到适合成人的艺术画册，这里的书架上全是绘本。
  kinds: [pictureBook, children]
  district: { ko: 서초구, en: Seocho-gu, ja: 瑞草区, zh: 瑞草区 }
  address:
    ko: 서울특별시 서초구 명달로 150
    en: 150 Myeongdal-ro, Seocho-gu, Seoul
  lat: 37.490604
  lng: 127.005097
  phone: 02-3471-0995
  website: https://picturebook.seocholib.or.kr/
  data4library_code: '111477'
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
  amenities: [childrenRoom, performanceHall, terrace]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - https://seocho.newstool.co.kr/view.php?aid=7279&eid=7278
  updated_at: 2027-01-10

- id: lib-014
  name:
    ko: 방배숲환경도서관
    en: Bangbae Forest Environment Library
  summary:
    ko: 서리풀공원 숲 어귀에서 잔디 안뜰을 바라보며 책을 읽고 산책까지 즐길 수 있습니다.
    en: Read beside a grassy courtyard at the edge of the woods, then take a walk in Seoripul Park.
    ja: ソリプル公園の森の入り口で、芝生の中庭を眺めながら読書し、散歩も楽しめます。
    zh: 在瑞草区公园的林边，望着草坪中庭读书，读完还能去林间散步。
  kinds: [forest]
  district: { ko: 서초구, en: Seocho-gu, ja: 瑞草区, zh: 瑞草区 }
  address:
    ko: 서울특별시 서초구 서초대로 160-7
    en: 160-7 Seocho-daero, Seocho-gu, Seoul
  lat: 37.488965
  lng: 127.000116
  phone: 02-537-6001
  website: https://forest.seocholib.or.kr
  data4library_code: '111531'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [cafe, garden]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - https://natureandtree.tistory.com/m/167
    - https://brmaru.com/entry/조용한-분위기의-책읽기-좋은-곳-방배숲환경도서관
  updated_at: 2027-01-10

- id: lib-015
  name:
    ko: 마포구립서강도서관
    en: Mapo Seogang Library
  summary:
    ko: 광흥창역 바로 앞에서 어린이 만들기 공간 ‘해봄’과 독서 토론회를 만날 수 있는 동네 도서관입니다.
    en: Right by Gwangheungchang Station, this neighborhood library has a maker space for children and hosts book discussions.
    ja: 広興倉駅のすぐ前にあり、子どものものづくりスペースや読書会を楽しめるまちの図書館です。
    zh: 这座社区图书馆就在广兴仓站前，设有儿童创客空间，还举办读书讨论会。
  kinds: [neighborhood]
  district: { ko: 마포구, en: Mapo-gu, ja: 麻浦区, zh: 麻浦区 }
  address:
    ko: 서울특별시 마포구 독막로 165, 3~5층
    en: 3-5F, 165 Dongmak-ro, Mapo-gu, Seoul
  lat: 37.547735
  lng: 126.932062
  phone: 02-3141-7053
  website: https://mplib.mapo.go.kr/sglib
  data4library_code: '111086'
  hours:
    mon: 09:00-22:00
    tue: closed
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-20:00
    sun: 09:00-20:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_note:
    ko: 어린이자료실은 18:00에 문을 닫습니다.
    en: The children’s room closes at 18:00.
    ja: 子ども資料室は18:00に閉まります。
    zh: 儿童阅览室18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, mediaRoom, makerSpace]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
    - 서울시 문화행사 정보 2026-12
    - https://cowblog.tistory.com/3
  updated_at: 2027-01-10

- id: lib-016
  name:
    ko: 국립어린이청소년도서관
    en: National Library for Children and Young Adults
    ja: 国立子供青少年図書館
  summary:
    ko: 강남역 근처 언덕에서 세계 여러 나라의 어린이·청소년 책과 전시를 만나는 국립도서관입니다.
    en: Up the hill from Gangnam Station, this national library offers exhibitions and young readers’ books from around the world.
    ja: 江南駅近くの丘の上で、世界各国の児童書や青少年向けの本、展示に出会える国立図書館です。
    zh: 位于江南站附近山坡上的国立图书馆，汇集世界各地的少儿图书，并设有展览。
  kinds: [children]
  district: { ko: 강남구, en: Gangnam-gu, ja: 江南区, zh: 江南区 }
  address:
    ko: 서울특별시 강남구 테헤란로7길 21
    en: 21 Teheran-ro 7-gil, Gangnam-gu, Seoul
  lat: 37.500936
  lng: 127.029623
  phone: 02-3413-4800
  website: http://www.nlcy.go.kr
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: nthWeekday, weekday: mon, nth: 2 }
    - { type: nthWeekday, weekday: mon, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 홈페이지 회원 가입 후 안내 데스크에서 이용증을 받아 입장합니다.
    en: Register on the website, then pick up a pass at the front desk to enter.
    ja: ウェブサイトで会員登録し、案内デスクで利用証を受け取って入館します。
    zh: 请先在官网注册，再到服务台领取阅览证入馆。
  hours_source: seoulOpenData
  parking: paid
  amenities: [childrenRoom, exhibitionSpace, mediaRoom, lockers]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/93/3386193_image2_1.JPG
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://brunch.co.kr/@myolivenote/823
    - https://www.ktv.go.kr/content/view?content_id=97386
    - https://blog.kepco.co.kr/473
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-017
  name:
    ko: 국회도서관
    en: National Assembly Library
  summary:
    ko: 여의도 국회의사당 옆에서 900만 권의 장서를 시민에게도 열어 둔 의회 도서관입니다.
    en: Korea’s parliamentary library opens its nine million volumes to the public beside the National Assembly on Yeouido.
    ja: 汝矣島の国会議事堂の隣で、900万冊の蔵書を市民にも公開している議会図書館です。
    zh: 位于汝矣岛国会议事堂旁的议会图书馆，900万册藏书同样向公众开放。
  kinds: [landmark]
  district: { ko: 영등포구, en: Yeongdeungpo-gu, ja: 永登浦区, zh: 永登浦区 }
  address:
    ko: 서울특별시 영등포구 의사당대로 1
    en: 1 Uisadang-daero, Yeongdeungpo-gu, Seoul
  lat: 37.53122
  lng: 126.91716
  phone: 02-6788-4211
  website: http://www.nanet.go.kr
  hours:
    mon: 09:00-18:00
    tue: 09:00-18:00
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: nthWeekday, weekday: sat, nth: 2 }
    - { type: nthWeekday, weekday: sat, nth: 4 }
    - { type: publicHoliday }
  hours_note:
    ko: 열람실은 18세 이상이 신분증으로 열람증을 받아 이용합니다. 일부 열람실은 평일 저녁에도 엽니다.
    en: The reading rooms are for ages 18 and over; bring ID to get a pass. Some rooms stay open on weekday evenings.
    ja: 閲覧室は18歳以上が対象で、身分証で閲覧証の発行を受けます。一部の閲覧室は平日夜も開いています。
    zh: 阅览室面向18岁以上读者，需凭身份证件办理阅览证。部分阅览室工作日晚间也开放。
  hours_source: seoulOpenData
  amenities: [childrenRoom, nursingRoom, wheelchairAccess, elevator, accessibleRestroom, lockers]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/31/4091331_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://mediahub.seoul.go.kr/archives/2011681
    - https://etravelnews.kr/66523
    - https://readersnews.com/news/articleView.html?idxno=14900
    - https://go.kinggoodpang.com/?p=15453
    - OpenStreetMap
  updated_at: 2027-01-10

- id: lib-018
  name:
    ko: 신월음악도서관
    en: Sinwol Music Library
    ja: 新月音楽図書館
  summary:
    ko: 음악 책을 넘기며 LP와 CD를 골라 듣는, 서울 최초의 음악 특화 도서관입니다.
    en: Pick an LP or CD to play while you leaf through music books at Seoul’s first public library devoted to music.
    ja: 音楽の本をめくりながらLPやCDを選んで聴ける、ソウル初の音楽特化図書館です。
    zh: 首尔首家音乐主题图书馆，可以一边翻阅音乐书籍，一边挑选黑胶和CD聆听。
  kinds: [music]
  district: { ko: 양천구, en: Yangcheon-gu, ja: 陽川区, zh: 阳川区 }
  address:
    ko: 서울특별시 양천구 오목로5길 34
    en: 34 Omok-ro 5-gil, Yangcheon-gu, Seoul
  lat: 37.524718
  lng: 126.840091
  phone: 02-2691-5919
  website: https://lib.yangcheon.or.kr/libsin
  data4library_code: '111081'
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
  hours_source: tourApi
  hours_source_date: 2025-12-04
  amenities: [childrenRoom, musicListening, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/72/3568172_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://wowtv.co.kr/NewsCenter/News/Read?articleId=X20160225183932
  updated_at: 2027-01-10

- id: lib-019
  name:
    ko: 내를건너서숲으로도서관
    en: Naereul Geonneoseo Supeuro Library
  summary:
    ko: 윤동주의 시 「새로운 길」에서 영감을 받아 시인과 그의 문학을 기리는 도서관입니다.
    en: Inspired by Yun Dong-ju’s poem “A New Path,” this library honors the poet and his work.
    ja: 尹東柱の詩「新しい道」に着想を得て、詩人とその文学をたたえる図書館です。
    zh: 这座图书馆的灵感来自尹东柱的诗《新的路》，以纪念这位诗人和他的文学。
  kinds: [literature]
  district: { ko: 은평구, en: Eunpyeong-gu, ja: 恩平区, zh: 恩平区 }
  address:
    ko: 서울특별시 은평구 증산로17길 50
    en: 50 Jeungsan-ro 17-gil, Eunpyeong-gu, Seoul
  lat: 37.591696
  lng: 126.908048
  phone: 02-307-6701
  website: https://www.eplib.or.kr/nslib
  data4library_code: '111482'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [elevator, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/73/3450473_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-020
  name:
    ko: 구산동도서관마을
    en: Gusan-dong Library Village
    ja: 区立亀山洞図書館村
  summary:
    ko: 오래된 주택들을 하나로 이어 골목은 서가가, 방은 열람실이 된 마을 도서관입니다.
    en: Old houses were joined into one library, where the alley is now lined with books and the rooms are for reading.
    ja: 古い住宅をひとつにつなぎ、路地は書架に、部屋は閲覧室に生まれ変わったまちの図書館です。
    zh: 几栋老住宅连成一座社区图书馆，小巷成了书廊，房间成了阅览室。
  kinds: [landmark, neighborhood]
  district: { ko: 은평구, en: Eunpyeong-gu, ja: 恩平区, zh: 恩平区 }
  address:
    ko: 서울특별시 은평구 연서로13길 29-23
    en: 29-23 Yeonseo-ro 13-gil, Eunpyeong-gu, Seoul
  lat: 37.609509
  lng: 126.913088
  phone: 02-357-0100
  website: https://www.eplib.or.kr/gsvlib
  data4library_code: '111458'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/94/3502794_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - http://designgroupoz.com/portfolio_page/gusandong-library-village
    - https://www.smlounge.co.kr/living/article/30538
  updated_at: 2027-01-10

- id: lib-021
  name:
    ko: 배봉산숲속도서관
    en: Baebongsan Forest Library
  summary:
    ko: 배봉산 둘레길을 걷다가 들러 숲을 곁에 두고 책을 읽기 좋은 도서관입니다.
    en: Stop off the Baebongsan walking trail and read with the forest right beside you.
    ja: 拝峰山の散策路の途中で立ち寄り、森のそばで読書を楽しめる図書館です。
    zh: 沿拜峰山步道散步时，正好顺路来这里依林而读。
  kinds: [forest]
  district: { ko: 동대문구, en: Dongdaemun-gu, ja: 東大門区, zh: 东大门区 }
  address:
    ko: 서울특별시 동대문구 전농로16길 97
    en: 97 Jeonnong-ro 16-gil, Dongdaemun-gu, Seoul
  lat: 37.578443
  lng: 127.062735
  phone: 02-2215-1959
  website: https://www.l4d.or.kr/bfl/index.do
  data4library_code: '111490'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, elevator, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/97/3455797_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 국문 관광정보 2026-12
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://nowinews.co.kr/View.aspx?No=2914970
  updated_at: 2027-01-10

- id: lib-022
  name:
    ko: 오동숲속도서관
    en: Odong Forest Library
    ja: オドンの森図書館
  summary:
    ko: 오동근린공원 숲길의 흐름을 따라 나무로 지은, 창마다 초록이 가득한 도서관입니다.
    en: Built in timber to follow the forest path through Odong Park, this library has trees in every window.
    ja: 梧桐近隣公園の森の小道に沿って建てられた、窓いっぱいに緑が広がる木造の図書館です。
    zh: 顺着梧桐近邻公园林间小路而建的木结构图书馆，每扇窗外都是绿意。
  kinds: [forest, landmark]
  district: { ko: 성북구, en: Seongbuk-gu, ja: 城北区, zh: 城北区 }
  address:
    ko: 서울특별시 성북구 화랑로13가길 110-10
    en: 110-10 Hwarang-ro 13ga-gil, Seongbuk-gu, Seoul
  lat: 37.610145
  lng: 127.040973
  phone: 02-6952-1806
  website: https://www.sblib.seoul.kr/odlib/index.do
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
  closures: ['09-01']
  hours_note:
    ko: 공원 출입이 통제되면 임시 휴관할 수 있습니다.
    en: The library may close when access to the park is restricted.
    ja: 公園の立ち入りが規制されると臨時休館する場合があります。
    zh: 公园限制出入时可能临时闭馆。
  hours_source: webReport
  amenities: [cafe]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/81/3516281_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
    - https://sory.tistory.com/entry/휴식할-수-있는-성북구-오동-숲속도서관?category=866775
  updated_at: 2027-01-10

- id: lib-023
  name:
    ko: 원당마을한옥도서관
    en: Wondang Village Hanok Library
    ja: 元堂村韓屋図書館
  summary:
    ko: 원당샘공원과 600년 넘은 은행나무 곁의 한옥에서 책과 전통문화를 함께 만납니다.
    en: Books and traditional culture meet in a hanok beside Wondangsaem Park and a ginkgo more than 600 years old.
    ja: 元堂泉公園と樹齢600年を超えるイチョウのそばの韓屋で、本と伝統文化に親しめます。
    zh: 在元堂泉公园和600多年的银杏树旁，走进韩屋感受书香与传统文化。
  kinds: [hanok]
  district: { ko: 도봉구, en: Dobong-gu, ja: 道峰区, zh: 道峰区 }
  address:
    ko: 서울특별시 도봉구 해등로32가길 17
    en: 17 Haedeung-ro 32ga-gil, Dobong-gu, Seoul
  lat: 37.660292
  lng: 127.021798
  phone: 02-906-2022
  website: https://www.unilib.dobong.kr
  data4library_code: '111524'
  hours:
    mon: 09:00-18:00
    tue: closed
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_note:
    ko: 3~10월 평일에는 20:00까지 엽니다.
    en: Open until 20:00 on weekdays from March to October.
    ja: 3～10月の平日は20:00まで開館します。
    zh: 3至10月工作日开放至20:00。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [wheelchairAccess, accessibleRestroom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/76/3334476_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 한국관광공사 TourAPI 무장애 여행정보 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-024
  name:
    ko: 아차산숲속도서관
    en: Achasan Forest Library
  summary:
    ko: 아차산 등산로 초입에서 나무에 둘러싸인 야외 책마당까지 즐기는 작은 숲속 도서관입니다.
    en: A small library at the foot of the Achasan trail, with an outdoor reading deck among the trees.
    ja: 峨嵯山の登山口にあり、木々に囲まれた屋外の読書スペースも楽しめる小さな図書館です。
    zh: 峨嵯山登山口的小小林间图书馆，还有绿树环绕的户外阅读区。
  kinds: [forest]
  district: { ko: 광진구, en: Gwangjin-gu, ja: 広津区, zh: 广津区 }
  address:
    ko: 서울특별시 광진구 영화사로 139
    en: 139 Yeonghwasa-ro, Gwangjin-gu, Seoul
  lat: 37.552474
  lng: 127.100816
  phone: 02-2049-2970
  website: https://www.gwangjinlib.seoul.kr/achasan/index.do
  data4library_code: '111523'
  hours:
    mon: 09:00-18:00
    tue: closed
    wed: 09:00-18:00
    thu: 09:00-18:00
    fri: 09:00-18:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_source: seoulOpenData
  parking: none
  amenities: [cafe, elevator, terrace]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
    - https://culture.seoul.go.kr/culture/bbs/B0000001/view.do?menuNo=200050&nttId=7400&pageIndex=342
    - https://www.seouland.com/arti/society/society_general/18876.html
    - https://taes21.tistory.com/319
  updated_at: 2027-01-10

- id: lib-025
  name:
    ko: 강동숲속도서관
    en: Gangdong Forest Library
    ja: 江東森の図書館
  summary:
    ko: 명일근린공원의 숲이 내다보이는 통창 앞에서 책을 읽고 과학 체험도 즐기는 도서관입니다.
    en: Read at tall windows facing the woods of Myeongil Park, then try the hands-on science programs.
    ja: 明逸近隣公園の森を望む大きな窓辺で読書し、科学体験も楽しめる図書館です。
    zh: 在面向明逸近邻公园树林的落地窗前读书，还能参加科学体验活动。
  kinds: [forest, science]
  district: { ko: 강동구, en: Gangdong-gu, ja: 江東区, zh: 江东区 }
  address:
    ko: 서울특별시 강동구 구천면로 587
    en: 587 Gucheonmyeon-ro, Gangdong-gu, Seoul
  lat: 37.551241
  lng: 127.163793
  phone: 02-428-1711
  website: https://www.gdlibrary.or.kr/ss/main
  data4library_code: '111546'
  hours:
    mon: 09:00-22:00
    tue: closed
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: 09:00-22:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/85/3536885_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - https://newsstep.co.kr/news/view/1065572147201479
    - https://www.donga.com/news/Society/article/all/20250818/132190173/1
  updated_at: 2027-01-10

- id: lib-026
  name:
    ko: 청파도서관
    en: Cheongpa Library
  summary:
    ko: 서울역 서쪽 서계동에 자리한 동네 도서관으로, 유아와 초등학생을 위한 체험 수업이 열립니다.
    en: This neighborhood library in Seogye-dong, just west of Seoul Station, runs hands-on classes for young children.
    ja: ソウル駅の西側、西界洞にあるまちの図書館で、幼児や小学生向けの体験教室が開かれます。
    zh: 这座社区图书馆位于首尔站西侧的西界洞，为幼儿和小学生开设体验课。
  kinds: [neighborhood]
  district: { ko: 용산구, en: Yongsan-gu, ja: 龍山区, zh: 龙山区 }
  address:
    ko: 서울특별시 용산구 청파로93길 27, 1층
    en: 1F, 27 Cheongpa-ro 93-gil, Yongsan-gu, Seoul
  lat: 37.553925
  lng: 126.967605
  phone: 02-714-3931
  website: https://www.yslibrary.or.kr/cheongpa/index.do
  data4library_code: '111120'
  hours:
    mon: closed
    tue: 09:00-21:00
    wed: 09:00-21:00
    thu: 09:00-21:00
    fri: 09:00-21:00
    sat: 09:00-17:00
    sun: 09:00-17:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: []
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
    - Seoul library programs 2026-12
    - http://www.newscj.com/news/articleView.html?idxno=400765
  updated_at: 2027-01-10

- id: lib-027
  name:
    ko: 글마루한옥어린이도서관
    en: Geulmaru Hanok Children’s Library
  summary:
    ko: 개봉동의 한옥에서 아이들이 책을 읽고 우리 전통문화를 체험하는 도서관입니다.
    en: Children read and get a taste of traditional Korean culture in this hanok in Gaebong-dong.
    ja: 開峰洞の韓屋で、子どもたちが本を読み、韓国の伝統文化を体験できる図書館です。
    zh: 在开峰洞的韩屋里，孩子们可以读书并体验韩国传统文化。
  kinds: [hanok, children]
  district: { ko: 구로구, en: Guro-gu, ja: 九老区, zh: 九老区 }
  address:
    ko: 서울특별시 구로구 고척로27바길 7
    en: 7 Gocheok-ro 27ba-gil, Guro-gu, Seoul
  lat: 37.506921
  lng: 126.845641
  phone: 02-2615-8200
  website: https://lib.guro.go.kr
  data4library_code: '111235'
  hours:
    mon: 10:00-18:00
    tue: closed
    wed: 10:00-18:00
    thu: 10:00-18:00
    fri: 10:00-18:00
    sat: 10:00-17:00
    sun: 10:00-17:00
  closing_rules:
    - { type: weekly, weekday: tue }
    - { type: publicHoliday }
  hours_note:
    ko: 동절기가 아닌 평일에는 19:00까지 엽니다.
    en: Open until 19:00 on weekdays outside the winter season.
    ja: 冬季以外の平日は19:00まで開館します。
    zh: 非冬季的工作日开放至19:00。
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
  updated_at: 2027-01-10

- id: lib-028
  name:
    ko: 양재도서관
    en: Yangjae Library
  summary:
    ko: 통유리 창가와 테라스에서 양재천과 매헌시민의숲을 내려다보며 책을 읽는 도서관입니다.
    en: Read by the glass walls or out on a terrace, looking over Yangjaecheon Stream and Maeheon Citizens’ Forest.
    ja: ガラス張りの窓辺やテラスから、良才川と梅軒市民の森を眺めながら読書できる図書館です。
    zh: 坐在落地窗边或露台上，一边读书，一边眺望良才川和梅轩市民森林。
  kinds: [landmark, forest]
  district: { ko: 서초구, en: Seocho-gu, ja: 瑞草区, zh: 瑞草区 }
  address:
    ko: 서울특별시 서초구 양재천로 33
    en: 33 Yangjaecheon-ro, Seocho-gu, Seoul
  lat: 37.473679
  lng: 127.033572
  phone: 02-3486-4050
  website: https://yangjae.seocholib.or.kr
  data4library_code: '111493'
  hours:
    mon: 09:00-22:00
    tue: 09:00-22:00
    wed: 09:00-22:00
    thu: 09:00-22:00
    fri: closed
    sat: 09:00-20:00
    sun: 09:00-20:00
  closing_rules:
    - { type: weekly, weekday: fri }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, cafe, garden, terrace]
  source: public
  references:
    - 전국도서관표준데이터 2026-10
    - 도서관 정보나루 2026-12
    - 서울시 공공도서관 현황정보 2026-03
    - 서울시 문화공간 정보 2026-03
    - https://mediahub.seoul.go.kr/archives/2013725
    - https://hankyung.com/article/201911209763Y
    - https://seocho.newstool.co.kr/view.php?aid=9794&eid=8622
  updated_at: 2027-01-10
