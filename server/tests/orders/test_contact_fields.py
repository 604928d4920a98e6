import pytest

from markwell.orders.contact_fields import normalize_phone, normalize_postal_code, normalize_state


@pytest.mark.parametrize(
    "text", ["5035550142", "(503) 555-0142", "+1 503.555.0142", "1-503-555-0142"]
)
def test_phone_is_normalized_to_e164(text):
    assert normalize_phone(text) == "+15035550142"


@pytest.mark.parametrize("text", ["555-0142", "+44 20 7946 0000", "503 555 0142 x9", "0035550142"])
def test_phone_that_is_not_a_us_number_is_refused(text):
    with pytest.raises(ValueError, match="US phone number"):
        normalize_phone(text)


@pytest.mark.parametrize("text", ["NY", "ny", "N.Y.", "new  york"])
def test_state_is_normalized_to_its_code(text):
    assert normalize_state(text) == "NY"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("02139", "02139"), ("972051234", "97205-1234"), ("97205 1234", "97205-1234")],
)
def test_postal_code_is_normalized(text, expected):
    assert normalize_postal_code(text) == expected


def test_short_postal_code_is_refused():
    with pytest.raises(ValueError, match="ZIP code"):
        normalize_postal_code("9720")
