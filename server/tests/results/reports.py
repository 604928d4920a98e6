"""Builders for tests that need stored results."""

from datetime import date, timedelta
from uuid import uuid4

from markwell.biomarkers.catalogue import get_biomarker
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.results.models import ReportSource
from markwell.results.observations import Observation
from markwell.results.reports import IncomingReport, store_report

JANUARY, FEBRUARY, MARCH = date(2026, 1, 5), date(2026, 2, 5), date(2026, 3, 5)


def get_past_date(days):
    return get_utc_now().date() - timedelta(days=days)


def build_observation(marker_code, value, collected_on=MARCH, **fields):
    """Build an observation of a catalogue marker, by default in the catalogue's unit."""
    biomarker = get_biomarker(marker_code)
    defaults = {"name": biomarker.name, "marker_code": marker_code, "raw_unit": biomarker.unit}
    return Observation(
        value=value, raw_value=str(value), collected_on=collected_on, **defaults | fields
    )


def store_observations(member, *observations, **fields):
    """Store and commit one report, by default a lab's, for the `member` client."""
    defaults = {"source": ReportSource.LAB, "lab_name": "Alder Lab", "content_hash": uuid4().hex}
    with member.application.app_context():
        stored = store_report(
            member.user_id, IncomingReport(observations=observations, **defaults | fields)
        )
        db.session.commit()
    return stored


def store_draw(member, days_ago=3, **values_by_marker):
    collected_on = get_past_date(days_ago)
    observations = [
        build_observation(code, value, collected_on) for code, value in values_by_marker.items()
    ]
    return store_observations(member, *observations)


def store_values(member, marker_code, values_by_date):
    for collected_on, value in values_by_date.items():
        store_observations(member, build_observation(marker_code, value, collected_on))


def get_history(member, marker_code):
    return member.get(f"/results/markers/{marker_code}").json


def get_value_texts(member, marker_code):
    return [result["valueText"] for result in get_history(member, marker_code).get("results", [])]


def get_draw_results(member, collected_on=MARCH):
    """Return the draw's results by marker code, and other analytes by name."""
    sections = member.get(f"/results/draws/{collected_on}").json["sections"]
    return {
        result["markerCode"] or result["name"]: result
        for section in sections
        for result in section["results"]
    }
