"""Probes and logging for whoever runs the server."""
