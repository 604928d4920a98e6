"""Encryption of the third-party tokens that the database holds."""

from cryptography.fernet import Fernet

from markwell.settings import get_settings


def encrypt_text(plaintext: str) -> str:
    return _build_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return _build_cipher().decrypt(ciphertext).decode()


def _build_cipher() -> Fernet:
    return Fernet(get_settings().encryption_key.get_secret_value())
