import pytest
from pydantic import ValidationError

from chaekgil.settings import Settings

FIRST_FINGERPRINT = ":".join(["AB"] * 32)
SECOND_FINGERPRINT = ":".join(["01"] * 32)


def test_apple_association_names_app_and_course_paths(create_client):
    client = create_client(apple_team_id="ABCDE12345")

    response = client.get("/.well-known/apple-app-site-association")

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.chaekgil"], "components": [{"/": "/c/*"}]}
    ]


def test_android_association_lists_every_fingerprint(create_client):
    client = create_client(
        android_certificate_fingerprints=f"{FIRST_FINGERPRINT}, {SECOND_FINGERPRINT}"
    )

    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.chaekgil",
                "sha256_cert_fingerprints": [FIRST_FINGERPRINT, SECOND_FINGERPRINT],
            },
        }
    ]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_returns_404_without_its_setting(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404


@pytest.mark.parametrize("name", ["apple_team_id", "android_certificate_fingerprints"])
def test_settings_reject_malformed_app_link_value(name):
    with pytest.raises(ValidationError, match=name):
        Settings(_env_file=None, **{name: "AB:CD"})
