import pytest

from markwell.labs.parsing.columns import ColumnRole, classify_heading


@pytest.mark.parametrize(
    "headings",
    [
        ("Examen", "Résultats", "Unités", "Valeurs de référence", "Antériorités"),
        ("Analisi", "Risultati", "U. M.", "Valori di riferimento", "Esito precedente"),
        ("Nombre del examen", "Resultado", "Unidad de medida", "Rango", "Resultado anterior"),
        ("Tahlil", "Sonuç", "Sonuç Birimi", "Referans Değeri", "Önceki Sonuç"),
        ("Показатель", "Результат", "Ед. изм.", "Референсные значения", "Предыдущий результат"),
        ("検査項目", "結果", "単位", "基準値", "前回"),
    ],
)
def test_headings_in_other_languages_have_their_roles(headings):
    assert [classify_heading(heading) for heading in headings] == [
        ColumnRole.NAME,
        ColumnRole.VALUE,
        ColumnRole.UNIT,
        ColumnRole.RANGE,
        ColumnRole.IGNORED,
    ]
