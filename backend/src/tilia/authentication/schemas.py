from pydantic import Field

from tilia.accounts.passwords import Password
from tilia.accounts.schemas import NormalizedIdentifier
from tilia.schemas import Schema


class LoginRequest(Schema):
    user_id: NormalizedIdentifier
    password: Password


class RefreshRequest(Schema):
    refresh_token: str = Field(min_length=1, max_length=1000)


class SessionTokens(Schema):
    access_token: str
    refresh_token: str
