"""Everything that the Home screen shows, in one response."""
