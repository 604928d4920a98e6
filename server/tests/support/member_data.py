"""A member with a row in every table, and helpers that export, delete and count their data."""

import json
from io import BytesIO
from zipfile import ZipFile

from sqlalchemy import func, select

from dev.stand_ins.identity import APPLE_AUTHORIZATION_CODE, sign_identity_token
from markwell.clock import get_local_today, get_utc_now
from markwell.database import Model, db
from tests.results.reports import build_observation, get_past_date, store_draw, store_observations
from tests.reviews.queue import ask_advisor, get_first_review, submit_decision
from tests.support.billing import book_draw
from tests.support.logs import add_meal_photo, create_entry
from tests.support.wearables import link_wearable, start_authorization

LAB_PDF = b"%PDF-1.4 the lab's report"
PUSH_TOKEN = "push-token-0123456789"

# The tables in which no row belongs to a member, with the reason.
TABLES_WITHOUT_MEMBER_DATA = {
    "sign_in_codes": "Keyed digests only, which a periodic job deletes.",
    "review_audit_events": "A record of clinicians' access, with ids and no health data.",
    "erasures": "The id of a deleted account, until its last file sweep.",
    "booking_attempts": "The ids of a failed booking, until the lab and the order agree.",
    "pending_cancellations": "An outside service's reference, until that service accepts the call.",
}


def list_member_tables():
    return [
        table
        for table in Model.metadata.sorted_tables
        if table.name not in TABLES_WITHOUT_MEMBER_DATA
    ]


def count_member_rows(member):
    """Return the number of the member's rows in each table."""
    with member.application.app_context():
        return {
            table.name: db.session.scalar(_build_count(table, member.user_id))
            for table in list_member_tables()
        }


def _build_count(table, user_id):
    if table.name == "users":
        return select(func.count()).where(table.c.id == user_id)
    if "user_id" in table.c:
        return select(func.count()).where(table.c.user_id == user_id)
    # The row belongs to the member through its parent. A table with no such parent raises here.
    parents = {key.column.table for key in table.foreign_keys if "user_id" in key.column.table.c}
    parent = min(parents, key=lambda candidate: candidate.name)
    return select(func.count()).select_from(table.join(parent)).where(parent.c.user_id == user_id)


def list_stored_files(tmp_path):
    return sorted(path for path in (tmp_path / "storage").rglob("*") if path.is_file())


def sign_in_with_apple(member):
    token = sign_identity_token("apple", member.email, "nonce", sub=str(member.user_id))
    body = {
        "provider": "apple",
        "identityToken": token,
        "nonce": "nonce",
        "authorizationCode": APPLE_AUTHORIZATION_CODE,
    }
    return member.post("/auth/oauth", json=body).json


def fill_every_table(member, clinician, run_jobs):
    sign_in_with_apple(member)
    book_draw(member)
    store_observations(member, build_observation("ferritin", 12, get_past_date(9)), pdf=LAB_PDF)
    link_wearable(member)
    start_authorization(member, "whoop")
    _add_daily_use(member)
    member.post("/mealplans")
    ask_advisor(member, "I work night shifts. How can I sleep better?")
    ask_advisor(member, "should I stop my metformin?")
    submit_decision(
        clinician, get_first_review(clinician), "rejected", note="Call me", isNoteForMember=True
    )
    member.put("/notifications/settings", json={"items": [{"topic": "orders", "enabled": False}]})
    member.put("/notifications/device", json={"platform": "ios", "token": PUSH_TOKEN})
    member.post("/export")
    run_jobs()
    # This draw's jobs never run, so its step generation request and push delivery remain.
    store_draw(member, glucose=90)
    member.application.extensions["services"].job_queue.pending_jobs.clear()


def _add_daily_use(member):
    add_meal_photo(member)
    member.delete(create_entry(member, "weight"))
    member.post("/checkins/code")
    today = get_local_today(member.get("/profile").json["timeZone"])
    ratings = {"energy": 3, "mood": 4, "sleepQuality": 2}
    times = {"date": today.isoformat(), "editedAt": get_utc_now().isoformat()}
    member.post("/checkins", json=ratings | times)


def get_latest_export(member):
    return member.get("/export").json["latest"]


def download_export(member, export):
    return member.get(f"/export/{export['id']}/file", buffered=True)


def export_archive(member):
    """Request, build and download an export."""
    export = member.post("/export").json["latest"]
    member.application.extensions["services"].job_queue.run_jobs(member.application)
    return ZipFile(BytesIO(download_export(member, export).data))


def read_dataset(archive, name):
    return json.loads(archive.read(f"json/{name}.json"))


def delete_account(member, confirmation="DELETE"):
    return member.post("/account/deletion", json={"confirmation": confirmation})
