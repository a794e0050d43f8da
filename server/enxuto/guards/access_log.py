"""Removes the client address from Uvicorn's log."""

import logging

# HTTP requests are logged by the first logger and WebSocket handshakes by the second.
UVICORN_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")
REQUEST_LINE_PREFIX = '%s - "'


def _redact_client_address(record: logging.LogRecord) -> bool:
    if str(record.msg).startswith(REQUEST_LINE_PREFIX) and isinstance(record.args, tuple):
        record.args = ("-", *record.args[1:])
    return True


def install_access_log_filter() -> None:
    for logger_name in UVICORN_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(_redact_client_address)
