# docs/assistant.md describes the format of this table. Questions are converted to Simplified
# Chinese with `character_variants` before they are matched.
character_variants:
  圖图 書书 館馆 開开 門门 關关 閉闭 週周 禮礼 間间 時时 點点 幾几 號号 後后 現现 這这 裡里 裏里 個个 們们 嗎吗 麼么 麽么 還还 沒没 請请 問问 薦荐 帶带 親亲 兒儿 歲岁 寶宝
  車车 場场 費费 駕驾 樂乐 術术 藝艺 繪绘 邊边 灘滩 韓韩 傳传 統统 學学 築筑 標标 爾尔 濟济 島岛 慶庆 羅罗 廣广 區区 營营 業业 電电 話话 廳厅 適适 聽听 說说 訴诉 國国 與与
  較较 裡里 會会 讓让 給给 為为 對对 題题 遊游 覽览 讀读 園园 樓楼 輪轮 無无 礙碍 網网 寵宠 靜静 氣气 節节 聖圣 誕诞 膠胶 設设 計计 處处 麗丽 東东 陽阳 雲云 議议 遠远 離离 從从 歡欢 幫帮 謝谢

numbers:
  { 一: 1, 二: 2, 两: 2, 三: 3, 四: 4, 五: 5, 六: 6, 七: 7, 八: 8, 九: 9, 十: 10, 十一: 11, 十二: 12, 十三: 13, 十四: 14,
    十五: 15, 十六: 16, 十七: 17, 十八: 18, 十九: 19, 二十: 20, 二十一: 21, 二十二: 22, 二十三: 23, 二十四: 24, 二十五: 25,
    二十六: 26, 二十七: 27, 二十八: 28, 二十九: 29, 三十: 30, 三十一: 31, 中午: 12, 午夜: 24 }

fragments:
  week: (?:周|星期|礼拜)
  hour: (?P<hour>\d{1,2}|十[一二]?|[一二两三四五六七八九])
  meridiem: (?:(?P<am>上午|早上|早晨|凌晨|(?:晚上|夜里)(?=12|十二))|(?P<pm>下午|傍晚|晚上|晚|夜里|中午))
  relation: (?:(?P<after>以后|之后|过后|后)|(?P<before>以前|之前|前)|左右)

location_patterns:
  - ‹\w{2,}›(?:那边|这边|的?图书馆|有(?:什么|哪|没有)|哪)
  - (?:在|去|到|^)‹\w{2,}›
  - ›(?:附近|周边|周围|一带)
  - (?:站|市|区|郡|洞|岛|道)›
name_patterns:
  - ‹\w{2,}›图书馆
range_patterns:
  - 到|至

terms:
  dayOffset.-1: 昨天
  dayOffset.0: 今天, 今日, 今儿
  dayOffset.1: 明天, 明日, 明儿
  dayOffset.2: 后天
  dayOffset.3: 大后天
  dayOffset.0+period.late: 今晚, 今夜
  dayOffset.1+period.late: 明晚
  dayOffset.1+period.morning: 明早
  dayOffset: (?P<count>\d\d?|[两三四五六])天[以之]?后
  now: 现在, 目前, 此刻, 这会儿?, 当前, 这个(?:时间|点), 马上
  weekday.0: <week>[日天]
  weekday.1: <week>一
  weekday.2: <week>二
  weekday.3: <week>三
  weekday.4: <week>四
  weekday.5: <week>五
  weekday.6: <week>六
  weekend: 周末, 双休日?, 周六日
  workweek: 工作日, 平日
  everyDay: 每天, 全年无休, 天天
  week.0: (?:这个?|本)<week>(?![一二三四五六日天末]), (?:这个?|本)(?=<week>)
  week.1: 下个?<week>(?![一二三四五六日天末]), 下个?(?=<week>)
  week.2: 下下个?<week>(?![一二三四五六日天末]), 下下个?(?=<week>)
  unsupportedSchedule: |-
    (?:下+|上)个?月, 明年, (?:第[1-5一二三四五]|最后一)个?<week>[一二三四五六日天末]?, [前后]一天, 第二天, [\d一两三]个?(?:<week>|月)[以之]?后, \d\d?[-~到至]\d\d?[日号]
  date: (?:(?P<year>20\d\d)年)?(?:(?P<month>\d\d?|十[一二]?|[一二三四五六七八九])月)?(?P<day>\d\d?|[二三]?十[一二三四五六七八九]?|[一二三四五六七八九])[日号](?!线|游)
  holiday: (?:法定|公共)?(?:节假日|假日), 公休日
  holiday.newYear: 元旦
  holiday.seollal: 春节, 农历新年, 过年
  holiday.chuseok: 中秋节?, 秋夕
  holiday.children: 儿童节
  holiday.christmas: 圣诞节?
  clock: |
    <meridiem>?<hour>点钟?(?P<half>半)?才?(?P<until>关门|闭馆),
    (?P<until>到|至)?<meridiem>?(?<![晚早近远大小好])<hour>点钟?(?:(?P<minute>\d\d?)分?|(?P<half>半))?<relation>?,
    (?P<until>到|至)?(?P<pm>晚)<hour>点钟?(?P<half>半)?<relation>?,
    (?P<until>到|至)?<meridiem>?<hour>:(?P<minute>\d\d)<relation>?, (?P<until>到|至)?(?P<hour>中午|午夜)
  period.late: 晚(?:上|间|一?点)?(?:关门|闭馆)?, (?:关门|闭馆|关)得?(?:比较|很|最|较)?晚, 夜(?:间|里|晚), 深夜, 傍晚, 下班[以之]?后?
  period.early: 一大早, 清早, 早(?:一?点)?
  period.morning: 上午, 早上, 早晨
  period.afternoon: 下午
  period.allDay: 24 小时, 通宵, 二十四小时
  open: 开(?:门|放|馆|着)?, 营业, 运营, 开不开(?:门|放)?
  closed: 闭馆, 休馆, 休息, 关门, 关闭, 关着

  region.seoul: 首尔(?:特别市|市)?, 汉城
  region.busan: 釜山(?:广域市|市)?
  region.daegu: 大邱(?:广域市|市)?
  region.incheon: 仁川(?:广域市|市)?
  region.gwangju: 光州(?:广域市|市)?
  region.daejeon: 大田(?:广域市|市)?
  region.ulsan: 蔚山(?:广域市|市)?
  region.sejong: 世宗(?:特别自治市|市)?
  region.gyeonggi: 京畿道?
  region.gangwon: 江原(?:特别自治道|道)?
  region.chungbuk: 忠清北道, 忠北
  region.chungnam: 忠清南道, 忠南
  region.jeonbuk: 全罗北道, 全北(?:特别自治道)?
  region.jeonnam: 全罗南道, 全南
  region.gyeongbuk: 庆尚北道, 庆北
  region.gyeongnam: 庆尚南道, 庆南
  region.jeju: 济州(?:特别自治道|岛|道)?
  region.chungbuk+region.chungnam: 忠清道?
  region.jeonbuk+region.jeonnam: 全罗道?
  region.gyeongbuk+region.gyeongnam: 庆尚道?
  region.seoul+region.incheon+region.gyeonggi: 首都圈
  nearby: (?:我|这)(?:附近|周边), 离我(?:最|比较)?近, 最近的, ^附近

  kind.music: 音乐, 黑胶(?:唱片)?, 唱片, 爵士乐?, 听歌
  kind.art: 美术, 艺术, 设计, 绘画, 画册
  kind.pictureBook: 绘本, 图画书, 童话书?
  kind.seaside: (?<!上)大?海(?:边|景|滨|滩|岸)?(?!外), 沙滩
  kind.forest: 森林, 树林, 林中, 林间, 大?自然, 山[里中]
  kind.hanok: 韩屋, 传统(?:建筑|房屋|韩式)?, 韩式
  kind.literature: 文学, 诗歌, 诗集, 诗人
  kind.science: 科学, 科普, 科技, 天文
  kind.landmark: 地标性?, 建筑(?:很?(?:漂亮|有特色|特别))?, 标志性
  kind.neighborhood: (?:社区|小型?)(?=图书馆)
  children: 孩子, 小孩子?, 儿童, 小朋友, 宝宝, 娃娃?, 亲子, 幼儿, 婴儿, 小学生, 少儿, 儿子, 女儿, 孙[子女], 全家, 一家人, 家庭, (?:1[0-2]|\d|[一两二三四五六七八九十])岁
  parking: 停车(?:场|位)?, 车位, 泊车
  parking.free: 免费的?(?:停车(?:场|位)?|车位), 停车场?是?(?:免费|不要钱|不收费), (?:不收|免|没有|不用付)停车费
  parking.paid: (?:收费|付费)的?停车场?
  car: 开车, 自驾游?, 驾车, 租了?车
  amenity.nursingRoom: 母婴室, 哺乳室
  amenity.childrenRoom: 儿童(?:阅览室|区|室)
  amenity.cafe: 咖啡(?:厅|馆|店)?
  amenity.restaurant: 餐厅, 食堂
  amenity.wifi: 无线网络?, 上网
  amenity.wheelchairAccess: 轮椅, 无障碍(?:设施|通道)?
  amenity.elevator: 电梯
  amenity.accessibleRestroom: 无障碍(?:卫生间|厕所|洗手间)
  amenity.exhibitionSpace: 展厅, 展览(?:厅|空间|室), 画廊
  amenity.performanceHall: 演出厅, 音乐厅, 剧场
  amenity.mediaRoom: 多?媒体室
  amenity.makerSpace: 创客空间
  amenity.studyRoom: 自习室, 阅览室
  amenity.garden: 花园, 庭院
  amenity.terrace: 露台, 天台, 屋顶
  amenity.lockers: 储物柜, 寄存柜

  topic.hours: (?:开放|营业|开馆|闭馆|开门|关门)?时间, 几点(?:钟)?(?:关门|闭馆|关)?, 什么时候(?:关门|开门)
  topic.closingDays: (?:闭馆|休馆|休息)日, 哪一?天, 哪几天, <week>几
  topic.address: 地址, 位置, 怎么(?:去|走), 在什么地方
  topic.phone: 电话(?:号码)?, 联系方式
  when: 什么时候, 何时
  where: 哪(?:里|儿)?
  library: 图书馆, 没有图书馆
  listRequest: 哪些, 哪几?[个家间所座], 推荐, 有什么, 列出, 所有, 全部
  venue: 地方, 去处, 场所
  reference: 其中, (?:这|那)(?:些|几[个家])(?:里面?|当中|中)?, (?:这|那)(?:里面|家), 它们?, 刚才, 上面, 哪一[个家]
  ordinal.1: 第[一1][个家]
  ordinal.2: 第[二2][个家]
  ordinal.3: 第[三3][个家]
  near: 附近, 周边, 周围, 旁边, 靠近, 类似
  or: 或者?是?, 还是
  and: 和, 与, 跟, 以及, 及
  negatesNext: 不(?:是|在|要|想|能|可以)?, 没有?, 除了?, 非, 无, 别, 排除
  negatesPrevious: 以外, 之外, 除外
  waivesNext: 不需要, 不用, 无需, 不在乎, 住在, 从(?!<week>|[今明后本这下上早晚现\d一二两三四五六七八九十])
  waivesPrevious: 无所谓, 不重要
  unsupported: |
    宠物, 狗狗?, 猫, 安静, 漂亮, 好看, 最美, 最大, 有名, 著名, 网红, 人少, 人不多, 氛围, 免费, 门票, 收费, 中文(?:书籍?)?, 英文(?:书籍?)?, 外国人, 外文, 漫画, 小说,
    插座, 电脑, 打印, 地铁站?, 公交车?, 步行, 交通, 活动, 讲座, 展览, 借书?, 办[卡证], 预约, 风景, 湖边?, 公园, 拍照, 打卡, 青少年, 游泳池, 座位, 婴儿车, 充电桩?, 约会
  offTopic: 天气, 气温, 翻译, 菜谱, 美食, 好吃, 吃, 酒店, 机票, 出租车, 股票, 汇率, 笑话, 新闻, 电影院?, 博物馆, 美术馆, 动物园, 书店, 药店, 银行, 畅销书, 推荐(?:一|几)本书?, 写
  greeting: 你好, 您好, 谢谢, 你(?:能|会|可以)做什么
  filler: |
    请问?, 下?雨天, 麻烦, 帮我?, 给我?, 告诉, 介绍, 知道, 了解, 查(?:询|一下)?, 找, 想要?, 需要, 要, 希望, 打算, 计划, 准备, 喜欢, 可以, 能够?, 可不可以, 能不能, 有没有, 是不是, 是否, 会,
    从, 至, 我们?, 咱们?, 你, 他, 她, 有, 是, 在, 去, 到, 来, 带着?, 陪, 逛逛?, 玩, 看看?, 看[到见得], 听, 读, 喝, 坐, 进去?, 书籍?, 阅读, 学习, 参观, 旅游, 旅行, 出差, 使用, 提供, 设有, 配有, 允许,
    适合, 合适, 方便, 值得, 不错, 好, 友好, 比较, 很, 最, 特别, 非常, 还有?, 也, 都, 又, 就, 只, 才, 仍然?, 依然, 正常, 照常, 正在, 一起, 一下, 一些, 一[个家间所座], 几[个家], 多少, 多, 个, 家,
    什么, 啥, 怎么样, 如何, 那么?, 这, 那边, 那里, 这里, 其他, 别的, 另外, 而且, 并且, 同时, 但是?, 如果, 的话, 主题, 专门, 专业, 特色, 风格, 相关, 关[于於], 为主, 类, 式, 地区, 市区, 市内, 韩国, 全国, 公共, 位于,
    朋友, 里面?, 中, 内, 上, 边, 靠, 对, 以, 为, 期间, 时候, 当天, 具体, 信息, 情况, 不知道
  particle: '[的地得了吗呢吧啊呀么嘛哦啦着过]'
