"""The collection date in a report's heading, told apart from its other dates by its label."""

import re
from enum import IntEnum

from markwell.biomarkers.translation import translate_text
from markwell.labs.parsing.dates import DATE_PATTERN

MAX_LABEL_LENGTH = 45


class DateKind(IntEnum):
    """Higher values are better evidence of the day of the draw."""

    BIRTH = 0
    ISSUE = 1
    RECEIPT = 2
    GENERIC = 3
    COLLECTION = 4


# English, and the words of other languages that `translate_text` leaves as they are.
_KEYWORDS = {
    DateKind.BIRTH: r"birth|\bd\.?o\.?b|\bborn|\bgeb(?:\b|oren|urt)|\bnée? le|\bnasc|naro[zd]en",
    DateKind.COLLECTION: (
        r"collect|\bcoll\b|drawn?\b|sampl(?:ed|ing)|taken|(?:sample|specimen) date|\bsct\b|"
        r"pr[ée]l[èe]v|abnahme|entnahme|afname|staalname|odběr|\balım"
    ),
    DateKind.RECEIPT: (
        r"rec[ie]+ved|regist|\breg\b|ordered|request|ontvangst|eingang|recep[cç]|réception|"
        r"entrada|\batend|accettazione"
    ),
    DateKind.ISSUE: (
        r"report|print|releas|approv|issued|result(?:ed)?\b|authori[sz]|generated|libera[cç]|"
        r"emiss|emisi[oó]n|impres|édit|referto|befund|报告"
    ),
    # Other words after "Date", as in "Date of expiry", make it the date of something else.
    DateKind.GENERIC: (
        r"(?:^|test |exam |visit |lab |service )(?:date|data)"
        r"(?=(?:\W*time)?(?: ?\([^)]*\))?[\W\d]*(?:[ap]m\W*)?$)|tested|"
        r"date of (?:test|service|visit|exam|analysis)"
    ),
}
_LABELS = re.compile(
    "|".join(f"(?P<{kind.name}>{keywords})" for kind, keywords in _KEYWORDS.items()), re.IGNORECASE
)


def classify_date_label(label: str) -> DateKind | None:
    """Return the kind of date that follows `label`, judged by the last keyword in it."""
    english_label = translate_text(label.strip()[-MAX_LABEL_LENGTH:])
    matches = list(_LABELS.finditer(english_label))
    if not matches or re.search(r"previous|prior|\blast\b", english_label, re.IGNORECASE):
        return None
    return DateKind[str(matches[-1].lastgroup)]


def find_labelled_dates(cells: list[str]) -> dict[DateKind, str]:
    """Find the dates in one line whose label is in the same cell or in the cells before it."""
    dates: dict[DateKind, str] = {}
    label = ""
    for cell in cells:
        # A cell without letters continues the label, as ":" or a time of day does.
        if re.match(r"[^\W\d]", cell) and not DATE_PATTERN.match(cell):
            label = ""
        position = 0
        for match in DATE_PATTERN.finditer(cell):
            kind = classify_date_label(f"{label} {cell[position : match.start()]}")
            if kind is not None:
                dates.setdefault(kind, match[0])
            label, position = "", match.end()
        label = f"{label} {cell[position:]}"
    return dates


def select_dates(dates: dict[DateKind, str]) -> tuple[str, str]:
    """Return the collection date, and the date to offer in its absence. Either can be ""."""
    return (
        dates.get(DateKind.COLLECTION) or dates.get(DateKind.GENERIC, ""),
        dates.get(DateKind.RECEIPT) or dates.get(DateKind.ISSUE, ""),
    )
