"""Signals that let other features recompute what depends on wearable data."""

from blinker import Namespace

_signals = Namespace()

# Both are sent inside the transaction, with the `WearableLink` as sender.
daily_metrics_stored = _signals.signal("daily_metrics_stored")
daily_metrics_erased = _signals.signal("daily_metrics_erased")
