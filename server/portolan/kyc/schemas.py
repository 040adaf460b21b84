from datetime import date
from typing import Annotated

from apiflask.fields import UploadFile
from pydantic import AfterValidator, StringConstraints, field_validator
from pydantic_core import PydanticCustomError

from portolan.core.clock import get_now
from portolan.core.countries import CountryCode
from portolan.core.schemas import CleanText, Name, RequestModel, ResponseModel
from portolan.users.models import KycStatus

MIN_AGE = 18
MIN_DATE_OF_BIRTH = date(1900, 1, 1)


def check_date_of_birth(birth_date: date) -> date:
    today = get_now().date()
    if not MIN_DATE_OF_BIRTH <= birth_date <= today:
        raise PydanticCustomError("date_invalid", "expected a past date after 1900")
    # A tuple, because 29 February does not exist in every year.
    adult_since = (birth_date.year + MIN_AGE, birth_date.month, birth_date.day)
    if adult_since > (today.year, today.month, today.day):
        raise PydanticCustomError(
            "too_young", "expected an age of at least {min_age}", {"min_age": MIN_AGE}
        )
    return birth_date


# A form sends an unused field as an empty string.
OptionalText = Annotated[str, StringConstraints(max_length=70), CleanText]


class IdentityDetails(RequestModel):
    legal_name: Name
    date_of_birth: Annotated[date, AfterValidator(check_date_of_birth)]
    country: CountryCode
    city: Name
    address_line: Name
    company_name: OptionalText | None = None
    registration_number: OptionalText | None = None


class KycRequest(IdentityDetails):
    photo: UploadFile

    @field_validator("photo", mode="before")
    @classmethod
    def require_photo(cls, value: object) -> object:
        # APIFlask passes a missing file as None.
        if value is None:
            raise PydanticCustomError("required", "expected a file")
        return value


class KycResponse(ResponseModel):
    kyc_status: KycStatus
    kyc_reason: str | None
