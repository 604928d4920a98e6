"""A generator's output, before the review gate has seen it."""

from dataclasses import dataclass, field

from markwell.advisor.context import MarkerResult, Signal


@dataclass
class Answer:
    """Markdown paragraphs, with the records and steps that they rest on."""

    paragraphs: list[str] = field(default_factory=list)
    reasoning_steps: list[str] = field(default_factory=list)
    cited_results: list[MarkerResult] = field(default_factory=list)
    cited_signals: list[Signal] = field(default_factory=list)
    guide_titles: list[str] = field(default_factory=list)
    offers_clinician: bool = False
    suggested_questions: list[str] = field(default_factory=list)
    # True if the text only says that there are no grounds for an answer.
    is_declined: bool = False
    # A language model can add a hold or an alarm with these. Nothing can remove one.
    needs_clinician: bool = False
    is_emergency: bool = False

    @property
    def text(self) -> str:
        return "\n\n".join(self.paragraphs)

    @property
    def reasoning(self) -> str:
        return "\n".join(self.reasoning_steps)

    def add_paragraph(self, *sentences: str) -> None:
        """Append the non-empty `sentences` as one paragraph, unless it is already present."""
        paragraph = " ".join(filter(None, sentences))
        if paragraph and paragraph not in self.paragraphs:
            self.paragraphs.append(paragraph)

    def add_list(self, *items: str, heading: str = "") -> None:
        bullets = "\n".join(f"- {item}" for item in items if item)
        if bullets:
            self.add_paragraph(f"**{heading}**\n{bullets}" if heading else bullets)

    def add_reasoning(self, step: str) -> None:
        if step not in self.reasoning_steps:
            self.reasoning_steps.append(step)

    def cite_results(self, *results: MarkerResult) -> None:
        self.cited_results += [result for result in results if result not in self.cited_results]

    def extend(self, other: "Answer") -> None:
        """Append `other`, the answer to the next part of a double question."""
        for paragraph in other.paragraphs:
            self.add_paragraph(paragraph)
        for step in other.reasoning_steps:
            self.add_reasoning(step)
        self.cite_results(*other.cited_results)
        self.cited_signals = list(dict.fromkeys((*self.cited_signals, *other.cited_signals)))
        self.guide_titles = list(dict.fromkeys((*self.guide_titles, *other.guide_titles)))
        self.offers_clinician |= other.offers_clinician
