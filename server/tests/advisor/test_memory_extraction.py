import pytest

from markwell.advisor.memory_extraction import extract_facts


@pytest.mark.parametrize(
    ("text", "expected_facts"),
    [
        ("I donate blood every three months.", ["I donate blood every three months"]),
        ("i’m vegan, what should I eat?", ["I'm vegan"]),
        ("By the way, I work nights and I run 12.5 km", ["I work nights", "I run 12.5 km"]),
        ("My dad had a heart attack at 52. Should I worry?", ["My dad had a heart attack at 52"]),
        ("I have really heavy periods", ["I have really heavy periods"]),
        ("I'm 7 months pregnant", ["I'm 7 months pregnant"]),
        ("I'm training for a marathon so how much should I eat", ["I'm training for a marathon"]),
        ("I don't eat fish or eggs", ["I don't eat fish or eggs"]),
    ],
)
def test_lasting_statement_about_the_member_is_extracted(text, expected_facts):
    assert extract_facts(text) == expected_facts


@pytest.mark.parametrize(
    "text",
    [
        "Should I take iron?",
        "I have diabetes?",
        "What if I run a marathon?",
        "My friend is vegan.",
        "I have a headache today.",
        "I have a question about heart disease",
        "I might have asthma.",
        "I hate this app",
        "I'm only curious",
        "I eat " + "very " * 60 + "well",
    ],
)
def test_question_guess_or_passing_remark_is_not_extracted(text):
    assert extract_facts(text) == []
