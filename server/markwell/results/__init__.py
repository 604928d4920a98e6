"""Lab results: interpretation, storage, history and reports."""
