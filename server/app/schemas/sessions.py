from pydantic import Field

from app.schemas.common import DisplayName, Id, Schema, Token


class SignInNonce(Schema):
    nonce: str


class SignInRequest(Schema):
    identity_token: Token
    display_name: DisplayName | None = Field(description="Null keeps the account's name")


class RefreshRequest(Schema):
    refresh_token: Token


class GuestRequest(Schema):
    code: Token
    display_name: DisplayName


class ProfileUpdate(Schema):
    display_name: DisplayName


class Profile(Schema):
    user_id: Id
    display_name: str
    is_guest: bool


class Session(Profile):
    access_token: str
    refresh_token: str
