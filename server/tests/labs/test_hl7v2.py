import base64
from datetime import date

import pytest

from markwell.labs.parsing.files import parse_file
from markwell.results.observations import Comparator, ResultStatus
from tests.support.lab_files import build_hl7_message, parse_observations, parse_values

POTASSIUM = "OBX|1|NM|2823-3^Potassium^LN||4.2|mmol/L|3.5-5.1|N|||F"
MESSAGE = build_hl7_message(POTASSIUM)


def parse_observation(*segments):
    (observation,) = parse_observations(build_hl7_message(*segments))
    return observation


@pytest.mark.parametrize(
    "content",
    [
        MESSAGE,
        b"\xef\xbb\xbf" + MESSAGE.replace(b"\r", b"\n"),
        b"\x0b" + MESSAGE + b"\x1c\r",
        b"FHS|^~\\&\rBHS|^~\\&\r" + MESSAGE + b"\rBTS|1\rFTS|1",
    ],
    ids=["plain", "line feeds", "MLLP", "batch"],
)
def test_each_framing_is_read(content):
    assert parse_values(content) == [("potassium", 4.2)]


def test_every_message_of_a_file_is_read():
    assert len(parse_observations(MESSAGE + b"\r" + MESSAGE)) == 2


def test_a_result_takes_the_collection_time_of_its_order():
    assert parse_observation(POTASSIUM).collected_at.isoformat() == "2025-04-23T08:15:00-05:00"


def test_a_results_own_date_overrides_its_orders():
    assert parse_observation(f"{POTASSIUM}|||20250101").collected_on == date(2025, 1, 1)


@pytest.mark.parametrize(("value_type", "value"), [("SN", "<^15"), ("NM", "<15")])
def test_a_comparator_is_kept(value_type, value):
    observation = parse_observation(f"OBX|1|{value_type}|^eGFR||{value}|MLMIN")

    assert (observation.comparator, observation.value) == (Comparator.LESS_THAN, 15)


def test_a_titre_is_text():
    assert parse_observation("OBX|1|SN|^ANA||^1^:^160").text_value == "1:160"


@pytest.mark.parametrize("unit", ["10^9/L", "10\\S\\9/L"])
def test_an_exponent_survives_the_component_separator(unit):
    assert parse_observation(f"OBX|1|NM|^WBC||6.1|{unit}").raw_unit == "10^9/L"


def test_a_local_code_that_resembles_loinc_is_not_used():
    assert parse_observation("OBX|1|NM|2823-3^Zonulin^L||4|ng/mL").loinc_codes == ()


def test_a_later_specimen_segment_applies_to_the_order():
    message = build_hl7_message("OBX|1|NM|K^Potassium||40|mmol/L", "SPM|1|||UR")

    assert parse_values(message) == [(None, 40)]


def test_a_correction_repeats_the_identifier():
    correction = parse_observation("OBX|1|NM|2823-3^Potassium^LN||5.0|mmol/L|||||C")

    assert correction.status is ResultStatus.CORRECTED
    assert correction.identifier == parse_observation(POTASSIUM).identifier


def test_an_embedded_pdf_is_an_attachment_and_not_a_result():
    data = base64.b64encode(b"%PDF-1.4").decode()

    report = parse_file(build_hl7_message(POTASSIUM, f"OBX|2|ED|^Report||^AP^PDF^Base64^{data}"))

    assert (len(report.rows), report.pdf) == (1, b"%PDF-1.4")


def test_a_comma_before_three_digits_is_ambiguous():
    (row,) = parse_file(build_hl7_message("OBX|1|ST|^Ferritin||1,250|ng/mL")).rows

    assert row.value_options == (1.25, 1250)


def test_text_in_the_observation_time_leaves_the_order_date():
    observation = parse_observation("OBX|1|NM|2823-3^Potassium^LN||4.2|mmol/L|||||F|||LAB^Main")

    assert observation.collected_on.isoformat() == "2025-04-23"
