# Model-labelled by an author who had not seen the vocabulary tables. ../../evaluation.py describes
# the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 今天有哪些图书馆开门？
  expected: { dates: [2027-01-14] }
- text: 明天去釜山玩，有啥图书馆值得逛
  expected: { dates: [2027-01-15], regions: [busan] }
- text: 这周末想带娃去首尔的图书馆
  expected: { dates: [2027-01-16, 2027-01-17], regions: [seoul], children: true }
- text: 礼拜一大邱有不闭馆的图书馆吗
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: 我们自驾，济州岛哪个图书馆好停车
  expected: { regions: [jeju], parking: [free, paid] }
- text: 仁川有没有开到很晚的图书馆
  expected: { regions: [incheon], late: true }
- text: 全州的韩屋图书馆推荐一下
  expected: { districts: [전주시], kinds: [hanok] }
- text: 哪里可以边听黑胶边看书？
  expected: { kinds: [music] }
- text: 想找个能看海的图书馆
  expected: { kinds: [seaside] }
- text: 週六有開的繪本圖書館
  expected: { dates: [2027-01-16], kinds: [pictureBook] }
- text: 水原适合小朋友、又有停车场的图书馆
  expected: { districts: [수원시], children: true, parking: [free, paid] }
- text: 星期天江南区哪家图书馆能去
  expected: { dates: [2027-01-17], districts: [강남구] }
- text: 京畿道有科学主题的图书馆吗？
  expected: { regions: [gyeonggi], kinds: [science] }
- text: 首尔图书馆几点关门
  expected: { library: 서울도서관, topics: [hours] }
- text: 议政府美术图书馆哪天休息？
  expected: { library: 의정부미술도서관, topics: [closingDays] }
- text: 智慧之林能停车吗
  expected: { library: 지혜의 숲, topics: [parking] }
- text: 清云文学图书馆在哪儿
  expected: { library: 청운문학도서관, topics: [address] }
- text: 孙基祯文化图书馆周三开不开
  expected: { library: 손기정문화도서관, topics: [hours], dates: [2027-01-20] }
- text: 帮我写一封请假邮件
  expected: { declined: true }
- text: 韩国签证怎么办理？
  expected: { declined: true }
