"""JSON logs on standard output, for this package and for its libraries."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging(level: int = logging.INFO, library_level: int = logging.WARNING) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[library_handler], level=library_level, force=True)


def format_exception(exc_info: ExcInfo) -> str:
    """Return the type and stack of an exception and of its causes.

    Messages are left out: those of PostgreSQL, SMTP servers and Pydantic quote the offending value,
    which can be an email address or a code.
    """
    lines = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
        lines.extend(traceback.format_tb(error.__traceback__))
        error = error.__cause__
    return "".join(lines)
