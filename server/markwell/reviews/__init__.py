"""Held drafts, urgent alerts and the clinician queue."""
