import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, ValidationResult

from crewlight.catalog.service import REGIONS
from crewlight.users.errors import InvalidPhoneError

DEFAULT_PHONE_REGION = "FR"


def normalize_phone(text: str, region_id: str | None) -> str:
    """Return `text` in E.164. A national number is read in the country of `region_id`."""
    phone_region = REGIONS[region_id].phone_region if region_id else DEFAULT_PHONE_REGION
    try:
        number = phonenumbers.parse(" ".join(text.split()), phone_region)
    except NumberParseException as error:
        raise InvalidPhoneError from error
    if phonenumbers.is_possible_number_with_reason(number) != ValidationResult.IS_POSSIBLE:
        raise InvalidPhoneError
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(phone: str | None) -> str | None:
    """Group the digits of an E.164 number for display."""
    if phone is None:
        return None
    return phonenumbers.format_number(phonenumbers.parse(phone), PhoneNumberFormat.INTERNATIONAL)
