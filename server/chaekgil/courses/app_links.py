"""What connects a shared link to the installed app."""

from urllib.parse import quote

from fastapi import APIRouter

from chaekgil.errors import NotFoundError
from chaekgil.settings import Settings, SettingsDependency

APP_ID = "app.chaekgil"
APP_SCHEME = "chaekgil"

# Pairs of a store's name and the app's URL in it.
StoreLinks = tuple[tuple[str, str], ...]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


def get_store_links(settings: Settings) -> StoreLinks:
    store_urls = {"App Store": settings.app_store_url, "Google Play": settings.play_store_url}
    return tuple((name, str(url)) for name, url in store_urls.items() if url)


def build_app_url(share_id: str, user_agent: str, fallback_url: str) -> str:
    """KakaoTalk's browser bypasses app links, and on Android it needs an intent: URL."""
    if "Android" not in user_agent:
        return f"{APP_SCHEME}://c/{share_id}"
    return (
        f"intent://c/{share_id}#Intent;scheme={APP_SCHEME};package={APP_ID};"
        f"S.browser_fallback_url={quote(fallback_url, safe='')};end"
    )


@router.get("/apple-app-site-association")
async def get_apple_association(settings: SettingsDependency) -> dict[str, object]:
    if settings.apple_team_id is None:
        raise NotFoundError("APPLE_TEAM_ID is not set.")
    details = {"appIDs": [f"{settings.apple_team_id}.{APP_ID}"], "components": [{"/": "/c/*"}]}
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: SettingsDependency) -> list[dict[str, object]]:
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
