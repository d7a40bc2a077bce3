# Model-labelled. ../../evaluation.py describes the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 今天有哪些图书馆开门？
  expected: { dates: [2027-01-14] }
- text: 这周末想带娃去图书馆，有推荐的吗
  expected: { dates: [2027-01-16, 2027-01-17], children: true }
- text: 釜山有能看到海的图书馆吗？
  expected: { regions: [busan], kinds: [seaside] }
- text: 首尔现在还开着的有哪几家
  expected: { dates: [2027-01-14], at: '15:00', regions: [seoul] }
- text: 明天下班后想去看书，哪里开到比较晚？
  expected: { dates: [2027-01-15], late: true }
- text: 京畿道可以免费停车的图书馆
  expected: { regions: [gyeonggi], parking: [free] }
- text: 我要去全州旅游，那边有韩屋图书馆吗
  expected: { districts: [전주시], kinds: [hanok] }
- text: 哪个图书馆可以听黑胶唱片？
  expected: { kinds: [music] }
- text: 3月1号济州岛有图书馆开放吗
  expected: { dates: [2027-03-01], regions: [jeju] }
- text: 大邱周一不闭馆的图书馆
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: 下周一首尔哪些图书馆休息？
  expected: { dates: [2027-01-18], closed: true, regions: [seoul] }
- text: 除了首尔，还有哪些森林里的图书馆
  expected: { kinds: [forest], excluded_regions: [seoul] }
- text: 后天想陪三岁的女儿看绘本
  expected: { dates: [2027-01-16], kinds: [pictureBook], children: true }
- text: 我們自駕去江原道，哪間圖書館有停車場？
  expected: { regions: [gangwon], parking: [free, paid] }
- text: 有没有美术或者音乐主题的图书馆
  expected: { any_kinds: [art, music] }
- text: 仁川带咖啡厅的图书馆
  expected: { regions: [incheon], amenities: [cafe] }
- text: 星期五晚上八点大田还有图书馆开着吗
  expected: { dates: [2027-01-15], at: '20:00', regions: [daejeon] }
- text: 清云文学图书馆周六几点关门？
  expected: { library: 청운문학도서관, topics: [hours], dates: [2027-01-16] }
- text: 国立中央图书馆哪天闭馆
  expected: { declined: true } # A real library that the catalog does not include.
- text: 国会图书馆哪天闭馆
  expected: { library: 국회도서관, topics: [closingDays] }
- text: 议政府音乐图书馆能停车吗？
  expected: { library: 의정부음악도서관, topics: [parking] }
- text: 请问首尔图书馆的地址是什么
  expected: { library: 서울도서관, topics: [address] }
- text: 其中哪家能停车？
  previous: { kinds: [seaside] }
  expected: { narrows: true, parking: [free, paid] }
- text: 这些里面周一也开的呢
  previous: { regions: [seoul] }
  expected: { narrows: true, dates: [2027-01-18] }
- text: 那江原道的图书馆呢？
  previous: { regions: [seoul] }
  expected: { regions: [gangwon] }
- text: 首尔可以带宠物的图书馆
  expected: { regions: [seoul], unchecked: true }
- text: 釜山哪个图书馆有中文小说
  expected: { regions: [busan], unchecked: true }
- text: 弘大附近今天开门的图书馆
  expected: { declined: true }
- text: 明天首尔会下雨吗
  expected: { declined: true }
- text: 帮我把这句话翻译成韩语
  expected: { declined: true }
- text: 霍格沃茨图书馆明天开吗
  expected: { declined: true }
