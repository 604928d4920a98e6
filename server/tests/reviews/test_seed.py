from dev.seed.notifications import backdate_result_notifications
from dev.seed.reviews import SAMPLE_QUESTIONS, seed_review_queue
from tests.reviews.queue import list_section


def test_seeding_twice_holds_each_sample_question_once(app, clinician):
    with app.app_context():
        seed_review_queue()
        seed_review_queue()

    answers = [item for item in list_section(clinician) if item["itemType"] == "message"]
    assert [item["age"] for item in answers] == [sample[1] for sample in SAMPLE_QUESTIONS]


def test_backdating_leaves_only_the_next_steps_notification_unread(app, create_user):
    member = create_user("history")

    with app.app_context():
        backdate_result_notifications(member.user_id)

    items = member.get("/notifications").json["items"]
    assert [item["kind"] for item in items if not item["readAt"]] == ["next_steps_ready"]
