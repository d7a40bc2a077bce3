# The bus stops and rail stations near each library, by library id.

lib-001:
  - { name: { ko: 자하문고개·윤동주문학관 }, mode: bus, routes: [ "1020", "7022", "7212" ], walk_minutes: 4, estimated: true }
  - { name: { ko: 부암동주민센터·무계원 }, mode: bus, routes: [ "1020", "7022", "7212", 종로13 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 경기상고 }, mode: bus, routes: [ "1711", "7016", "7018", "8002", "8111" ], walk_minutes: 7, estimated: true }
lib-002:
  - { name: { ko: 안국, en: Anguk, ja: アングク, zh: 安国 }, mode: subway, routes: [ 3호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 경복궁, en: Gyeongbokgung, ja: キョンボックン, zh: 景福宫 }, mode: subway, routes: [ 3호선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 북촌한옥마을입구·정세권활동터 }, mode: bus, routes: [ 종로01, 종로02 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 삼청파출소 }, mode: bus, routes: [ 종로11 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 경복궁·국립민속박물관 }, mode: bus, routes: [ 01A, 종로11, 청와대A01 ], walk_minutes: 7, estimated: true }
lib-003:
  - { name: { ko: 경복궁, en: Gyeongbokgung, ja: キョンボックン, zh: 景福宫 }, mode: subway, routes: [ 3호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 광화문, en: Gwanghwamun, ja: クァンファムン, zh: 光化门 }, mode: subway, routes: [ 5호선 ], walk_minutes: 15, estimated: true }
  - { name: { ko: 사직공원·경복궁역입구 }, mode: bus, routes: [ 종로05 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 사직단·어린이도서관 }, mode: bus, routes: [ "171", "272", "601", "606", "700", "703", "708", "710", "7025", 종로05 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 경복궁역1번출구 }, mode: bus, routes: [ "171", "272", "606", "708", "710", "6011", "7025", "8002", 종로09 ], walk_minutes: 5, estimated: true }
lib-004:
  - { name: { ko: 경복궁, en: Gyeongbokgung, ja: キョンボックン, zh: 景福宫 }, mode: subway, routes: [ 3호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 독립문, en: Dongnimmun, ja: トンニンムン, zh: 独立门 }, mode: subway, routes: [ 3호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 종로도서관 }, mode: bus, routes: [ 종로05 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 사직단·어린이도서관 }, mode: bus, routes: [ "171", "272", "601", "606", "700", "703", "708", "710", "7025", 종로05 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 오거리·한옥마을입구 }, mode: bus, routes: [ 종로09 ], walk_minutes: 7, estimated: true }
lib-005:
  - { name: { ko: 시청, en: City Hall, ja: シチョン, zh: 市厅 }, mode: subway, routes: [ 1호선, 2호선 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 을지로입구, en: Euljiro 1ga, ja: ウルチロイック, zh: 乙支路入口 }, mode: subway, routes: [ 2호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 시청역 }, mode: bus, routes: [ 종로09, 종로11 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 시청·덕수궁 }, mode: bus, routes: [ "6005" ], walk_minutes: 1, estimated: true }
  - { name: { ko: 시청앞·덕수궁 }, mode: bus, routes: [ "401", "402", "406", "709", "1711", "7016", "7022", N16, N51, N75 ], walk_minutes: 1, estimated: true }
lib-006:
  - { name: { ko: 안국, en: Anguk, ja: アングク, zh: 安国 }, mode: subway, routes: [ 3호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 종로3가, en: Jongno 3ga, ja: チョンノサムガ, zh: 钟路三街 }, mode: subway, routes: [ 1호선, 3호선, 5호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 종로1·2·3·4가동주민센터 }, mode: bus, routes: [ 종로12 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 창덕궁 }, mode: bus, routes: [ "6011", 종로12 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 종로사우나 }, mode: bus, routes: [ 종로01 ], walk_minutes: 4, estimated: true }
lib-007:
  - { name: { ko: 회현, en: Hoehyeon, ja: フェヒョン, zh: 会贤 }, mode: subway, routes: [ 4호선 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 서울, en: Seoul, ja: ソウル, zh: 首尔 }, mode: subway, routes: [ 1호선, 4호선, 경의중앙선, 공항철도, GTX-A, KTX ], walk_minutes: 16, estimated: true }
  - { name: { ko: 남산도서관·용산도서관 }, mode: bus, routes: [ 01A, 01B, "402", "405" ], walk_minutes: 1, estimated: true }
  - { name: { ko: 후암삼거리 }, mode: bus, routes: [ "202", "400", "605" ], walk_minutes: 8, estimated: true }
  - { name: { ko: 후암시장 }, mode: bus, routes: [ "202", "400", "605", 용산02 ], walk_minutes: 8, estimated: true }
lib-008:
  - { name: { ko: 충정로, en: Chungjeongno, ja: チュンジョンノ, zh: 忠正路 }, mode: subway, routes: [ 2호선, 5호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 서울, en: Seoul, ja: ソウル, zh: 首尔 }, mode: subway, routes: [ 1호선, 4호선, 경의중앙선, 공항철도, GTX-A, KTX ], walk_minutes: 11, estimated: true }
  - { name: { ko: 신일약국 }, mode: bus, routes: [ 마포03 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 손기정체육공원입구 }, mode: bus, routes: [ "173", "261", "463", "604", 용산04, N16 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 서울의료보건고등학교·서울역서부 }, mode: bus, routes: [ "173", "261", "262", "463", "503", "604", 용산04, N16 ], walk_minutes: 6, estimated: true }
lib-009:
  - { name: { ko: 버티고개, en: Beotigogae, ja: ポティゴゲ, zh: 波堤岭 }, mode: subway, routes: [ 6호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 약수, en: Yaksu, ja: ヤクス, zh: 药水 }, mode: subway, routes: [ 3호선, 6호선 ], walk_minutes: 11, estimated: true }
  - { name: { ko: 국립극장·반얀트리호텔 }, mode: bus, routes: [ 01A, 01B, "420" ], walk_minutes: 5, estimated: true }
  - { name: { ko: 송도병원 }, mode: bus, routes: [ "142", "144", "6211", N13, N72 ], walk_minutes: 5, estimated: true }
  - { name: { ko: 다산동·버티고개역1번출구 }, mode: bus, routes: [ "142", "144", "6211", "6702", N13, N72 ], walk_minutes: 7, estimated: true }
lib-010:
  - { name: { ko: 봉은사, en: Bongeunsa, ja: ポンウンサ, zh: 奉恩寺 }, mode: subway, routes: [ 9호선 ], walk_minutes: 5, estimated: true }
  - { name: { ko: 삼성, en: Samseong, ja: サムソン, zh: 三成 }, mode: subway, routes: [ 2호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 코엑스동문 }, mode: bus, routes: [ 강남01, 강남06, N6703 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 무역센터 }, mode: bus, routes: [ "143", "146", "301", "342", "343", "345", "401", "2413", "2415", "3217", "3412", "3414", "4318", "6006", "8146", 강남01, 강남06, 강남08, N61 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 삼성역 }, mode: bus, routes: [ "143", "146", "301", "342", "343", "345", "401", "2413", "2415", "2416", "3217", "3412", "3414", "3417", "4318", "4425", "6006", "8146", 강남01, 강남06, N61 ], walk_minutes: 4, estimated: true }
lib-011:
  - { name: { ko: 학동, en: Hakdong, ja: ハクトン, zh: 鹤洞 }, mode: subway, routes: [ 7호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 논현, en: Nonhyeon, ja: ノンヒョン, zh: 论岘 }, mode: subway, routes: [ 7호선, 신분당선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 학동역6번출구 }, mode: bus, routes: [ "147", "240", "401", "463", "4211", "6411", "8641" ], walk_minutes: 4, estimated: true }
  - { name: { ko: 학동역5번출구 }, mode: bus, routes: [ "241", "401", "3412", "6411", "8641" ], walk_minutes: 4, estimated: true }
  - { name: { ko: 학동역 }, mode: bus, routes: [ "147", "463", "4211", 강남08 ], walk_minutes: 5, estimated: true }
lib-012:
  - { name: { ko: 못골마을·강남자곡아이파크 }, mode: bus, routes: [ "440", "2412", "4425", "8441", 강남03 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 한신휴플러스6단지 }, mode: bus, routes: [ 강남06-2 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 래미안포레아파트 }, mode: bus, routes: [ "361", "402", "440", "3416", "3426", 강남06, 강남06-1, 강남06-2 ], walk_minutes: 10, estimated: true }
lib-013:
  - { name: { ko: 서초, en: Seocho, ja: ソチョ, zh: 瑞草 }, mode: subway, routes: [ 2호선 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 교대, en: Seoul Nat'l Univ. of Education, ja: キョデ, zh: 首尔教育大学 }, mode: subway, routes: [ 2호선, 3호선 ], walk_minutes: 15, estimated: true }
  - { name: { ko: 서리풀문화광장 }, mode: bus, routes: [ "040", "742", N64 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 서초고후문 }, mode: bus, routes: [ 서초02, 서초11, 서초13 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서초역3번출구 }, mode: bus, routes: [ "405", "742", "5413", 서초02, 서초11, 서초21 ], walk_minutes: 4, estimated: true }
lib-014:
  - { name: { ko: 내방, en: Naebang, ja: ネバン, zh: 内方 }, mode: subway, routes: [ 7호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 서초, en: Seocho, ja: ソチョ, zh: 瑞草 }, mode: subway, routes: [ 2호선 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 황실자이아파트 }, mode: bus, routes: [ 서초07 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서초고후문 }, mode: bus, routes: [ 서초02, 서초11, 서초13 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 내방역1번출구 }, mode: bus, routes: [ "040", "742", 서초02, 서초07, N64 ], walk_minutes: 7, estimated: true }
lib-015:
  - { name: { ko: 광흥창, en: Gwangheungchang, ja: クァンフンチャン, zh: 广兴仓 }, mode: subway, routes: [ 6호선 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 서강대, en: Sogang Univ, ja: ソガンデ, zh: 西江大 }, mode: subway, routes: [ 경의중앙선 ], walk_minutes: 9, estimated: true }
  - { name: { ko: 광흥창역·서강동주민센터 }, mode: bus, routes: [ "163", "753", "5713", "6713", 7013A, 마포11, 마포12 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 광흥창역 }, mode: bus, routes: [ 7013A, 마포07 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서강수협·신수중학교 }, mode: bus, routes: [ 7013A, 7013B, 마포11, 마포12 ], walk_minutes: 4, estimated: true }
lib-016:
  - { name: { ko: 강남, en: Gangnam, ja: カンナム, zh: 江南 }, mode: subway, routes: [ 2호선, 신분당선 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 역삼, en: Yeoksam, ja: ヨッサム, zh: 驿三 }, mode: subway, routes: [ 2호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 강남역12번출구 }, mode: bus, routes: [ "040", "146", "360", "740", "3412", "6020", "8146", N13, N31, N61, N64 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 신논현역 }, mode: bus, routes: [ "9711", 서울01퇴근 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 강남역11번출구 }, mode: bus, routes: [ "3412", "4312", "8541", 서초03 ], walk_minutes: 4, estimated: true }
lib-017:
  - { name: { ko: 국회의사당, en: National Assembly, ja: ククェウィサダン, zh: 国会议事堂 }, mode: subway, routes: [ 9호선 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 여의도, en: Yeouido, ja: ヨイド, zh: 汝矣岛 }, mode: subway, routes: [ 5호선, 9호선 ], walk_minutes: 20, estimated: true }
  - { name: { ko: 국회의사당 }, mode: bus, routes: [ "163", "461", "463", "5615", "5618", "6007", "6623", "6713", "7613" ], walk_minutes: 3, estimated: true }
  - { name: { ko: 국회의사당역5번출구 }, mode: bus, routes: [ "162", "163", "260", "361", "5615", "5618", "6713", "7613", 영등포10 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 여의도순복음교회 }, mode: bus, routes: [ "461", "463", "753", "5615", "5618", "5633", "5713", "6623", "7613" ], walk_minutes: 8, estimated: true }
lib-018:
  - { name: { ko: 까치산, en: Kkachisan, ja: カチサン, zh: 喜鹊山 }, mode: subway, routes: [ 2호선, 5호선 ], walk_minutes: 16, estimated: true }
  - { name: { ko: 신정네거리, en: Sinjeongnegeori, ja: シンジョンネゴリ, zh: 新亭十字路口 }, mode: subway, routes: [ 2호선 ], walk_minutes: 20, estimated: true }
  - { name: { ko: 강서초등학교·신월4동주민센터 }, mode: bus, routes: [ "602", "640", "6211", "6624", "6625", "6715", N62 ], walk_minutes: 5, estimated: true }
  - { name: { ko: 국립과학수사연구소 }, mode: bus, routes: [ "6014" ], walk_minutes: 6, estimated: true }
  - { name: { ko: 서울과학수사연구소입구 }, mode: bus, routes: [ "651", "652", "653", "662", "6014", "6625", "6627" ], walk_minutes: 6, estimated: true }
lib-019:
  - { name: { ko: 새절, en: Saejeol, ja: セジョル, zh: 赛折 }, mode: subway, routes: [ 6호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 증산, en: Jeungsan, ja: チュンサン, zh: 缯山 }, mode: subway, routes: [ 6호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 서신초교·내를건너서숲으로도서관 }, mode: bus, routes: [ 은평10 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 숭실고입구 }, mode: bus, routes: [ "7212", "7715" ], walk_minutes: 3, estimated: true }
  - { name: { ko: 상신중학교 }, mode: bus, routes: [ "7017" ], walk_minutes: 3, estimated: true }
lib-020:
  - { name: { ko: 구산, en: Gusan, ja: クサン, zh: 龟山 }, mode: subway, routes: [ 6호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 역촌, en: Yeokchon, ja: ヨクチョン, zh: 驿村 }, mode: subway, routes: [ 6호선 ], walk_minutes: 15, estimated: true }
  - { name: { ko: 구산중학교·구산교회 }, mode: bus, routes: [ 702A, 702B, "742", "7022", "8771", "8774", 8773출근, 8773퇴근 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 엔에스아파트 }, mode: bus, routes: [ 은평04 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 구산역2번출구·예일여고 }, mode: bus, routes: [ "571", "707", "752", "753", "761", "7613", "7715", "7722", 은평04, N73, N75 ], walk_minutes: 6, estimated: true }
lib-021:
  - { name: { ko: 회기, en: Hoegi, ja: フェギ, zh: 回基 }, mode: subway, routes: [ 1호선, 경의중앙선, 경춘선 ], walk_minutes: 21, estimated: true }
  - { name: { ko: 전동초등학교·전농동SK아파트 }, mode: bus, routes: [ "2013", "2015", "2230", "2233", 동대문A01, N72 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 전곡시장 }, mode: bus, routes: [ "145", "1218", "2233", "8221" ], walk_minutes: 8, estimated: true }
  - { name: { ko: 전농우체국 }, mode: bus, routes: [ "420", "720", "2015", "2221", "3216", "3220" ], walk_minutes: 8, estimated: true }
lib-022:
  - { name: { ko: 상월곡, en: Sangwolgok, ja: サンウォルゴク, zh: 上月谷 }, mode: subway, routes: [ 6호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 월곡, en: Wolgok, ja: ウォルゴク, zh: 月谷 }, mode: subway, routes: [ 6호선 ], walk_minutes: 15, estimated: true }
  - { name: { ko: 월곡청소년센터·오동숲속도서관 }, mode: bus, routes: [ 성북10 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 장위동입구 }, mode: bus, routes: [ "103", "172", "1017", "1137" ], walk_minutes: 7, estimated: true }
  - { name: { ko: 장위1동주민센터 }, mode: bus, routes: [ "103", "172", "1017", "1137", 성북13 ], walk_minutes: 7, estimated: true }
lib-023:
  - { name: { ko: 북한산우이, en: BukhansanUI, ja: プカンサンウイ, zh: 北汉山牛耳 }, mode: subway, routes: [ 우이신설선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 솔밭공원, en: Solbat Park, ja: ソルバッコンウォン, zh: 松林公园 }, mode: subway, routes: [ 우이신설선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 연산군·정의공주묘 }, mode: bus, routes: [ "130", "1144", "1167", 노원15, N15 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 초당초등학교 }, mode: bus, routes: [ "101", "1120", "1144", 도봉05 ], walk_minutes: 5, estimated: true }
  - { name: { ko: 김수영문학관 }, mode: bus, routes: [ 도봉06 ], walk_minutes: 5, estimated: true }
lib-024:
  - { name: { ko: 광나루, en: Gwangnaru, ja: クァンナル, zh: 广渡口 }, mode: subway, routes: [ 5호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 아차산, en: Achasan, ja: アチャサン, zh: 峨嵯山 }, mode: subway, routes: [ 5호선 ], walk_minutes: 16, estimated: true }
  - { name: { ko: 영화사입구 }, mode: bus, routes: [ 광진03 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 광장중학교 }, mode: bus, routes: [ 광진01 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 광나루우편취급국 }, mode: bus, routes: [ "2227" ], walk_minutes: 12, estimated: true }
lib-025:
  - { name: { ko: 상일동, en: Sangildong, ja: サンイルトン, zh: 上一洞 }, mode: subway, routes: [ 5호선 ], walk_minutes: 11, estimated: true }
  - { name: { ko: 고덕, en: Godeok, ja: コドク, zh: 高德 }, mode: subway, routes: [ 5호선 ], walk_minutes: 15, estimated: true }
  - { name: { ko: 고덕숲아이파크 }, mode: bus, routes: [ "3212", "3321", "3323" ], walk_minutes: 2, estimated: true }
  - { name: { ko: 상일동산·롯데캐슬베네루체 }, mode: bus, routes: [ "2312", "3323" ], walk_minutes: 3, estimated: true }
  - { name: { ko: 상일동역8번출구 }, mode: bus, routes: [ "340", "342", "3318", "3321", "3411", "3413", "6300", "8332", N30, N31 ], walk_minutes: 9, estimated: true }
lib-026:
  - { name: { ko: 서울, en: Seoul, ja: ソウル, zh: 首尔 }, mode: subway, routes: [ 1호선, 4호선, 경의중앙선, 공항철도, GTX-A, KTX ], walk_minutes: 7, estimated: true }
  - { name: { ko: 충정로, en: Chungjeongno, ja: チュンジョンノ, zh: 忠正路 }, mode: subway, routes: [ 2호선, 5호선 ], walk_minutes: 11, estimated: true }
  - { name: { ko: 손기정체육공원 }, mode: bus, routes: [ "173", "261", "463", "604", 용산04, N16 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서울역공항철도15번출구 }, mode: bus, routes: [ "262", "503" ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서울역버스환승센터 }, mode: bus, routes: [ "100", "103", "104", "150", "151", "152", "162", "173", "201", "202", "261", "262", "401", "402", "406", "421", "463", "500", "501", "502", "503", "504", "505", "506", "507", "603", "604", "701", 702A, 702B, "704", "708", "709", "742", 750A, 750B, "752", "1711", "6001", "7011", 7013A, 7013B, "7016", "7017", "7021", "7022", "7024", "9401", 새벽A504, N15, N16, N30, N75 ], walk_minutes: 7, estimated: true }
lib-027:
  - { name: { ko: 오류동, en: Oryu-dong, ja: オリュドン, zh: 梧柳洞 }, mode: subway, routes: [ 1호선 ], walk_minutes: 23, estimated: true }
  - { name: { ko: 오류중학교 }, mode: bus, routes: [ 구로01, 구로05 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 신정학마을아파트 }, mode: bus, routes: [ "643", "651", "652", "653", "662", "5012", "6515", "6614", N61 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 서부트럭터미널 }, mode: bus, routes: [ "643", "651", "652", "653", "662", "5012", "6014", "6614", N61 ], walk_minutes: 3, estimated: true }
lib-028:
  - { name: { ko: 양재시민의숲, en: Yangjae Citizen's Forest, ja: ヤンジェ・シミネスプ, zh: 良才市民之林 }, mode: subway, routes: [ 신분당선 ], walk_minutes: 9, estimated: true }
  - { name: { ko: 양재, en: Yangjae, ja: ヤンジェ, zh: 良才 }, mode: subway, routes: [ 3호선, 신분당선 ], walk_minutes: 20, estimated: true }
  - { name: { ko: 우성아파트 }, mode: bus, routes: [ "341", "541", "4435", 서초08, 서초18, 서초18-1 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 매헌시민의숲 }, mode: bus, routes: [ "140", "400", "405", "0411", "421", "440", "441", "452", "470", "741", "4432", "9404", "9408", "9409", 서초20, 8442출근, 8442퇴근 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 매헌시민의숲·양재꽃시장 }, mode: bus, routes: [ "9711", 서울01출근, 서울01퇴근 ], walk_minutes: 9, estimated: true }
lib-029:
  - { name: { ko: 솔정마을 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
  - { name: { ko: 솔정정미소 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
  - { name: { ko: 솔정 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
lib-030:
  - { name: { ko: 삼산체육관, en: Samsan Gymnasium, ja: サムサン・チェユックァン, zh: 三山体育馆 }, mode: subway, routes: [ 7호선 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 굴포천, en: Gulpocheon, ja: クルポチョン, zh: 掘浦川 }, mode: subway, routes: [ 7호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 부평기적의도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 신명보람마을·삼부한신아파트 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 부개주공2단지 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-031:
  - { name: { ko: 청라중앙호수공원입구(중) }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 레이크파크 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 중앙호수공원입구(호반베르디움) }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-032:
  - { name: { ko: 캠퍼스타운, en: Campus Town, ja: キャンパスタウン, zh: 大学城 }, mode: subway, routes: [ 인천 1호선 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 테크노파크, en: Technopark, ja: テクノパーク, zh: 科技园 }, mode: subway, routes: [ 인천 1호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 해돋이도서관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 캠퍼스타운역 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 캠퍼스타운역(3번출구) }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-033:
  - { name: { ko: 동인천, en: Dongincheon, ja: トンインチョン, zh: 东仁川 }, mode: subway, routes: [ 1호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 인천, en: Incheon, ja: インチョン, zh: 仁川 }, mode: subway, routes: [ 1호선, 수인분당선 ], walk_minutes: 19, estimated: true }
  - { name: { ko: 영풍아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 화도진공원·화도진도서관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 동구선거관리위원회 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-034:
  - { name: { ko: 남동구청, en: Namdong-gu Office, ja: 南洞区庁, zh: 南洞区厅 }, mode: subway, routes: [ 인천 2호선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 만수, en: Mansu, ja: 萬寿, zh: 万寿 }, mode: subway, routes: [ 인천 2호선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 미추홀도서관(벽산아파트) }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 인천도서관·인천신월초등학교 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 벽산아파트(인천도서관) }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-035:
  - { name: { ko: 발곡, en: Balgok, ja: バルゴク, zh: 钵谷 }, mode: subway, routes: [ 의정부경전철 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 회룡, en: Hoeryong, ja: フェリョン, zh: 回龙 }, mode: subway, routes: [ 1호선, 의정부경전철 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 현대2차아파트 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 장암동주민센터·발곡중학교 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 동신현대·한일삼익아파트 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-036:
  - { name: { ko: 송산사지·송민학교입구 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 호반베르디움1차 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 푸른마당근린공원 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-037:
  - { name: { ko: 새말, en: Sae-mal, ja: セマル, zh: 赛马 }, mode: subway, routes: [ 의정부경전철 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 경기도청북부청사, en: Northern Gyeonggi-do Government, ja: キョンギドチョンプップチョンサ, zh: 京畿道厅北部厅舍 }, mode: subway, routes: [ 의정부경전철 ], walk_minutes: 11, estimated: true }
  - { name: { ko: 새말초등학교·과학도서관 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 주택 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 경기도청북부청사(마을) }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-038:
  - { name: { ko: 힐스테이트후문앞·소리울도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 힐스테이트앞·소리울도서관 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 현대아이파크 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-039:
  - { name: { ko: 은석교사거리 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 다산교 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 이석사거리 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-040:
  - { name: { ko: 도농, en: Donong, ja: トノン, zh: 陶农 }, mode: subway, routes: [ 경의중앙선 ], walk_minutes: 11, estimated: true }
  - { name: { ko: 정약용도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 다산2동주민센터·양정초교·한화아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 구리남양주교육지원청 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-041:
  - { name: { ko: 광교중앙, en: Gwanggyo Jungang, ja: クァンギョジュンアン, zh: 光教中央 }, mode: subway, routes: [ 신분당선 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 광교중앙·경기도청·아주대역환승센터 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 경기도청·광교중심상가 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 신풍초등학교·자연앤자이 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-042:
  - { name: { ko: 광교중앙, en: Gwanggyo Jungang, ja: クァンギョジュンアン, zh: 光教中央 }, mode: subway, routes: [ 신분당선 ], walk_minutes: 24, estimated: true }
  - { name: { ko: 광교호반마을21단지 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 호반마을광교22단지 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 광교레이크파크한양수자인 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-043:
  - { name: { ko: 산남중학교 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 극동아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: e편한세상 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-044:
  - { name: { ko: 화서문·장안공원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: (구)한국은행 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 화서문로터리 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-045:
  - { name: { ko: 만석공원·장안경찰서 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 수원미술전시관·만석공원 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 도체육회관·대림e-편한세상 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-046:
  - { name: { ko: 매탄권선, en: Maetan Gwonseon, ja: メタン, zh: 梅滩 }, mode: subway, routes: [ 수인분당선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 래미안영통마크원1단지·신동수변공원 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 수원남부버스공영차고지 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 곡반초등학교 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-047:
  - { name: { ko: 새마을연수원사거리 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 천은정사 }, mode: bus, routes: [], walk_minutes: 11, estimated: true }
  - { name: { ko: 율동아파트 }, mode: bus, routes: [], walk_minutes: 12, estimated: true }
lib-048:
  - { name: { ko: 남한산성입구, en: Namhansanseong, ja: ナムハンサンソンイック, zh: 南汉山城 }, mode: subway, routes: [ 8호선 ], walk_minutes: 9, estimated: true }
  - { name: { ko: 단대오거리, en: Dandaeogeori, ja: タンデオゴリ, zh: 丹垈五岔路口 }, mode: subway, routes: [ 8호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 금광1·2동행정복지센터·중원어린이도서관 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 신구대학·향군회관 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 은행동현대아파트 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-049:
  - { name: { ko: 정부과천청사, en: Government Complex Gwacheon, ja: チョンブ・クァチョンチョンサ, zh: 政府果川厅舍 }, mode: subway, routes: [ 4호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 정보과학도서관·원문동행정복지 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 래미안슈르 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 수자원공사·센트레빌아스테리움 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-050:
  - { name: { ko: 광덕중학교 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 광덕시장 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 월광노인정 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-051:
  - { name: { ko: 별빛마루도서관·소사경찰서·옥길동행정복지센터 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 브리즈힐·센트리뷰 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 옥길단독2블럭 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-052:
  - { name: { ko: 양평, en: Yangpyeong, ja: ヤンピョン, zh: 杨平 }, mode: subway, routes: [ 경의중앙선, KTX ], walk_minutes: 13, estimated: true }
  - { name: { ko: 오빈, en: Obin, ja: オビン, zh: 梧滨 }, mode: subway, routes: [ 경의중앙선 ], walk_minutes: 23, estimated: true }
  - { name: { ko: 양평미술관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 양평군민회관·보건소 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: SK아파트 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-053:
  - { name: { ko: 운양, en: Unyang, ja: ウニャン, zh: 云阳 }, mode: subway, routes: [ 김포골드라인 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 하늘빛마을 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 한신더휴테라스 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 화성파크드림·KCC스위첸 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
lib-054:
  - { name: { ko: 주엽, en: Juyeop, ja: 注葉, zh: 注叶 }, mode: subway, routes: [ 3호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 킨텍스, en: Kintex, ja: キンテックス, zh: 韩国国际会展中心 }, mode: subway, routes: [ GTX-A ], walk_minutes: 14, estimated: true }
  - { name: { ko: 한수초등학교 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 가로수길 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 신우아파트·대원아파트 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-055:
  - { name: { ko: 원종, en: Wonjong, ja: ウォンジョン, zh: 远宗 }, mode: subway, routes: [ 서해선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 수주도서관·고강선사유적공원 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 간대미사거리 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 고강동우체국 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-056:
  - { name: { ko: 인제터미널 }, mode: bus, routes: [], walk_minutes: 9, estimated: true }
  - { name: { ko: 인제공영터미널(시외) }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
lib-057:
  - { name: { ko: 대성현대아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 향교입구 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 개운현대아파트 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-058:
  - { name: { ko: 새골 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 법원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 봉바위 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-059:
  - { name: { ko: 미리내도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 코아루시티 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 미리내사거리 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-060:
  - { name: { ko: 강원지방경찰청 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 박물관후문 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 박물관입구 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-061:
  - { name: { ko: 바이오산업진흥원 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 도민일보 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 기계공고 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-062: []
lib-063:
  - { name: { ko: 묵호, en: Mukho }, mode: subway, routes: [ KTX ], walk_minutes: 24, estimated: true }
lib-064:
  - { name: { ko: 덕포, en: Deokpo, ja: 徳浦, zh: 德浦 }, mode: subway, routes: [ 부산 2호선 ], walk_minutes: 3, estimated: true }
  - { name: { ko: 모덕, en: Modeok, ja: 毛徳, zh: 毛德 }, mode: subway, routes: [ 부산 2호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 덕포초·부산도서관, en: Deokpo Elementary School.Busan Library }, mode: bus, routes: [ "15", "31", "62", "123", "169", "338", 사상구1-1, 15(심야) ], walk_minutes: 1, estimated: true }
  - { name: { ko: 덕포시장 }, mode: bus, routes: [ "15", "31", "33", "59", "62", "110", "123", "160", "169", "338", 사상구1-1, 15(심야), 1004(심야) ], walk_minutes: 4, estimated: true }
  - { name: { ko: 남영아파트 }, mode: bus, routes: [ 33-1, "62", "133", 169-1, 사상구1-1 ], walk_minutes: 5, estimated: true }
lib-065:
  - { name: { ko: 국회부산도서관 }, mode: bus, routes: [ "3005", 강서구8-1, 시티투어-서부산테마 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 명지1동 행정복지센터 }, mode: bus, routes: [ "3", 128-1, 강서구8, 강서구8-1 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 더샵퍼스트월드2단지 }, mode: bus, routes: [ 강서구8, 강서구21 ], walk_minutes: 10, estimated: true }
lib-066:
  - { name: { ko: 배산, en: Baesan, ja: 盃山, zh: 杯山 }, mode: subway, routes: [ 부산 3호선 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 물만골, en: Mulmangol, ja: 水満谷, zh: 水满谷 }, mode: subway, routes: [ 부산 3호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 연산3동새마을금고·연제만화도서관 }, mode: bus, routes: [ 연제구6, 연제구7 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 한독아파트, en: Handok Apartment }, mode: bus, routes: [ 5-1, "20", "51", "57", "62", "63", "131", "141", 연제구2, 51(심야), 141(심야) ], walk_minutes: 3, estimated: true }
lib-067:
  - { name: { ko: 부산, en: Busan, ja: 釜山, zh: 釜山 }, mode: subway, routes: [ 부산 1호선, KTX ], walk_minutes: 8, estimated: true }
  - { name: { ko: 초량, en: Choryang, ja: 草梁, zh: 草梁 }, mode: subway, routes: [ 부산 1호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 부산역후문, en: Busan Station Back gate }, mode: bus, routes: [ 5-1, "172" ], walk_minutes: 1, estimated: true }
  - { name: { ko: 부산항국제여객터미널입구, en: Busan Port International Passenger Terminal Entrance }, mode: bus, routes: [ 5-1, "42", "172", "1004" ], walk_minutes: 5, estimated: true }
  - { name: { ko: 부산역 }, mode: bus, routes: [ "2", "17", "26", "27", 38-1, "40", "41", "43", "59", "61", "67", "81", "82", "85", "87", 88-1A, 88(A), "101", "103", "134", "167", "168", "171", "190", "508", "1001", "1003", "1004", 서구2-2, 2(심야), 26(아침), 508(심야), 1001(심야), 1003(심야), 1004(심야), 시티투어-그린, 시티투어-레드, 시티투어-서부산테마, 시티투어-야경, 시티투어-오렌지 ], walk_minutes: 8, estimated: true }
lib-068:
  - { name: { ko: 좌천, en: Jwacheon, ja: 佐川, zh: 佐川 }, mode: subway, routes: [ 부산 1호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 범일, en: Beomil, ja: 凡一, zh: 凡一 }, mode: subway, routes: [ 부산 1호선 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 나웅하이빌, en: Naung HighVil }, mode: bus, routes: [ "22", "38" ], walk_minutes: 2, estimated: true }
  - { name: { ko: 서광교회 }, mode: bus, routes: [ "29", "38", 38-1, "86", "186", 동구1, 동구1-1 ], walk_minutes: 4, estimated: true }
  - { name: { ko: 범일초등학교 }, mode: bus, routes: [ "22", "29", 38-1, "86", "87", "186", 동구1, 동구1-1 ], walk_minutes: 5, estimated: true }
lib-069:
  - { name: { ko: 절영아파트, en: Jeoryeong Apartment }, mode: bus, routes: [ "6", "7", "70", "71", "508", 508(심야) ], walk_minutes: 2, estimated: true }
  - { name: { ko: 와치종합사회복지관 }, mode: bus, routes: [ 영도구5 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 체육고등학교, en: Busan Physical Education High School }, mode: bus, routes: [ "6", "7", "70", "71", "113", "508", 508(심야) ], walk_minutes: 7, estimated: true }
lib-070:
  - { name: { ko: 양정, en: Yangjeong, ja: 楊亭, zh: 杨亭 }, mode: subway, routes: [ 부산 1호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 거제해맞이, en: Geojehaemaji }, mode: subway, routes: [ 동해선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 현대아파트101동 }, mode: bus, routes: [ 부산진구13 ], walk_minutes: 1, estimated: true }
  - { name: { ko: 양정현대아파트, en: Yangjeong Hyundai Apartment }, mode: bus, routes: [ "33", "44", "63", "131", "179", "506" ], walk_minutes: 1, estimated: true }
  - { name: { ko: 하마정, en: Hamajeong }, mode: bus, routes: [ "10", "31", "33", "43", "44", "52", "63", "77", "80", "111", 129-1, "131", "179", "506", 1002(심야) ], walk_minutes: 3, estimated: true }
lib-071:
  - { name: { ko: 지게골, en: Jigegol, ja: 支架谷, zh: 支架谷 }, mode: subway, routes: [ 부산 2호선 ], walk_minutes: 19, estimated: true }
  - { name: { ko: 못골, en: Motgol, ja: 池谷, zh: 池谷 }, mode: subway, routes: [ 부산 2호선 ], walk_minutes: 19, estimated: true }
  - { name: { ko: 우암파출소 }, mode: bus, routes: [ 남구3 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 우암도서관, en: Uam Library }, mode: bus, routes: [ "23", "26", "68", "134", 138-1, "168", 26(아침), 138-1(아침) ], walk_minutes: 2, estimated: true }
  - { name: { ko: 우암뉴서울아파트, en: Uam New Seoul Apartment }, mode: bus, routes: [ "51", 138-1, 남구5, 51(심야), 138-1(아침) ], walk_minutes: 2, estimated: true }
lib-072:
  - { name: { ko: 영대병원, en: Yeungnam University Hospital, ja: 嶺大病院, zh: 岭大病院 }, mode: subway, routes: [ 대구 1호선 ], walk_minutes: 6, estimated: true }
  - { name: { ko: 교대, en: National University of Education, ja: 敎大, zh: 教大 }, mode: subway, routes: [ 대구 1호선 ], walk_minutes: 16, estimated: true }
  - { name: { ko: 봉덕1동행정복지센터 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 신신정비공장1 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 영대병원역(3번출구) }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-073:
  - { name: { ko: 경대병원, en: Kyungpook Nat'l Univ. Hosp., ja: 慶大病院, zh: 庆大病院 }, mode: subway, routes: [ 대구 2호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 중앙로, en: Jungangno, ja: 中央路, zh: 中央路 }, mode: subway, routes: [ 대구 1호선 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 삼덕성당 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 국채보상운동기념공원 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 삼덕교회 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-074:
  - { name: { ko: 수성못, en: Suseongmot }, mode: subway, routes: [ 대구 3호선 ], walk_minutes: 5, estimated: true }
  - { name: { ko: 황금, en: Hwanggeum, ja: 黄金, zh: 黄金 }, mode: subway, routes: [ 대구 3호선 ], walk_minutes: 18, estimated: true }
  - { name: { ko: 대구공공시설관리공단동부사업소 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 두산동행정복지센터 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: TBC }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-075:
  - { name: { ko: 황금, en: Hwanggeum, ja: 黄金, zh: 黄金 }, mode: subway, routes: [ 대구 3호선 ], walk_minutes: 12, estimated: true }
  - { name: { ko: 수성못, en: Suseongmot }, mode: subway, routes: [ 대구 3호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 캐슬골드파크(1504동) }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
  - { name: { ko: 캐슬골드파크(1102동) }, mode: bus, routes: [], walk_minutes: 8, estimated: true }
  - { name: { ko: 교통연수원 }, mode: bus, routes: [], walk_minutes: 9, estimated: true }
lib-076:
  - { name: { ko: 각산, en: Gaksan, ja: 角山, zh: 角山 }, mode: subway, routes: [ 대구 1호선 ], walk_minutes: 8, estimated: true }
  - { name: { ko: 안심, en: Ansim, ja: 安心, zh: 安心 }, mode: subway, routes: [ 대구 1호선 ], walk_minutes: 13, estimated: true }
  - { name: { ko: 동부경찰서 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 신서화성파크드림아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 신서그린빌아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-077:
  - { name: { ko: 사월, en: Sawol, ja: 沙月, zh: 沙月 }, mode: subway, routes: [ 대구 2호선 ], walk_minutes: 7, estimated: true }
  - { name: { ko: 신매, en: Sinmae, ja: 新梅, zh: 新梅 }, mode: subway, routes: [ 대구 2호선 ], walk_minutes: 10, estimated: true }
  - { name: { ko: 고산도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 시지보성아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 신매시장 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-078:
  - { name: { ko: 남계촌 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 육판리 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 내남입구 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-079:
  - { name: { ko: 송정공원, en: Songjeong Park, zh: 松汀公园 }, mode: subway, routes: [ 광주 1호선 ], walk_minutes: 2, estimated: true }
  - { name: { ko: 공항, en: Airport, zh: 空港 }, mode: subway, routes: [ 광주 1호선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 송정공원역 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 송정파출소 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 송정모아아파트 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-080:
  - { name: { ko: 남광주, en: Namgwangju, zh: 南光州 }, mode: subway, routes: [ 광주 1호선 ], walk_minutes: 14, estimated: true }
  - { name: { ko: 문화전당, en: Culture Center, zh: 文化殿堂 }, mode: subway, routes: [ 광주 1호선 ], walk_minutes: 16, estimated: true }
  - { name: { ko: 기독병원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 학강초교 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 양림교 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-081:
  - { name: { ko: 구암, en: Guam, ja: 九岩, zh: 九岩 }, mode: subway, routes: [ 대전 1호선 ], walk_minutes: 24, estimated: true }
  - { name: { ko: 죽동예미지아파트 }, mode: bus, routes: [ "117" ], walk_minutes: 2, estimated: true }
  - { name: { ko: 죽동천년나무아파트 }, mode: bus, routes: [ "117", "704" ], walk_minutes: 3, estimated: true }
  - { name: { ko: 충대서문 }, mode: bus, routes: [ "1", "3", "117", "704", "708", "912" ], walk_minutes: 6, estimated: true }
lib-082:
  - { name: { ko: 서대전네거리, en: Seodaejeon negeori }, mode: subway, routes: [ 대전 1호선 ], walk_minutes: 24, estimated: true }
  - { name: { ko: 한밭도서관 }, mode: bus, routes: [ "311", "317", "618" ], walk_minutes: 2, estimated: true }
  - { name: { ko: 동산중고등학교 }, mode: bus, routes: [ "30", 33-1, 33-2, "311", "313", "315", "513", "615", "619" ], walk_minutes: 11, estimated: true }
lib-083:
  - { name: { ko: 대청병원 }, mode: bus, routes: [ "216", "301", "916" ], walk_minutes: 4, estimated: true }
  - { name: { ko: 정림초등학교 }, mode: bus, routes: [ "27", "615", "703" ], walk_minutes: 4, estimated: true }
  - { name: { ko: 정림삼거리 }, mode: bus, routes: [ "1", "20", "21", "22", "23", "24", "25", "26", "27", "41", "42", "46", 47-1, "115", "201", "202", "211", "216", "302", "615", "703", "2002" ], walk_minutes: 6, estimated: true }
lib-084:
  - { name: { ko: 강동초등학교 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 강동중학교 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 화암입구 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-085:
  - { name: { ko: 태화강, en: Taehwagang, ja: 太和江, zh: 太和江 }, mode: subway, routes: [ 동해선 ], walk_minutes: 17, estimated: true }
  - { name: { ko: 울산도서관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 현대문화1차아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 현대문화아파트1차 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-086:
  - { name: { ko: 병영초등학교입구 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 산전마을 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 병영성 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-087:
  - { name: { ko: 함월고·종갓집도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 유곡교 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 동원로얄정문 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-088:
  - { name: { ko: 산전교 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 한국폴리텍대학 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 병영성 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-089:
  - { name: { ko: 국립세종도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 문화체육관광부 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 충남대학교병원세종의원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-090:
  - { name: { ko: 고운뜰공원 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 시립도서관·대법원등기정보센터 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 가락마을8단지 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-091:
  - { name: { ko: 제천여중 청전파출소 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 금용APT }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 금용아파트 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-092:
  - { name: { ko: 오창호수도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 오창호수공원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 청주북부터미널 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-093:
  - { name: { ko: 동성슈퍼 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 주공아파트2·3단지 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 옥천종합상가 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-094:
  - { name: { ko: 의항1리·한국통신 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 의항1리·새말 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 생태교육관 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-095:
  - { name: { ko: 화수2리 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 둔당1리 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
  - { name: { ko: 남정1리 }, mode: bus, routes: [], walk_minutes: 11, estimated: true }
lib-096:
  - { name: { ko: 월천지구 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 배방농협월천지점 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 북수2리 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-097:
  - { name: { ko: 삼선산수목원 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 영랑사 }, mode: bus, routes: [], walk_minutes: 11, estimated: true }
  - { name: { ko: 덕동 }, mode: bus, routes: [], walk_minutes: 11, estimated: true }
lib-098:
  - { name: { ko: 전주시양묘장 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
  - { name: { ko: 인후부영3차아파트 }, mode: bus, routes: [], walk_minutes: 8, estimated: true }
  - { name: { ko: 아중호수·인교마을입구·아중요양병원 }, mode: bus, routes: [], walk_minutes: 9, estimated: true }
lib-099:
  - { name: { ko: 전주천·서학예술마을 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 서학예술마을·전주교대입구 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 남부시장 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-100:
  - { name: { ko: 전북대학교컨벤션센터 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 도립국악원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 전북대종점 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-101:
  - { name: { ko: 평화그린2차아파트 }, mode: bus, routes: [], walk_minutes: 13, estimated: true }
lib-102:
  - { name: { ko: 오목대·한옥마을 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 동부시장 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
  - { name: { ko: 기린대로 병무청 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-103:
  - { name: { ko: 전주, en: Jeonju }, mode: subway, routes: [ KTX ], walk_minutes: 7, estimated: true }
  - { name: { ko: 전주역첫마중길 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 동부대로전주역 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 전주역종점 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-104:
  - { name: { ko: 상월·하월 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 월곡 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 천북 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-105:
  - { name: { ko: 법원 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 부영2차아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 은진빌딩 }, mode: bus, routes: [], walk_minutes: 7, estimated: true }
lib-106:
  - { name: { ko: 전북대학병원내 }, mode: bus, routes: [], walk_minutes: 8, estimated: true }
  - { name: { ko: 건지산이지움 }, mode: bus, routes: [], walk_minutes: 9, estimated: true }
  - { name: { ko: 전북대학병원입구 }, mode: bus, routes: [], walk_minutes: 9, estimated: true }
lib-107:
  - { name: { ko: 시립중앙도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 그림책도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 중앙동주민센터 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-108:
  - { name: { ko: 정원에코힐아파트 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 부영7차아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 금당대주파크빌 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-109:
  - { name: { ko: 조례호수도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 조례마을 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 강남여고 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-110:
  - { name: { ko: 곡성, en: Gokseong }, mode: subway, routes: [ KTX ], walk_minutes: 5, estimated: true }
  - { name: { ko: 영운공원 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 알뜰주유소 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 곡성역전 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-111:
  - { name: { ko: 시립도서관 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 유달제일교회 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 목포시의료원 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-112:
  - { name: { ko: 반달마을 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 국립경주박물관 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 동궁과월지 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-113:
  - { name: { ko: 북구청 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 북부시장 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 도심환승센터 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
lib-114:
  - { name: { ko: 두호동행정복지센터 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 동부초등학교 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 두호삼거리 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-115:
  - { name: { ko: 코아루노블아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 부영아파트 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 선비도서관 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-116:
  - { name: { ko: 창원, en: Changwon }, mode: subway, routes: [ KTX ], walk_minutes: 13, estimated: true }
  - { name: { ko: 지혜의바다 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 소계시장 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 경남아파트 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
lib-117:
  - { name: { ko: 동선마을 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 지혜의바다 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 내삼공단입구 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
lib-118:
  - { name: { ko: 율하푸르지오4단지 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 화촌 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 율상푸르지오3단지 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-119:
  - { name: { ko: 산양중학교 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 산양우체국 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 남전마을회관 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-120:
  - { name: { ko: 외포 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 외포교회 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 상포 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-121:
  - { name: { ko: 함안중고교 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 가야초등학교 }, mode: bus, routes: [], walk_minutes: 12, estimated: true }
  - { name: { ko: 함안교회옆 }, mode: bus, routes: [], walk_minutes: 12, estimated: true }
lib-122:
  - { name: { ko: 한라도서관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 한라도서관입구/제주문학관 }, mode: bus, routes: [], walk_minutes: 8, estimated: true }
  - { name: { ko: 선덕어린이집 }, mode: bus, routes: [], walk_minutes: 10, estimated: true }
lib-123:
  - { name: { ko: 삼매봉도서관 }, mode: bus, routes: [], walk_minutes: 3, estimated: true }
  - { name: { ko: 삼매봉중계소입구 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 남성마을 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
lib-124:
  - { name: { ko: 우당도서관/국립제주박물관 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 국립제주박물관 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 우당도서관 입구 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-125:
  - { name: { ko: 민오름·제주꿈바당어린이도서관 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 해병대아파트입구 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 해병대 제9여단 }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
lib-126:
  - { name: { ko: 동홍 사거리 }, mode: bus, routes: [], walk_minutes: 2, estimated: true }
  - { name: { ko: 주공2단지/국립농산물품질관리원 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
  - { name: { ko: 주공2단지 }, mode: bus, routes: [], walk_minutes: 4, estimated: true }
lib-127:
  - { name: { ko: 조천도서관 }, mode: bus, routes: [], walk_minutes: 1, estimated: true }
  - { name: { ko: 함덕초등학교 }, mode: bus, routes: [], walk_minutes: 5, estimated: true }
  - { name: { ko: 함덕환승정류장(함덕해수욕장) }, mode: bus, routes: [], walk_minutes: 6, estimated: true }
