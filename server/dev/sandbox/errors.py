from portolan.partners.http import PartnerModel


class RefusalError(Exception):
    """Becomes a 422 response with this code."""

    def __init__(self, code: str) -> None:
        super().__init__(f"the sandbox refused the request with code={code}")
        self.code = code


def check_repeated_request(
    stored_request: PartnerModel | None, request: PartnerModel
) -> None:
    """Refuse a known key with another body. A voided key has no stored_request."""
    if (
        stored_request is not None
        and stored_request.model_dump() != request.model_dump()
    ):
        raise RefusalError("key_reused")
