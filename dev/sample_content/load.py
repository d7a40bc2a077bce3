"""Loads server/content and the samples into the development database at DATABASE_URL.

Run it from server/ with `poetry run python ../dev/sample_content/load.py`.
"""

import sys
from datetime import UTC, datetime

from chaekgil.catalog.content.loader import load_content
from chaekgil.catalog.publishing import store_content
from chaekgil.clock import get_korean_date
from chaekgil.command_errors import describe_failure
from chaekgil.database import open_session
from chaekgil.settings import CONTENT_DIRECTORY
from programs_and_events import replace_sample_events, replace_sample_programs
from rankings import replace_sample_rankings


def load_development_content() -> None:
    content = load_content(CONTENT_DIRECTORY)
    libraries = content.dataset.libraries
    today = get_korean_date(datetime.now(UTC))
    with open_session() as session:
        # Unlike `catalog publish`, this accepts edited content under an unchanged version.
        store_content(session, content)
        replace_sample_programs(session, libraries, today)
        replace_sample_events(session, libraries, today)
        replace_sample_rankings(session, libraries, datetime.now(UTC))
        session.commit()
    print(f"Loaded {len(libraries)} libraries and the sample content.")


if __name__ == "__main__":
    try:
        load_development_content()
    except Exception as error:
        if message := describe_failure(error):
            sys.exit(message)
        raise
