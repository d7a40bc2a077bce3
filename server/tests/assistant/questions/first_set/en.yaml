# Model-labelled. ../../evaluation.py describes the labels; the clock is Thursday 2027-01-14, 15:00.
- text: Which libraries are open today?
  expected: { dates: [2027-01-14] }
- text: Somewhere by the sea that’s open this Sunday?
  expected: { dates: [2027-01-17], kinds: [seaside] }
- text: Good for a five-year-old?
  expected: { children: true }
- text: We're driving down to Busan tomorrow. Any libraries where we can park?
  expected: { dates: [2027-01-15], regions: [busan], parking: [free, paid] }
- text: anything still open right now in seoul
  expected: { dates: [2027-01-14], at: '15:00', regions: [seoul] }
- text: I'd love to listen to vinyl records at a library this weekend
  expected: { dates: [2027-01-16, 2027-01-17], kinds: [music] }
- text: Are there any hanok-style libraries in Jeonju?
  expected: { districts: [전주시], kinds: [hanok] }
- text: Where can I read after work on Friday? Needs to be open late.
  expected: { dates: [2027-01-15], late: true }
- text: Libraries in Gyeonggi Province with free parking
  expected: { regions: [gyeonggi], parking: [free] }
- text: What's open on Jeju Island on March 1st?
  expected: { dates: [2027-03-01], regions: [jeju] }
- text: Which ones in Daegu aren't closed on Mondays?
  expected: { dates: [2027-01-18], regions: [daegu] }
- text: Which Seoul libraries are closed next Monday?
  expected: { dates: [2027-01-18], closed: true, regions: [seoul] }
- text: Show me forest libraries outside Seoul
  expected: { kinds: [forest], excluded_regions: [seoul] }
- text: An art or music library, but not in Gyeonggi
  expected: { any_kinds: [art, music], excluded_regions: [gyeonggi] }
- text: My toddler is obsessed with picture books, where should we go on Saturday?
  expected: { dates: [2027-01-16], kinds: [pictureBook], children: true }
- text: Is there a library with a café in Incheon or Seoul?
  expected: { regions: [incheon, seoul], amenities: [cafe] }
- text: Can I get into a library in Daejeon at 8pm tomorrow?
  expected: { dates: [2027-01-15], at: '20:00', regions: [daejeon] }
- text: What time does Cheongun Literature Library close on Saturday?
  expected: { library: 청운문학도서관, topics: [hours], dates: [2027-01-16] }
- text: When is the National Library of Korea closed?
  expected: { declined: true } # A real library that the catalog does not include.
- text: When is the National Assembly Library closed?
  expected: { library: 국회도서관, topics: [closingDays] }
- text: does uijeongbu music library have a car park
  expected: { library: 의정부음악도서관, topics: [parking] }
- text: Where exactly is Uijeongbu Art Library?
  expected: { library: 의정부미술도서관, topics: [address] }
- text: Which one has parking?
  previous: { kinds: [seaside] }
  expected: { narrows: true, parking: [free, paid] }
- text: Are any of those open on Monday?
  previous: { regions: [seoul] }
  expected: { narrows: true, dates: [2027-01-18] }
- text: What about libraries in Gangwon?
  previous: { regions: [seoul] }
  expected: { regions: [gangwon] }
- text: Dog-friendly libraries in Seoul?
  expected: { regions: [seoul], unchecked: true }
- text: A library in Busan that has a swimming pool
  expected: { regions: [busan], unchecked: true }
- text: Libraries near Hongdae that are open today
  expected: { declined: true }
- text: What's the weather like in Seoul today?
  expected: { declined: true }
- text: Write me a poem about autumn
  expected: { declined: true }
- text: Is the Hogwarts Library open tomorrow?
  expected: { declined: true }
