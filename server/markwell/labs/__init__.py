"""Lab report parsing, the partner lab's webhook, and members' imports."""
