"""Keyset pagination for lists that are ordered by a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from markwell.database import db
from markwell.errors import InvalidFieldsError
from markwell.schemas import RequestModel

_SORT_KEY = TypeAdapter(tuple[datetime, UUID])


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=30, ge=1, le=100)


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    page: PageQuery,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    *,
    oldest_first: bool = False,
) -> tuple[Sequence[Any], str | None]:
    """Return one page of rows and the next cursor. `statement` must select both columns."""
    if page.cursor:
        sort_key = tuple_(time_column, id_column)
        last_key = tuple_(*map(literal, _decode_cursor(page.cursor)))
        statement = statement.where(sort_key > last_key if oldest_first else sort_key < last_key)
    order = [column.asc() if oldest_first else column.desc() for column in (time_column, id_column)]
    rows = db.session.execute(statement.order_by(*order).limit(page.limit + 1)).all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    next_key = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return rows[: page.limit], urlsafe_b64encode(_SORT_KEY.dump_json(next_key)).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _SORT_KEY.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": ["Not a nextCursor value of this list."]}) from error
