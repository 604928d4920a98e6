"""The words of column headings in other languages."""

import re

from markwell.biomarkers.name_keys import normalize_text

_WORDS_BY_ENGLISH = {
    "test": (
        "exam examen examens exámenes exame exames analyse analysen analisi análisis análise "
        "analito untersuchung bepaling onderzoek prueba pruebas estudio determinación esame esami "
        "laborwert parámetro paramètre parametro parametre analyt analiza badanie badania "
        "vyšetření tahlil tetkik pemeriksaan показатель исследование тест анализ показник "
        "дослідження εξέταση 项目 检验项目 项目名称 検査項目 項目 검사명"
    ),
    "name": "nombre nome nom naam nazwa název adı nama denumire наименование название",
    "result": (
        "resultat résultats resultaat uitslag resultado resultados risultato risultati esito "
        "ergebnis messwert wynik výsledek výsledok rezultat sonuç hasil результат αποτέλεσμα "
        "结果 結果 測定値 결과"
    ),
    "value": "wert valeur valeurs valor valores valore valori waarde değer değeri nilai значение",
    "unit": (
        "einheit eenheid unité unités unidad unidades unidade unità enhet jednostka jedn jednotka "
        "jednotky birim birimi satuan ед единица единицы одиниці μονάδες 单位 単位 단위"
    ),
    "measure": "medida misura mesure изм измерения виміру",
    "reference": (
        "riferimento rujukan rango intervalo intervallo zakres meze rozmezí норма референсные "
        "референсный референтні αναφοράς 参考范围 参考值 参考区间 基準値 基準範囲 참고치"
    ),
    "previous": (
        "vorwert vorwerte vorbefund anterior anteriores antérieur antérieurs antériorité "
        "antériorités précédent precedente precedenti vorige poprzedni önceki предыдущий 前回"
    ),
    "method": "método metodo metodica metoda metode yöntem метод",
    "date": "datum fecha tarih tarihi tanggal дата ημερομηνία 日期 日付",
    "of": "de del do di",
}
_ENGLISH_BY_WORD = {
    normalize_text(word): english
    for english, words in _WORDS_BY_ENGLISH.items()
    for word in words.split()
}


def translate_heading(heading: str) -> str:
    """Return the normalized words of `heading`, in English where a translation is known."""
    words = re.findall(r"[^\W_]+", normalize_text(heading))
    return " ".join(_ENGLISH_BY_WORD.get(word, word) for word in words)
