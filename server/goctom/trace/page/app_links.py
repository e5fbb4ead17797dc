"""The documents that let Android and iOS open trace links in the installed app."""

from goctom.core.errors import CommonErrorCode, NotFoundError

APPLICATION_ID = "vn.goctom.app"


def build_android_asset_links(fingerprints: list[str]) -> list[dict[str, object]]:
    if not fingerprints:
        raise NotFoundError(
            CommonErrorCode.NOT_FOUND, "GOCTOM_ANDROID_CERTIFICATE_FINGERPRINTS is not set"
        )
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": APPLICATION_ID,
                "sha256_cert_fingerprints": [fingerprint.upper() for fingerprint in fingerprints],
            },
        }
    ]


def build_apple_association(team_id: str | None) -> dict[str, object]:
    if team_id is None:
        raise NotFoundError(CommonErrorCode.NOT_FOUND, "GOCTOM_APPLE_TEAM_ID is not set")
    detail = {"appIDs": [f"{team_id}.{APPLICATION_ID}"], "components": [{"/": "/t/*"}]}
    return {"applinks": {"details": [detail]}}
