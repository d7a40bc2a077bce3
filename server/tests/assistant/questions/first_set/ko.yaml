# Model-labelled. ../../evaluation.py describes the labels; the clock is Thursday 2027-01-14, 15:00.
- text: 오늘 문 연 도서관 알려줘
  expected: { dates: [2027-01-14] }
- text: 이번 주말에 애들 데리고 갈 만한 도서관 있을까요?
  expected: { dates: [2027-01-16, 2027-01-17], children: true }
- text: 부산에 바다 보이는 도서관 있어?
  expected: { regions: [busan], kinds: [seaside] }
- text: 지금 서울에서 열려 있는 데 어디야
  expected: { dates: [2027-01-14], at: '15:00', regions: [seoul] }
- text: 내일 퇴근하고 들를 수 있게 늦게까지 하는 곳
  expected: { dates: [2027-01-15], late: true }
- text: 경기도 주차 공짜인 도서관 추천 좀
  expected: { regions: [gyeonggi], parking: [free] }
- text: 전주 여행 가는데 한옥 도서관 있나요?
  expected: { districts: [전주시], kinds: [hanok] }
- text: LP 들을 수 있는 도서관 찾고 있어요
  expected: { kinds: [music] }
- text: 2월 9일에도 운영하는 도서관이 있습니까?
  expected: { dates: [2027-02-09] }
- text: 월요일에 안 쉬는 대구 도서관
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: 다음 주 월요일에 휴관하는 서울 도서관은?
  expected: { dates: [2027-01-18], closed: true, regions: [seoul] }
- text: 서울 말고 숲속 도서관 보여주세요
  expected: { kinds: [forest], excluded_regions: [seoul] }
- text: 모레 제주도에서 4살 딸이랑 그림책 보고 싶어요
  expected: { dates: [2027-01-16], regions: [jeju], kinds: [pictureBook], children: true }
- text: 충청도 쪽에 차 가지고 가기 좋은 도서관
  expected: { regions: [chungbuk, chungnam], parking: [free, paid] }
- text: 종로구 도서관 중에 일요일에 여는 곳
  expected: { districts: [종로구], dates: [2027-01-17] }
- text: 수유실 있는 인천 도서관
  expected: { regions: [incheon], amenities: [nursingRoom] }
- text: 금요일 밤 9시에도 하는 도서관 있나
  expected: { dates: [2027-01-15], at: '21:00' }
- text: 청운문학도서관 토요일 몇 시까지 해요?
  expected: { library: 청운문학도서관, topics: [hours], dates: [2027-01-16] }
- text: 국립중앙도서관 쉬는 날이 언제예요?
  expected: { declined: true } # A real library that the catalog does not include.
- text: 국회도서관 쉬는 날이 언제예요?
  expected: { library: 국회도서관, topics: [closingDays] }
- text: 의정부 음악도서관 주차 되나요
  expected: { library: 의정부음악도서관, topics: [parking] }
- text: 서울도서관 주소랑 운영시간
  expected: { library: 서울도서관, topics: [address, hours] }
- text: 그중에 주차되는 데는?
  previous: { kinds: [seaside] }
  expected: { narrows: true, parking: [free, paid] }
- text: 거기서 월요일에도 여는 곳만
  previous: { regions: [seoul] }
  expected: { narrows: true, dates: [2027-01-18] }
- text: 그럼 강원도는요?
  previous: { regions: [seoul] }
  expected: { regions: [gangwon] }
- text: 강아지 데려갈 수 있는 서울 도서관
  expected: { regions: [seoul], unchecked: true }
- text: 부산에서 사람 적고 조용한 도서관
  expected: { regions: [busan], unchecked: true }
- text: 홍대입구역 근처에 오늘 여는 도서관
  expected: { declined: true }
- text: 내일 부산 날씨 어때?
  expected: { declined: true }
- text: 점심 뭐 먹지
  expected: { declined: true }
- text: 호그와트도서관 내일 열어요?
  expected: { declined: true }
