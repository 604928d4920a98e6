"""The setting that holds a private key (.p8 file) from Apple's developer account."""

from typing import Annotated

import jwt
from pydantic import AfterValidator, SecretStr


def load_apple_key(pem: SecretStr) -> jwt.Key:
    # An environment file cannot hold a line break, so operators write "\n" instead.
    return jwt.Key.load(pem.get_secret_value().replace("\\n", "\n"), "ES256")


def _validate_key(pem: SecretStr) -> SecretStr:
    try:
        load_apple_key(pem)
    except jwt.PyJWTError as error:
        raise ValueError("Must be the PEM text of an ES256 private key") from error
    return pem


ApplePrivateKey = Annotated[SecretStr, AfterValidator(_validate_key)]
