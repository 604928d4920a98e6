"""Alembic's entry point. Flask-Migrate runs it inside an app context."""

from alembic import context
from alembic.runtime.environment import NameFilterParentNames, NameFilterType

from markwell.database import Model, db


def include_name(name: str | None, kind: NameFilterType, _parents: NameFilterParentNames) -> bool:
    """Leave out the tables that Celery's development broker creates."""
    return not (kind == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=Model.metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
