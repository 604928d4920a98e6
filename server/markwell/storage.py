"""Members' files, on any file system that fsspec supports."""

from pathlib import PurePosixPath
from typing import IO, Literal
from uuid import UUID

from fsspec.core import url_to_fs


def build_member_path(user_id: UUID, *segments: str) -> str:
    """Return a path under the member's directory, which account erasure removes as a whole."""
    return "/".join(("members", str(user_id), *segments))


class Storage:
    def __init__(self, url: str) -> None:
        self._file_system, self._root = url_to_fs(url)

    def open_file(self, path: str, mode: Literal["rb", "wb"] = "rb") -> IO[bytes]:
        full_path = self._resolve_path(path)
        if mode == "wb":
            self._file_system.makedirs(str(PurePosixPath(full_path).parent), exist_ok=True)
        file: IO[bytes] = self._file_system.open(full_path, mode)
        return file

    def write_bytes(self, path: str, content: bytes) -> None:
        with self.open_file(path, "wb") as file:
            file.write(content)

    def read_bytes(self, path: str) -> bytes:
        with self.open_file(path) as file:
            return file.read()

    def has_path(self, path: str) -> bool:
        return bool(self._file_system.exists(self._resolve_path(path)))

    def delete_path(self, path: str) -> None:
        """Delete a file or a directory tree. A missing path is not an error."""
        if self.has_path(path):
            self._file_system.rm(self._resolve_path(path), recursive=True)

    def _resolve_path(self, path: str) -> str:
        return f"{self._root}/{path}"
