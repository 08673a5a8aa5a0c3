"""A thin client of the API. Calls that arrange a test raise unless they succeed."""

from itertools import chain

from app.core.constants import MAX_BATCH_SIZE
from app.models.ids import generate_id
from dev.records import build_batch, build_header, build_item
from tests.support.polling import wait_until


def get_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")


def wait_until_healthy(client):
    """A worker accepts requests before its LISTEN connection is up, but refuses sockets."""
    wait_until(lambda: client.get("/health").is_success)


def create_nonce(client):
    return get_json(client.post("/sessions/nonce"))["nonce"]


def post_identity_token(client, identity_token, display_name=None):
    body = {"identityToken": identity_token, "displayName": display_name}
    return client.post("/sessions", json=body)


def sign_in(client, display_name="Alex", account=None):
    identity_token = f"test:{account or generate_id()}:{create_nonce(client)}"
    return ApiUser(client, get_json(post_identity_token(client, identity_token, display_name)))


def sign_in_as_guest(client, code):
    body = {"code": code, "displayName": "Robin"}
    return ApiUser(client, get_json(client.post("/sessions/guest", json=body)))


def index_items(pages):
    """Return the last item or tombstone that `pages` hold for each id."""
    entries = chain.from_iterable(page["items"] + page["itemTombstones"] for page in pages)
    return {entry["id"]: entry for entry in entries}


class ApiUser:
    def __init__(self, client, session):
        self.client = client
        self.session = session
        self.id = session["userId"]
        self.access_token = session["accessToken"]

    def send_request(self, method, path, **options):
        headers = {
            "Authorization": f"Bearer {self.access_token}",
            "Content-Type": "application/json",
        }
        return self.client.request(method, path, headers=headers, **options)

    def refresh_session(self):
        body = {"refreshToken": self.session["refreshToken"]}
        return self.client.post("/sessions/refresh", json=body)

    def update_profile(self, display_name):
        return self.send_request("PATCH", "/me", json={"displayName": display_name})

    def delete_account(self):
        get_json(self.send_request("DELETE", "/me"))

    def get_lists(self):
        return get_json(self.send_request("GET", "/lists"))["lists"]

    def share_list(self, list_id, *, create=False, **header_values):
        body = {"create": create, "header": build_header(list_id, **header_values)}
        return self.send_request("POST", f"/lists/{list_id}/share", json=body)

    def create_list(self, **header_values):
        list_id = generate_id()
        get_json(self.share_list(list_id, create=True, **header_values))
        return list_id

    def create_invitation(self, list_id):
        return get_json(self.share_list(list_id))["code"]

    def accept_invitation(self, code):
        return self.send_request("POST", f"/invites/{code}/accept")

    def unshare_list(self, list_id):
        get_json(self.send_request("DELETE", f"/lists/{list_id}/share"))

    def remove_participant(self, list_id, user_id):
        return self.send_request("DELETE", f"/lists/{list_id}/participants/{user_id}")

    def put_item(self, item):
        return self.send_request("PUT", f"/items/{item['id']}", json=item)

    def add_item(self, list_id, **values):
        item = build_item(list_id, **values)
        get_json(self.put_item(item))
        return item

    def add_items(self, list_id, item_count):
        items = [build_item(list_id) for _ in range(item_count)]
        for start in range(0, item_count, MAX_BATCH_SIZE):
            get_json(self.upload_batch(list_id, items=items[start : start + MAX_BATCH_SIZE]))
        return items

    def upload_batch(self, list_id, **entries):
        return self.send_request("POST", f"/lists/{list_id}/changes", json=build_batch(**entries))

    def get_page(self, list_id, since=None):
        params = {"since": since} if since else {}
        return get_json(self.send_request("GET", f"/lists/{list_id}/changes", params=params))

    def get_pages(self, list_id, since=None):
        pages = [self.get_page(list_id, since)]
        while pages[-1]["hasMore"]:
            pages.append(self.get_page(list_id, pages[-1]["cursor"]))
        return pages

    def get_cursor(self, list_id):
        return self.get_pages(list_id)[-1]["cursor"]

    def get_member_names(self, list_id):
        return [member["displayName"] for member in self.get_page(list_id)["participants"]]
