"""The Uvicorn options that every entry point uses."""

from typing import Any

from app.core.constants import MAX_SOCKET_MESSAGE_BYTES

UVICORN_OPTIONS: dict[str, Any] = {
    # Request paths contain invitation codes.
    "access_log": False,
    # Compression doubles a socket's memory, and an event is about 130 bytes.
    "ws_per_message_deflate": False,
    "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
    # Longer than the 60 s idle timeout of most proxies, which then close first.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
}
