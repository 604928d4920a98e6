"""The built-in generator, which composes answers from the knowledge base and the context."""
