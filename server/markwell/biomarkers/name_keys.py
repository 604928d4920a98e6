"""Reduces a printed test name to a key that ignores spelling, qualifiers and word order."""

import re
import unicodedata

from rapidfuzz.distance import Levenshtein

NameKey = tuple[str, ...]

RATIO_TOKEN = "ratio"
PERCENT_TOKEN = "percent"

# Applied in order to the lowercase text without accents.
_TEXT_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        # The property in a LOINC display name: [Mass/volume], [#/volume].
        (r"\[[^\[\]]*(/\s*(vol|volume|area)|fraction|entitic \w+|ratio)\]", " "),
        (r"\bplatelet poor\b|\bby (coagulation|automated count|manual count)\b", " "),
        # Only the specimen distinguishes total protein from the protein of a urine test.
        (r"^(?=.*\b(serum|ser|serpl)\b)(?!.*total)(.*\bprotein)", r"total \2"),
        (r"\b(serum|ser|s)\s*/\s*(plasma|plas|p)\b", " "),
        (r"\b(lc\s*[-/]?\s*)?ms\s*/\s*ms\b|\blc\s*/\s*ms\b", " "),
        # Dotted abbreviations: S.G.P.T.
        (r"(?<=\b[a-z])\.(?=[a-z]\b)", ""),
        # Spaced abbreviations: M C H C.
        (r"(?<=\b[a-z]) (?=[a-z]( [a-z])*$)", ""),
        # Blood specimen prefixes: S-Ferritin, fP-Glucose, S. Creatinine, S_25-OH vitamin D.
        (r"^\s*(f?[spb]|sr|s,p)\s*[-._/]\s*(?=[a-z]{2}|[cd]\s?-|k$|25\b|t[34])", ""),
        # EDTA or venous blood (K is "krv" in South Slavic languages), and citrate plasma.
        (r"^\s*([ev]k|vb|cp)\s*-\s*(?=[a-z])", ""),
        (r"^s (?=[a-z]{3})", ""),
        # Blood specimen suffixes: "Ferritin, S". Hemoglobin S is a variant, not a specimen.
        (r"(?<!globin)(?<!hb),\s*[spb]\s*$", ""),
        # Without this, the final letter would be removed as a plural, and DHEA is another test.
        (r"\bdheas\b", "dhea s"),
        (r"\bd2\s*(\+|and|&)\s*d3\b", "d"),
        # A key has no slash, so "Cholesterol in HDL/Cholesterol" would equal its inverse.
        (r"\bchol\w*\W+(?:in )?([hl]dl)(?=\s*/)", r"\1 cholesterol"),
        (r"\+\+", " 2 "),
        (r"%", f" {PERCENT_TOKEN} "),
        (r"#", " absolute "),
        (r"\be-gfr", "egfr"),
        # The equation and body surface area of eGFR.
        (r"\bckd[- ]?epi\b(\W*20(09|21))?|\bmdrd\b(-4\b)?", " "),
        (r"(/|\bper)\s*1[.,]73\s*(sq\.? ?m|m[*^]?2|square met\w+)(\.predicted)?", " "),
        # ALT and AST assays with or without pyridoxal phosphate.
        (r"\bwith(out)? (plp|p-?5-?p)\b", " "),
        (r"haem", "hem"),
        (r"oestr", "estr"),
        (r"leuco", "leuko"),
        (r"sulph", "sulf"),
        (r"ionised", "ionized"),
    ]
]

_TOKEN = re.compile(r"[^\W\d_]+|\d+|[/:](?=\s*\w)")
_RATIO_SEPARATORS = ("/", ":")
_RATIO_EXPRESSION = re.compile(r"\w[/:]+\w")

_TOKEN_SYNONYMS = {
    "ab": "antibody",
    "abs": "absolute",
    "alk": "alkaline",
    "antibodies": "antibody",
    "avg": "average",
    "bil": "bilirubin",
    "bili": "bilirubin",
    "chol": "cholesterol",
    "cholestrol": "cholesterol",
    "cnt": "count",
    "conc": "concentration",
    "conj": "conjugated",
    "corp": "corpuscular",
    "corpuscle": "corpuscular",
    "corpuscles": "corpuscular",
    "corr": "corrected",
    "ct": "count",
    "dist": "distribution",
    "est": "estimated",
    "gen": "generation",
    "gran": "granulocyte",
    "grans": "granulocyte",
    "hb": "hemoglobin",
    "hgb": "hemoglobin",
    "imm": "immature",
    "inorg": "inorganic",
    "neutro": "neutrophil",
    "neutros": "neutrophil",
    "pct": PERCENT_TOKEN,
    "percentage": PERCENT_TOKEN,
    "phosphotase": "phosphatase",
    "prot": "protein",
    "rbcs": "rbc",
    "relative": PERCENT_TOKEN,
    "seg": "segmented",
    "stim": "stimulating",
    "tot": "total",
    "trop": "troponin",
    "unconj": "unconjugated",
    "unsat": "unsaturated",
    "vit": "vitamin",
    "vol": "volume",
    "wbcs": "wbc",
}

# Specimen, method and filler words that never distinguish two markers of the catalogue.
_QUALIFIERS = frozenset(
    """
    serum plasma blood whole venous ser plas serpl bld edta
    in or by of to the level lvl observation test assay method measurement result value estimation
    fasting calc calculated calculation derived measured auto automated manual
    quant quantitative enzymatic immunoassay ia clia eclia cmia elisa hplc ise lc ms lcms
    photometry spectrophotometry colorimetric turbidimetry immunoturbidimetry nephelometry
    impedance jaffe idms ifcc ngsp dcct standardised standardized aligned bcg bcp
    westergren wintrobe poc poct equation formula
    """.split()  # noqa: SIM905
)
_MIN_PLURAL_LENGTH = 5
_MIN_COGNATE_LENGTH = 6
_MAX_COGNATE_EDIT_COUNT = 2
# Spellings that differ between languages: "thrombocyte" and "trombocit", "calcium" and "kalcium".
_COGNATE_LETTERS = str.maketrans("kyz", "cis", "h")
# Letters that Unicode does not decompose into a base letter and an accent.
_BASE_LETTERS = str.maketrans({"ı": "i", "ł": "l", "đ": "d", "ø": "o", "œ": "oe", "æ": "ae"})


def normalize_text(name: str) -> str:
    """Return `name` in lowercase, without accents or zero-width characters."""
    if name.isascii():
        return name.lower()
    decomposed_name = unicodedata.normalize("NFKD", name.casefold()).translate(_BASE_LETTERS)
    return "".join(
        char for char in decomposed_name if unicodedata.category(char) not in ("Mn", "Cf")
    ).lower()


def build_name_key(name: str) -> NameKey:
    """Return the sorted tokens of `name`. A ratio keeps its order: LDL/HDL is not HDL/LDL."""
    text = normalize_text(name)
    for pattern, replacement in _TEXT_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    tokens = [_normalize_token(token) for token in _TOKEN.findall(text)]
    tokens = [token for token in tokens if token not in _QUALIFIERS]
    words = [token for token in tokens if token not in (*_RATIO_SEPARATORS, RATIO_TOKEN)]
    # A separator needs a word on each side: "Cholesterol HDL (method: enzymatic)" is no ratio.
    if RATIO_TOKEN in tokens or _RATIO_EXPRESSION.search("".join(tokens)):
        return (RATIO_TOKEN, *words)
    return tuple(sorted(words))


def is_cognate(token: str, word: str) -> bool:
    """Return whether `token` is `word`, or another language's spelling of it.

    The first letters must agree, because a prefix names another analyte, as in "methemoglobin".
    """
    if min(len(token), len(word)) < _MIN_COGNATE_LENGTH:
        return token == word
    # Creatine is another analyte than creatinine, with the same stem.
    if re.fullmatch(r"[ck]reatin[aeo]?", token):
        return token == word
    token, word = token.translate(_COGNATE_LETTERS), word.translate(_COGNATE_LETTERS)
    return token[:3] == word[:3] and Levenshtein.distance(token, word) <= _MAX_COGNATE_EDIT_COUNT


def remove_plural_suffix(token: str) -> str:
    return token if len(token) < _MIN_PLURAL_LENGTH else token.removesuffix("s")


def _normalize_token(token: str) -> str:
    if token in _TOKEN_SYNONYMS:
        return _TOKEN_SYNONYMS[token]
    return token if token in _QUALIFIERS else remove_plural_suffix(token)
