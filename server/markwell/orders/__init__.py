"""Lab orders: booking a draw and following it until results arrive."""
