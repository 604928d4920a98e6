"""Signals that let other features recompute what depends on results."""

from blinker import Namespace

# Sent inside the transaction, after the rows are written, with the user id as sender and:
#   marker_codes: set[str]     markers that were added, changed or removed
#   draw_dates: set[date]      their collection dates
#   report: LabReport | None   the report, if one was just added
results_changed = Namespace().signal("results_changed")
