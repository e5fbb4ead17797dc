"""What a browser or a phone's operating system requests. None of it is part of the JSON API."""

from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import FileResponse, HTMLResponse

from goctom.core.dependencies import AppSettings, DatabaseSession
from goctom.core.errors import CommonErrorCode, NotFoundError
from goctom.trace.errors import ProductNotFoundError
from goctom.trace.page.app_links import build_android_asset_links, build_apple_association
from goctom.trace.page.language import select_locale
from goctom.trace.page.rendering import (
    CONTENT_SECURITY_POLICY,
    render_not_found_page,
    render_trace_page,
)
from goctom.trace.service import trace_product

_ASSET_PATHS = {path.name: path for path in (Path(__file__).parent / "assets").iterdir()}
_ASSET_HEADERS = {"Cache-Control": "public, max-age=2592000"}
_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}

router = APIRouter(include_in_schema=False)


@router.get("/t/{code}")
def get_trace_page(
    code: str,
    session: DatabaseSession,
    settings: AppSettings,
    lang: str = "",
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    locale = select_locale(lang, accept_language)
    try:
        trace = trace_product(session, code)
    except ProductNotFoundError:
        return HTMLResponse(render_not_found_page(locale), 404, _PAGE_HEADERS)
    return HTMLResponse(render_trace_page(trace, locale, settings.public_url), 200, _PAGE_HEADERS)


@router.get("/assets/{name}")
def get_page_asset(name: str) -> FileResponse:
    if name not in _ASSET_PATHS:
        raise NotFoundError(CommonErrorCode.NOT_FOUND, f"No asset is named {name!r}")
    return FileResponse(_ASSET_PATHS[name], headers=_ASSET_HEADERS)


@router.get("/.well-known/assetlinks.json")
def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    return build_android_asset_links(settings.android_certificate_fingerprints)


@router.get("/.well-known/apple-app-site-association")
def get_apple_association(settings: AppSettings) -> dict[str, object]:
    return build_apple_association(settings.apple_team_id)
