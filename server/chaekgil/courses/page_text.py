"""The share page's text in each language."""

from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True)
class PageText:
    locale: str
    language_name: str
    language_menu: str
    app_name: str
    tagline: str
    open_in_app: str
    get_app: str
    directions: str
    outline_label: str
    stop_kinds: dict[str, str]
    one_stop: str
    stop_count: str
    minutes: str
    hours: str
    on_foot: str
    estimate_notice: str
    hours_notice: str
    expiry: str
    not_found_title: str
    not_found_description: str
    outage_title: str
    outage_description: str
    date_pattern: str
    weekdays: tuple[str, ...]

    def format_date(self, day: date) -> str:
        return self.date_pattern.format(date=day, weekday=self.weekdays[day.weekday()])

    def format_stop_count(self, stop_count: int) -> str:
        return self.one_stop if stop_count == 1 else self.stop_count.format(stop_count)

    def format_walk(self, total_minutes: int, is_estimated: bool) -> str:
        hours, minutes = divmod(total_minutes, 60)
        parts = ["≈"] if is_estimated else []
        if hours:
            parts.append(self.hours.format(hours))
        if minutes:
            parts.append(self.minutes.format(minutes))
        return self.on_foot.format(" ".join(parts))


DEFAULT_LANGUAGE = "ko"

PAGE_TEXTS = {
    "ko": PageText(
        locale="ko",
        language_name="한국어",
        language_menu="언어",
        app_name="책길",
        tagline="도서관 나들이 코스",
        open_in_app="앱에서 열기",
        get_app="앱 받기",
        directions="길찾기",
        outline_label="코스 약도",
        stop_kinds={"library": "도서관", "restaurant": "음식점", "attraction": "볼거리"},
        one_stop="장소 1곳",
        stop_count="장소 {}곳",
        minutes="{}분",
        hours="{}시간",
        on_foot="도보 {}",
        estimate_notice="≈ 표시는 직선거리로 어림한 시간이에요.",
        hours_notice="운영시간은 바뀔 수 있어요. 방문 전에 도서관에 확인해 주세요.",
        expiry="이 링크는 {}까지 열 수 있어요.",
        not_found_title="더 이상 볼 수 없는 코스예요",
        not_found_description="공유한 코스는 90일 동안 보관돼요. 새 링크를 요청해 보세요.",
        outage_title="지금은 코스를 불러올 수 없어요",
        outage_description="일시적인 문제예요. 잠시 후 이 링크를 다시 열어 주세요.",
        date_pattern="{date.year}년 {date.month}월 {date.day}일 ({weekday})",
        weekdays=tuple("월화수목금토일"),
    ),
    "en": PageText(
        locale="en",
        language_name="English",
        language_menu="Language",
        app_name="Chaekgil",
        tagline="A day out at the library",
        open_in_app="Open in app",
        get_app="Get the app",
        directions="Directions",
        outline_label="Outline of the route",
        stop_kinds={"library": "Library", "restaurant": "Restaurant", "attraction": "Attraction"},
        one_stop="1 stop",
        stop_count="{} stops",
        minutes="{} min",
        hours="{} h",
        on_foot="{} on foot",
        estimate_notice="Times marked ≈ are estimated from the straight-line distance.",
        hours_notice="Opening hours may change. Check with the library before you go.",
        expiry="This link works until {}.",
        not_found_title="This course is no longer available",
        not_found_description="Shared courses are kept for 90 days. Ask for a new link.",
        outage_title="We can’t load this course right now",
        outage_description="The problem is temporary. Open this link again in a moment.",
        date_pattern="{weekday}, {date:%b} {date.day}, {date.year}",
        weekdays=("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"),
    ),
    "ja": PageText(
        locale="ja",
        language_name="日本語",
        language_menu="言語",
        app_name="Chaekgil",
        tagline="図書館おでかけコース",
        open_in_app="アプリで開く",
        get_app="アプリを入手",
        directions="経路",
        outline_label="コースの略図",
        stop_kinds={"library": "図書館", "restaurant": "飲食店", "attraction": "見どころ"},
        one_stop="1か所",
        stop_count="{}か所",
        minutes="{}分",
        hours="{}時間",
        on_foot="徒歩 {}",
        estimate_notice="≈ の付いた時間は直線距離からの目安です。",
        hours_notice="開館時間は変更される場合があります。ご来館前にご確認ください。",
        expiry="このリンクは{}まで有効です。",
        not_found_title="このコースは公開終了しました",
        not_found_description="共有コースの保存期間は90日です。新しいリンクをもらってください。",
        outage_title="現在コースを読み込めません",
        outage_description="一時的な問題です。しばらくしてからもう一度開いてください。",
        date_pattern="{date.year}年{date.month}月{date.day}日（{weekday}）",
        weekdays=tuple("月火水木金土日"),
    ),
    "zh": PageText(
        locale="zh-Hans",
        language_name="中文",
        language_menu="语言",
        app_name="Chaekgil",
        tagline="图书馆一日游路线",
        open_in_app="在应用中打开",
        get_app="获取应用",
        directions="导航",
        outline_label="路线示意图",
        stop_kinds={"library": "图书馆", "restaurant": "餐厅", "attraction": "景点"},
        one_stop="1个地点",
        stop_count="{}个地点",
        minutes="{}分钟",
        hours="{}小时",
        on_foot="步行 {}",
        estimate_notice="标有 ≈ 的时间按直线距离估算。",
        hours_notice="开放时间可能变动，前往之前请向图书馆确认。",
        expiry="此链接有效期至{}。",
        not_found_title="此路线已失效",
        not_found_description="分享的路线保留90天，请索取新链接。",
        outage_title="暂时无法加载此路线",
        outage_description="服务暂时出现问题，请稍后重新打开此链接。",
        date_pattern="{date.year}年{date.month}月{date.day}日 周{weekday}",
        weekdays=tuple("一二三四五六日"),
    ),
}


def select_language(requested_language: str, accept_language: str) -> str:
    """Browsers list Accept-Language in order of preference, so quality values are ignored."""
    for tag in (requested_language, *accept_language.split(",")):
        language = tag.split(";")[0].split("-")[0].strip().lower()
        if language in PAGE_TEXTS:
            return language
    return DEFAULT_LANGUAGE
