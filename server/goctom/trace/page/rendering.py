"""Renders the public trace page. It has no script and loads nothing from another origin."""

import hashlib
from base64 import b64encode
from importlib.resources import files

from jinja2 import Environment, PackageLoader, StrictUndefined

from goctom.core.calendar import to_vietnam_date
from goctom.models.account import Locale
from goctom.trace.codes import format_trace_code
from goctom.trace.page.map_layout import build_map_layout
from goctom.trace.page.stage_text import describe_stage, describe_stage_title
from goctom.trace.page.translator import load_translator
from goctom.trace.schemas import Trace

# Inlined, so that the first paint needs one request on a weak signal.
_STYLESHEET = "".join(
    (files(__package__) / "styles" / f"{name}.css").read_text(encoding="utf-8")
    for name in ("theme", "base", "header", "map", "timeline", "product", "not_found")
)
_STYLESHEET_HASH = b64encode(hashlib.sha256(_STYLESHEET.encode()).digest()).decode()

CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; style-src 'sha256-{_STYLESHEET_HASH}'; font-src 'self'; "
    "img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

_environment = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
_environment.filters.update(trace_code=format_trace_code, vietnam_date=to_vietnam_date)
_environment.globals.update(
    stylesheet=_STYLESHEET, describe_stage=describe_stage, describe_stage_title=describe_stage_title
)


def render_trace_page(trace: Trace, locale: Locale, public_url: str) -> str:
    map_layout = build_map_layout(trace.sites, trace.legs) if trace.sites else None
    return _render_template(
        "trace.jinja", locale, trace=trace, map=map_layout, public_url=public_url
    )


def render_not_found_page(locale: Locale) -> str:
    return _render_template("not_found.jinja", locale)


def _render_template(name: str, locale: Locale, **context: object) -> str:
    translator = load_translator(locale)
    return _environment.get_template(name).render(
        context, locale=locale, translator=translator, t=translator.translate_key
    )
