from types import FrameType

import uvicorn


class GracefulServer(uvicorn.Server):
    """One Ctrl-C on `npm run dev` delivers SIGINT twice, which Uvicorn takes as a forced exit."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        if not self.should_exit:
            super().handle_exit(sig, frame)
