import time

TIMEOUT_SECONDS = 30
INTERVAL_SECONDS = 0.02


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was still false after {TIMEOUT_SECONDS} s"
        time.sleep(INTERVAL_SECONDS)
