import json
import logging
import threading

import pytest
from fastapi.testclient import TestClient
from stand_in_model import BEHAVIORS, StandInModel, create_reply

from chaekgil.assistant.model_client import build_completions_url
from chaekgil.main import create_app
from tests.factories import create_library

FREE_FORM_QUESTION = "I feel gloomy and miss my hometown"
FAILING_BEHAVIORS = sorted(BEHAVIORS.keys() - {"correct", "closedLibraries", "inventedLibrary"})


@pytest.fixture
def model():
    with StandInModel() as model:
        model.start_in_background()
        yield model
        model.shutdown()


@pytest.fixture
def settings_overrides():
    return {}


@pytest.fixture
def client(create_client, model, publish_libraries, settings_overrides):
    publish_libraries(
        [
            create_library(id="open", parking="free"),
            create_library(id="closed", closing_rules=[{"type": "weekly", "weekday": 2}]),
            create_library(id="unknown", weekly_hours={}),
        ]
    )
    return create_client(assistant_model_url=model.url, **settings_overrides)


def set_reply(model, *reply_fields):
    model.behavior = lambda request: create_reply(*reply_fields)


def get_user_message(model):
    return json.loads(model.requests[-1]["messages"][1]["content"])


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/", "/v1/chat/completions"])
def test_completions_url_accepts_each_base(path):
    assert build_completions_url(f"http://model{path}") == "http://model/v1/chat/completions"


def test_returns_a_valid_reply_unchanged(ask_question):
    assert ask_question("Which libraries are open today?") == {
        "text": "Stand-in model: these libraries are open today.",
        "libraryIds": ["open"],
        "targetDate": "2027-01-12",
    }


def test_prompt_has_computed_schedules(ask_question, model):
    ask_question(FREE_FORM_QUESTION)

    prompt = model.requests[0]["messages"][0]["content"]
    assert "\nclosed|X|09-18|09-18|09-18|09-18|09-18|09-18\nunknown|?|?|" in prompt


def test_prompt_has_the_date_language_and_previous_answer(ask_question, model):
    ask_question("그중 주차는?", language="ko", contextLibraryIds=["open", "closed", "removed"])

    assert get_user_message(model) == {
        "today": "2027-01-12",
        "language": "Korean",
        "previousLibraryIds": ["open", "closed"],
        "question": "그중 주차는?",
    }


def test_prompt_adds_schedules_for_a_date_after_this_week(ask_question, model):
    ask_question("Which libraries are open on February 2?")

    assert "id|2027-02-02 Tue\nopen|09-18\nclosed|X" in get_user_message(model)["moreSchedules"]


def test_prompt_adds_the_address_of_a_named_library(ask_question, model):
    ask_question("Where is Test Library?")

    assert "1 Test-ro" in get_user_message(model)["details"]["open"]


def test_system_message_is_identical_for_all_requests_of_a_day(ask_question, model):
    ask_question("Open today?")
    ask_question("내일 여는 곳", language="ko", deviceId="device-2")

    assert model.requests[0]["messages"][0] == model.requests[1]["messages"][0]


def test_device_id_is_not_sent_to_the_model(ask_question, model):
    ask_question("Open today?", deviceId="private-device")

    assert "private-device" not in json.dumps(model.requests)


@pytest.mark.parametrize(
    "settings_overrides", [{"assistant_model_name": "local", "assistant_model_api_key": "secret"}]
)
def test_sends_the_configured_name_and_key(ask_question, model):
    ask_question("Open today?")

    assert (model.requests[0]["model"], model.authorization) == ("local", "Bearer secret")


def test_drops_an_id_outside_the_catalog_and_replaces_the_text(ask_question, model):
    set_reply(model, "Try these two.", ["open", "lib-atlantis"])

    assert ask_question(FREE_FORM_QUESTION) == {
        "text": "These libraries in this guide fit your question.",
        "libraryIds": ["open"],
    }


def test_drops_libraries_not_open_on_the_date_and_replaces_the_text(ask_question, model):
    model.behavior = BEHAVIORS["closedLibraries"]

    answer = ask_question(FREE_FORM_QUESTION, language="ko")

    assert answer["libraryIds"] == ["open"]
    assert answer["text"] == "1월 12일 화요일에 문을 여는 도서관이에요."


def test_says_so_when_every_library_was_dropped(ask_question, model):
    model.behavior = BEHAVIORS["inventedLibrary"]

    assert ask_question(FREE_FORM_QUESTION) == {
        "text": "I couldn’t find a library in this guide for that question.",
        "libraryIds": [],
    }


@pytest.mark.parametrize("target_date", [None, "2027-01-13"])
def test_checks_the_asked_day_when_the_model_omits_or_mistakes_it(ask_question, model, target_date):
    set_reply(model, "Both are open.", ["open", "closed"], target_date)

    answer = ask_question("Which libraries are open today?")

    assert (answer["libraryIds"], answer["targetDate"]) == (["open"], "2027-01-12")


def test_repeated_id_is_returned_once_with_the_text_kept(ask_question, model):
    set_reply(model, "This one.", ["open", "open"])

    assert ask_question(FREE_FORM_QUESTION) == {"text": "This one.", "libraryIds": ["open"]}


def test_checks_the_day_of_a_partly_understood_question_when_the_model_omits_it(
    ask_question, model
):
    set_reply(model, "Both are open.", ["open", "closed"])

    assert ask_question("Cozy libraries open today")["libraryIds"] == ["open"]


def test_free_form_question_is_not_limited_to_the_previous_answer(ask_question, model):
    set_reply(model, "This one.", ["open"])

    assert ask_question(FREE_FORM_QUESTION, contextLibraryIds=["closed"])["libraryIds"] == ["open"]


@pytest.mark.parametrize("text", ["Which one has parking?", "With parking?"])
def test_follow_up_cannot_widen_the_previous_answer(ask_question, model, text):
    set_reply(model, "These do.", ["open", "closed"])

    answer = ask_question(text, contextLibraryIds=["open", "unknown"])

    assert answer["libraryIds"] == ["open"]


@pytest.mark.parametrize(
    "text", ["", "x" * 1001, "Also try the Atlantis Library.", "아틀란티스도서관도 좋아요."]
)
def test_replaces_text_that_is_empty_too_long_or_names_an_unknown_library(
    ask_question, model, text
):
    set_reply(model, text, ["open"])

    assert ask_question(FREE_FORM_QUESTION)["text"].startswith("These libraries in this guide")


@pytest.mark.parametrize(
    "text", ["Perhaps Test Library will cheer you up.", "시험도서관이 좋겠어요."]
)
def test_keeps_text_that_names_a_catalog_library(ask_question, model, text):
    set_reply(model, text, ["open"])

    assert ask_question(FREE_FORM_QUESTION)["text"] == text


@pytest.mark.parametrize("behavior", FAILING_BEHAVIORS)
def test_catalog_query_answers_when_the_model_fails(ask_question, model, behavior):
    model.behavior = BEHAVIORS[behavior]

    assert ask_question("Open today?")["text"].startswith("I found one library open on Tuesday")


@pytest.mark.parametrize("behavior", FAILING_BEHAVIORS)
def test_returns_502_when_the_model_fails_on_a_free_form_question(post_question, model, behavior):
    model.behavior = BEHAVIORS[behavior]

    response = post_question(FREE_FORM_QUESTION)

    assert (response.status_code, response.json()["code"]) == (502, "modelUnavailable")


def test_returns_502_when_the_connection_is_refused(post_question, model):
    model.shutdown()
    model.server_close()

    assert post_question(FREE_FORM_QUESTION).status_code == 502


@pytest.mark.parametrize("settings_overrides", [{"assistant_model_timeout_seconds": 0.05}])
def test_returns_502_when_the_model_exceeds_the_timeout(post_question, model):
    has_responded = threading.Event()
    model.behavior = lambda request: has_responded.wait() and create_reply("Late.", [])

    response = post_question(FREE_FORM_QUESTION)
    has_responded.set()

    assert response.json()["detail"] == "The model request failed: TimeoutError."


def test_failure_log_quotes_neither_the_question_nor_the_reply(post_question, model, caplog):
    set_reply(model, FREE_FORM_QUESTION, [], FREE_FORM_QUESTION)

    with caplog.at_level(logging.DEBUG):
        post_question(FREE_FORM_QUESTION)

    assert "ValidationError" in caplog.text
    assert "gloomy" not in caplog.text


def test_holds_no_database_connection_during_the_model_call(model, isolated_settings, request_body):
    app = create_app(isolated_settings.model_copy(update={"assistant_model_url": model.url}))
    pool = app.state.session_factory.kw["bind"].pool
    checked_out_counts = []

    def record_connection_count(request):
        checked_out_counts.append(pool.checkedout())
        return create_reply("None.", [])

    model.behavior = record_connection_count
    with TestClient(app) as client:
        client.post("/assistant", json=request_body)

    assert checked_out_counts == [0]
