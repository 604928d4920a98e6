"""Recognition of the column headings of CSV files and PDF tables."""

import re
from enum import Enum, auto

from markwell.biomarkers.name_keys import normalize_text
from markwell.biomarkers.translation import translate_text

MAX_HEADING_LENGTH = 80


class ColumnRole(Enum):
    NAME = auto()
    # A heading such as "Description", which names the test only if no NAME column exists.
    FALLBACK_NAME = auto()
    CODE = auto()
    VALUE = auto()
    COMPARATOR = auto()
    UNIT = auto()
    RANGE = auto()
    RANGE_LOW = auto()
    RANGE_HIGH = auto()
    FLAG = auto()
    COLLECTION_DATE = auto()
    FALLBACK_DATE = auto()
    BIRTH_DATE = auto()
    SPECIMEN = auto()
    CATEGORY = auto()
    PATIENT = auto()
    # Previous results, targets and methods, which must not be read as the current result.
    IGNORED = auto()


_TEST = (
    r"tests?|analytes?|(?:bio)?markers?|components?|parameters?|investigations?|observations?|"
    r"assay|exam(?:ination)?|analys[ei]s|metric|measure|determination|particulars"
)
_VALUE = r"results?|values?"
_REFERENCE = r"ref\w*|norm\w*|range|interval|limit|bound|standard"
_DATE = r"date\w*|data|time\w*|dt|dtc|day"

# The first pattern that matches the whole normalized heading wins. No two alternatives of a
# repeated group may match the same word, or backtracking takes exponential time.
_ROLE_PATTERNS = [
    (ColumnRole.BIRTH_DATE, r".*(?:birth|\bdob\b|geburt).*"),
    (ColumnRole.IGNORED, r".*\b(?:prev\w*|prior|past|last|optimal|target|change|delta|method\w*|"
                         r"technology|converted|canonical)\b.*|lab|site|comments?|notes?"),
    (ColumnRole.IGNORED, rf"(?=.*\b(?:{_DATE})\b).*\b(?:print|export|download|expir).*"),
    (ColumnRole.PATIENT, r"(?:patient|subject|person|member|pt)(?: ?(?:id|name|no|number))?|"
                         r"mrn|usubjid|nhs number"),
    (ColumnRole.CODE, r".*loinc(?: code| num\w*| id)?|(?:(?:test|lab|observation) )?code"),
    (ColumnRole.COLLECTION_DATE, r"(?!.*\b(?:by|site|at lab|type)\b)"
                                 r".*\b(?:collect\w*|drawn?|sampled|taken|effective\w*)\b.*|"
                                 rf".*\b(?:sampl\w+|specimen) (?:{_DATE}).*|lbdtc|charttime"),
    (ColumnRole.FALLBACK_DATE, rf"(?!data\b.)(?:.* )?(?:{_DATE})(?: .*)?|"
                               r"(?:observed|measured|tested|recorded|reported|resulted)(?: ..)?"),
    (ColumnRole.RANGE, r".*\b(?:low high|min max)\b.*"),
    (ColumnRole.UNIT, r"(?:(?!ref|range)\w+ )?(?:units?|uom)(?: of measure\w*| name)?|"
                      r"u ?m|valueuom|lborresu"),
    (ColumnRole.RANGE_LOW, rf"(?:(?:{_REFERENCE}|lab) )*(?:low(?:er)?|min(?:imum)?|lo|lln)"
                           rf"(?: (?:{_REFERENCE}|of|value))*|lbornrlo"),
    (ColumnRole.RANGE_HIGH, rf"(?:(?:{_REFERENCE}|lab) )*(?:high|upper|max(?:imum)?|hi|uln)"
                            rf"(?: (?:{_REFERENCE}|of|value))*|lbornrhi"),
    (ColumnRole.VALUE, r"(?:in|out of|outside) range(?: results?)?|.*result and flag"),
    (ColumnRole.FLAG, r".*\b(?:flags?|status|interpretation|abnormal\w*|indicator)\b.*"),
    (ColumnRole.RANGE, r".*\b(?:ref|refer\w+|ranges?|intervals?|norm\w*|limits|"
                       r"expected)\b.*"),
    (ColumnRole.COMPARATOR, r"(?:\w+ )?(?:comparator|operator|qualifier)"),
    (ColumnRole.VALUE, r"(?:(?:lab|your|current|observed|measured|numeric|result|"
                       r"patient|latest|obs|actual|reported|raw|original|final|quantitative|"
                       rf"measurement|{_TEST}) )*(?:{_VALUE})"
                       r"(?: (?:s|num\w*|text|quantity|observed|as number))?|"
                       r"reading|level|measurement|current|observed|findings?|valuenum|lborres"),
    (ColumnRole.NAME, rf"(?:(?:lab|laboratory|blood|test|name|name of|name of the) )*(?:{_TEST})"
                      rf"(?: (?:s|name|description|done|performed|{_TEST}))?|lbtest|result name"),
    (ColumnRole.FALLBACK_NAME, r"(?:(?:lab|item|display|code|loinc) )?"
                               r"(?:name|description|display|label|item)|(?:test|lab) type"),
    (ColumnRole.SPECIMEN, r"(?:specimen|sample)(?: type| source)?|material|fluid"),
    (ColumnRole.CATEGORY, r"category|panel(?: name)?|section|group"),
]  # fmt: skip
_COMPILED_PATTERNS = [(role, re.compile(pattern)) for role, pattern in _ROLE_PATTERNS]


def classify_heading(heading: str) -> ColumnRole | None:
    if len(heading) > MAX_HEADING_LENGTH:
        return None
    without_remarks = re.sub(r"\([^)]*\)|\[[^\]]*\]", " ", heading)
    with_word_breaks = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", without_remarks)
    words = " ".join(re.findall(r"[^\W_]+", normalize_text(translate_text(with_word_breaks))))
    return next((role for role, pattern in _COMPILED_PATTERNS if pattern.fullmatch(words)), None)
