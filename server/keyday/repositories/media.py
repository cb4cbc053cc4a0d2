import os
import shutil
import tempfile
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from keyday.record_types import FILE_TYPES, RecordKey


class MediaStore:
    """The files under MEDIA_DIRECTORY. Paths are built only from validated UUIDs."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, owner_id: UUID, key: RecordKey) -> Path:
        file_type = FILE_TYPES[key.record_type]
        file_name = f"{key.id}.{file_type.extension}"
        return self._directory / str(owner_id) / file_type.path_segment / file_name

    def get_file_size(self, owner_id: UUID, key: RecordKey) -> int | None:
        """Returns None if the file does not exist. Any other `OSError` propagates."""
        try:
            return self.get_path(owner_id, key).stat().st_size or None
        except FileNotFoundError:
            return None

    def write_file(self, owner_id: UUID, key: RecordKey, content: BinaryIO) -> None:
        """Writes atomically and durably. The caller holds the account's lock.

        The temporary name is fixed, so a retry overwrites what a killed process left behind.
        """
        path = self.get_path(owner_id, key)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_suffix(".partial")
        content.seek(0)
        try:
            with partial_path.open("wb") as partial_file:
                shutil.copyfileobj(content, partial_file)
                partial_file.flush()
                os.fsync(partial_file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        _sync_directory(path.parent)

    def delete_file(self, owner_id: UUID, key: RecordKey) -> None:
        self.get_path(owner_id, key).unlink(missing_ok=True)

    def delete_account_files(self, owner_id: UUID) -> None:
        account_directory = self._directory / str(owner_id)
        if account_directory.exists():
            shutil.rmtree(account_directory)

    def is_writable(self) -> bool:
        try:
            with tempfile.TemporaryFile(dir=self._directory):
                return True
        except OSError:
            return False


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
