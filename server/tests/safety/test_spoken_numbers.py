import pytest

from markwell.safety.spoken_numbers import replace_spoken_numbers


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Thirty pills", "30 pills"),
        ("fifty-eight", "58"),
        ("six point eight", "6.8"),
        ("one seventeen", "117"),
        ("one hundred and twenty two", "122"),
        ("six hundred today", "600 today"),
        ("two ten over one twenty", "210 over 120"),
        ("one side, often, someone", "one side, often, someone"),
    ],
)
def test_number_words_become_digits(text, expected):
    assert replace_spoken_numbers(text).split() == expected.split()


def test_following_words_keep_their_offsets():
    text = "took twenty five pills"

    assert replace_spoken_numbers(text).index("pills") == text.index("pills")
