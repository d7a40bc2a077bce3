"""Dataset version numbers.

A version is `content version * REVISIONS_PER_VERSION + revision`. Revision 0 is exactly what
`catalog export` bundles in the app. Each later change on the server, such as a program import,
adds one revision. Phones therefore refetch after an import, and the bundle of the next content
version is higher than every revision of this one.
"""

from chaekgil.errors import CommandError

REVISIONS_PER_VERSION = 10_000


def get_base_version(content_version: int) -> int:
    return content_version * REVISIONS_PER_VERSION


def get_content_version(version: int) -> int:
    return version // REVISIONS_PER_VERSION


def get_next_revision(version: int) -> int:
    if get_content_version(version + 1) != get_content_version(version):
        raise CommandError(
            f"Content version {get_content_version(version)} has no revision left. "
            "Increase `version` in dataset.yaml and publish."
        )
    return version + 1
