import logging
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from chaekgil.assistant.vocabulary import get_vocabulary
from chaekgil.database import Base
from chaekgil.main import create_app
from tests.factories import create_library


@pytest.fixture
def catalog(publish_libraries):
    publish_libraries([create_library()])


@pytest.mark.parametrize("text", ["a" * 500, "📚" * 500, "nul \0 byte", "{count} <script>"])
def test_accepts_any_text_within_the_limit(catalog, post_question, text):
    assert post_question(text).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"text": "a" * 501},
        {"text": "   "},
        {"language": "fr"},
        {"date": "9999-12-31"},
        {"deviceId": ""},
    ],
)
def test_rejects_an_invalid_request(catalog, post_question, overrides):
    assert post_question(**{"text": "Open today?"} | overrides).status_code == 422


def test_returns_503_before_a_dataset_is_published(post_question):
    assert post_question("Open today?").json()["code"] == "datasetNotPublished"


def test_21st_message_in_an_hour_gets_429_with_retry_after(
    catalog, ask_question, post_question, clock
):
    for _ in range(20):
        ask_question("Open today?")
    clock.now += timedelta(minutes=10)

    response = post_question("Open today?")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3000")


def test_rate_limit_ends_after_an_hour(catalog, ask_question, post_question, clock):
    for _ in range(20):
        ask_question("Open today?")
    clock.now += timedelta(hours=1)

    assert post_question("Open today?").status_code == 200


def test_rate_limit_counts_each_device_separately(catalog, ask_question, post_question):
    for _ in range(20):
        ask_question("Open today?")

    assert post_question("Open today?", deviceId="device-2").status_code == 200


def test_two_workers_admit_exactly_20_concurrent_messages(isolated_settings, request_body):
    with (
        TestClient(create_app(isolated_settings)) as first_worker,
        TestClient(create_app(isolated_settings)) as second_worker,
        ThreadPoolExecutor(20) as executor,
    ):
        workers = [first_worker, second_worker] * 20
        responses = list(
            executor.map(lambda worker: worker.post("/assistant", json=request_body), workers)
        )

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 20}


def test_question_and_device_id_are_not_stored(catalog, ask_question, session):
    ask_question("Libraries for zebras?", deviceId="private-device")

    rows = repr([session.execute(select(table)).all() for table in Base.metadata.sorted_tables])

    assert "zebras" not in rows
    assert "private-device" not in rows


def test_question_and_device_id_are_not_logged(catalog, ask_question, caplog):
    with caplog.at_level(logging.DEBUG):
        ask_question("Libraries for zebras?", deviceId="private-device")

    assert "zebras" not in caplog.text
    assert "private-device" not in caplog.text


def test_startup_compiles_the_japanese_and_chinese_vocabularies(create_client):
    get_vocabulary.cache_clear()

    create_client()

    assert get_vocabulary.cache_info().currsize == 2
