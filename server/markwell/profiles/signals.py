"""Signals that let other features recompute what depends on a profile."""

from blinker import Namespace

# Sent inside the transaction, with the `Profile` as sender and `changed_fields: set[str]`.
profile_changed = Namespace().signal("profile_changed")
