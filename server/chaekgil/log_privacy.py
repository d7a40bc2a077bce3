"""Keeps users' coordinates out of the logs of uvicorn and httpx."""

import logging


def remove_query_strings(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_log_privacy() -> None:
    logging.getLogger("uvicorn.access").addFilter(remove_query_strings)
    # At INFO, httpx logs the full URL of each outgoing request.
    logging.getLogger("httpx").setLevel(logging.WARNING)
