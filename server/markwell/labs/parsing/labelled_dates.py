"""The collection date in a report's heading, told apart from its other dates by its label."""

import re
from collections.abc import Iterable
from datetime import date
from enum import Enum, auto

from markwell.biomarkers.translation import translate_text
from markwell.labs.parsing.dates import DATE_PATTERN, DateOrder, parse_date

MAX_LABEL_LENGTH = 45


class DateKind(Enum):
    BIRTH = auto()
    ISSUE = auto()
    RECEIPT = auto()
    # A bare "Date:", which can also be the day of printing.
    UNSPECIFIED = auto()
    TEST = auto()
    COLLECTION = auto()


# Other words after "Date", as in "Date of expiry", make it the date of something else.
_FINAL_DATE_WORD = r"(?:date|data)(?=(?:\W*time)?(?: ?\([^)]*\))?[\W\d]*(?:[ap]m\W*)?$)"
# English, and the words of other languages that `translate_text` leaves as they are.
_KEYWORDS = {
    DateKind.BIRTH: r"birth|\bd\.?o\.?b|\bborn|\bgeb(?:\b|oren|urt)|\bnée? le|\bnasc|naro[zd]en",
    DateKind.COLLECTION: (
        r"collect|\bcoll\b|drawn?\b|sampl(?:ed|ing)|taken|(?:sample|specimen) date|\bsct\b|"
        r"pr[ée]l[èe]v|abnahme|entnahme|afname|staalname|odběr|\balım"
    ),
    DateKind.RECEIPT: (
        r"rec[ie]+v|regist|\breg\b|ordered|request|ontvangst|eingang|recep[cç]|réception|"
        r"entrada|\batend|accettazione"
    ),
    DateKind.ISSUE: (
        r"report|print|releas|approv|issue|result(?!s)|authori[sz]|generated|libera[cç]|"
        r"emiss|emisi[oó]n|impres|édit|referto|befund|报告"
    ),
    DateKind.TEST: (
        rf"(?:test|exam|visit|lab|service) {_FINAL_DATE_WORD}|tested|"
        r"date of (?:test|service|visit|exam|analysis)"
    ),
    DateKind.UNSPECIFIED: f"^{_FINAL_DATE_WORD}",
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


def is_later_date_label(label: str) -> bool:
    """Tell whether `label` names the receipt of the sample or the issue of the report."""
    return classify_date_label(label) in (DateKind.ISSUE, DateKind.RECEIPT)


def find_earliest_date(texts: Iterable[str], order: DateOrder | None) -> date:
    """Return the earliest date that `texts` certainly reach, or `date.max` if they have none."""
    readings = (parse_date(text, order) for text in texts)
    return min(map(max, filter(None, readings)), default=date.max)


def select_dates(
    dates: dict[DateKind, str], earliest_other_date: date, order: DateOrder | None
) -> tuple[str, str]:
    """Return the collection date, and the date to offer in its absence. Either can be "".

    An unspecified date after `earliest_other_date` may be the day of printing, so it is offered.
    """
    unspecified_date = dates.get(DateKind.UNSPECIFIED, "")
    is_contradicted = any(day > earliest_other_date for day in parse_date(unspecified_date, order))
    return (
        dates.get(DateKind.COLLECTION)
        or dates.get(DateKind.TEST)
        or ("" if is_contradicted else unspecified_date),
        dates.get(DateKind.RECEIPT) or dates.get(DateKind.ISSUE) or unspecified_date,
    )
