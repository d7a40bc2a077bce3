"""Converts the cataloging notation of 정보나루 records to text for display."""

import re

# ISBD puts a colon before a subtitle and an equals sign before a parallel title.
_SUBTITLE_SEPARATOR = re.compile(r" [:=] ?|(?<=[가-힣]):(?=[가-힣])")

_TRANSLATOR_ROLES = "옮김|옮긴이|역자|번역"
_ROLE_WORD = (
    f"(?:{_TRANSLATOR_ROLES}|지음|지은이|저자|저|글|글쓴이|그림|그린이|만화|동화|시|사진"
    "|원작|원저|엮음|엮은이|편역|기획|감수|해설|감독|출연|목소리)"
)
_ROLE = f"{_ROLE_WORD}(?:[·. ]{_ROLE_WORD})*"
_ROLE_PREFIX = re.compile(r"^[가-힣· ]{1,12}: ?")
_ROLE_SUFFIX = re.compile(rf" (?:{_ROLE}|[(\[]{_ROLE}[)\]])$")
# A credit ends at a semicolon, at a comma before "role:", or at a comma after a role.
_CREDIT_END = re.compile(rf";|,(?=[가-힣· ]{{1,12}}:)|( {_ROLE}| \({_ROLE}\)),")


def split_title(text: str) -> tuple[str, str | None]:
    """Split `소년이 온다 :한강 장편소설` into the title and the subtitle."""
    title, *remainder = _SUBTITLE_SEPARATOR.split(text, maxsplit=1)
    subtitle = re.sub(r" [=/] ?", " / ", "".join(remainder))
    return title, subtitle or None


def format_authors(text: str) -> str:
    """Reduce `글: 가 ;그림: 나 ;옮긴이: 다` to `가, 나`: names without roles or translators."""
    names: dict[str, bool] = {}
    for credit in map(str.strip, _CREDIT_END.sub(r"\1;", text).split(";")):
        name = _ROLE_SUFFIX.sub("", _ROLE_PREFIX.sub("", credit))
        is_translator = re.fullmatch(_TRANSLATOR_ROLES, credit.replace(name, "").strip(" :()[]"))
        if name:
            names.setdefault(re.sub(r"[,|] ?", ", ", name), bool(is_translator))
    authors = [name for name, is_translator in names.items() if not is_translator]
    return ", ".join(authors or names)


def normalize_cover_url(url: str) -> str | None:
    """Return an https URL, since phones block http, or None for the bookseller's placeholder."""
    match = re.fullmatch(r"https?://([!-~]{1,2000})", url)
    if match is None or "/noimg" in url:
        return None
    return f"https://{match[1]}"
