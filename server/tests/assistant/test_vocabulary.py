"""The vocabulary and phrase tables against the bundled catalog."""

import json
import re
from string import Formatter

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chaekgil.assistant.catalog_answer import answer_from_catalog
from chaekgil.assistant.phrasebook import load_phrases
from chaekgil.assistant.query import build_query
from chaekgil.assistant.schemas import AssistantRequest
from chaekgil.catalog.enums import Amenity, KindTag, Language, Region
from chaekgil.settings import SERVER_DIRECTORY
from tests.assistant.evaluation import (
    NOW,
    QUESTION_DIRECTORY,
    evaluate_directory,
    load_bundled_dataset,
)

DATASET = load_bundled_dataset()
HOURS_QUESTIONS = {
    "ko": "{} 운영시간",
    "en": "{} hours",
    "ja": "{}の開館時間",
    "zh": "{}的开放时间",
}
AREA_QUESTIONS = {
    "ko": "{}의 도서관",
    "en": "Libraries in {}",
    "ja": "{}の図書館",
    "zh": "{}的图书馆",
}
QUESTION_WORDS = sorted(
    {
        word
        for path in QUESTION_DIRECTORY.rglob("*.yaml")
        for text in re.findall(r"text: (.+)", path.read_text())
        for word in re.findall(r"[a-zA-Z']+|\d+|\S{1,3}", text)
    }
)


def create_query(text, language, context_ids=()):
    request = AssistantRequest(
        text=text,
        language=language,
        date=NOW.date(),
        device_id="device-1",
        context_library_ids=list(context_ids),
    )
    return build_query(request, DATASET, NOW)


def read_app_prompts(language, group):
    path = SERVER_DIRECTORY.parent / f"src/i18n/locales/{language}/assistant.json"
    return json.loads(path.read_bytes())[group].values()


@pytest.fixture(
    scope="module", params=sorted(QUESTION_DIRECTORY.iterdir()), ids=lambda path: path.name
)
def results(request):
    return evaluate_directory(request.param, DATASET)


@pytest.mark.parametrize("language", Language)
def test_at_least_90_percent_of_answers_are_exactly_right(results, language):
    faults = [result.faults for result in results if result.language == language]

    assert len(faults) >= 20
    assert faults.count([]) / len(faults) >= 0.9


def test_no_answer_has_a_library_that_violates_a_condition(results):
    assert [result.text for result in results if result.violating_ids] == []


@pytest.mark.parametrize("language", Language)
def test_each_suggested_prompt_is_understood_as_a_new_search(language):
    for prompt in read_app_prompts(language, "prompts"):
        query = create_query(prompt, language, ["lib-001", "lib-002"])

        assert (query.question.unchecked_phrases, query.question.is_follow_up) == ((), False)
        assert answer_from_catalog(query).library_ids, prompt


@pytest.mark.parametrize("language", Language)
def test_each_suggested_follow_up_is_understood_as_a_follow_up(language):
    for prompt in read_app_prompts(language, "followUps"):
        question = create_query(prompt, language, ["lib-001", "lib-002"]).question

        assert (question.unchecked_phrases, question.refusal) == ((), None)
        assert question.refers_to_context, prompt


@pytest.mark.parametrize("language", Language)
def test_each_library_is_found_by_the_name_that_the_app_shows(language):
    for library in DATASET.libraries:
        name = getattr(library.name_i18n, language) or library.name_i18n.ko
        question = create_query(HOURS_QUESTIONS[language].format(name), language).question

        assert (question.named_ids, question.unchecked_phrases) == ((library.id,), ()), name


@pytest.mark.parametrize("language", Language)
def test_each_library_is_found_by_its_district(language):
    for library in DATASET.libraries:
        district = getattr(library.district_i18n, language) or library.district_i18n.ko
        query = create_query(AREA_QUESTIONS[language].format(district), language)

        assert library.id in answer_from_catalog(query).library_ids, district


@pytest.mark.parametrize("language", Language)
def test_phrases_have_the_same_keys_and_placeholders_as_english(language):
    def list_placeholders(phrases):
        return {
            key: {field for _, field, _, _ in Formatter().parse(template) if field}
            for key, template in phrases.items()
        }

    assert list_placeholders(load_phrases(language)) == list_placeholders(load_phrases(Language.EN))


def test_phrases_cover_every_region_kind_and_amenity():
    groups = {"regions": Region, "kinds": KindTag, "amenities": Amenity}
    keys = {f"{group}.{value}" for group, values in groups.items() for value in values}

    assert keys <= load_phrases(Language.EN).keys()


@settings(deadline=None, max_examples=300)
@given(
    words=st.lists(st.sampled_from(QUESTION_WORDS) | st.text(max_size=3), max_size=12),
    separator=st.sampled_from(["", " "]),
    language=st.sampled_from(Language),
    context_ids=st.lists(st.sampled_from(["lib-001", "lib-002", "removed"])),
)
def test_any_word_sequence_gets_an_answer(words, separator, language, context_ids):
    query = create_query(f"{separator.join(words)}?", language, context_ids)

    assert answer_from_catalog(query).text
