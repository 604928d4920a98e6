"""Builds and reads the stored responses for each draw date."""

from datetime import date
from itertools import groupby
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from markwell.database import db
from markwell.errors import NotFoundError
from markwell.results.flags import Flag
from markwell.results.members import Member
from markwell.results.models import Draw, LabReport, ReportSource, Result
from markwell.results.presentation import group_by_section, is_out_of_range, present_result
from markwell.results.records import (
    find_previous_record,
    group_by_marker,
    list_current_records,
    list_last_records_before,
)
from markwell.results.schemas import (
    DrawDetail,
    DrawDocument,
    DrawPage,
    DrawPageQuery,
    DrawSummary,
    ResultItem,
)

_DRAW_DETAIL = select(Draw.__table__.c.detail_json).where(
    Draw.user_id == bindparam("user_id"), Draw.collected_on == bindparam("collected_on")
)


def list_draws(user_id: UUID, page: DrawPageQuery) -> DrawPage:
    statement = select(Draw.summary).where(Draw.user_id == user_id)
    if page.cursor:
        statement = statement.where(Draw.collected_on < page.cursor)
    summaries = db.session.scalars(
        statement.order_by(Draw.collected_on.desc()).limit(page.limit + 1)
    ).all()
    items = [DrawSummary.model_validate(summary) for summary in summaries[: page.limit]]
    has_more = len(summaries) > page.limit
    return DrawPage(items=items, next_cursor=items[-1].collected_on if has_more else None)


def get_draw_json(user_id: UUID, collected_on: date) -> str:
    """Return the serialized `DrawDetail`."""
    detail_json: str | None = db.session.scalar(
        _DRAW_DETAIL, {"user_id": user_id, "collected_on": collected_on}
    )
    if detail_json is None:
        raise NotFoundError("draw")
    return detail_json


def get_draw(user_id: UUID, collected_on: date) -> DrawDetail:
    return DrawDetail.model_validate_json(get_draw_json(user_id, collected_on))


def rebuild_draws(member: Member, since: date) -> None:
    """Rebuild every draw from `since` on, because a change also affects the later comparisons."""
    records = list_current_records(member.user_id, Result.collected_on >= since)
    earlier_records = list_last_records_before(member.user_id, group_by_marker(records), since)
    histories = group_by_marker([*earlier_records, *records])
    reports = db.session.scalars(
        select(LabReport).where(LabReport.user_id == member.user_id).order_by(LabReport.created_at)
    ).all()

    rows = []
    for collected_on, group in groupby(records, key=lambda record: record.collected_on):
        draw_records = list(group)
        items = [
            present_result(
                record,
                member.unit_system,
                find_previous_record(record, histories.get(record.marker_code or "", [])),
            )
            for record in draw_records
        ]
        report_ids = {record.report_id for record in draw_records}
        summary = _summarize_draw(
            collected_on, items, [report for report in reports if report.id in report_ids]
        )
        detail = DrawDetail(**dict(summary), sections=group_by_section(items))
        rows.append(
            {
                "user_id": member.user_id,
                "collected_on": collected_on,
                "summary": summary.model_dump(mode="json"),
                "detail_json": detail.model_dump_json(),
            }
        )

    db.session.execute(
        delete(Draw).where(Draw.user_id == member.user_id, Draw.collected_on >= since)
    )
    if rows:
        db.session.execute(insert(Draw), rows)


def _summarize_draw(
    collected_on: date, items: list[ResultItem], reports: list[LabReport]
) -> DrawSummary:
    titles = dict.fromkeys(filter(None, (report.title or report.lab_name for report in reports)))
    return DrawSummary(
        collected_on=collected_on,
        title=" + ".join(titles) or None,
        is_imported=all(report.source is not ReportSource.LAB for report in reports),
        result_count=len(items),
        in_range_count=sum(item.flag is Flag.NORMAL and not item.is_critical for item in items),
        out_of_range_count=sum(map(is_out_of_range, items)),
        critical_count=sum(item.is_critical for item in items),
        improved_count=sum(bool(item.change and item.change.is_improved) for item in items),
        documents=_list_documents(collected_on, reports),
    )


def _list_documents(collected_on: date, reports: list[LabReport]) -> list[DrawDocument]:
    """Offer the lab's PDF alone if it covers the draw, else a rendered one and any originals."""
    originals = [
        DrawDocument(
            kind="original",
            name=report.file_name or report.title or report.lab_name,
            path=f"/results/reports/{report.id}/pdf",
        )
        for report in reports
        if report.pdf_path
    ]
    if originals and [report.source for report in reports] == [ReportSource.LAB]:
        return originals
    rendered = DrawDocument(kind="rendered", name=None, path=f"/results/draws/{collected_on}/pdf")
    return [rendered, *originals]
