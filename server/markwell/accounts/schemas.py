"""The body of the deletion route."""

from pydantic import Field

from markwell.schemas import RequestModel


class DeletionRequest(RequestModel):
    confirmation: str = Field(pattern="^DELETE$", description="The word that the member typed.")
