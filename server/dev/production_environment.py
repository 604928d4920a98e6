"""Variables with which tests and the benchmark start the production entries."""

import json
import os
from pathlib import Path

from cryptography.fernet import Fernet

from dev.stand_ins.google_credentials import create_service_account_key
from dev.stand_ins.identity import get_apple_private_key
from dev.stand_ins.lab_fhir import ACCESS_TOKEN
from dev.stand_ins.mail import find_free_port
from dev.stand_ins.wearables.oauth import CLIENT_ID, CLIENT_SECRET


def build_production_environment(directory: Path) -> dict[str, str]:
    """Return the required variables. Their addresses name a loopback port that is closed."""
    address = f"127.0.0.1:{find_free_port()}"
    private_key = get_apple_private_key().get_secret_value()
    service_account_path = str(_write_service_account_file(directory, f"http://{address}"))
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": f"postgresql://markwell:database-password@{address}/markwell",
        "BROKER_URL": f"redis://{address}/0",
        "SOCKET_QUEUE_URL": f"redis://{address}/0",
        "STORAGE_URL": str(directory / "storage"),
        "PUBLIC_URL": f"http://{address}",
        "SECRET_KEY": "test-only-secret-key-00000000000",
        "ENCRYPTION_KEY": Fernet.generate_key().decode(),
        "LAB_WEBHOOK_SECRET": "test-only-webhook-secret-0000000",
        "LAB_FHIR_URL": f"http://{address}/fhir",
        "LAB_ACCESS_TOKEN": ACCESS_TOKEN,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "hello@markwell.example",
        "SIGN_IN_APPLE_TEAM_ID": "TESTTEAM00",
        "SIGN_IN_APPLE_KEY_ID": "TESTKEY000",
        "SIGN_IN_APPLE_PRIVATE_KEY": private_key,
        "SIGN_IN_GOOGLE_CLIENT_IDS": '["markwell-test"]',
        "APP_STORE_APP_APPLE_ID": "1",
        "PLAY_STORE_PUSH_AUDIENCE": "markwell-test",
        "PLAY_STORE_PUSH_SERVICE_ACCOUNT_EMAIL": "push@markwell.example",
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": service_account_path,
        "APNS_TEAM_ID": "TESTTEAM00",
        "APNS_KEY_ID": "TESTKEY000",
        "APNS_PRIVATE_KEY": private_key,
        "FCM_PROJECT_ID": "markwell-test",
        "FCM_SERVICE_ACCOUNT_FILE": service_account_path,
    }
    for prefix in ("OURA", "WHOOP", "POLAR"):
        environment |= {f"{prefix}_CLIENT_ID": CLIENT_ID, f"{prefix}_CLIENT_SECRET": CLIENT_SECRET}
    return environment


def _write_service_account_file(directory: Path, base_url: str) -> Path:
    key = create_service_account_key(base_url)
    path = directory / "service-account.json"
    content = key.model_dump() | {"private_key": key.private_key.get_secret_value()}
    path.write_text(json.dumps(content))
    return path
