"""Attaches negations ("not in Seoul") and waivers ("I don't need parking") to their conditions."""

from dataclasses import replace

from chaekgil.assistant.scanner import Token

# English and Chinese put the operator before its operand, Korean and Japanese after it.
OPERATOR_DIRECTIONS = {
    "negatesNext": 1,
    "waivesNext": 1,
    "negatesPrevious": -1,
    "waivesPrevious": -1,
}
TRANSPARENT_CATEGORIES = {"library", "venue", "listRequest", "reference", "near", "week"}
CONJUNCTIONS = {"and", "or"}
LOCATION_CATEGORIES = {"region", "district"}


def apply_negations(tokens: list[Token]) -> list[Token]:
    """Return tokens without operators and waived conditions, with `is_negated` set."""
    operands_by_operator = {
        index: _find_operand_indexes(tokens, index, OPERATOR_DIRECTIONS[token.category])
        for index, token in enumerate(tokens)
        if token.category in OPERATOR_DIRECTIONS
    }
    # In "I don't want one without parking", the first negation cancels the second.
    cancelled_indexes = {
        operand_indexes[0]
        for index, operand_indexes in operands_by_operator.items()
        if operand_indexes and tokens[operand_indexes[0]].category == tokens[index].category
    }
    negated_indexes: set[int] = set()
    removed_indexes = set(operands_by_operator)
    for index, operand_indexes in operands_by_operator.items():
        if tokens[index].category.startswith("waives"):
            removed_indexes.update(operand_indexes)
        elif index not in cancelled_indexes:
            negated_indexes.update(operand_indexes)
    return [
        replace(token, is_negated=index in negated_indexes)
        for index, token in enumerate(tokens)
        if index not in removed_indexes
    ]


def _find_operand_indexes(tokens: list[Token], operator_index: int, direction: int) -> list[int]:
    """The nearest condition in the clause, and those of its sort that are listed with it."""
    indexes: list[int] = []
    index = operator_index + direction
    while 0 <= index < len(tokens):
        token = tokens[index]
        if not indexes:
            if token.category == "separator":
                break
            if token.category not in TRANSPARENT_CATEGORIES | CONJUNCTIONS:
                indexes.append(index)
        elif _continues_list(tokens, indexes[-1], index):
            indexes.append(index)
        elif token.category not in CONJUNCTIONS and token.value not in {",", "、"}:
            break
        index += direction
    return indexes


def _continues_list(tokens: list[Token], previous_index: int, index: int) -> bool:
    previous, token = tokens[previous_index], tokens[index]
    if token.start == previous.start:
        return True
    categories = {previous.category, token.category}
    if len(categories) > 1 and not categories <= LOCATION_CATEGORIES:
        return False
    first_index, last_index = sorted((previous_index, index))
    connectors = tokens[first_index + 1 : last_index]
    # After a plain comma comes the alternative, as in "not Seoul, Busan please".
    if any(connector.value == "," for connector in connectors):
        return any(later.category in CONJUNCTIONS for later in tokens[index - 1 : index + 2])
    return bool(connectors) or token.category in LOCATION_CATEGORIES
