"""The terms that come from the catalog: its districts and its library names."""

import re
from dataclasses import dataclass

from chaekgil.assistant.scanner import normalize_text
from chaekgil.assistant.vocabulary import LiteralTerm, Meaning, create_literal_term, read_data_file
from chaekgil.catalog.schemas import Dataset, Library, LocalizedText

DISTRICT_SUFFIX = re.compile(r"(?:[시군구읍면동市郡区邑面洞]|-(?:si|gun|gu|eup|myeon|dong))$")
OPTIONAL_NAME_PART = re.compile(r"\s*\(.*?\)| (?:Public|Metropolitan|City)(?= Library)|시립")
# Without its suffix, a shorter Korean name such as 중구 is an ordinary syllable.
MIN_SHORTENED_DISTRICT_LENGTH = 3
MIN_NAME_FRAGMENT_LENGTH = 2


@dataclass(frozen=True)
class CatalogIndex:
    dataset: Dataset
    libraries_by_id: dict[str, Library]
    districts_by_name: dict[str, LocalizedText]
    district_terms: list[LiteralTerm]
    name_terms: list[LiteralTerm]
    names_by_id: dict[str, list[str]]

    def find_libraries_by_name_fragment(self, fragment: str) -> list[Library]:
        """A Latin fragment must be a whole word of the name."""
        if len(fragment) < MIN_NAME_FRAGMENT_LENGTH:
            return []
        key = fragment.casefold()
        return [
            library
            for library in self.dataset.libraries
            if any(
                key in (re.findall(r"\w+", name) if key.isascii() else name.replace(" ", ""))
                for name in map(str.casefold, self.names_by_id[library.id])
            )
        ]


_cached_index: CatalogIndex | None = None


def get_catalog_index(dataset: Dataset) -> CatalogIndex:
    """The store returns one Dataset instance per publication, so identity is the cache key."""
    global _cached_index

    index = _cached_index
    if index is None or index.dataset is not dataset:
        index = _cached_index = _build_catalog_index(dataset)
    return index


def _build_catalog_index(dataset: Dataset) -> CatalogIndex:
    aliases = read_data_file("library_aliases.yaml")
    districts = {library.district_i18n.ko: library.district_i18n for library in dataset.libraries}
    names_by_id = {
        library.id: _list_spellings(library.name_i18n) + aliases.get(library.name_i18n.ko, [])
        for library in dataset.libraries
    }
    return CatalogIndex(
        dataset=dataset,
        libraries_by_id={library.id: library for library in dataset.libraries},
        districts_by_name=districts,
        district_terms=[
            create_literal_term(spelling, Meaning("district", korean_name))
            for korean_name, district in districts.items()
            for spelling in _list_district_spellings(district)
        ],
        name_terms=[
            create_literal_term(name, Meaning("name", library_id))
            for library_id, names in names_by_id.items()
            for name in names
        ],
        names_by_id=names_by_id,
    )


def _list_spellings(text: LocalizedText) -> list[str]:
    """Each translation, with and without the parts that people leave out."""
    translations = [normalize_text(value) for value in text.model_dump().values()]
    shortened = [OPTIONAL_NAME_PART.sub("", value) for value in translations]
    return [spelling for spelling in dict.fromkeys(translations + shortened) if spelling]


def _list_district_spellings(district: LocalizedText) -> list[str]:
    spellings = _list_spellings(district)
    if len(district.ko) < MIN_SHORTENED_DISTRICT_LENGTH:
        return spellings
    return spellings + [DISTRICT_SUFFIX.sub("", spelling) for spelling in spellings]
