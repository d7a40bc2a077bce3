"""Scores the catalog query on labelled questions.

    python -m tests.assistant.evaluation [tests/assistant/questions/first_set]

A label states conditions, and this module derives the expected libraries from the current catalog:

    dates, closed, any_date   open on every date (closed on it; open on at least one)
    at, until, after, late    open at a time, until a time or later, past a time, until 20:00
    regions, districts        in one of them; excluded_regions and excluded_kinds are the inverse
    kinds, any_kinds          has all of the kind tags; has one of them
    children, parking, amenities
    library, topics           the one library that is named and the facts asked for
    narrows                   chooses among the answer that the question's `previous` describes
    unchecked                 the answer must report a condition that it could not apply
    declined                  no library, and the answer says what can be asked
"""

import json
import sys
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

import yaml

from chaekgil.assistant.catalog_answer import answer_from_catalog
from chaekgil.assistant.query import build_query
from chaekgil.assistant.schemas import AssistantRequest
from chaekgil.catalog.schedule import get_day_schedule
from chaekgil.catalog.schemas import Dataset
from chaekgil.clock import KOREAN_TIME_ZONE
from chaekgil.settings import SERVER_DIRECTORY

QUESTION_DIRECTORY = Path(__file__).parent / "questions"
NOW = datetime(2027, 1, 14, 15, 0, tzinfo=KOREAN_TIME_ZONE)


@dataclass
class Result:
    language: str
    text: str
    answer_text: str
    faults: list[str]
    violating_ids: set[str]


def load_bundled_dataset():
    path = SERVER_DIRECTORY.parent / "assets/data/dataset.json"
    return Dataset.model_validate(json.loads(path.read_bytes()))


def evaluate_directory(directory, dataset):
    return [
        evaluate_question(case, path.stem, dataset)
        for path in sorted(directory.glob("*.yaml"))
        for case in yaml.safe_load(path.read_bytes())
    ]


def evaluate_question(case, language, dataset):
    label = case["expected"]
    previous_ids = find_expected_ids(case["previous"], dataset) if "previous" in case else set()
    request = AssistantRequest(
        text=case["text"],
        language=language,
        date=NOW.date(),
        device_id="evaluation",
        context_library_ids=sorted(previous_ids),
    )
    query = build_query(request, dataset, NOW)
    answer = answer_from_catalog(query)

    expected_ids = find_expected_ids(label, dataset)
    if label.get("narrows"):
        expected_ids &= previous_ids
    question = query.question
    checks = {
        "libraries": set(answer.library_ids) == expected_ids,
        "declined": bool(question.refusal) == label.get("declined", False),
    }
    if not label.get("declined"):
        has_one_date = "dates" in label and not label.get("any_date")
        checks["date"] = answer.target_date == (label["dates"][0] if has_one_date else None)
        checks["unchecked"] = bool(question.unchecked_phrases) == label.get("unchecked", False)
        checks["topics"] = set(question.topics) == set(label.get("topics", []))
    return Result(
        language,
        case["text"],
        answer.text,
        [name for name, has_passed in checks.items() if not has_passed],
        set(answer.library_ids) - expected_ids,
    )


def find_expected_ids(label, dataset):
    if label.get("declined"):
        return set()
    if "library" in label:
        return {item.id for item in dataset.libraries if item.name_i18n.ko == label["library"]}
    return {
        library.id
        for library in dataset.libraries
        if matches_attributes(library, label) and matches_schedule(library, label, dataset)
    }


def matches_attributes(library, label):
    kinds = set(library.kind_tags)
    has_children_room = "childrenRoom" in library.amenities
    return (
        library.region in label.get("regions", [library.region])
        and library.district_i18n.ko in label.get("districts", [library.district_i18n.ko])
        and library.region not in label.get("excluded_regions", [])
        and kinds >= set(label.get("kinds", []))
        and bool(kinds & set(label.get("any_kinds", kinds)))
        and not kinds & set(label.get("excluded_kinds", []))
        and (not label.get("children") or has_children_room or kinds & {"children", "pictureBook"})
        and library.parking in label.get("parking", [library.parking])
        and set(library.amenities) >= set(label.get("amenities", []))
    )


def matches_schedule(library, label, dataset):
    def matches_day(day):
        schedule = get_day_schedule(library, dataset.public_holidays, day)
        if label.get("closed"):
            return schedule.state == "closed"
        hours = schedule.hours
        return (
            schedule.state == "open"
            and ("at" not in label or hours.open <= label["at"] < hours.close)
            and hours.close >= label.get("until", "20:00" if label.get("late") else "00:00")
            and hours.close > label.get("after", "00:00")
        )

    if "dates" in label:
        return (any if label.get("any_date") else all)(map(matches_day, label["dates"]))
    if label.keys() & {"late", "until", "after"}:
        return any(matches_day(NOW.date() + timedelta(days=offset)) for offset in range(7))
    return True


def print_report(results):
    for result in results:
        if result.faults:
            print(f"{result.text}\n  {result.faults} {result.answer_text!r}")
    for language in sorted({result.language for result in results}):
        faults = [result.faults for result in results if result.language == language]
        print(f"{language}: {faults.count([])}/{len(faults)}")
    exact_count = sum(not result.faults for result in results)
    violation_count = sum(bool(result.violating_ids) for result in results)
    print(f"Exactly right: {exact_count}/{len(results)}. With a wrong library: {violation_count}.")


if __name__ == "__main__":
    for directory in list(map(Path, sys.argv[1:])) or sorted(QUESTION_DIRECTORY.iterdir()):
        print(f"# {directory.name}")
        print_report(evaluate_directory(directory, load_bundled_dataset()))
