# Model-labelled by an author who had not seen the vocabulary tables. ../../evaluation.py describes
# the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 今日やってる図書館ある？
  expected: { dates: [2027-01-14] }
- text: あした釜山に行くんですが、おすすめの図書館はありますか
  expected: { dates: [2027-01-15], regions: [busan] }
- text: 今週末、子連れで行けるソウルの図書館を教えて
  expected: { dates: [2027-01-16, 2027-01-17], regions: [seoul], children: true }
- text: 月曜でも開いてるところ、テグにありますか？
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: レンタカーなので済州島で車を停められる図書館がいい
  expected: { regions: [jeju], parking: [free, paid] }
- text: 夜遅くまで開いている仁川の図書館
  expected: { regions: [incheon], late: true }
- text: 全州で韓屋の図書館に行ってみたいです
  expected: { districts: [전주시], kinds: [hanok] }
- text: レコードが聴ける図書館ってある？
  expected: { kinds: [music] }
- text: 海が見える図書館を探しています
  expected: { kinds: [seaside] }
- text: 土曜日に絵本の図書館に行きたい
  expected: { dates: [2027-01-16], kinds: [pictureBook] }
- text: 京畿道で駐車場があって子供向けの図書館
  expected: { regions: [gyeonggi], children: true, parking: [free, paid] }
- text: 鍾路あたりで日曜に入れる図書館は？
  expected: { dates: [2027-01-17], districts: [종로구] }
- text: ソウルの森の中にある図書館、どこかないかな
  expected: { regions: [seoul], kinds: [forest] }
- text: ピョルマダン図書館は何時から何時まで？
  expected: { library: 별마당도서관, topics: [hours] }
- text: 議政府美術図書館の定休日を知りたい
  expected: { library: 의정부미술도서관, topics: [closingDays] }
- text: 釜山図書館に駐車場はありますか
  expected: { library: 부산도서관, topics: [parking] }
- text: 清雲文学図書館ってどこにあるの
  expected: { library: 청운문학도서관, topics: [address] }
- text: ソウル図書館、明日は開いてますか？
  expected: { library: 서울도서관, topics: [hours], dates: [2027-01-15] }
- text: 1万円は何ウォンですか
  expected: { declined: true }
- text: 明洞でおいしい焼肉屋さん教えて
  expected: { declined: true }
