import json

import pytest

from dev.seed.wearables import seed_wearables
from dev.stand_ins.language_model import build_error
from markwell.integrations.wearables.protocol import Provider
from tests.advisor.chat import Chat


def link_wearable(member, provider):
    with member.application.app_context():
        seed_wearables(member.user_id, provider)


def get_sleep_value(answer):
    (citation,) = [item for item in answer["citations"] if item["subject"] == "sleep"]
    return citation["value"]


def test_built_in_answer_states_and_cites_the_sleep_average(chat):
    link_wearable(chat.member, Provider.OURA)

    answer = chat.ask_question("How is my sleep?")

    assert get_sleep_value(answer) in answer["text"]


@pytest.mark.parametrize(("provider", "is_sent"), [(Provider.WHOOP, True), (Provider.OURA, False)])
def test_sleep_average_goes_to_the_model_unless_it_is_ouras(chat, model_script, provider, is_sent):
    link_wearable(chat.member, provider)

    chat.ask_question("How is my sleep?")

    assert ("[sleep]" in json.dumps(model_script.requests)) is is_sent


def test_vitality_age_derived_from_oura_does_not_go_to_the_model(create_user, model_script):
    model_script.replies.append(build_error(503, "unavailable_error"))

    built_in_answer = Chat(create_user("history")).ask_question("What is my vitality age?")

    assert "Your vitality age is" in built_in_answer["text"]
    assert "Your vitality age is" not in json.dumps(model_script.requests)


def test_earlier_answer_that_quoted_oura_does_not_go_to_the_model(chat, model_script):
    link_wearable(chat.member, Provider.OURA)
    model_script.replies.append(build_error(503, "unavailable_error"))
    built_in_answer = chat.ask_question("How is my sleep?")

    chat.ask_question("Is that good?")

    prompt = json.dumps(model_script.requests[-1])
    assert "How is my sleep?" in prompt
    assert get_sleep_value(built_in_answer) not in prompt
