"""Finds lasting facts that the member states about themselves, in their own words."""

import re

MAX_FACT_LENGTH = 200
MAX_FACTS_PER_MESSAGE = 5

_SENTENCE = re.compile(r"(?:[^.!?\n]|(?<=\d)\.(?=\d))+[.!?]*")
_CLAUSE_BOUNDARY = re.compile(
    r"\s*(?:;|,?\s+(?:and|but|so|because|since|as)\s+(?=(?:i|my)\b)|,\s*(?=(?:i|my)\b)"
    r"|(?:,|\s-|\s(?:and|but|so))\s*"
    r"(?=(?:what|why|how|when|which|should|can|could|would|will|is|are|do|does|am|any)\b))",
    re.IGNORECASE,
)
_LEAD_IN = re.compile(
    r"^(?:(?:also|btw|fyi|by the way|well|actually|hi|hello|please|for context|"
    r"remember(?: that)?|note that)[,:]?\s+)+",
    re.IGNORECASE,
)
# These fragments go into a verbose pattern, so their spaces are escaped.
_I_AM = r"i(?:\ am|'m|m)"
_I_HAVE = r"i(?:\ have|'ve|ve)"
_ADVERB = r"(?:\ (?:also|usually|always|often|currently|recently|just|mostly|still|now))?"
_LASTING_STATEMENT = re.compile(
    rf"""^(?:
    {_I_AM}{_ADVERB}\ (?:not\ |no\ longer\ )?(?:an?\ )?
        (?:vegan|vegetarian|pescatarian|pregnant|\d+\ (?:weeks|months)\ pregnant|breastfeeding
        |allergic|(?:lactose|gluten)\ intolerant|diabetic|celiac|coeliac|smoker|runner|cyclist|nurse
        |blood\ donor|shift\ worker|training\ for|taking|trying\ (?:to\ (?:conceive|get\ pregnant
        |lose\ weight|quit)|for\ a\ baby)|on\ (?!my\b|the\ way|holiday|vacation)
        |(?:peri)?menopausal)
    |(?:{_I_HAVE}|i\ was|i\ got){_ADVERB}\ (?:been\ )?(?:diagnosed|taking|prescribed)
    |{_I_HAVE}{_ADVERB}\ (?:got\ )?(?:an?\ |really\ |very\ )?(?:[\w-]+\ ){{0,2}}?
        (?:allergy|intolerance|diabetes|prediabetes|asthma|pcos|ibs|hypothyroidism|hashimoto'?s
        |endometriosis|disease|syndrome|disorder|migraines|apnea|arthritis|periods|newborn
        |blood\ pressure|family\ history)
    |i{_ADVERB}\ (?:take(?!\ it\b)|smoke|vape|donate|give\ blood|work\ (?:night|shift|as|out)|run
        |cycle|swim|lift|train|follow|drink|eat|avoid|quit|gave\ up|stopped|gave\ birth
        |had\ a\ baby|no\ longer|(?:hate|dislike|don'?t\ like)
        (?!\ (?:this|it|that|you|my|how|feeling)\b)
        |(?:don't|dont|do\ not|can't|cant|cannot|never|rarely)
        \ (?:eat|drink|smoke|have\ (?:gluten|dairy)))
    |my\ (?:mother|father|mom|mum|dad|brother|sister|parents?|family)\ (?:has|have|had|died
        |was\ diagnosed)\ .*(?:heart|stroke|diabetes|cancer|cholesterol|thyroid|dementia)
    |my\ (?:periods\ are|goal\ is)
    )""",
    re.IGNORECASE | re.VERBOSE,
)
_TEMPORARY_OR_UNCERTAIN = re.compile(
    r"\b(?:today|tonight|yesterday|this morning|last night|right now|if|maybe|might)\b",
    re.IGNORECASE,
)


def extract_facts(text: str) -> list[str]:
    """Return each clause of `text` that is a lasting first-person statement."""
    facts = []
    for sentence in _SENTENCE.findall(text.replace("’", "'")):
        clauses = _CLAUSE_BOUNDARY.split(sentence.strip())
        # The last clause of a question is the question, even if it reads "I have diabetes?".
        statements = clauses[:-1] if sentence.endswith("?") else clauses
        for statement in statements:
            clause = " ".join(_LEAD_IN.sub("", statement).strip(" .!,").split())
            if _is_lasting_statement(clause):
                facts.append(clause[0].upper() + clause[1:])
    return list(dict.fromkeys(facts))[:MAX_FACTS_PER_MESSAGE]


def _is_lasting_statement(clause: str) -> bool:
    return (
        len(clause) <= MAX_FACT_LENGTH
        and _LASTING_STATEMENT.match(clause) is not None
        and _TEMPORARY_OR_UNCERTAIN.search(clause) is None
    )
