"""The marks that labs print beside a value."""

import re

# A flag before a value.
LEADING_FLAG_PATTERN = r"(?:[HL] |[(\[][HL][)\]] ?|[*↑↓▲▼] ?(?:[HLv^] )?)"

_CRITICAL_WORDS = r"HH|LL|AA|[HL]\*\*|(?i:critical(?:ly)?|crit|panic|alert)"
_CRITICAL_FLAG = re.compile(rf"(?<![\w/-])(?<!(?i:no[nt]) )(?:{_CRITICAL_WORDS})(?![\w/])")
_FLAG = re.compile(
    rf"(?<![\w/^])[(\[]?(?:{_CRITICAL_WORDS}|[HLAN]|(?i:high|low|hi|lo|normal|abnormal|borderline))"
    r"(?![\w/])[*!]*[)\]]?|(?<!\S)[*!#↑↓▲▼⬆⬇]+(?!\S)"
)


def is_critical_flag(text: str) -> bool:
    return _CRITICAL_FLAG.search(text) is not None


def split_flags(text: str) -> tuple[str, str]:
    """Return the flags in `text`, and the rest of it."""
    return " ".join(_FLAG.findall(text)), " ".join(_FLAG.sub(" ", text).split())
