"""A semaphore that serves its waiters in the order of their arrival."""

from collections import deque
from threading import Event, Lock


class FairSemaphore:
    """With `threading.Semaphore`, a running thread can take a permit before the oldest waiter."""

    def __init__(self, permit_count: int) -> None:
        self._permit_count = permit_count
        self._waiters: deque[Event] = deque()
        self._lock = Lock()

    @property
    def waiter_count(self) -> int:
        return len(self._waiters)

    def acquire(self, timeout_seconds: float) -> bool:
        with self._lock:
            if self._permit_count > 0:
                self._permit_count -= 1
                return True
            waiter = Event()
            self._waiters.append(waiter)
        waiter.wait(timeout_seconds)
        with self._lock:
            if not waiter.is_set():
                self._waiters.remove(waiter)
            return waiter.is_set()

    def release(self) -> None:
        with self._lock:
            if self._waiters:
                self._waiters.popleft().set()
            else:
                self._permit_count += 1
