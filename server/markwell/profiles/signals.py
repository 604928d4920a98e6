"""Signals that let other features recompute what depends on a profile."""

from blinker import Namespace

# Sent inside the transaction, with the `Profile` as sender and `changed_fields: set[str]`.
profile_changed = Namespace().signal("profile_changed")

# Sent inside the transaction, with the user id as sender.
focus_areas_changed = Namespace().signal("focus_areas_changed")
