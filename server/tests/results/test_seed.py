from dev.seed.results import seed_critical_result, seed_result_history


def test_history_ends_with_low_ferritin_and_high_lipids(app, member):
    with app.app_context():
        seed_result_history(member.user_id)

    flagged = member.get("/home").json["results"]["flagged"]

    assert {result["markerCode"]: result["flag"] for result in flagged} == {
        "apolipoprotein_b": "high",
        "ldl_cholesterol": "high",
        "non_hdl_cholesterol": "high",
        "ferritin": "low",
    }


def test_critical_seed_raises_the_urgent_message(app, member):
    with app.app_context():
        seed_critical_result(member.user_id)

    assert [item["name"] for item in member.get("/results/urgent").json["items"]] == ["Potassium"]
