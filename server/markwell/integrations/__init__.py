"""A Protocol and the real client for each outside service."""
