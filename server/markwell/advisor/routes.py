"""Conversation history, starter questions and memory. Messages are sent over the socket."""

from uuid import UUID

from apiflask import APIBlueprint

from markwell.advisor import conversations, memory, starters
from markwell.advisor.schemas import (
    ConversationPage,
    MemoryFactList,
    MessagePage,
    StarterList,
    StarterQuery,
)
from markwell.auth.access import get_principal, member_auth
from markwell.pagination import PageQuery

blueprint = APIBlueprint("advisor", __name__, url_prefix="/advisor")


@blueprint.get("/conversations")
@blueprint.auth_required(member_auth)
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(ConversationPage)
def list_conversations(page: PageQuery) -> ConversationPage:
    """List conversations, the most recently active first."""
    return conversations.list_conversations(get_principal().user_id, page)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(member_auth)
@blueprint.input(PageQuery, location="query", arg_name="page")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, page: PageQuery) -> MessagePage:
    """List a conversation's messages, newest first."""
    return conversations.list_messages(get_principal().user_id, conversation_id, page)


@blueprint.get("/starters")
@blueprint.auth_required(member_auth)
@blueprint.input(StarterQuery, location="query", arg_name="query")
@blueprint.output(StarterList)
def list_starters(query: StarterQuery) -> StarterList:
    """Suggest questions about the member's results, or about one marker."""
    return starters.list_starters(get_principal(), query.marker_code)


@blueprint.get("/memory")
@blueprint.auth_required(member_auth)
@blueprint.output(MemoryFactList)
def list_memory_facts() -> MemoryFactList:
    """List what the advisor remembers, newest first."""
    return memory.list_facts(get_principal().user_id)


@blueprint.delete("/memory/<uuid:fact_id>")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def delete_memory_fact(fact_id: UUID) -> str:
    """Delete a fact. The same statement is not saved again."""
    memory.delete_fact(get_principal().user_id, fact_id)
    return ""
