"""Members' files, on any file system that fsspec supports."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from pathlib import PurePosixPath
from typing import IO, Any, Literal
from uuid import UUID

from fsspec.core import url_to_fs

from markwell.integrations.errors import ServiceUnavailableError


def build_member_path(user_id: UUID, *segments: str) -> str:
    """Return a path under the member's directory, which account erasure removes as a whole."""
    return "/".join(("members", str(user_id), *segments))


@cache
def _connect_file_system(url: str, _process_id: int) -> tuple[Any, str]:
    """Connect once per process: Celery forks its workers, and remote clients do not survive it."""
    # Other processes write to the same directories, so a cached listing would miss their files.
    file_system, root = url_to_fs(url, use_listings_cache=False)
    return file_system, root


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        raise
    except Exception as error:
        # Each back end raises its own types.
        raise ServiceUnavailableError(f"Storage raised {type(error).__name__}.") from error


class Storage:
    def __init__(self, url: str) -> None:
        self._url = url

    @_translate_errors()
    def open_file(self, path: str, mode: Literal["rb", "wb"] = "rb") -> IO[bytes]:
        file_system, full_path = self._resolve_path(path)
        if mode == "wb":
            file_system.makedirs(str(PurePosixPath(full_path).parent), exist_ok=True)
        file: IO[bytes] = file_system.open(full_path, mode)
        return file

    def write_bytes(self, path: str, content: bytes) -> None:
        file = self.open_file(path, "wb")
        with _translate_errors(), file:
            file.write(content)

    def read_bytes(self, path: str) -> bytes:
        with self.open_file(path) as file, _translate_errors():
            return file.read()

    @_translate_errors()
    def has_path(self, path: str) -> bool:
        file_system, full_path = self._resolve_path(path)
        return bool(file_system.exists(full_path))

    def delete_path(self, path: str) -> None:
        """Delete a file or a directory tree. A missing path is not an error."""
        if self.has_path(path):
            file_system, full_path = self._resolve_path(path)
            file_system.rm(full_path, recursive=True)

    def _resolve_path(self, path: str) -> tuple[Any, str]:
        file_system, root = _connect_file_system(self._url, os.getpid())
        return file_system, f"{root}/{path}"
