- id: lib-084
  name:
    ko: 강동바다도서관
    en: Gangdong Bada Library
    ja: 蔚山カンドンパダ図書館
  summary:
    ko: 자료실 창가와 옥상 쉼터에서 동해를 바라보며 책을 읽을 수 있는 도서관입니다.
    en: Read with a view of the East Sea from the reading room windows or the rooftop.
    ja: 資料室の窓辺や屋上から、海を眺めながら本を読める図書館です。
    zh: 在阅览室窗边或屋顶休息区，可以一边看海一边读书。
  kinds: [seaside]
  district: { ko: 북구, en: Buk-gu, ja: 北区, zh: 北区 }
  address:
    ko: 울산광역시 북구 산하중앙3로 62
    en: 62 Sanhajungang 3-ro, Buk-gu, Ulsan
  lat: 35.63092
  lng: 129.43618
  phone: 052-241-7480
  website: https://usbl.bukgu.ulsan.kr
  data4library_code: '131084'
  hours:
    mon: closed
    tue: 09:00-20:00
    wed: 09:00-20:00
    thu: 09:00-20:00
    fri: 09:00-20:00
    sat: 09:00-18:00
    sun: 09:00-18:00
  closing_rules:
    - { type: weekly, weekday: mon }
    - { type: publicHoliday }
  hours_source: data4library
  hours_source_date: 2026-12-02
  amenities: [childrenRoom, terrace, elevator, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/52/3376952_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://donga.com/news/amp/all/20230906/121055399/1
    - https://u10s11.tistory.com/757
  updated_at: 2027-01-10

- id: lib-085
  name:
    ko: 울산도서관
    en: Ulsan Library
  summary:
    ko: 여천천 가에 자리한 울산의 대표 도서관으로, 로비 벽을 가득 채운 서가가 방문객을 맞습니다.
    en: A lobby walled with bookshelves greets you at Ulsan's flagship library beside Yeocheoncheon Stream.
    ja: ヨチョン川沿いに建つ蔚山の代表図書館で、ロビーの壁一面の書架が来館者を迎えます。
    zh: 蔚山的代表图书馆坐落于河畔，大厅里整面墙的书架迎接着来访者。
  kinds: [landmark]
  district: { ko: 남구, en: Nam-gu, ja: 南区, zh: 南区 }
  address:
    ko: 울산광역시 남구 꽃대나리로 140
    en: 140 Kkotdaenari-ro, Nam-gu, Ulsan
  lat: 35.53254
  lng: 129.34456
  phone: 052-266-5670
  website: https://library.ulsan.go.kr
  data4library_code: '131080'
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
    ko: 어린이자료실은 평일 18:00에 문을 닫습니다.
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, mediaRoom]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://babymandoo.tistory.com/252
    - https://donga.com/news/Society/article/all/20241107/130385148/2
    - https://welfarehello.com/community/hometownNews/86036d91-4b18-4780-806b-bc15efc858fc
  updated_at: 2027-01-10

- id: lib-086
  name:
    ko: 외솔한옥도서관
    en: Oesol Hanok Library
  summary:
    ko: 한글학자 외솔 최현배의 기념관 곁에서 대청마루와 옛 우물을 만나는 한옥 도서관입니다.
    en: This hanok library, with a wooden veranda and an old well, stands by the memorial to Hangul scholar Choe Hyeon-bae.
    ja: ハングル学者・崔鉉培の記念館のそばにある、板の間と古井戸を備えた韓屋図書館です。
    zh: 韩屋图书馆紧邻韩文学者崔铉培的纪念馆，设有木地板厅堂，还保留着一口古井。
  kinds: [hanok]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 울산광역시 중구 병영7길 36
    en: 36 Byeongyeong 7-gil, Jung-gu, Ulsan
  lat: 35.57478
  lng: 129.34807
  phone: 052-290-4196
  website: https://lib.junggu.ulsan.kr
  data4library_code: '731053'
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
  amenities: []
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.welfarehello.com/community/hometownNews/b14558cd-015d-4ae1-8448-c109125bed42
    - https://welfarehello.com/community/hometownNews/96e888ca-1f30-44df-ad7f-40dedefc27c4
  updated_at: 2027-01-10

- id: lib-087
  name:
    ko: 울산종갓집도서관
    en: Ulsan Jonggatjip Library
    ja: 蔚山チョンガッチプ図書館
  summary:
    ko: LP 음악감상실과 계단에 앉아 만화를 보는 공간까지 갖춘 탁 트인 도서관입니다.
    en: This open-plan library has a vinyl listening room and steps where you can sit and read comics.
    ja: レコード鑑賞室や、階段に座って漫画を読めるスペースを備えた開放的な図書館です。
    zh: 开放通透的图书馆，设有黑胶唱片欣赏室和可坐着看漫画的阶梯区。
  kinds: [music, landmark]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 울산광역시 중구 종가3길 29
    en: 29 Jongga 3-gil, Jung-gu, Ulsan
  lat: 35.56033
  lng: 129.29806
  phone: 052-700-5230
  website: https://lib.junggu.ulsan.kr/lib
  data4library_code: '131085'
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
    en: The children's room closes at 18:00 on weekdays.
    ja: 児童資料室は平日18:00に閉まります。
    zh: 儿童阅览室工作日18:00关闭。
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: paid
  amenities: [childrenRoom, cafe, musicListening, garden, mediaRoom]
  photos:
    - https://tong.visitkorea.or.kr/cms/resource/71/4085271_image2_1.jpg
  photo_credit: 한국관광공사
  source: public
  references:
    - 한국관광공사 TourAPI 일문 관광정보 2026-12
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://donga.com/news/Society/article/all/20241107/130385148/2
    - https://welfarehello.com/community/hometownNews/82a6f788-39aa-4531-92c6-6faecd15ad12
    - 전국주차장정보표준데이터 2026-08
  updated_at: 2027-01-10

- id: lib-088
  name:
    ko: 산전만화도서관
    en: Sanjeon Comics Library
  summary:
    ko: 성곽을 본뜬 책장에서 만화를 골라 읽고 주인공도 그려 볼 수 있는 울산의 첫 만화 도서관입니다.
    en: At Ulsan's first comics library, pick a book from fortress-shaped shelves and try drawing its hero.
    ja: 城郭をかたどった本棚から漫画を選び、主人公を描くこともできる蔚山初の漫画図書館です。
    zh: 蔚山首座漫画图书馆，可从城郭造型的书架上挑选漫画，还能动手画主人公。
  kinds: [art]
  district: { ko: 중구, en: Jung-gu, ja: 中区, zh: 中区 }
  address:
    ko: 울산광역시 중구 산전6길 32-1
    en: 32-1 Sanjeon 6-gil, Jung-gu, Ulsan
  lat: 35.57769
  lng: 129.34917
  phone: 052-290-4859
  website: https://lib.junggu.ulsan.kr
  data4library_code: '731136'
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
  hours_source: data4library
  hours_source_date: 2026-12-02
  parking: free
  amenities: [elevator, cafe]
  source: public
  references:
    - 도서관 정보나루 2026-12
    - 전국도서관표준데이터 2026-10
    - https://www.usmbc.co.kr/article/S1VB7h51ESAbdEk
    - https://hanjibung4fam.tistory.com/15
  updated_at: 2027-01-10
