"""HMAC-SHA256 signatures of the partner lab's webhook requests."""

import hashlib
import hmac
import re
import time

TIMESTAMP_HEADER = "X-Lab-Timestamp"
SIGNATURE_HEADER = "X-Lab-Signature"
MAX_CLOCK_SKEW_SECONDS = 300


def build_signature_headers(secret: str, body: bytes) -> dict[str, str]:
    timestamp = str(int(time.time()))
    return {
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: _compute_signature(secret, timestamp, body),
    }


def is_signature_valid(secret: str, body: bytes, timestamp: str, signature: str) -> bool:
    """Check `signature`, and that `timestamp` (Unix seconds) is too recent to be a replay."""
    if not re.fullmatch(r"[0-9]{1,12}", timestamp):
        return False
    if abs(time.time() - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
        return False
    expected_signature = _compute_signature(secret, timestamp, body)
    return hmac.compare_digest(expected_signature.encode(), signature.encode())


def _compute_signature(secret: str, timestamp: str, body: bytes) -> str:
    message = f"{timestamp}.".encode() + body
    return "sha256=" + hmac.new(secret.encode(), message, hashlib.sha256).hexdigest()
