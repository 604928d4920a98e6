"""The fixed answers of the questionnaire."""

from enum import StrEnum


class SexAtBirth(StrEnum):
    FEMALE = "female"
    MALE = "male"


class PregnancyStatus(StrEnum):
    NONE = "none"
    PREGNANT = "pregnant"
    POSTPARTUM = "postpartum"
    TRYING = "trying"


class CycleStatus(StrEnum):
    REGULAR = "regular"
    IRREGULAR = "irregular"
    PERIMENOPAUSE = "perimenopause"
    MENOPAUSE = "menopause"
    NONE = "none"


class UnitSystem(StrEnum):
    METRIC = "metric"
    US = "us"


class LabUnitSystem(StrEnum):
    US = "us"
    SI = "si"


class Diet(StrEnum):
    OMNIVORE = "omnivore"
    PESCATARIAN = "pescatarian"
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"


class Allergen(StrEnum):
    PEANUTS = "peanuts"
    TREE_NUTS = "tree_nuts"
    MILK = "milk"
    EGGS = "eggs"
    FISH = "fish"
    SHELLFISH = "shellfish"
    SOY = "soy"
    WHEAT = "wheat"
    SESAME = "sesame"


class ActivityLevel(StrEnum):
    SEDENTARY = "sedentary"
    LIGHT = "light"
    MODERATE = "moderate"
    VERY_ACTIVE = "very_active"


class SmokingStatus(StrEnum):
    NEVER = "never"
    FORMER = "former"
    CURRENT = "current"


class AlcoholUse(StrEnum):
    NONE = "none"
    OCCASIONAL = "occasional"
    WEEKLY = "weekly"
    DAILY = "daily"


class StressLevel(StrEnum):
    LOW = "low"
    MODERATE = "moderate"
    HIGH = "high"


class Goal(StrEnum):
    MORE_ENERGY = "more_energy"
    BETTER_SLEEP = "better_sleep"
    LOSE_WEIGHT = "lose_weight"
    BUILD_MUSCLE = "build_muscle"
    HEART_HEALTH = "heart_health"
    BLOOD_SUGAR = "blood_sugar"
    FERTILITY = "fertility"
    LONGEVITY = "longevity"


class Area(StrEnum):
    LONGEVITY = "longevity"
    ENERGY = "energy"
    SLEEP = "sleep"
    HEART = "heart"
    METABOLIC = "metabolic"
    FERTILITY = "fertility"
    HORMONES = "hormones"
    FITNESS = "fitness"


class Depth(StrEnum):
    LIGHT = "light"
    STANDARD = "standard"
    DEEP = "deep"
