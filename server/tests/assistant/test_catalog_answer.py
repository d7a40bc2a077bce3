import pytest

from tests.factories import create_library, create_public_holiday


def create_hours(open_time, close_time, **extra):
    return {str(day): {"open": open_time, "close": close_time, **extra} for day in range(7)}


@pytest.fixture(autouse=True)
def catalog(publish_libraries):
    publish_libraries(
        [
            create_library(
                id="seoul",
                name_i18n={"ko": "서울도서관", "en": "Seoul Metropolitan Library"},
                closing_rules=[{"type": "weekly", "weekday": 1}],
                weekly_hours=create_hours("09:00", "22:00"),
                parking="paid",
                amenities=["cafe"],
            ),
            create_library(
                id="hanok",
                name_i18n={"ko": "솔바람한옥도서관", "en": "Solbaram Hanok Library"},
                district_i18n={"ko": "종로구", "en": "Jongno-gu"},
                kind_tags=["hanok"],
                closing_rules=[
                    {"type": "nthWeekday", "weekday": 2, "nth": 2},
                    {"type": "nthWeekday", "weekday": 2, "nth": 4},
                    {"type": "publicHoliday", "holiday_kinds": ["independenceMovement"]},
                ],
                parking="none",
                phone="02-000-0000",
            ),
            create_library(
                id="seaside",
                name_i18n={"ko": "물결도서관", "en": "Mulgyeol Library"},
                region="busan",
                kind_tags=["seaside", "pictureBook"],
                weekly_hours=create_hours(
                    "10:00", "17:00", break_time={"start": "12:00", "end": "13:00"}
                ),
                holiday_hours={"open": "10:00", "close": "17:00"},
                parking="free",
            ),
            create_library(
                id="unknown",
                name_i18n={"ko": "안개도서관", "en": "Angae Library"},
                region="jeju",
                district_i18n={"ko": "서귀포시", "en": "Seogwipo-si"},
                weekly_hours={},
            ),
        ],
        public_holidays=[create_public_holiday()],
    )


@pytest.mark.parametrize(
    ("text", "expected_ids"),
    [
        ("Which libraries are open today?", ["seoul", "seaside"]),
        ("Which libraries are closed today?", ["hanok"]),
        ("Libraries open now", ["seoul"]),
        ("Libraries open late", ["seoul"]),
        ("Libraries open until 10", ["seoul"]),
        ("Libraries that close at 10pm", ["seoul"]),
        ("Libraries open at 9:30 tomorrow", ["seoul", "hanok"]),
        ("Libraries open on Monday and Tuesday", ["seaside"]),
        ("Libraries open on Monday or Tuesday", ["seoul", "hanok", "seaside"]),
        ("Libraries open on the next public holiday", ["seaside"]),
        ("Libraries with parking", ["seoul", "seaside"]),
        ("Libraries with free parking", ["seaside"]),
        ("Libraries without parking", ["hanok"]),
        ("A library in Seoul, I don't need parking", ["seoul", "hanok"]),
        ("I don't have a car. Libraries in Seoul?", ["seoul", "hanok"]),
        ("Libraries for a five-year-old", ["seaside"]),
        ("Libraries in Jung-gu, Busan", ["seaside"]),
        ("Libraries in Jongno or Busan", ["hanok", "seaside"]),
        ("Libraries not in Seoul, Busan or Daegu", ["unknown"]),
        ("A library, not Seoul, Busan please", ["seaside"]),
        ("Hanok or seaside libraries", ["hanok", "seaside"]),
        ("Seaside hanok libraries", []),
        ("Seoul libraries other than Seoul Library", ["hanok"]),
        ("서울 도서관 추천해 줘", ["seoul", "hanok"]),
        ("서울도서관", ["seoul"]),
        ("내일 서울도서관 문 닫아?", ["seoul"]),
        ("Is there no library open today in Seoul?", ["seoul"]),
        ("솔바람 몇 시까지 해?", ["hanok"]),
        ("오늘여는도서관알려줘", ["seoul", "seaside"]),
        ("서울이랑 부산 빼고 도서관", ["unknown"]),
        ("駐車場のある図書館はないですか", ["seoul", "seaside"]),
        ("駐車場のない図書館", ["hanok"]),
        ("有沒有停車場的圖書館", ["seoul", "seaside"]),
        ("I don't want libraries without parking", ["seoul", "seaside"]),
        ("주차장 없는 도서관은 빼고", ["seoul", "seaside"]),
        ("駐車場がない図書館は除いて", ["seoul", "seaside"]),
        ("不要没有停车场的图书馆", ["seoul", "seaside"]),
        ("除了首尔以外的图书馆", ["seaside", "unknown"]),
    ],
)
def test_returns_the_libraries_that_meet_the_conditions(ask_question, text, expected_ids):
    assert ask_question(text)["libraryIds"] == expected_ids


@pytest.mark.parametrize(
    ("today", "phrase", "expected_date"),
    [
        ("2027-01-12", "tomorrow", "2027-01-13"),
        ("2027-01-12", "on Tuesday", "2027-01-12"),
        ("2027-01-12", "next Tuesday", "2027-01-19"),
        ("2027-01-12", "this weekend", "2027-01-16"),
        ("2027-01-17", "this weekend", "2027-01-17"),
        ("2027-01-17", "next weekend", "2027-01-23"),
        ("2027-01-12", "on Sunday, January 24", "2027-01-24"),
        ("2027-01-12", "on the 5th", "2027-02-05"),
        ("2027-01-12", "on 2027-03-02", "2027-03-02"),
        ("2027-12-30", "on January 2", "2028-01-02"),
    ],
)
def test_resolves_the_day_from_the_request_date(ask_question, today, phrase, expected_date):
    assert ask_question(f"Libraries open {phrase}", date=today)["targetDate"] == expected_date


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "I found one library in Busan, by the sea, open on Sunday, January 17."),
        ("ko", "도서관 한 곳을 찾았어요.\n조건: 부산 · 바닷가 · 1월 17일 일요일 운영"),
        ("ja", "図書館が1館見つかりました。\n条件：釜山／海辺／1月17日（日曜日）に開館"),
        ("zh", "找到1家图书馆。\n条件：釜山，海边，1月17日（周日）开放"),
    ],
)
def test_states_the_applied_conditions_in_the_language(ask_question, language, expected_text):
    assert ask_question("By the sea in Busan on Sunday", language=language)["text"] == expected_text


def test_says_so_when_nothing_matches(ask_question):
    text = ask_question("Music libraries in Daegu")["text"]

    assert text.startswith("I couldn’t find a library in this guide in Daegu, for music.")


@pytest.mark.parametrize("phrase", ["dogs", "trampolines"])
def test_reports_a_condition_that_it_did_not_apply(ask_question, phrase):
    assert f"I can’t check “{phrase}”" in ask_question(f"Libraries in Busan with {phrase}")["text"]


@pytest.mark.parametrize(
    "text",
    [
        "Libraries in Gangneung open today",
        "오늘 강릉에서 여는 도서관",
        "부산역 도서관",
        "Libraries open on February 30",
        "Libraries open at 25:00",
        "Libraries open on Saturday and closed on Sunday",
        "Libraries closed at 8pm",
        "Libraries that close before 6pm today",
        "Libraries open on the second Monday of next month",
        "Libraries open January 20 to 22",
        "Libraries open every day except Monday to Wednesday",
        "A Seoul library open tomorrow or a Busan library open on Sunday",
        "삼일절 전날 여는 도서관",
        "来月の第2月曜日に開いている図書館",
        "下个月5号开门的图书馆",
        "A library, but not on Monday",
        "Best restaurants in Busan",
        "What is the capital of France?",
    ],
)
def test_returns_no_library_and_lists_its_capabilities_when_it_cannot_answer(ask_question, text):
    answer = ask_question(text)

    assert answer["libraryIds"] == []
    assert "Ask me by day, region or city" in answer["text"]


@pytest.mark.parametrize(
    ("text", "expected_fact"),
    [
        ("Seoul Library hours", "Monday: closed\nTuesday–Sunday: 09:00–22:00"),
        ("Is Seoul Library open on Monday?", "Closed on Monday, January 18."),
        ("Is Mulgyeol open today?", "Open 10:00–17:00 (break 12:00–13:00) on Tuesday, January 12."),
        ("Is Angae Library open today?", "The hours on Tuesday, January 12 aren’t known."),
        (
            "When is Solbaram Hanok Library closed?",
            "Closed on the second and fourth Tuesday of the month, on Independence Movement Day.\n"
            "The next closing day is Tuesday, January 12.",
        ),
        ("Can I park at Solbaram Library?", "There is no parking."),
        ("Can I park at Angae Library?", "I have no parking information."),
        ("Where is Mulgyeol Library?", "Address: 1 Test-ro, Jung-gu, Seoul"),
        ("Solbaram Hanok Library phone number", "Phone: 02-000-0000"),
        ("Does Seoul Library have a café?", "It has a café."),
        ("Does Angae Library have a café?", "The guide doesn’t list a café here."),
        ("Tell me about Angae Library", "A library for tests."),
    ],
)
def test_states_the_asked_fact_about_a_named_library(ask_question, text, expected_fact):
    _name, fact = ask_question(text)["text"].replace("• ", "").split("\n", 1)

    assert fact == expected_fact


@pytest.mark.parametrize(
    "text", ["Which one has parking?", "With parking?", "그중 주차 되는 곳은?"]
)
def test_follow_up_narrows_the_previous_answer(ask_question, text):
    assert ask_question(text, contextLibraryIds=["seoul", "hanok"])["libraryIds"] == ["seoul"]


def test_follow_up_keeps_the_previous_day(ask_question):
    answer = ask_question(
        "Which one has parking?",
        contextLibraryIds=["seoul", "hanok"],
        contextTargetDate="2027-01-17",
    )

    assert answer["targetDate"] == "2027-01-17"


def test_follow_up_about_one_library_states_the_fact(ask_question):
    answer = ask_question("Does it have parking?", contextLibraryIds=["hanok"])

    assert answer["text"].endswith("There is no parking.")


def test_ordinal_selects_from_the_previous_answer(ask_question):
    answer = ask_question("Where is the second one?", contextLibraryIds=["seaside", "seoul"])

    assert answer["libraryIds"] == ["seoul"]


def test_new_question_ignores_the_previous_answer(ask_question):
    answer = ask_question("Which libraries have parking?", contextLibraryIds=["hanok"])

    assert answer["libraryIds"] == ["seoul", "seaside"]
