"""Sign-in, sessions and the access rules of routes."""
