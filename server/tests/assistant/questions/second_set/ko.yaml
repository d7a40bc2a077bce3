# Model-labelled by an author who had not seen the vocabulary tables. ../../evaluation.py describes
# the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 오늘 문 연 도서관 있어?
  expected: { dates: [2027-01-14] }
- text: 낼 부산 가는데 들를만한 도서관 좀
  expected: { dates: [2027-01-15], regions: [busan] }
- text: 이번 주말에 애들 데리고 갈 만한 데 수원에 있나요
  expected: { dates: [2027-01-16, 2027-01-17], districts: [수원시], children: true }
- text: 월요일에도 하는 서울 도서관 알려줘
  expected: { dates: [2027-01-18], regions: [seoul] }
- text: 차 가지고 갈 건데 경기도에 주차되는 곳
  expected: { regions: [gyeonggi], parking: [free, paid] }
- text: 퇴근하고 밤늦게까지 책 볼 수 있는 대구 도서관
  expected: { regions: [daegu], late: true }
- text: 한옥으로 된 도서관 전주에 어디어디 있음?
  expected: { districts: [전주시], kinds: [hanok] }
- text: LP 들을 수 있는 도서관 추천해주세요
  expected: { kinds: [music] }
- text: 바다 보면서 책 읽고 싶다
  expected: { kinds: [seaside] }
- text: 강원도 그림책도서관 토요일에 여는 곳
  expected: { dates: [2027-01-16], regions: [gangwon], kinds: [pictureBook] }
- text: 5살 아이랑 제주도 여행중인데 주차 편한 도서관 있을까요?
  expected: { regions: [jeju], children: true, parking: [free, paid] }
- text: 종로에서 일욜에 갈 수 있는 도서관
  expected: { dates: [2027-01-17], districts: [종로구] }
- text: 숲속에 있는 조용한 도서관 서울에서 찾아줘
  expected: { regions: [seoul], kinds: [forest], unchecked: true } # 조용한 (quiet)
- text: 별마당 몇시까지 해요?
  expected: { library: 별마당도서관, topics: [hours] }
- text: 의정부 미술도서관 쉬는 날이 언제야
  expected: { library: 의정부미술도서관, topics: [closingDays] }
- text: 정약용도서관에 차 댈 데 있나
  expected: { library: 정약용도서관, topics: [parking] }
- text: 국회부산도서관 위치가 어디예요?
  expected: { library: 국회부산도서관, topics: [address] }
- text: 청운문학도서관 내일 열어요?
  expected: { library: 청운문학도서관, topics: [hours], dates: [2027-01-15] }
- text: 오늘 서울 날씨 어때?
  expected: { declined: true }
- text: 김치찌개 맛있게 끓이는 법
  expected: { declined: true }
