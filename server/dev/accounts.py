from app.core.database import SessionFactory
from app.models import User
from app.models.ids import generate_id


async def insert_account(session_factory: SessionFactory) -> str:
    """Return a new user's id. The production entry has no test login that could create one."""
    user = User(apple_subject=generate_id(), display_name="Alex")
    async with session_factory.begin() as database:
        database.add(user)
    return user.id
