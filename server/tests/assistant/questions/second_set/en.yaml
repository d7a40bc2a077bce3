# Model-labelled by an author who had not seen the vocabulary tables. ../../evaluation.py describes
# the labels; the clock is Thursday 2027-01-14, 15:00.
- text: anything open today?
  expected: { dates: [2027-01-14] }
- text: I'm in Gyeongju tomorrow, any library worth a visit?
  expected: { dates: [2027-01-15], districts: [경주시] }
- text: Where can I take my toddler in Incheon this weekend
  expected: { dates: [2027-01-16, 2027-01-17], regions: [incheon], children: true }
- text: Which Seoul libraries aren't closed on Mondays?
  expected: { dates: [2027-01-18], regions: [seoul] }
- text: We're driving, so somewhere in Jeju with a car park please
  expected: { regions: [jeju], parking: [free, paid] }
- text: need a place to read late at night in Busan
  expected: { regions: [busan], late: true }
- text: Are there libraries in traditional Korean houses?
  expected: { kinds: [hanok] }
- text: library where I can listen to vinyl records
  expected: { kinds: [music] }
- text: Something with an ocean view, open Saturday
  expected: { dates: [2027-01-16], kinds: [seaside] }
- text: picture book libraries in gangwon-do
  expected: { regions: [gangwon], kinds: [pictureBook] }
- text: Kid-friendly libraries with parking around Suwon?
  expected: { districts: [수원시], children: true, parking: [free, paid] }
- text: What's open tonight in Gangnam?
  expected: { dates: [2027-01-14], districts: [강남구], late: true }
- text: I'd love an art library in Gyeonggi Province for Sunday
  expected: { dates: [2027-01-17], regions: [gyeonggi], kinds: [art] }
- text: What time does Starfield Library close?
  expected: { library: 별마당도서관, topics: [hours] }
- text: which days is the uijeongbu music library shut
  expected: { library: 의정부음악도서관, topics: [closingDays] }
- text: Can I park at Forest of Wisdom?
  expected: { library: 지혜의 숲, topics: [parking] }
- text: Where exactly is Cheongun Literature Library?
  expected: { library: 청운문학도서관, topics: [address] }
- text: Is Seoul Metropolitan Library open on Friday?
  expected: { library: 서울도서관, topics: [hours], dates: [2027-01-15] }
- text: How do I get from the airport to my hotel?
  expected: { declined: true }
- text: tell me a joke
  expected: { declined: true }
