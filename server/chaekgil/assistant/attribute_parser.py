"""Resolves the tokens of a question to the conditions other than its schedule."""

from dataclasses import replace

from chaekgil.assistant.conditions import CHILDREN_KINDS, Area, Conditions
from chaekgil.assistant.negation import CONJUNCTIONS, LOCATION_CATEGORIES
from chaekgil.assistant.scanner import Token, has_category, list_values


def parse_attributes(tokens: list[Token]) -> Conditions:
    kinds = list_values(tokens, "kind")
    excluded_kinds = list_values(tokens, "kind", is_negated=True)
    if list_values(tokens, "children", is_negated=True):
        excluded_kinds += CHILDREN_KINDS
    return Conditions(
        areas=_parse_areas(tokens, is_negated=False),
        excluded_areas=_parse_areas(tokens, is_negated=True),
        kinds=tuple(kinds),
        accepts_any_kind=len(kinds) > 1 and _has_between(tokens, "or", "kind"),
        excluded_kinds=tuple(excluded_kinds),
        is_for_children=bool(list_values(tokens, "children")),
        parking_values=_parse_parking(tokens),
        amenities=tuple(list_values(tokens, "amenity")),
        excluded_amenities=tuple(list_values(tokens, "amenity", is_negated=True)),
        excluded_ids=tuple(list_values(tokens, "name", is_negated=True)),
    )


def _parse_areas(tokens: list[Token], *, is_negated: bool) -> tuple[Area, ...]:
    """A district next to a region is within it, as in "부산 중구" and "Suwon, Gyeonggi"."""
    areas: list[Area] = []
    previous: Token | None = None
    for token in tokens:
        if token.category in CONJUNCTIONS:
            previous = None
        if token.category not in LOCATION_CATEGORIES or token.is_negated != is_negated:
            continue
        area = Area(**{token.category: token.value})
        if previous and previous.category != token.category:
            area = replace(areas.pop(), **{token.category: token.value})
            previous = None
        else:
            previous = token
        areas.append(area)
    return tuple(dict.fromkeys(areas))


def _parse_parking(tokens: list[Token]) -> tuple[str, ...]:
    if fees := [value for value in list_values(tokens, "parking") if value]:
        return tuple(fees)
    if excluded := list_values(tokens, "parking", is_negated=True):
        return {"": ("none",), "free": ("paid",), "paid": ("free",)}[excluded[0]]
    needs_parking = list_values(tokens, "parking") or list_values(tokens, "car")
    return ("free", "paid") if needs_parking else ()


def _has_between(tokens: list[Token], category: str, surrounding_category: str) -> bool:
    indexes = [
        index for index, token in enumerate(tokens) if token.category == surrounding_category
    ]
    return has_category(tokens[indexes[0] : indexes[-1]], category)
