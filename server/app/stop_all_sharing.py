"""The last step of restoring a backup: `python -m app.stop_all_sharing`.

A restored database would give removed people their access back, and reuse revisions that clients
have already seen. The phones hold the lists, so owners share them again.
"""

import argparse
import asyncio

from app.core.database import open_database
from app.core.settings import DatabaseSettings
from app.services.sharing import stop_all_sharing


async def main() -> None:
    async with (
        open_database(DatabaseSettings()) as session_factory,
        session_factory.begin() as database,
    ):
        list_count = await stop_all_sharing(database)
    print(f"Lists no longer shared: {list_count}")


if __name__ == "__main__":
    argparse.ArgumentParser(description=__doc__).parse_args()
    asyncio.run(main())
