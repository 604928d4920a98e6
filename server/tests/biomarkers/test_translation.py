from collections import defaultdict

import pytest

from markwell.biomarkers.catalogue import get_biomarker, list_biomarkers
from markwell.biomarkers.matching import is_non_blood, iterate_name_keys, match_by_name
from markwell.biomarkers.name_keys import build_name_key
from markwell.biomarkers.translation import build_phrase_key, iterate_language_files, translate_text
from markwell.biomarkers.units import convert_to_canonical, normalize_unit
from markwell.labs.parsing.columns import classify_heading


def match_code(name, unit):
    biomarker = match_by_name(name, unit)
    return biomarker.code if biomarker else None


def find_ambiguous_phrases(sections):
    translations = defaultdict(set)
    for section in sections:
        for english, phrases in section.items():
            for phrase in phrases:
                translations[build_phrase_key(phrase)].add(english)
    return {key: values for key, values in translations.items() if len(values) > 1}


def test_term_has_one_translation_across_languages():
    sections = [{**file.terms, "": file.ignored_words} for file in iterate_language_files()]
    assert find_ambiguous_phrases(sections) == {}


def test_unit_word_has_one_translation_across_languages():
    assert find_ambiguous_phrases(file.units for file in iterate_language_files()) == {}


def test_every_translation_is_a_specimen_or_a_heading_or_uses_catalogue_words():
    keys = (key for marker in list_biomarkers() for key, _ in iterate_name_keys(marker))
    vocabulary = {token for key in keys for token in key}
    translations = {english for file in iterate_language_files() for english in file.terms}

    unknown_terms = {
        term for term in translations if not vocabulary.issuperset(build_name_key(term))
    }

    unused_terms = {t for t in unknown_terms if not is_non_blood(t) and not classify_heading(t)}
    assert unused_terms == {"diabetes", "P-LCR"}


def test_catalogue_aliases_are_english():
    """The advisor recognises these aliases in chat, where a word such as "fer" means nothing."""
    aliases = [alias for marker in list_biomarkers() for alias in marker.aliases]

    translated_aliases = [
        alias
        for alias in aliases
        if not set(build_name_key(alias)).issuperset(build_name_key(translate_text(alias)))
    ]

    assert translated_aliases == []


@pytest.mark.parametrize(
    ("name", "unit", "expected_code"),
    [
        ("Concentración de hemoglobina corpuscular media", "g/dL", "mchc"),
        ("V.C.M.", "fL", "mcv"),
        ("Colesterol total / Colesterol HDL", None, "cholesterol_hdl_ratio"),
        ("Colesterol não-HDL", "mg/dL", "non_hdl_cholesterol"),
        ("Proteína C reativa ultrassensível", "mg/L", "hs_crp"),
        ("Glycémie à jeun", "g/L", "glucose"),
        ("Bilirubine libre", "µmol/L", "indirect_bilirubin"),
        ("Kreatinin i.S.", "mg/dl", "creatinine"),
        ("Transaminasi GPT (ALT)", "U/L", "alt"),
        ("Glucose niet nuchter", "mmol/l", "glucose_non_fasting"),
        ("Kwas moczowy w surowicy", "mg/dl", "uric_acid"),
        ("Glukoza (ICD-9: L43)", "mg/dl", "glucose"),
        ("S/Sodík", "mmol/l", "sodium"),
        ("Ουρικό οξύ (UA)", "mg/dl", "uric_acid"),
        ("AÇLIK KAN ŞEKERİ", "mg/dL", "glucose"),
        ("ΑΙΜΑΤΟΚΡΙΤΗΣ (HCT)", "%", "hematocrit"),
        ("Холестерин-ЛПНП (по Фридвальду)", "ммоль/л", "ldl_cholesterol"),
        ("С-реактивний білок", "мг/л", "crp"),
        ("Середній обʼєм еритроцита", "фл", "mcv"),
        ("Gula Darah Sewaktu", "mg/dL", "glucose_non_fasting"),
        ("Erc(B)-MCH", "pg", "mch"),
        ("P-Kobalamin", "pmol/L", "vitamin_b12"),
        ("高密度脂蛋白胆固醇（HDL-C）", "mmol/L", "hdl_cholesterol"),
        ("HDLコレステロール", "mg/dL", "hdl_cholesterol"),
        ("공복혈당", "mg/dL", "glucose"),
    ],
)
def test_translated_name_matches_its_marker(name, unit, expected_code):
    assert match_code(name, unit) == expected_code


@pytest.mark.parametrize(
    ("name", "unit", "expected_code"),
    [("Т4 свободный", "пмоль/л", "free_t4"), ("Βιταμίνη Β12", "pg/ml", "vitamin_b12")],
)
def test_latin_abbreviation_typed_in_another_alphabet_matches(name, unit, expected_code):
    assert match_code(name, unit) == expected_code


@pytest.mark.parametrize(
    ("name", "unit", "expected_code"),
    [
        ("Ουρία", "mg/dl", "urea"),
        ("Мочевина", "ммоль/л", "urea_nitrogen"),
        ("Nitrógeno ureico", "mg/dL", "urea_nitrogen"),
        ("Azotemia", "mg/dL", None),
        ("Лимфоциты", "%", "lymphocyte_percent"),
        ("Лімфоцити", "Г/л", "lymphocyte_count"),
        ("Limfocyty", None, None),
        ("VS", "mm/h", "esr"),
        ("VS", None, None),
        ("TP", "%", None),
    ],
)
def test_unit_decides_the_meaning_of_a_translated_name(name, unit, expected_code):
    assert match_code(name, unit) == expected_code


@pytest.mark.parametrize(
    ("name", "unit"),
    [
        ("Glucosa en orina", "mg/dL"),
        ("Креатинин в моче", "ммоль/л"),
        ("dU_Kreatinin", "mmol/l"),
        ("Saturación", "%"),
        ("尿肌酐", "umol/L"),
        ("Лейкоциты", "в п/зр"),
        ("Ερυθρά", "κ.ο.π."),
        ("Kwas foliowy we krwi", "ng/ml"),
        ("Нейтрофилы палочкоядерные", "%"),
        ("Colesterol HDL / Colesterol total", None),
    ],
)
def test_translated_name_of_another_test_does_not_match(name, unit):
    assert match_code(name, unit) is None


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        ("ΓΕΝΙΚΗ ΕΞΕΤΑΣΗ ΟΥΡΩΝ", True),
        ("Badanie ogólne moczu", True),
        ("TAM İDRAR TETKİKİ", True),
        ("尿常规", True),
        ("尿酸", False),
        ("糖尿病", False),
        ("P-LCR", False),
        ("Мочевая кислота", False),
    ],
)
def test_translated_heading_is_classified(heading, expected):
    assert is_non_blood(heading) is expected


@pytest.mark.parametrize(
    ("spelling", "expected_code"),
    [
        ("мкмоль/л", "umol/L"),
        ("мкМЕ/мл", "u[IU]/mL"),
        ("х10^9/л", "10*9/L"),
        ("мл/мин/1,73м2", "mL/min/{1.73_m2}"),
        ("Κ/μl", "10*3/uL"),
        ("Μ/μl", "10*6/uL"),
        ("tys./µl", "10*3/uL"),
        ("milhões/mm³", "10*6/uL"),
        ("mm/1ª hora", "mm/h"),
        ("万/μL", "10*4/uL"),
    ],
)
def test_translated_unit_normalizes_to_ucum(spelling, expected_code):
    assert normalize_unit(spelling) == expected_code


@pytest.mark.parametrize(("code", "value"), [("platelets", 250), ("erythrocytes", 4.5)])
def test_mil_is_a_million_only_for_red_cells(code, value):
    assert convert_to_canonical(get_biomarker(code), value, "mil/mm3") == value
