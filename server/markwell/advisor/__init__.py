"""The AI advisor: conversations, answer generation and memory."""
