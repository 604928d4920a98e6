from dataclasses import replace
from io import BytesIO

import pdfplumber

from markwell.results.observations import LabRange, Observation, ResultStatus
from tests.results.reports import MARCH, build_observation, store_observations

LAB_PDF = b"%PDF-1.4 from the lab"
FERRITIN = build_observation("ferritin", 12, identifier="f1", lab_range=LabRange(16, 154))
SODIUM = build_observation("sodium", 140, identifier="n1")


def list_documents(member):
    return member.get(f"/results/draws/{MARCH}").json["documents"]


def download_documents(member):
    return [member.get(document["path"]).data for document in list_documents(member)]


def extract_rendered_text(member):
    with pdfplumber.open(BytesIO(member.get(f"/results/draws/{MARCH}/pdf").data)) as pdf:
        return "\n".join(page.extract_text() for page in pdf.pages)


def test_draw_offers_the_pdf_of_the_lab(member):
    store_observations(member, FERRITIN, pdf=LAB_PDF)

    assert download_documents(member) == [LAB_PDF]


def test_pdf_of_a_later_redelivery_is_attached(member):
    store_observations(member, FERRITIN)

    store_observations(member, FERRITIN, pdf=LAB_PDF)

    assert download_documents(member) == [LAB_PDF]


def test_corrected_report_replaces_the_outdated_pdf(member):
    store_observations(member, FERRITIN, SODIUM, pdf=b"%PDF-1.4 outdated")
    correction = replace(FERRITIN, value=21, status=ResultStatus.CORRECTED)

    store_observations(member, correction, SODIUM, pdf=LAB_PDF)

    assert download_documents(member) == [LAB_PDF]


def test_draw_of_several_reports_offers_a_rendered_pdf_first(member):
    store_observations(member, FERRITIN, pdf=LAB_PDF)
    store_observations(member, SODIUM)

    assert [document["kind"] for document in list_documents(member)] == ["rendered", "original"]


def test_another_member_cannot_download_the_pdf(member, create_user):
    store_observations(member, FERRITIN, pdf=LAB_PDF)

    assert create_user().get(list_documents(member)[0]["path"]).status_code == 404


def test_rendered_pdf_lists_value_unit_range_and_flag(member):
    store_observations(member, FERRITIN)

    assert "Ferritin 12 ng/mL 16–154 Low" in extract_rendered_text(member)


def test_rendered_pdf_uses_the_unit_system_of_the_member(create_user):
    member = create_user(lab_unit_system="si")

    store_observations(member, build_observation("leukocytes", 6.2))

    assert "6.2 ×10⁹/L" in extract_rendered_text(member)


def test_markup_in_a_name_is_rendered_as_text(member):
    store_observations(member, Observation(name="<b>A & B", text_value="<i>", collected_on=MARCH))

    assert "<b>A & B <i>" in extract_rendered_text(member)


def test_text_result_longer_than_a_page_is_rendered_in_full(member):
    comment = "unremarkable " * 300

    store_observations(member, Observation(name="Smear", text_value=comment, collected_on=MARCH))

    assert extract_rendered_text(member).count("unremarkable") == 300
