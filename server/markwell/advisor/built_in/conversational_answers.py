"""Answers to messages that name no marker and no topic."""

from markwell.advisor.answers import Answer
from markwell.advisor.context import MemberContext
from markwell.advisor.questions import Question
from markwell.advisor.vocabulary import Intent

MAX_RECALLED_FACTS = 10

CAPABILITIES_TEXT = (
    "I'm Markwell's AI advisor, not a doctor. I can explain any of your results, say what changed "
    "and whether it matters, check a symptom against your bloodwork, and help with sleep, food, "
    "training, fertility and preparing for a draw."
)
NO_GROUNDS_TEXT = (
    "I don't have reliable information on that, and I'd rather not guess. I can help with your "
    "results, common symptoms, sleep, food, training and fertility. For any other health question, "
    "ask a clinician, and get care today if you feel unwell or are getting worse."
)
CLINICIAN_TEXT = "Of course. Tap **Ask a clinician** below and I'll pass this conversation on."
FORGET_TEXT = (
    "I can't delete anything from here. You can delete what I remember in Settings, under "
    "Advisor memory. Your diet and health history are under Profile."
)
THANKS_TEXT = "Glad to help. Ask me whenever something else comes up."
ACKNOWLEDGEMENTS = frozenset({"ok", "okay", "great", "good", "cool", "fine", "no", "i see"})
OPENING_QUESTIONS = ["How are my results?", "What should I focus on first?"]


def write_conversational_answer(answer: Answer, context: MemberContext, question: Question) -> None:
    intent = None if question.unknown_word_count > 1 else question.intent
    if question.text.strip(" .!").casefold() in ACKNOWLEDGEMENTS:
        intent = Intent.THANKS
    match intent:
        case _ if question.intent is Intent.FORGET:
            answer.add_paragraph(FORGET_TEXT)
        case Intent.MEMORY:
            _recall_facts(answer, context)
        case Intent.GREETING | Intent.CAPABILITIES:
            greeting = f"Hello, {context.first_name}." if intent is Intent.GREETING else ""
            answer.add_paragraph(greeting, CAPABILITIES_TEXT)
            answer.suggested_questions = OPENING_QUESTIONS
        case Intent.THANKS:
            answer.add_paragraph(THANKS_TEXT)
        case Intent.CLINICIAN:
            answer.add_paragraph(CLINICIAN_TEXT)
            answer.offers_clinician = True
        case _ if context.new_memory_facts and "?" not in question.text:
            answer.add_paragraph("You can see or delete it in Settings, under Advisor memory.")
        case _:
            answer.add_reasoning("Found no marker or guidance that covers this question.")
            answer.add_paragraph(NO_GROUNDS_TEXT)
            answer.offers_clinician = answer.is_declined = True


def _recall_facts(answer: Answer, context: MemberContext) -> None:
    answer.add_reasoning("Read the facts saved in Memory.")
    answer.add_paragraph("I can see your profile, results, wearable data, logs and check-ins.")
    allergies = (f"Food allergy: {name.replace('_', ' ')}" for name in context.food_allergies)
    answer.add_list(*context.profile_facts, *allergies, heading="From your profile")
    if context.memory_facts:
        answer.add_list(*context.memory_facts[:MAX_RECALLED_FACTS], heading="You've also told me")
        answer.add_paragraph("You can delete any of these in Settings, under Advisor memory.")
    else:
        answer.add_paragraph("I haven't saved anything from our conversations yet.")
