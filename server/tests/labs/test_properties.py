"""Any input gives rows that the review screen can show, or an error that names the cause."""

import json

from hypothesis import given, settings
from hypothesis import strategies as st

from markwell.labs.drafts import build_draft_row
from markwell.labs.parsing.errors import UnreadableFileError
from markwell.labs.parsing.files import parse_file
from markwell.labs.parsing.pdf_files import read_report
from markwell.labs.parsing.pdf_lines import Box
from markwell.results.interpretation import MemberTraits
from tests.support.lab_files import build_bundle, build_hl7_message, build_observation

VALID_FILES = [
    build_bundle(build_observation(referenceRange=[{"text": "3.5-5.1"}])),
    build_hl7_message("OBX|1|SN|2823-3^Potassium^LN||<^4.2|mmol/L|3.5-5.1|HH|||F"),
    b'Date,Test,Result,Unit,Range\n03/04/2025,"Glucose, fasting","4,9",mmol/L,3.9-6.1\n',
    b"Marker;Unit;23.04.2025\nGlucose (mmol/L);;4,9\n",
]
FRAGMENTS = st.sampled_from(
    [
        *'|^~\\&,;"\r\n\x00<>-:%/(',
        *("Test", "Result", "Units", "Glucose", "Urine", "Normal range:", "Collected:", "H"),
        *("4.9", "1,250", "9e99", "3.5-5.1", "mmol/L", "/uL", "03/04/2025", "MSH|", "Date"),
    ]
)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.floats() | st.integers() | st.text(max_size=8) | FRAGMENTS,
    lambda children: (
        st.lists(children, max_size=2)
        | st.dictionaries(
            st.sampled_from(["value", "code", "coding", "text", "reference", "low", "start"]),
            children,
        )
    ),
    max_leaves=6,
)
ELEMENT_NAMES = st.sampled_from(
    [
        *build_observation(),
        "id",
        "contained",
        "component",
        "referenceRange",
        "valueRange",
        "subject",
    ]
)


def assert_rows_or_cause(parse_input):
    try:
        rows = parse_input().rows
    except UnreadableFileError as error:
        message = str(error)
        assert message.endswith(".")
    else:
        assert all(build_draft_row(row, MemberTraits()).model_dump_json() for row in rows)


@settings(max_examples=400)
@given(
    st.sampled_from(VALID_FILES),
    st.lists(st.tuples(st.integers(0, 300), st.integers(0, 9), FRAGMENTS), max_size=4),
)
def test_a_damaged_file_is_read_or_refused(content, edits):
    for offset, length, fragment in edits:
        start = offset % (len(content) + 1)
        content = content[:start] + fragment.encode() + content[start + length :]

    assert_rows_or_cause(lambda: parse_file(content))


@settings(max_examples=400)
@given(st.dictionaries(ELEMENT_NAMES, JSON_VALUES, max_size=3))
def test_an_observation_with_any_elements_is_read_or_refused(elements):
    content = json.dumps({**build_observation(), **elements}).encode()

    assert_rows_or_cause(lambda: parse_file(content))


@settings(max_examples=400)
@given(st.lists(st.lists(FRAGMENTS.filter(str.isprintable), min_size=1, max_size=6), max_size=6))
def test_any_arrangement_of_pdf_cells_is_read(rows):
    lines = [
        [
            Box(text, 90 * column, 90 * column + 50, 12 * row, 12 * row + 9)
            for column, text in enumerate(cells)
        ]
        for row, cells in enumerate(rows)
    ]

    assert_rows_or_cause(lambda: read_report([lines]))
