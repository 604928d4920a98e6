"""Sample draws, delivered through the same ingestion path as the partner lab's."""

from datetime import datetime, time, timedelta
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.lab_bundles import SamplePatient, build_report_bundle
from dev.lab_values import generate_values
from markwell.clock import get_local_today
from markwell.labs.deliveries import ingest_delivery
from markwell.profiles.service import get_profile

COLLECTION_TIME = time(7, 30)

PANEL_CODES = """
    apolipoprotein_b ldl_cholesterol hdl_cholesterol total_cholesterol triglycerides
    glucose hba1c insulin uric_acid tsh free_t4 free_t3 ferritin iron tibc
    hemoglobin hematocrit erythrocytes mcv mch mchc rdw platelets mpv leukocytes
    neutrophil_count neutrophil_percent lymphocyte_count lymphocyte_percent monocyte_count
    monocyte_percent eosinophil_count eosinophil_percent basophil_count basophil_percent
    hs_crp alt ast ggt alkaline_phosphatase total_bilirubin albumin total_protein globulin
    creatinine urea_nitrogen cystatin_c sodium potassium chloride carbon_dioxide calcium
    magnesium phosphate cortisol vitamin_d vitamin_b12 folate zinc
""".split()  # noqa: SIM905
HEART_CODES = ["lipoprotein_a", "apolipoprotein_a1", "homocysteine", "nt_probnp"]

HISTORY_AGES_DAYS = (780, 540, 395, 210, 29)
HISTORY_TRENDS: dict[str, tuple[float, ...]] = {
    "ferritin": (46, 42, 38, 41, 12),
    "iron": (98, 92, 88, 90, 79),
    "tibc": (330, 338, 345, 342, 384),
    "hemoglobin": (13.6, 13.5, 13.3, 13.4, 12.6),
    "hematocrit": (41.0, 40.6, 40.1, 40.3, 38.4),
    "erythrocytes": (4.56, 4.52, 4.49, 4.50, 4.42),
    "mcv": (89.9, 89.8, 89.3, 89.6, 86.9),
    "apolipoprotein_b": (84, 88, 93, 99, 104),
    "ldl_cholesterol": (96, 99, 110, 119, 128),
    "hdl_cholesterol": (60, 62, 59, 58, 56),
    "triglycerides": (88, 80, 95, 84, 71),
    "total_cholesterol": (174, 177, 188, 194, 198),
    "glucose": (91, 94, 96, 101, 88),
    "hba1c": (5.3, 5.4, 5.4, 5.3, 5.2),
    "hs_crp": (1.1, 0.9, 1.4, 0.6, 0.2),
    "tsh": (4.82, 3.10, 2.44, 2.21, 1.96),
    "vitamin_d": (19, 24, 27, 28, 41),
}


def seed_result_history(user_id: UUID) -> None:
    """Five draws over two years. In the latest, ferritin is low and ApoB and LDL are high."""
    for index, age_days in enumerate(HISTORY_AGES_DAYS):
        trend_values = {code: values[index] for code, values in HISTORY_TRENDS.items()}
        has_add_on = age_days == HISTORY_AGES_DAYS[-1]
        _deliver_draw(user_id, age_days, trend_values, has_heart_add_on=has_add_on)


def seed_critical_result(user_id: UUID) -> None:
    _deliver_draw(user_id, 190, {})
    _deliver_draw(user_id, 1, {"potassium": 6.4})


def seed_past_results(user_id: UUID) -> None:
    """Two draws, which is one too few for a personal range."""
    _deliver_draw(user_id, 390, {"vitamin_d": 21})
    _deliver_draw(user_id, 150, {"vitamin_d": 26})


def _deliver_draw(
    user_id: UUID, age_days: int, fixed_values: dict[str, float], *, has_heart_add_on: bool = False
) -> None:
    profile = get_profile(user_id)
    if profile.dob is None:
        raise ValueError("A member needs a date of birth before results can be seeded.")
    patient = SamplePatient(profile.patient_identifier, profile.dob, profile.sex_at_birth)
    collected_on = get_local_today(profile.time_zone) - timedelta(days=age_days)
    marker_codes = PANEL_CODES + HEART_CODES if has_heart_add_on else PANEL_CODES
    bundle = build_report_bundle(
        patient=patient,
        collected_at=datetime.combine(collected_on, COLLECTION_TIME, ZoneInfo(profile.time_zone)),
        values=generate_values(marker_codes, patient, Random(age_days)) | fixed_values,
        title="Baseline panel + Heart" if has_heart_add_on else "Baseline panel",
    )
    ingest_delivery(bundle)
