"""Signals that let other features resume work that waits for a clinician."""

from blinker import Namespace

# Sent inside the transaction, with the `Review` as sender.
alert_closed = Namespace().signal("alert_closed")
