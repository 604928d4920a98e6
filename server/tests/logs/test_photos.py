from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from markwell.logs.images import MAX_PHOTO_BYTES
from tests.support.logs import build_write, create_entry, list_entries, upload_photo

PHOTO_ID = str(uuid4())


def encode_image(size=(80, 60), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def download_photo(member, url):
    return Image.open(BytesIO(member.get(url).data))


@pytest.fixture
def entry_url(member):
    return create_entry(member, "meal", photo_id=PHOTO_ID)


@pytest.fixture
def photo_url(entry_url):
    return f"{entry_url}/photos/{PHOTO_ID}"


def test_photo_is_listed_only_after_its_upload(member, photo_url):
    assert list_entries(member)[0]["photoId"] is None

    upload_photo(member, photo_url, encode_image())

    assert list_entries(member)[0]["photoId"] == PHOTO_ID


def test_photo_is_reduced_to_a_1600_pixel_jpeg(member, photo_url):
    upload_photo(member, photo_url, encode_image((3200, 2400), "PNG"))

    photo = download_photo(member, photo_url)

    assert (photo.format, photo.size) == ("JPEG", (1600, 1200))


def test_metadata_is_removed(member, photo_url):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    upload_photo(member, photo_url, encode_image(exif=exif, comment="private", xmp=b"private"))

    response = member.get(photo_url)

    assert response.status_code == 200
    assert b"private" not in response.data


def test_exif_orientation_is_applied(member, photo_url):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    upload_photo(member, photo_url, encode_image((80, 60), exif=exif))

    assert download_photo(member, photo_url).size == (60, 80)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", (422, "photo_unreadable"), id="empty"),
        pytest.param(b"%PDF-1.7", (422, "photo_unreadable"), id="not an image"),
        pytest.param(encode_image((800, 600))[:900], (422, "photo_unreadable"), id="truncated"),
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), (413, "photo_too_large"), id="byte limit"),
        pytest.param(
            encode_image((6000, 5000), "PNG", "1"), (413, "photo_too_large"), id="pixel limit"
        ),
    ],
)
def test_unusable_upload_is_refused(member, photo_url, content, expected):
    response = upload_photo(member, photo_url, content)

    assert (response.status_code, response.json["code"]) == expected


def test_another_member_cannot_read_the_photo(member, create_user, photo_url):
    upload_photo(member, photo_url, encode_image())

    assert create_user().get(photo_url).status_code == 404


def test_late_upload_of_a_removed_photo_is_refused(member, entry_url, photo_url):
    member.put(entry_url, json=build_write("meal"))

    assert upload_photo(member, photo_url, encode_image()).status_code == 404


def test_edit_keeps_the_photo(member, entry_url, photo_url):
    upload_photo(member, photo_url, encode_image())

    member.put(entry_url, json=build_write("meal", photo_id=PHOTO_ID, description="Soup"))

    assert member.get(photo_url).status_code == 200


def test_deleting_the_entry_deletes_the_file(member, entry_url, photo_url, tmp_path):
    upload_photo(member, photo_url, encode_image())
    (photo_file,) = tmp_path.rglob("*.jpg")

    member.delete(entry_url)

    assert not photo_file.exists()
