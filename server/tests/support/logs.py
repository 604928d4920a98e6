"""Builders of log requests."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from markwell.clock import get_utc_now

PAYLOADS = {
    "workout": {"activity": "Run", "durationMinutes": 30},
    "supplement": {"name": "Zinc", "amount": 15, "unit": "mg"},
    "medication": {"name": "Metformin", "amount": 500, "unit": "mg"},
    "meal": {"mealType": "lunch", "description": "Lentil soup"},
    "weight": {"weightKg": 70},
    "sleep": {"durationMinutes": 450},
    "peptide": {"name": "BPC-157", "amount": 250, "unit": "mcg"},
}


def build_write(log_type, days_ago=0, photo_id=None, **payload):
    now = get_utc_now()
    return {
        "type": log_type,
        "at": (now - timedelta(days=days_ago)).isoformat(),
        "editedAt": now.isoformat(),
        "payload": PAYLOADS[log_type] | payload,
        "photoId": photo_id,
    }


def create_entry(member, log_type, **options):
    """Save a new entry and return its URL."""
    url = f"/logs/{uuid4()}"
    response = member.put(url, json=build_write(log_type, **options))
    assert response.status_code == 200, response.json
    return url


def build_photo():
    output = BytesIO()
    Image.new("RGB", (80, 60)).save(output, "JPEG")
    return output.getvalue()


def upload_photo(member, url, content):
    return member.put(url, data={"file": (BytesIO(content), "meal.jpg")})


def add_meal_photo(member):
    """Save a meal with a photo, and return the photo's URL."""
    photo_id = str(uuid4())
    url = f"{create_entry(member, 'meal', photo_id=photo_id)}/photos/{photo_id}"
    upload_photo(member, url, build_photo())
    return url


def list_entries(member, **query):
    return member.get("/logs", query_string=query).json["items"]
