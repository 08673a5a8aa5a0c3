from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from app.core.errors import ApiError, ErrorCode


class RateLimiter:
    """Counts requests per client address and operation, in this worker's memory."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._strategy = FixedWindowRateLimiter(MemoryStorage())

    async def count_request(self, client_address: str, operation: str) -> None:
        if not await self._strategy.hit(self._limit, client_address, operation):
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"This call allows {self._limit.amount} requests a minute from one address",
            )
