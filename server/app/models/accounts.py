from datetime import datetime

from sqlmodel import Field, SQLModel

from app.models.ids import ID_TYPE, generate_id


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: str = Field(default_factory=generate_id, sa_type=ID_TYPE, primary_key=True)
    apple_subject: str | None = Field(default=None, unique=True)
    display_name: str

    @property
    def is_guest(self) -> bool:
        return self.apple_subject is None


class UserSession(SQLModel, table=True):
    __tablename__ = "user_sessions"

    refresh_token_hash: bytes = Field(primary_key=True)
    user_id: str = Field(sa_type=ID_TYPE, foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class Nonce(SQLModel, table=True):
    __tablename__ = "nonces"

    nonce_hash: bytes = Field(primary_key=True)
    expires_at: datetime
