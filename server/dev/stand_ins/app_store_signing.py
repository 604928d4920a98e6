"""Signs payloads as the App Store does, with a generated three-certificate chain."""

from base64 import b64encode
from datetime import timedelta
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from markwell.clock import get_utc_now

LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"
VALIDITY_MARGIN = timedelta(days=3650)


class _Identity:
    """A key and its certificate, self-signed when `issuer` is None."""

    def __init__(self, common_name: str, issuer: "_Identity | None", marker_oid: str | None):
        self.key: ec.EllipticCurvePrivateKey = ec.generate_private_key(ec.SECP256R1())
        self.name: x509.Name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        issuer = issuer or self
        is_authority = marker_oid != LEAF_MARKER_OID
        now = get_utc_now()
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - VALIDITY_MARGIN)
            .not_valid_after(now + VALIDITY_MARGIN)
            .add_extension(x509.BasicConstraints(is_authority, path_length=None), critical=True)
            .add_extension(_build_key_usage(is_authority), critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), False)
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()), False
            )
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        self.certificate_der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


def _build_key_usage(is_authority: bool) -> x509.KeyUsage:
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


class CertificateChain:
    def __init__(self) -> None:
        root = _Identity("Stand-in Root", None, None)
        intermediate = _Identity("Stand-in Intermediate", root, INTERMEDIATE_MARKER_OID)
        leaf = _Identity("Stand-in Signer", intermediate, LEAF_MARKER_OID)
        self.root_certificate_der = root.certificate_der
        self._signing_key = jwt.Key.load(leaf.key, "ES256")
        self._x5c = [
            b64encode(identity.certificate_der).decode("ascii")
            for identity in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload: dict[str, Any]) -> str:
        return jwt.encode(payload, self._signing_key, headers={"x5c": self._x5c})
