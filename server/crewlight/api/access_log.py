"""Redaction of uvicorn's access log, because invite, call and calendar URLs contain tokens."""

import logging
import re

# Every token is longer than any fixed segment of a route. A UUID grants no access, so it is kept.
_TOKEN_SEGMENT = re.compile(r"/(?![0-9a-f]{8}-[0-9a-f-]{27}(?:/|$))[^/]{24,}")


def redact_access_record(record: logging.LogRecord) -> bool:
    """A logging filter that removes the query string and masks the tokens of the path."""
    match record.args:
        case (client_address, method, str(target), *other_arguments):
            path = _TOKEN_SEGMENT.sub("/***", target.partition("?")[0])
            record.args = (client_address, method, path, *other_arguments)
    return True
