"""Local servers that follow the protocols of outside services."""
