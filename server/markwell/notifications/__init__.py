"""The in-app inbox, and the push messages that point to it."""
