"""What the HTTP clients of all partners share."""

from typing import TypeVar

import httpx
from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from portolan.core.errors import ApiError
from portolan.core.schemas import StrictAmount

TIMEOUT_SECONDS = 5


class PartnerError(ApiError):
    """A call to a partner did not succeed."""


class PartnerUnavailableError(PartnerError):
    """The outcome of the call is unknown. Repeat it with the same key."""

    status_code = 503
    code = "partner_unavailable"


class PartnerRejectedError(PartnerError):
    """The partner refused this call. An earlier call with the same key may have succeeded."""

    code = "partner_rejected"

    def __init__(self, reason: str) -> None:
        super().__init__(
            f"the partner rejected the request with reason={reason}", reason=reason
        )
        self.reason = reason


class PartnerModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
        # A logged validation error must not contain an account number.
        hide_input_in_errors=True,
    )


class Rejection(PartnerModel):
    code: str


class Price(PartnerModel):
    """Terms that a partner honours for any number of transfers until expires_at."""

    id: str
    rate: StrictAmount
    fixed_fee: StrictAmount
    """In the source asset."""
    fee_rate: StrictAmount
    """The fraction of amount_in that is added to fixed_fee."""
    expires_at: AwareDatetime


ResponseT = TypeVar("ResponseT", bound=BaseModel)


class PartnerClient:
    def __init__(self, http_client: httpx.Client) -> None:
        self.http_client = http_client

    def send_request(
        self,
        method: str,
        path: str,
        response_type: type[ResponseT],
        body: BaseModel | None = None,
        params: dict[str, str] | None = None,
    ) -> ResponseT:
        json = body.model_dump(mode="json") if body else None
        try:
            response = self.http_client.request(method, path, json=json, params=params)
            return parse_response(response, response_type)
        except (httpx.RequestError, ValidationError) as error:
            raise PartnerUnavailableError(
                f"{method} {path} raised {type(error).__name__}"
            ) from error


def parse_response(
    response: httpx.Response, response_type: type[ResponseT]
) -> ResponseT:
    if response.status_code == httpx.codes.UNPROCESSABLE_ENTITY:
        raise PartnerRejectedError(Rejection.model_validate_json(response.content).code)
    if not response.is_success:
        request = response.request
        raise PartnerUnavailableError(
            f"{request.method} {request.url.path} returned status={response.status_code}"
        )
    return response_type.model_validate_json(response.content)
