"""Keep unclaimed purchases."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("purchases", "user_id", nullable=True)
    op.add_column(
        "purchases",
        sa.Column(
            "is_used_by_deleted_account", sa.Boolean(), server_default=sa.false(), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("purchases", "is_used_by_deleted_account")
    op.execute("DELETE FROM purchases WHERE user_id IS NULL")
    op.alter_column("purchases", "user_id", nullable=False)
