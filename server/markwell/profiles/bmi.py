"""Body mass index."""


def calculate_bmi(height_cm: float | None, weight_kg: float | None) -> float | None:
    """Return kg/m², or None if `height_cm` or `weight_kg` is missing."""
    return weight_kg / (height_cm / 100) ** 2 if height_cm and weight_kg else None
