"""The OAuth server behind all three providers, and the paging that two of them share."""

import secrets
from dataclasses import dataclass, field
from typing import Any, NoReturn

import httpx
from flask import abort, make_response, redirect, render_template, request
from flask.typing import ResponseReturnValue

CLIENT_ID = "markwell-dev"
CLIENT_SECRET = "markwell-dev-secret"
ACCESS_TOKEN_LIFETIME_SECONDS = 3600


def abort_with_json(status: int, **body: str) -> NoReturn:
    abort(make_response(body, status))


@dataclass
class OAuthServer:
    """Issues codes and tokens of the form `<kind>.<grant id>.<nonce>`.

    Only what has become invalid is remembered, so tokens survive a restart of the stand-in.
    """

    provider_name: str
    rate_limit_headers: dict[str, str]
    invalid_tokens: set[str] = field(default_factory=set)
    revoked_grant_ids: set[str] = field(default_factory=set)
    # Tests set this to make every data request fail with that HTTP status.
    failure_status: int | None = None

    def handle_authorization(self) -> ResponseReturnValue:
        """Show the consent page on GET, and redirect with the decision on POST."""
        if request.args.get("client_id") != CLIENT_ID:
            abort_with_json(400, error="invalid_client")
        if request.method == "GET":
            return render_template(
                "consent.html", provider_name=self.provider_name, scope=request.args["scope"]
            )
        is_allowed = request.form["decision"] == "allow"
        outcome = {"code": self.issue_code()} if is_allowed else {"error": "access_denied"}
        query = {**outcome, "state": request.args["state"]}
        return redirect(str(httpx.URL(request.args["redirect_uri"], params=query)))

    def issue_code(self) -> str:
        return f"code.{secrets.randbelow(10**9)}.{secrets.token_hex(8)}"

    def redeem_grant(self, client_id: str | None, client_secret: str | None) -> dict[str, Any]:
        """Exchange the form's single-use code or refresh token for new tokens."""
        self.require_client(client_id, client_secret)
        is_refresh = request.form["grant_type"] == "refresh_token"
        kind = "refresh" if is_refresh else "code"
        token = request.form["refresh_token" if is_refresh else "code"]
        if not self.is_valid(token, kind):
            abort_with_json(400, error="invalid_grant")
        self.invalid_tokens |= {token, token.replace("refresh", "access")}
        suffix = f"{get_grant_id(token)}.{secrets.token_hex(8)}"
        return {
            "token_type": "bearer",
            "access_token": f"access.{suffix}",
            "refresh_token": f"refresh.{suffix}",
            "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
        }

    def require_client(self, client_id: str | None, client_secret: str | None) -> None:
        if (client_id, client_secret) != (CLIENT_ID, CLIENT_SECRET):
            abort_with_json(401, error="invalid_client")

    def require_access_token(self) -> str:
        """Return the grant id of the request's bearer token."""
        if self.failure_status:
            headers = self.rate_limit_headers if self.failure_status == 429 else {}
            abort(make_response({"detail": "Simulated failure"}, self.failure_status, headers))
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if not self.is_valid(token, "access"):
            abort_with_json(401, detail="Invalid access token")
        return get_grant_id(token)

    def is_valid(self, token: str, kind: str) -> bool:
        return (
            token.startswith(f"{kind}.")
            and token not in self.invalid_tokens
            and get_grant_id(token) not in self.revoked_grant_ids
        )


def get_grant_id(token: str) -> str:
    return token.split(".")[1]


def paginate_records(
    records: list[dict[str, Any]], page_token: str | None, page_size: int
) -> tuple[list[dict[str, Any]], str | None]:
    start_index = int(page_token or 0)
    end_index = start_index + page_size
    return records[start_index:end_index], str(end_index) if end_index < len(records) else None
