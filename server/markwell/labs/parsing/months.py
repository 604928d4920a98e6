"""Month names in the languages of common lab reports."""

import re

# English, French, German, Dutch, Spanish, Portuguese, Italian, Scandinavian, Turkish, Indonesian,
# Polish and Russian. The last two are in the genitive, as dates use them.
_NAMES_BY_MONTH = (
    "jan january janv janvier januar jänner januari ene enero janeiro gen gennaio ocak stycznia "
    "января",
    "feb february fév févr février februar februari febrero fev fevereiro febbraio şubat lutego "
    "февраля",
    "mar march mars mär märz mrz maart mrt marzo março marts mart maret marca марта",
    "apr april avr avril abr abril aprile nisan kwietnia апреля",
    "may mai mei mayo maio mag maggio maj mayıs maja мая",
    "jun june juin juni junio junho giu giugno haziran czerwca июня",
    "jul july juil juillet juli julio julho lug luglio temmuz lipca июля",
    "aug august août aout augustus augusti ago agosto ağustos agustus sierpnia августа",
    "sep sept september septembre septiembre set setembro settembre eylül września сентября",
    "oct october octobre okt oktober octubre out outubro ott ottobre ekim października октября",
    "nov november novembre noviembre novembro kasım listopada ноября",
    "dec december déc décembre dez dezember dic diciembre dezembro dicembre desember aralık "
    "grudnia декабря",
)
_PATTERNS_BY_MONTH = ["|".join(names.split()) for names in _NAMES_BY_MONTH]

MONTH_PATTERN = rf"(?<![^\W\d_])(?:{'|'.join(_PATTERNS_BY_MONTH)})(?![^\W\d_])"


def parse_month(text: str) -> int:
    """Return the month of `text`, which is digits or a match of `MONTH_PATTERN`."""
    if text.isdigit():
        return int(text)
    return next(
        month
        for month, pattern in enumerate(_PATTERNS_BY_MONTH, start=1)
        if re.fullmatch(pattern, text, re.IGNORECASE)
    )
