from markwell.advisor import memory
from tests.advisor.chat import Chat, store_falling_ferritin
from tests.results.reports import store_draw
from tests.support.clients import record_queries


def list_facts(member):
    return member.get("/advisor/memory").json["items"]


def test_conversations_are_listed_by_latest_activity(chat):
    chat.ask_question("What is ApoB?")
    Chat(chat.member).ask_question("What is TSH?")
    chat.ask_question("Should I take a statin?")

    items = chat.member.get("/advisor/conversations").json["items"]

    summaries = [(item["title"], item["hasHeldAnswer"]) for item in items]
    assert summaries == [("What is ApoB?", True), ("What is TSH?", False)]


def test_messages_are_paged_newest_first(chat):
    chat.ask_question("What is ApoB?")
    chat.ask_question("What is TSH?")
    path = f"/advisor/conversations/{chat.conversation_id}/messages"

    cursor = chat.member.get(path, query_string={"limit": 3}).json["nextCursor"]

    (oldest,) = chat.member.get(path, query_string={"cursor": cursor}).json["items"]
    assert oldest["text"] == "What is ApoB?"


def test_another_members_conversation_is_not_found(chat, create_user):
    chat.ask_question("What is ApoB?")

    response = create_user().get(f"/advisor/conversations/{chat.conversation_id}/messages")

    assert response.status_code == 404


def test_each_list_route_runs_one_query_after_the_session_check(app, chat):
    chat.ask_question("I am vegan and I work nights")
    Chat(chat.member).ask_question("What is TSH?")
    paths = [
        "conversations",
        f"conversations/{chat.conversation_id}/messages",
        "memory",
        "starters",
    ]

    with record_queries(app) as statements:
        for path in paths:
            chat.member.get(f"/advisor/{path}")

    assert len(statements) == 2 * len(paths)


def test_starters_ask_about_the_members_flagged_result(member):
    store_falling_ferritin(member)

    assert member.get("/advisor/starters").json["questions"][0] == "Why is my ferritin low?"


def test_every_starter_gets_a_released_answer_with_grounds(member):
    paths = ["/advisor/starters", "/advisor/starters?markerCode=ferritin"]
    questions = member.get(paths[0]).json["questions"]
    store_falling_ferritin(member)
    questions += [question for path in paths for question in member.get(path).json["questions"]]

    answers = [Chat(member).ask_question(question) for question in questions]

    assert [answer["reviewStatus"] for answer in answers] == ["none"] * len(questions)
    assert not any(answer["text"].startswith("I don't have") for answer in answers)


def test_starters_for_an_unknown_marker_are_not_found(member):
    assert member.get("/advisor/starters?markerCode=unknown").status_code == 404


def test_fact_from_one_conversation_is_used_in_another(chat):
    store_falling_ferritin(chat.member)
    chat.ask_question("I donate blood every three months")

    answer = Chat(chat.member).ask_question("Why is my ferritin low?")

    assert "You've told me that you donate blood" in answer["text"]


def test_deleted_fact_is_not_saved_again(chat):
    chat.ask_question("I am vegan")
    (fact,) = list_facts(chat.member)

    chat.member.delete(f"/advisor/memory/{fact['id']}")
    chat.ask_question("i am  VEGAN!")

    assert list_facts(chat.member) == []


def test_another_members_fact_cannot_be_deleted(chat, create_user):
    chat.ask_question("I am vegan")
    (fact,) = list_facts(chat.member)

    assert create_user().delete(f"/advisor/memory/{fact['id']}").status_code == 404


def test_oldest_fact_is_dropped_at_the_limit(chat, monkeypatch):
    monkeypatch.setattr(memory, "MAX_FACTS_PER_MEMBER", 1)

    chat.ask_question("I am vegan")
    chat.ask_question("I work nights")

    assert [item["fact"] for item in list_facts(chat.member)] == ["I work nights"]


def test_starters_ignore_a_critical_value(member):
    path = "/advisor/starters?markerCode=potassium"
    starters_without_results = member.get(path).json

    store_draw(member, potassium=6.8)

    assert member.get(path).json == starters_without_results


def test_fruit_is_not_recommended_during_a_critical_potassium_alert(chat):
    store_draw(chat.member, potassium=6.8)

    assert chat.ask_question("Should I eat more bananas?")["status"] == "urgent"
