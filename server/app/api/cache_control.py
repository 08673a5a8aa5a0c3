"""Keeps tokens and lists out of the HTTP caches of proxies and phones."""

from fastapi import Response

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


async def disable_caching(response: Response) -> None:
    response.headers.update(NO_STORE_HEADERS)
