"""Wearable links, their sync, and the merged daily metrics."""
