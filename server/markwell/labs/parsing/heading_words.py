"""The words of column headings in other languages."""

import re

from markwell.biomarkers.name_keys import normalize_text
from markwell.biomarkers.translation import translate_text

# Words that the glossaries of `translate_text` lack.
_WORDS_BY_ENGLISH = {
    "test": (
        "examen examens exámenes exame exames analyse analysen análise analito untersuchung "
        "bepaling prueba pruebas esame esami laborwert analyt badania"
    ),
    "name": "nombre nome nom naam nazwa název adı nama denumire название",
    "result": "resultat résultats resultaat resultado resultados risultato risultati ergebnis",
    "value": "wert messwert valeur valeurs valor",
    "unit": "einheit eenheid unité unités unidad unidades unidade unità",
    "measure": "medida mesure",
    "reference": "rujukan intervalo intervallo zakres meze rozmezí",
    "previous": "vorwert vorwerte anterior anteriores precedenti",
    "method": "metodica metode yöntem",
    "date": "datum fecha",
}
_ENGLISH_BY_WORD = {
    normalize_text(word): english
    for english, words in _WORDS_BY_ENGLISH.items()
    for word in words.split()
}


def translate_heading(heading: str) -> str:
    """Return the normalized words of `heading`, in English where a translation is known."""
    words = re.findall(r"[^\W_]+", normalize_text(translate_text(heading)))
    return " ".join(_ENGLISH_BY_WORD.get(word, word) for word in words)
