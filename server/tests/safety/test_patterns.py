import pytest

from markwell.safety.patterns import Match, PatternMatcher
from markwell.safety.tokens import TokenizedText


def find_matches(pattern, text):
    matcher = PatternMatcher({"concept": [pattern]}, {"side": "left right"}, ["not"], ["knee"])
    return matcher.find_matches(TokenizedText(text))


@pytest.mark.parametrize(
    ("pattern", "text", "expected_range"),
    [
        ("stop|come_off it", "now come off it", (1, 4)),
        ("bleed* heavily", "Bleeding heavily", (0, 2)),
        ("@side arm", "my left arm", (1, 3)),
        ("took # pills", "took 2.5 pills", (0, 3)),
        ("my left? arm", "my arm", (0, 2)),
        ("chest ~2 hurts", "chest really really hurts", (0, 4)),
        ("iron !level", "iron tablets", (0, 1)),
        ("chest <2> pain", "chest is in pain", (0, 4)),
        ("chest <2> pain", "pain in my chest", (0, 4)),
        ("chest <2> pain", "chest and knee pain", (0, 4)),
        ("left| right arm", "right arm", (0, 2)),
    ],
)
def test_pattern_matches_the_token_range(pattern, text, expected_range):
    assert find_matches(pattern, text) == [Match("concept", *expected_range)]


@pytest.mark.parametrize(
    ("pattern", "text"),
    [
        ("chest", "chestnut"),
        ("chest ~1 hurts", "chest really really hurts"),
        ("chest ~3 hurts", "chest. It hurts"),
        ("chest ~3 hurts", "chest not hurts"),
        ("iron !level", "iron level"),
        ("chest <3> pain", "chest rash, knee pain"),
    ],
)
def test_pattern_does_not_match(pattern, text):
    assert find_matches(pattern, text) == []


def test_pattern_with_an_optional_first_element_is_rejected():
    with pytest.raises(ValueError, match="must start with a required element"):
        find_matches("my? arm", "")
