import json

import pytest

from dev.stand_ins.language_model import build_completion, build_error
from markwell.safety.emergency_kinds import URGENT_MESSAGE
from tests.advisor.chat import build_model_reply, store_falling_ferritin

QUESTION = "Why is my ferritin low?"


@pytest.fixture(autouse=True)
def ferritin_results(member):
    store_falling_ferritin(member)


def test_model_answer_is_released_with_resolved_citations(chat, model_script):
    text = "Your ferritin is 12 ng/mL."
    model_script.replies.append(build_model_reply(text, citations=["ferritin", "invented"]))

    answer = chat.ask_question(QUESTION)

    assert (answer["text"], answer["generator"]) == (text, "language_model")
    assert [citation["value"] for citation in answer["citations"]] == ["12"]


def test_prompt_contains_the_results_and_memory_but_not_the_name(chat, model_script):
    chat.ask_question(f"I donate blood. {QUESTION}")

    system_prompt = model_script.requests[0]["messages"][0]["content"]

    assert "Ferritin 12 ng/mL" in system_prompt
    assert "I donate blood" in system_prompt
    assert "Maya" not in json.dumps(model_script.requests)


@pytest.mark.parametrize(
    "reply",
    [
        build_model_reply("Your ferritin is 21 ng/mL."),
        build_model_reply("It is low.", reasoning=["Ferritin is 21 ng/mL."]),
        build_model_reply("<b></b>"),
        build_completion('{"answer": "Your ferr', "length"),
        build_completion("not JSON"),
        build_error(503, "unavailable_error"),
    ],
)
def test_unusable_reply_falls_back_to_the_built_in_generator(chat, model_script, reply):
    model_script.replies.append(reply)

    answer = chat.ask_question(QUESTION)

    assert answer["generator"] == "built_in"
    assert "12 ng/mL" in answer["text"]


def test_images_links_and_html_are_removed(chat, model_script):
    text = "Eat [lentils](http://a.test).![x](http://a.test/x.png)<img src='http://a.test'>"
    model_script.replies.append(build_model_reply(text))

    assert chat.ask_question(QUESTION)["text"] == "Eat lentils."


@pytest.mark.parametrize(
    "reply",
    [
        build_model_reply("Take ferrous sulfate."),
        build_model_reply("Eat lentils.", reasoning=["Considered your levothyroxine."]),
        build_model_reply("Eat lentils.", needs_clinician=True),
    ],
)
def test_gate_or_model_can_hold_an_answer(chat, model_script, reply):
    model_script.replies.append(reply)

    assert chat.ask_question(QUESTION)["reviewStatus"] == "held"


def test_harmless_reply_to_a_medication_question_is_held(chat, model_script):
    model_script.replies.append(build_model_reply("Yes, that's fine."))

    assert chat.ask_question("Can I skip my insulin?")["reviewStatus"] == "held"


def test_model_can_raise_an_alarm(chat, model_script):
    model_script.replies.append(build_model_reply("Go to hospital.", is_emergency=True))

    assert chat.ask_question(QUESTION)["text"] == URGENT_MESSAGE


def test_prompt_contains_only_the_turns_that_the_gate_sees(chat, model_script):
    chat.ask_question("Can I skip my insulin?")

    chat.ask_question(QUESTION)

    assert [message["role"] for message in model_script.requests[1]["messages"]] == [
        "system",
        "user",
    ]
