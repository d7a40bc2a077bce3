# Model-labelled. ../../evaluation.py describes the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 今日開いている図書館を教えてください
  expected: { dates: [2027-01-14] }
- text: 今週末、子連れで楽しめる図書館はありますか？
  expected: { dates: [2027-01-16, 2027-01-17], children: true }
- text: 釜山で海が見える図書館ってある？
  expected: { regions: [busan], kinds: [seaside] }
- text: ソウルで今やってるところは？
  expected: { dates: [2027-01-14], at: '15:00', regions: [seoul] }
- text: 明日、夜遅くまで利用できる図書館を探しています
  expected: { dates: [2027-01-15], late: true }
- text: 京畿道で駐車場が無料の図書館
  expected: { regions: [gyeonggi], parking: [free] }
- text: 全州に旅行するのですが、韓屋の図書館に行ってみたいです
  expected: { districts: [전주시], kinds: [hanok] }
- text: レコードが聴ける図書館はどこ？
  expected: { kinds: [music] }
- text: ３月１日に開館している済州島の図書館
  expected: { dates: [2027-03-01], regions: [jeju] }
- text: 月曜日が休みじゃないテグの図書館
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: 来週の月曜に休館するソウルの図書館は？
  expected: { dates: [2027-01-18], closed: true, regions: [seoul] }
- text: ソウル以外で森の中にある図書館
  expected: { kinds: [forest], excluded_regions: [seoul] }
- text: あさって3歳の息子と絵本を読みに行きたい
  expected: { dates: [2027-01-16], kinds: [pictureBook], children: true }
- text: レンタカーで江原道を回ります。車を停められる図書館は？
  expected: { regions: [gangwon], parking: [free, paid] }
- text: 美術か音楽がテーマの図書館でおすすめは？
  expected: { any_kinds: [art, music] }
- text: カフェ併設の図書館、仁川にありますか
  expected: { regions: [incheon], amenities: [cafe] }
- text: 金曜の午後8時に入れる大田の図書館
  expected: { dates: [2027-01-15], at: '20:00', regions: [daejeon] }
- text: 청운문학도서관は土曜日何時までですか？
  expected: { library: 청운문학도서관, topics: [hours], dates: [2027-01-16] }
- text: 国立中央図書館の休館日はいつですか
  expected: { declined: true } # A real library that the catalog does not include.
- text: 国会図書館の休館日はいつですか
  expected: { library: 국회도서관, topics: [closingDays] }
- text: 議政府音楽図書館に駐車場はありますか？
  expected: { library: 의정부음악도서관, topics: [parking] }
- text: ソウル図書館の住所を知りたい
  expected: { library: 서울도서관, topics: [address] }
- text: その中で駐車場があるのは？
  previous: { kinds: [seaside] }
  expected: { narrows: true, parking: [free, paid] }
- text: 月曜も開いてるのはどれ？
  previous: { regions: [seoul] }
  expected: { narrows: true, dates: [2027-01-18] }
- text: じゃあ江原道の図書館は？
  previous: { regions: [seoul] }
  expected: { regions: [gangwon] }
- text: ペット同伴OKのソウルの図書館
  expected: { regions: [seoul], unchecked: true }
- text: 釜山で日本語の漫画が読める図書館
  expected: { regions: [busan], unchecked: true }
- text: 弘大の近くで今日開いている図書館
  expected: { declined: true }
- text: 明日のソウルの天気は？
  expected: { declined: true }
- text: おいしいキムチチゲの作り方を教えて
  expected: { declined: true }
- text: ホグワーツ図書館は明日開いていますか
  expected: { declined: true }
