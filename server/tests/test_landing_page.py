import re

from tests.support.api import get_json
from tests.support.database import expire_rows


def test_page_names_the_list_and_its_owner(client, code):
    page = client.get(f"/i/{code}").text

    assert ">Weekly</h1>" in page
    assert "<bdi>Alex</bdi> invited you" in page


def test_page_links_to_the_app(client, code):
    assert f'href="punnet://i/{code}"' in client.get(f"/i/{code}").text


def test_link_works_with_a_trailing_slash(client, code):
    assert client.get(f"/i/{code}/").status_code == 200


def test_page_offers_the_link_to_copy(client, code):
    assert f'value="https://punnet.test/i/{code}"' in client.get(f"/i/{code}").text


def test_page_links_to_a_configured_app_store(start_app, code):
    client = start_app(app_store_url="https://store.test/punnet")

    assert 'href="https://store.test/punnet"' in client.get(f"/i/{code}").text


def test_page_joins_nobody(owner, non_member, list_id, code):
    assert non_member.send_request("GET", f"/i/{code}").status_code == 200

    assert owner.get_member_names(list_id) == ["Alex"]


def test_names_are_escaped(client, owner):
    get_json(owner.update_profile("<em>Alex"))
    code = owner.create_invitation(owner.create_list(name="</title><em>{{ 7 * 7 }}"))

    page = client.get(f"/i/{code}").text

    assert "<em>" not in page
    assert "&lt;/title&gt;&lt;em&gt;{{ 7 * 7 }}" in page


def test_expired_link_shows_the_not_found_page(client, code, database):
    expire_rows(database, "invitations")

    response = client.get(f"/i/{code}")

    assert response.status_code == 404
    assert "This invitation no longer works" in response.text


def test_expired_link_hides_the_list(client, code, database):
    expire_rows(database, "invitations")

    assert "Weekly" not in client.get(f"/i/{code}").text


def test_page_keeps_its_url_out_of_caches_and_referrers(client, code):
    headers = client.get(f"/i/{code}").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_static_files_of_the_page_are_served(client, code):
    paths = re.findall(r'"(/static/[^"]+)"', client.get(f"/i/{code}").text)

    assert {client.get(path).status_code for path in paths} == {200}


def test_temporary_failure_offers_a_retry(start_app, code):
    client = start_app(rate_limit_per_minute=1)
    client.get(f"/i/{code}")

    assert ">Try again</a>" in client.get(f"/i/{code}").text
