"""Decoding of the text files that staff edit."""

import math
import unicodedata
from pathlib import Path

from charset_normalizer import from_bytes

from chaekgil.errors import CommandError

MAX_FILE_BYTES = 20 * 1024 * 1024


def read_text_file(path: Path) -> str:
    """Return the NFC text of a UTF-8 or CP949 file of at most MAX_FILE_BYTES."""
    try:
        with path.open("rb") as file:
            content = file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise CommandError(f"{path}: cannot read the file: {error.strerror}") from error
    if len(content) > MAX_FILE_BYTES:
        raise CommandError(f"{path}: the file exceeds {MAX_FILE_BYTES // 1024**2} MiB; split it")

    # The default threshold rejects valid files that mix scripts and symbols, as titles do.
    match = from_bytes(content, cp_isolation=["utf_8", "cp949"], threshold=math.inf).best()
    if match is None:
        raise CommandError(
            f"{path}: the file is not UTF-8 or CP949 text; in a spreadsheet, save it as CSV UTF-8"
        )
    return unicodedata.normalize("NFC", str(match))
