"""Verification of App Store transactions and server notifications (version 2)."""

import ssl
from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol, TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from markwell.integrations.errors import ServiceUnavailableError
from markwell.integrations.store_purchases import (
    InvalidPurchaseError,
    RenewalState,
    Store,
    VerifiedPurchase,
    parse_account_id,
)

APPLE_ROOT_CERTIFICATE_PATH = Path(__file__).parent / "data" / "apple_root_ca_g3.pem"

Payload = TypeVar("Payload")


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    app_apple_id: int
    bundle_id: str = "com.labresultshealth.markwell"
    # Sandbox purchases are free. App Review and TestFlight make them.
    accept_sandbox: bool = False
    check_revocation: bool = True


class AppStore(Protocol):
    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase: ...

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return the purchase that a notification describes, or None if it has none (TEST)."""


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, root_certificate_der: bytes) -> None:
        # The library skips signature checks for Xcode and LocalTesting, so neither is an option.
        environments = [Environment.PRODUCTION]
        if settings.accept_sandbox:
            environments.append(Environment.SANDBOX)
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate_der],
                enable_online_checks=settings.check_revocation,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in environments
        ]

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        transaction = self._decode_jws(
            SignedDataVerifier.verify_and_decode_signed_transaction, signed_transaction
        )
        if not (
            transaction.transactionId
            and transaction.originalTransactionId
            and transaction.productId
            and transaction.signedDate
        ):
            raise InvalidPurchaseError("The transaction lacks an id, productId or signedDate")
        return VerifiedPurchase(
            store=Store.APPLE,
            transaction_id=transaction.transactionId,
            store_reference=transaction.originalTransactionId,
            product_id=transaction.productId,
            account_id=parse_account_id(transaction.appAccountToken),
            reported_at=_parse_time(transaction.signedDate),
            expires_at=_parse_time(transaction.expiresDate) if transaction.expiresDate else None,
            is_refunded=transaction.revocationDate is not None,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        data = self._decode_jws(
            SignedDataVerifier.verify_and_decode_notification, signed_payload
        ).data
        if data is None or data.signedTransactionInfo is None:
            return None
        purchase = self.verify_transaction(data.signedTransactionInfo)
        if data.signedRenewalInfo is None:
            return purchase
        info = self._decode_jws(
            SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
        )
        is_in_grace_period = data.status is Status.BILLING_GRACE_PERIOD
        grace_end = info.gracePeriodExpiresDate if is_in_grace_period else None
        renewal = RenewalState(
            will_renew=info.autoRenewStatus is AutoRenewStatus.ON,
            grace_ends_at=_parse_time(grace_end) if grace_end else None,
            reported_at=purchase.reported_at,
        )
        return replace(purchase, renewal=renewal)

    def _decode_jws(
        self, decode: Callable[[SignedDataVerifier, str], Payload], jws: str
    ) -> Payload:
        """Return the payload from the first environment's verifier that accepts `jws`."""
        failures = []
        for verifier in self._verifiers:
            try:
                return decode(verifier, jws)
            except VerificationException as error:
                if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise ServiceUnavailableError("The OCSP request failed") from error
                failures.append(error.status.name)
        raise InvalidPurchaseError(f"JWS verification failed: {', '.join(failures)}")


def _parse_time(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)


def build_app_store(settings: AppStoreSettings) -> AppStore:
    """Return a verifier that trusts Apple Root CA - G3 only."""
    root_certificate = APPLE_ROOT_CERTIFICATE_PATH.read_text(encoding="ascii")
    return AppStoreVerifier(settings, ssl.PEM_cert_to_DER_cert(root_certificate))
