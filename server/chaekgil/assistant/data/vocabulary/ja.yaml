# docs/assistant.md describes the format of this table.
numbers: { 一: 1, 二: 2, 三: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9, 十: 10, 十一: 11, 十二: 12, 正午: 12 }

fragments:
  hour: (?P<hour>\d{1,2}|十[一二]?|[一二三四五六七八九])
  relation: (?:(?P<until>まで|に閉(?:ま|館))|(?P<after>以降|過ぎ|すぎ|より後)|(?P<before>より前|前)|から|頃|ごろ)
  meridiem: (?:(?P<am>午前|朝|夜(?=の?(?:12|十二)))|(?P<pm>午後|夕方|夜|晩))

location_patterns:
  - ‹\w{2,}›(?:の近|の周|のそば|近く|周辺|付近|エリア|あたり|辺り|に[あ行]|へ|で(?![きすし])|の?図書館|の.{1,8}図書館)
  - (?:駅|市|区|郡|洞|島|道)›
name_patterns:
  - ‹[^\u3040-\u309f›]{2,}›図書館
range_patterns:
  - から|より

terms:
  dayOffset.-1: 昨日
  dayOffset.0: 今日, 本日, きょう
  dayOffset.1: 明日, あした, あす
  dayOffset.2: 明後日, あさって
  dayOffset.3: しあさって
  dayOffset.0+period.late: 今夜, 今晩
  dayOffset.0+period.morning: 今朝
  dayOffset: (?P<count>\d\d?)日後
  now: 今(?:すぐ|から)?(?![月年回]), いま(?![すせし]), 現在, この時間
  weekday.0: 日曜日?
  weekday.1: 月曜日?
  weekday.2: 火曜日?
  weekday.3: 水曜日?
  weekday.4: 木曜日?
  weekday.5: 金曜日?
  weekday.6: 土曜日?
  weekend: 今?週末, 土日
  week.1+weekend: 来週末
  workweek: 平日
  everyDay: 毎日, (?:年中)?無休
  week.0: 今週
  week.1: 来週
  week.2: 再来週
  week.2+weekend: 再来週末
  unsupportedSchedule: 再?来[月年], 先[週月], (?:第[1-5一二三四五]|最終|最後の)(?:週|.曜日?), [前翌]日, (?:前|次)の日(?!曜), [\d一二三](?:週間|[かヶカ]月)後, \d\d?[-~〜]\d\d?日
  date: (?:(?P<year>20\d\d)年)?(?:(?P<month>\d\d?)月)?(?P<day>\d\d?)日
  holiday: 祝日, 祭日, 公休日
  holiday.newYear: 元日, 元旦
  holiday.seollal: 旧正月, ソルラル
  holiday.chuseok: 秋夕, チュソク
  holiday.children: (?:こども|子供|子ども)の日
  holiday.christmas: クリスマス(?!イブ)
  clock: |
    (?:<meridiem>の?)?<hour>時(?!間)(?:(?P<minute>\d\d?)分|(?P<half>半))?<relation>?,
    (?:<meridiem>の?)?<hour>:(?P<minute>\d\d)<relation>?, (?P<hour>正午)<relation>?
  period.late: (?:夜)?遅く(?:まで)?, 遅い時間, 夜間?, 深夜, 晩, 仕事(?:帰り|終わり|の後), 夕食後, おそくまで
  period.early: 朝?早く(?:から)?, 早朝, 朝一
  period.morning: 午前中?, 朝
  period.afternoon: 午後, 昼(?:過ぎ|間)?, 夕方
  period.allDay: 24時間, 一晩中
  open: 開(?:い|く|き|け|か), 開館, 営業, 運営, オープン, やって, あいて, 空いて
  closed: 休館, お?休み, 休(?:む|ん|ま), 休業, 閉館, 閉ま(?:って|る|り|ら)

  region.seoul: ソウル(?:特別市|市)?
  region.busan: (?:釜山|プサン)(?:広域市|市)?
  region.daegu: (?:大邱|テグ)(?:広域市|市)?
  region.incheon: (?:仁川|インチョン)(?:広域市|市)?
  region.gwangju: (?:光州|クァンジュ|クアンジュ)(?:広域市|市)?
  region.daejeon: (?:大田|テジョン)(?:広域市|市)?
  region.ulsan: (?:蔚山|ウルサン)(?:広域市|市)?
  region.sejong: (?:世宗|セジョン)(?:特別自治市|市)?
  region.gyeonggi: 京畿道?, キョンギ(?:ド|道)?
  region.gangwon: 江原(?:特別自治道|道)?, カンウォン(?:ド|道)?
  region.chungbuk: 忠清北道, 忠北
  region.chungnam: 忠清南道, 忠南
  region.jeonbuk: 全羅北道, 全北(?:特別自治道)?
  region.jeonnam: 全羅南道, 全南
  region.gyeongbuk: 慶尚北道, 慶北
  region.gyeongnam: 慶尚南道, 慶南
  region.jeju: (?:済州|チェジュ)(?:特別自治道|島|道|ド)?
  region.chungbuk+region.chungnam: 忠清道?
  region.jeonbuk+region.jeonnam: 全羅道?
  region.gyeongbuk+region.gyeongnam: 慶尚道?
  region.seoul+region.incheon+region.gyeonggi: 首都圏
  district.전주시: チョンジュ
  district.수원시: スウォン
  district.경주시: キョンジュ
  district.강릉시: カンヌン
  district.강남구: カンナム
  district.종로구: チョンノ, 鐘路
  district.해운대구: ヘウンデ
  nearby: (?:この|ここの?|現在地の?)(?:近く|周辺|辺), (?:ここから|一番|いちばん)近い, 最寄り, 近所

  kind.music: 音楽(?:鑑賞)?, レコード, lp, ジャズ, クラシック, ミュージック
  kind.art: 美術, アート, 芸術, デザイン, 絵画
  kind.pictureBook: 絵本, えほん, 童話
  kind.seaside: 海(?:辺|沿い|岸)?(?!外), オーシャンビュー, ビーチ, 浜辺
  kind.forest: 森林?, 自然, 緑, 山の中, 木々
  kind.hanok: 韓屋, ハノク, 伝統(?:的|家屋|建築)?(?:な建物)?
  kind.literature: 文学, 詩(?:集|人)
  kind.science: 科学, サイエンス, 天文, 宇宙
  kind.landmark: ランドマーク, 建築, 名所, 建物が(?:有名|素敵|すてき|きれい|美しい)
  kind.neighborhood: (?:小さな|小さい|町の|まちの|街の)(?=図書館)
  children: |
    お?子(?:ども|供|連れ|さん|様)?, こども, 親子, 児童, 幼児, 乳幼児, キッズ, 赤ちゃん, 小学生, (?:幼稚|保育)?園児, 息子, 娘, 孫, 家族(?:連れ)?, ファミリー,
    (?:1[0-2]|\d|[一二三四五六七八九十])[歳才]児?
  parking: 駐車(?:場|スペース)?, パーキング, 車[をが]?(?:停|止|と)め
  parking.free: (?:無料|タダ)[のでな]?(?:駐車場?|パーキング|車を(?:停|止)め), 駐車(?:場|料金|場代|代)?[がは]?(?:無料|タダ)
  parking.paid: 有料の?駐車場
  car: (?<![電列転])車, レンタカー, マイカー, 自動車, ドライブ, 運転
  amenity.nursingRoom: 授乳(?:室|スペース)?
  amenity.childrenRoom: (?:児童|子ども|子供)(?:室|コーナー), キッズ(?:スペース|ルーム|コーナー)
  amenity.cafe: (?:ブック)?カフェ, 喫茶店?, コーヒー
  amenity.restaurant: 食堂, レストラン
  amenity.wifi: ワイファイ, (?:インター)?ネット
  amenity.wheelchairAccess: 車(?:椅子|いす|イス), バリアフリー
  amenity.elevator: エレベーター?
  amenity.accessibleRestroom: (?:多目的|障害者用?)トイレ
  amenity.exhibitionSpace: 展示(?:室|スペース), ギャラリー
  amenity.performanceHall: (?:公演|コンサート)?ホール, 公演会?場
  amenity.mediaRoom: メディア(?:室|ルーム)
  amenity.makerSpace: メ[イー]カースペース
  amenity.studyRoom: 自習(?:室|スペース), 学習室, 閲覧室
  amenity.garden: 庭園?
  amenity.terrace: テラス, 屋上
  amenity.lockers: (?:コイン)?ロッカー

  topic.hours: (?:開館|営業|利用|閉館|運営)?時間, 何時(?:まで|から|に)?(?:閉ま|閉館)?, いつまで
  topic.closingDays: (?:定期)?(?:休館|休業|閉館)日, 定休日, お?休みの日, 何曜日?, 休日
  topic.address: 住所, 所在地, 行き方, アクセス, 位置, (?<=の)場所
  topic.phone: 電話(?:番号)?, 連絡先
  when: いつ
  where: どこ
  library: 図書館, としょかん, ライブラリー?
  listRequest: おすすめ, オススメ, お[勧薦]め, どの, どんな, 一覧, 全部, リスト
  venue: ところ, とこ, 場所, 所, スポット, 施設
  reference: (?:その|この|それらの|これらの)(?:中|なか|うち|図書館), どれ, どちら, どっち, そこ, それ(?!では|じゃ|なら), さっきの
  ordinal.1: 最初の, (?:1|一)(?:番目|つ目)
  ordinal.2: (?:2|二)(?:番目|つ目)
  ordinal.3: (?:3|三)(?:番目|つ目)
  near: 近く, 近い, 周辺, 付近, 近郊, そば, 似た
  or: または, もしくは, あるいは, それとも, (?<![\u3040-\u309f])[かや](?![\u3040-\u309f])
  and: (?<![\u3040-\u309f])と(?![\u3040-\u309f]), および
  negatesPrevious: 以外, 除(?:く|いて|いた|き), (?:では|じゃ)?な(?:い|く)(?!です?か|でしょう|か|の[?か]|\?|$), なし, 無し, 無い, 不可, の外, 郊外, 抜き
  waivesPrevious: 不要, いらない, 要らない, いりません, (?:なくて|無くて)も, 必要(?:ない|ありません), に住んで, 在住
  unsupported: |
    ペット(?:同伴|可)?, 犬, 猫, 静か, おしゃれ, オシャレ, きれい, 綺麗, 美しい, 大きい, 大きな, 広い, 有名, 人気, 雰囲気, 無料, 入[館場]料, 料金, 日本語, 英語, 外国(?:人|語), 漫画, マンガ, まんが, 小説,
    コンセント, 電源, パソコン, 地下鉄, 電車, バス, 徒歩, 駅(?:近|チカ|から), イベント, プログラム, 展示会?, 貸し?出し?, 借り, 予約, 景色, 眺め, 湖, 公園, 写真, (?:インスタ)?映え, プール, 座席, ベビーカー, 充電, デート
  offTopic: 天気, 気温, 翻訳, レシピ, 作り方, グルメ, ホテル, 航空券, タクシー, 株価?, 為替, 両替, ニュース, 映画館?, 博物館, 美術館, 動物園, 本屋, 書店, 薬局, 銀行, 食べ, ランチ, おいしい, 美味しい, ベストセラー, おすすめの本
  greeting: こんにちは, こんばんは, ありがとう, 何が(?:でき|出来)
  filler: |
    教え, 知(?:り|って), 探(?:し|す), 調べ, 見(?:え|せ|る|ら|た|つ|な|に|て), 行(?:き|く|け|っ|こ), 訪(?:れ|ね|問), 寄(?:り|れ|る|っ), 入(?:れ|り|る|館), 使(?:え|い|う), 読(?:め|み|む|ん|書), [聴聞](?:け|き|く|い), 飲(?:め|み),
    回(?:り|る|っ), 巡(?:り|る|っ), 雨の日, 楽し, 遊(?:べ|び|ぶ), 過ご, 連れ, 思(?:い|っ|う), 考え, 好き, 大好き, 良(?:い|さ), 欲し, お願い, 下さい, 出来, 有(?:り|る), 囲まれ, 眺め(?=な|ら), 持(?:っ|ち), 出かけ, 向(?:け|き), 付き?, 併設, 完備, 対応, 専門, 特化, 関連, 関係, 中心, 充実, 豊富,
    利用, 可能, 紹介, 案内, 検索, 確認, 情報, 旅行, 観光, 滞在, 予定, 勉強, 一緒, 一人, 友達, 友人, 私, 僕, 本, 何, 中, 内, 方, 時, 日, 系, 風, 用, 的, 市内, 地域, 地方, 韓国, 全国, 公共, 公立, 今度, 次, 他, 一番, 大丈夫, 小さ[いな], 建物, 多い,
    テーマ, エリア, スタイル, ok, すみません
  particle: '[\u3040-\u309f]'
