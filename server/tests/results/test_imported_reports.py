from dataclasses import replace

import pytest

from markwell.database import db
from markwell.errors import NotFoundError
from markwell.results import imported_reports
from markwell.results.models import ReportSource
from markwell.results.observations import LabRange, ResultStatus
from tests.results.reports import (
    JANUARY,
    MARCH,
    build_observation,
    get_draw_results,
    get_past_date,
    get_value_texts,
    store_observations,
    store_values,
)
from tests.reviews.queue import list_section

FERRITIN = build_observation("ferritin", 40, JANUARY, identifier="f1", lab_range=LabRange(16, 154))


def import_observations(member, *observations, **fields):
    return store_observations(member, *observations, source=ReportSource.IMPORT, **fields).report_id


def call_service(member, function, *arguments):
    with member.application.app_context():
        outcome = function(member.user_id, *arguments)
        db.session.commit()
    return outcome


def delete_report(member, report_id):
    call_service(member, imported_reports.delete_imported_report, report_id)


def replace_report(member, report_id, *observations):
    call_service(member, imported_reports.replace_imported_report, report_id, observations, None)


def test_list_has_imports_but_no_deliveries(member):
    report_id = import_observations(member, FERRITIN)
    store_values(member, "ferritin", {MARCH: 50})

    reports = call_service(member, imported_reports.list_imported_reports)

    assert [(report.id, report.result_count) for report in reports] == [(report_id, 1)]


def test_observations_are_read_back_unchanged(member):
    report_id = import_observations(member, FERRITIN)

    assert call_service(member, imported_reports.get_imported_observations, report_id) == [FERRITIN]


def test_replacement_updates_the_change_shown_in_a_later_draw(member):
    report_id = import_observations(member, FERRITIN)
    store_values(member, "ferritin", {MARCH: 50})

    replace_report(member, report_id, replace(FERRITIN, value=45))

    assert get_draw_results(member)["ferritin"]["change"]["amountText"] == "5"


def test_replacement_with_a_recent_critical_value_is_urgent(member):
    report_id = import_observations(member, FERRITIN)

    replace_report(member, report_id, build_observation("potassium", 6.6, get_past_date(2)))

    assert len(member.get("/results/urgent").json["items"]) == 1


def test_deletion_removes_the_draw_and_its_calculated_markers(member):
    report_id = import_observations(member, build_observation("creatinine", 0.8))

    delete_report(member, report_id)

    assert member.get("/results").json["items"] == []


def test_deletion_removes_the_stored_pdf(member, tmp_path):
    report_id = import_observations(member, FERRITIN, pdf=b"%PDF-1.4")

    delete_report(member, report_id)

    assert list(tmp_path.rglob("*.pdf")) == []


def test_deleting_a_correction_restores_the_value_that_it_replaced(member):
    import_observations(member, FERRITIN)
    correction = replace(FERRITIN, value=44, status=ResultStatus.CORRECTED)

    delete_report(member, import_observations(member, correction))

    assert get_value_texts(member, "ferritin") == ["40"]


def test_deleting_an_intermediate_correction_keeps_only_the_newest_value(member):
    import_observations(member, FERRITIN)
    correction = replace(FERRITIN, value=44, status=ResultStatus.CORRECTED)
    report_id = import_observations(member, correction)
    import_observations(member, replace(correction, value=48))

    delete_report(member, report_id)

    assert get_value_texts(member, "ferritin") == ["48"]


def test_delivered_report_cannot_be_deleted(member):
    report_id = store_observations(member, FERRITIN).report_id

    with pytest.raises(NotFoundError):
        delete_report(member, report_id)


def test_another_member_cannot_delete_the_report(member, create_user):
    report_id = import_observations(member, FERRITIN)

    with pytest.raises(NotFoundError):
        delete_report(create_user(), report_id)


@pytest.mark.parametrize(("edited_value", "alert_count"), [(7.1, 1), (7.4, 2)])
def test_editing_a_report_alerts_only_for_a_changed_critical_value(
    app, member, clinician, edited_value, alert_count
):
    collected_on = get_past_date(2)
    original = build_observation("potassium", 7.1, collected_on)
    report_id = store_observations(member, original, source=ReportSource.MANUAL).report_id

    with app.app_context():
        edited = build_observation("potassium", edited_value, collected_on)
        imported_reports.replace_imported_report(member.user_id, report_id, [edited], "Birch Lab")
        db.session.commit()

    assert len(list_section(clinician, "urgent")) == alert_count
