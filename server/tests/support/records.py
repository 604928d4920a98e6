"""One member's records. Each is created through the product's own paths when first read."""

from functools import cached_property
from uuid import uuid4

from dev.lab_bundles import SamplePatient, build_report_bundle
from markwell.clock import get_utc_now
from markwell.profiles.service import get_profile
from tests.next_steps.steps import get_steps
from tests.results.reports import build_observation, get_past_date, store_draw, store_observations
from tests.reviews.queue import ask_advisor, list_section, submit_decision
from tests.support.billing import book_draw
from tests.support.logs import build_photo, create_entry, upload_photo
from tests.support.wearables import link_wearable


def build_import_body(days_ago=40):
    result = {
        "name": "Glucose",
        "markerCode": "glucose",
        "value": 90,
        "rawValue": "90",
        "rawUnit": "mg/dL",
        "labRange": {"low": 70, "high": 99},
        "collectedOn": get_past_date(days_ago).isoformat(),
    }
    return {"results": [result]}


class MemberRecords:
    """A property is named after the path parameter that it fills."""

    def __init__(self, member, clinician, run_jobs):
        self.member = member
        self.stand_ins = member.application.extensions["stand_ins"]
        self._clinician = clinician
        self._run_jobs = run_jobs

    def create_all(self):
        for name, attribute in vars(MemberRecords).items():
            if isinstance(attribute, cached_property):
                getattr(self, name)

    def build_lab_report(self):
        with self.member.application.app_context():
            profile = get_profile(self.member.user_id)
        patient = SamplePatient(profile.patient_identifier, profile.dob, profile.sex_at_birth)
        return build_report_bundle(
            patient=patient, collected_at=get_utc_now(), values={"ferritin": 12}
        )

    @cached_property
    def collected_on(self):
        store_draw(self.member, days_ago=3, ferritin=9)
        return get_past_date(3).isoformat()

    @cached_property
    def marker_code(self):
        store_draw(self.member, days_ago=9, ldl_cholesterol=170)
        return "ldl_cholesterol"

    @cached_property
    def step_id(self):
        store_draw(self.member, days_ago=5, triglycerides=260)
        self._run_jobs()
        return get_steps(self.member)["items"][0]["id"]

    @cached_property
    def notification_id(self):
        store_draw(self.member, days_ago=20, sodium=140)
        return self.member.get("/notifications").json["items"][0]["id"]

    @cached_property
    def report_id(self):
        return self.member.post("/imports", json=build_import_body()).json["reportId"]

    @cached_property
    def lab_report_id(self):
        observation = build_observation("tsh", 2, get_past_date(30))
        return store_observations(self.member, observation, pdf=b"%PDF-1.4").report_id

    @cached_property
    def order_id(self):
        return book_draw(self.member).json["id"]

    @cached_property
    def photo_id(self):
        return str(uuid4())

    @cached_property
    def entry_id(self):
        url = create_entry(self.member, "meal", photo_id=self.photo_id)
        upload_photo(self.member, f"{url}/photos/{self.photo_id}", build_photo())
        return url.removeprefix("/logs/")

    @cached_property
    def keychain_code(self):
        return self.member.post("/checkins/code").json["code"]

    @cached_property
    def provider(self):
        return link_wearable(self.member)["provider"]

    @cached_property
    def plan_id(self):
        return self.member.post("/mealplans").json["plan"]["id"]

    @cached_property
    def ingredient_id(self):
        plan = self.plan_id and self.member.get("/mealplans/current").json["plan"]
        return plan["shoppingList"][0]["items"][0]["id"]

    @cached_property
    def conversation_id(self):
        return ask_advisor(self.member, "What is ferritin?")

    @cached_property
    def fact_id(self):
        ask_advisor(self.member, "I donate blood every three months.")
        return self.member.get("/advisor/memory").json["items"][0]["id"]

    @cached_property
    def review_id(self):
        return self._hold_answer()["id"]

    @cached_property
    def rejected_review_id(self):
        review = self._hold_answer()
        submit_decision(
            self._clinician, review, "rejected", note="Please call us.", isNoteForMember=True
        )
        return review["id"]

    @cached_property
    def export_id(self):
        export_id = self.member.post("/export").json["latest"]["id"]
        self._run_jobs()
        return export_id

    # Last, because a critical value blocks generated text.
    @cached_property
    def result_id(self):
        store_draw(self.member, days_ago=1, potassium=6.5)
        return self.member.get("/results/urgent").json["items"][0]["id"]

    def _hold_answer(self):
        ask_advisor(self.member)
        return list_section(self._clinician)[-1]
