"""Strict YAML reading."""

import re
from collections.abc import Hashable
from pathlib import Path
from typing import Any

import yaml
from pydantic import BaseModel, ConfigDict

from chaekgil.errors import CommandError
from chaekgil.text_files import read_text_file


class SourceModel(BaseModel):
    """A mapping in a staff YAML file."""

    model_config = ConfigDict(extra="forbid")


class _StrictLoader(yaml.CSafeLoader):
    """Refuses duplicate keys and reads every scalar except null as text.

    YAML 1.1 would read 10:30 as 630, 011000 as 4608 and `no` as False. The models convert the
    text by field type instead, so quotes never change a value.
    """

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        seen_keys = set()
        for key_node, _ in node.value:
            if key_node.value in seen_keys:
                raise yaml.MarkedYAMLError(
                    problem=f"duplicate key {key_node.value!r}", problem_mark=key_node.start_mark
                )
            seen_keys.add(key_node.value)
        return mapping


_StrictLoader.yaml_implicit_resolvers = {}
_StrictLoader.add_implicit_resolver(
    "tag:yaml.org,2002:null", re.compile(r"^(?:~|null|)$"), ["~", "n", ""]
)


def read_yaml_file(path: Path) -> object:
    text = read_text_file(path)
    try:
        return yaml.load(text, _StrictLoader)
    except yaml.MarkedYAMLError as error:
        location = _describe_location(text, error.problem_mark.line if error.problem_mark else 0)
        raise CommandError(f"{path}: {location}: {error.problem}") from error
    except yaml.YAMLError as error:
        raise CommandError(f"{path}: {error}") from error


def _describe_location(text: str, line_index: int) -> str:
    """Name the line and, in a library file, the library that contains it."""
    preceding_text = "\n".join(text.splitlines()[: line_index + 1])
    library_ids = re.findall(r"^- id: *(\S+)", preceding_text, re.MULTILINE)
    return ": ".join([*library_ids[-1:], f"line {line_index + 1}"])
