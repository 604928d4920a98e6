"""Six months of log entries and check-ins, ending yesterday."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from markwell.check_ins.models import CheckIn
from markwell.clock import get_local_today
from markwell.database import db
from markwell.logs.schemas import LogEntryWrite
from markwell.logs.service import build_entry
from markwell.profiles.service import get_profile

DAY_COUNT = 182
LOW_ENERGY_DAY_COUNT = 35
FINAL_WEIGHT_KG = 64.2

WORKOUTS = {
    0: {"activity": "Strength training", "durationMinutes": 45, "intensity": "moderate"},
    2: {"activity": "Run", "durationMinutes": 30, "intensity": "hard"},
    4: {"activity": "Yoga", "durationMinutes": 40, "intensity": "light"},
    5: {"activity": "Walk", "durationMinutes": 60, "intensity": "light"},
}
MEALS = {
    ("breakfast", 8): ["Oats with berries", "Eggs on rye toast", "Greek yogurt and granola"],
    ("lunch", 12): ["Lentil soup", "Tuna and white bean salad", "Hummus wrap"],
    ("dinner", 19): ["Salmon with greens", "Tofu stir-fry", "Shrimp tacos"],
}
SLEEP_NOTES = [None, None, "Woke up twice", "Late coffee", "Slept straight through"]
LEVOTHYROXINE = {"name": "Levothyroxine", "amount": 50, "unit": "mcg", "form": "tablet"}
VITAMIN_D = {"name": "Vitamin D3", "amount": 1000, "unit": "iu", "form": "softgel"}


def seed_daily_use(user_id: UUID) -> None:
    """Insert in one batch, because saving about 900 entries singly takes seconds."""
    time_zone = get_profile(user_id).time_zone
    today = get_local_today(time_zone)
    random = Random(5)
    for days_ago in range(1, DAY_COUNT + 1):
        day = today - timedelta(days=days_ago)
        midnight = datetime.combine(day, time.min, ZoneInfo(time_zone))
        for hour, log_type, payload in _generate_entries(day, days_ago, random):
            at = midnight + timedelta(hours=hour, minutes=random.randrange(50))
            write = LogEntryWrite.model_validate(
                {"type": log_type, "payload": payload, "at": at, "editedAt": at}
            )
            db.session.add(build_entry(user_id, uuid4(), write))
        if random.random() < 0.85:
            db.session.add(_build_check_in(user_id, midnight, days_ago, random))
    db.session.commit()


def _generate_entries(
    day: date, days_ago: int, random: Random
) -> Iterator[tuple[int, str, dict[str, Any]]]:
    """Yield the hour, type and payload of each entry of `day`."""
    yield 6, "medication", LEVOTHYROXINE
    if random.random() < 0.8:
        yield 12, "supplement", VITAMIN_D
    if days_ago % 3 == 1:
        noise = random.uniform(-0.2, 0.2) if days_ago > 1 else 0
        weight_kg = FINAL_WEIGHT_KG + 0.16 * (days_ago - 1) ** 0.5 + noise
        yield 7, "weight", {"weightKg": round(weight_kg, 1)}
    if day.weekday() in WORKOUTS and (days_ago < 14 or random.random() < 0.85):
        yield 17, "workout", WORKOUTS[day.weekday()]
    for (meal_type, hour), descriptions in MEALS.items():
        if random.random() < 0.6:
            yield hour, "meal", {"mealType": meal_type, "description": random.choice(descriptions)}
    if random.random() < 0.6:
        duration_minutes = random.randrange(390, 500, 15)
        yield 7, "sleep", {"durationMinutes": duration_minutes, "note": random.choice(SLEEP_NOTES)}


def _build_check_in(user_id: UUID, midnight: datetime, days_ago: int, random: Random) -> CheckIn:
    """Energy falls in the last weeks, as the sample member's ferritin does."""
    energy = random.choice([2, 2, 3, 3] if days_ago <= LOW_ENERGY_DAY_COUNT else [3, 4, 4, 5])
    return CheckIn(
        user_id=user_id,
        date=midnight.date(),
        energy=energy,
        mood=random.choice([3, 4, 4, 5]),
        sleep_quality=random.choice([3, 3, 4, 4, 5]),
        symptoms=["Tiredness"] if energy == 2 else [],
        edited_at=midnight + timedelta(hours=8),
    )
