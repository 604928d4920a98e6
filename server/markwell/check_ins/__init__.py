"""The daily check-in, and the keychain code that opens it."""
