import json

import pytest

from dev.seed.wearables import seed_wearables
from dev.stand_ins.language_model import build_error
from markwell.check_ins.models import CheckIn
from markwell.clock import get_utc_now
from markwell.database import db
from markwell.integrations.wearables.protocol import Provider
from tests.advisor.chat import Chat
from tests.results.reports import get_past_date, store_values
from tests.support.logs import create_entry


def store_wearable_history(member, provider):
    with member.application.app_context():
        seed_wearables(member.user_id, provider)


def store_check_in(member, days_ago, energy):
    ratings = {"energy": energy, "mood": 3, "sleep_quality": 3, "symptoms": []}
    with member.application.app_context():
        day = get_past_date(days_ago)
        db.session.add(
            CheckIn(user_id=member.user_id, date=day, edited_at=get_utc_now(), **ratings)
        )
        db.session.commit()


def get_sleep_value(answer):
    (citation,) = [item for item in answer["citations"] if item["subject"] == "sleep"]
    return citation["value"]


def test_answer_compares_check_ins_with_the_month_before(chat):
    for days_ago, energy in [(1, 2), (2, 2), (3, 2), (35, 4), (36, 4), (37, 4)]:
        store_check_in(chat.member, days_ago, energy)

    assert "dropped from 4.0 to 2.0 out of 5" in chat.ask_question("Why am I so tired?")["text"]


def test_logged_weight_is_stated_in_the_members_units(create_user):
    chat = Chat(create_user(unit_system="us"))
    create_entry(chat.member, "weight", days_ago=1, weightKg=70)

    assert "154.3 lb" in chat.ask_question("How is my weight?")["text"]


def test_question_that_names_a_logged_medication_is_held(chat):
    create_entry(chat.member, "medication", name="Quorvex")

    assert chat.ask_question("Is Quorvex why I am tired?")["reviewStatus"] == "held"


def test_supplement_named_after_a_marker_does_not_hold_answers_about_the_result(chat):
    create_entry(chat.member, "supplement", name="Vitamin D3")
    store_values(chat.member, "vitamin_d", {get_past_date(5): 41})

    assert chat.ask_question("How is my vitamin D?")["reviewStatus"] == "none"


def test_built_in_answer_states_and_cites_the_sleep_average(chat):
    store_wearable_history(chat.member, Provider.OURA)

    answer = chat.ask_question("How is my sleep?")

    assert get_sleep_value(answer) in answer["text"]


@pytest.mark.parametrize(("provider", "is_sent"), [(Provider.WHOOP, True), (Provider.OURA, False)])
def test_sleep_average_goes_to_the_model_unless_it_is_ouras(chat, model_script, provider, is_sent):
    store_wearable_history(chat.member, provider)

    chat.ask_question("How is my sleep?")

    assert ("[sleep]" in json.dumps(model_script.requests)) is is_sent


def test_vitality_age_derived_from_oura_does_not_go_to_the_model(create_user, model_script):
    model_script.replies.append(build_error(503, "unavailable_error"))

    built_in_answer = Chat(create_user("history")).ask_question("What is my vitality age?")

    assert "Your vitality age is" in built_in_answer["text"]
    assert "Your vitality age is" not in json.dumps(model_script.requests)


def test_earlier_answer_that_quoted_oura_does_not_go_to_the_model(chat, model_script):
    store_wearable_history(chat.member, Provider.OURA)
    model_script.replies.append(build_error(503, "unavailable_error"))
    built_in_answer = chat.ask_question("How is my sleep?")

    chat.ask_question("Is that good?")

    prompt = json.dumps(model_script.requests[-1])
    assert "How is my sleep?" in prompt
    assert get_sleep_value(built_in_answer) not in prompt


def test_answer_about_one_day_cites_that_day(chat):
    store_wearable_history(chat.member, Provider.WHOOP)

    answer = chat.ask_question("How did I sleep yesterday?")

    (citation,) = [item for item in answer["citations"] if item["subject"] == "sleep"]
    assert (citation["measuredOn"], citation["periodDays"]) == (str(get_past_date(1)), None)
    assert f"**{citation['value']}** yesterday" in answer["text"]


def test_one_day_of_oura_data_does_not_go_to_the_model(chat, model_script):
    store_wearable_history(chat.member, Provider.OURA)

    chat.ask_question("How did I sleep yesterday?")

    assert "[sleep]" not in json.dumps(model_script.requests)
