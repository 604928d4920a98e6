"""The member's log and meal photos."""

from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from markwell.auth.access import get_principal, member_auth
from markwell.logs import history, photos, service
from markwell.logs.images import MAX_PHOTO_BYTES
from markwell.logs.schemas import (
    CategoryQuery,
    LogEntryItem,
    LogEntryWrite,
    LogPage,
    LogPageQuery,
    LogSummary,
    PhotoUpload,
)

MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024
PHOTO_TYPE = "image/jpeg"

blueprint = APIBlueprint("logs", __name__, url_prefix="/logs")


@blueprint.before_request
def raise_upload_limit() -> None:
    if request.endpoint == "logs.save_photo":
        request.max_content_length = MAX_UPLOAD_BODY_BYTES


@blueprint.get("")
@blueprint.auth_required(member_auth)
@blueprint.input(LogPageQuery, location="query", arg_name="query")
@blueprint.output(LogPage)
def list_entries(query: LogPageQuery) -> LogPage:
    """List entries, newest first."""
    return history.list_entries(get_principal().user_id, query)


@blueprint.get("/summary")
@blueprint.auth_required(member_auth)
@blueprint.input(CategoryQuery, location="query", arg_name="query")
@blueprint.output(LogSummary)
def get_summary(query: CategoryQuery) -> LogSummary:
    """Get the chart points of the last 31 days, newest first."""
    return history.get_summary(get_principal().user_id, query.category)


@blueprint.put("/<uuid:entry_id>")
@blueprint.auth_required(member_auth)
@blueprint.input(LogEntryWrite, arg_name="body")
@blueprint.output(LogEntryItem)
def save_entry(entry_id: UUID, body: LogEntryWrite) -> LogEntryItem:
    """Create or replace the entry with this client id. A deleted id answers 410."""
    return service.save_entry(get_principal().user_id, entry_id, body)


@blueprint.delete("/<uuid:entry_id>")
@blueprint.auth_required(member_auth)
@blueprint.output({}, status_code=204)
def delete_entry(entry_id: UUID) -> str:
    """Delete an entry and its photo."""
    service.delete_entry(get_principal().user_id, entry_id)
    return ""


@blueprint.put("/<uuid:entry_id>/photos/<uuid:photo_id>")
@blueprint.auth_required(member_auth)
@blueprint.input(PhotoUpload, location="files", arg_name="body")
@blueprint.output({}, status_code=204)
def save_photo(entry_id: UUID, photo_id: UUID, body: PhotoUpload) -> str:
    """Upload the photo that the entry's `photoId` names: JPEG, PNG or WebP, up to 10 MB."""
    photos.save_photo(get_principal().user_id, entry_id, photo_id, body.file.read())
    return ""


@blueprint.get("/<uuid:entry_id>/photos/<uuid:photo_id>")
@blueprint.auth_required(member_auth)
@blueprint.output(FileSchema(), content_type=PHOTO_TYPE)
def get_photo(entry_id: UUID, photo_id: UUID) -> Response:
    """Get an entry's photo."""
    photo = photos.read_photo(get_principal().user_id, entry_id, photo_id)
    return Response(photo, mimetype=PHOTO_TYPE)
