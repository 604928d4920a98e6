"""The export archive and the summary for the member's doctor."""
