from io import BytesIO
from uuid import uuid4

import pytest

from markwell.storage import Storage
from tests.support.logs import create_entry
from tests.support.records import build_photo


def test_upload_during_a_storage_outage_gives_503_and_can_be_repeated(member, services, tmp_path):
    photo_id = str(uuid4())
    url = f"{create_entry(member, 'meal', photo_id=photo_id)}/photos/{photo_id}"
    root = tmp_path / "unmounted"
    services.storage = Storage(str(root))

    def upload_photo():
        return member.put(url, data={"file": (BytesIO(build_photo()), "meal.jpg")}).status_code

    root.touch()
    assert upload_photo() == 503
    root.unlink()

    assert upload_photo() == 204


def test_missing_file_is_not_reported_as_an_outage(tmp_path):
    with pytest.raises(FileNotFoundError):
        Storage(str(tmp_path)).read_bytes("missing")
