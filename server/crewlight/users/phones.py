import phonenumbers
from phonenumbers import NumberParseException, PhoneNumber, PhoneNumberFormat, ValidationResult

from crewlight.catalog.service import REGIONS
from crewlight.users.errors import InvalidPhoneError

DEFAULT_PHONE_REGION = "FR"
# France and its overseas departments share one national format, but not one country code.
FRENCH_PHONE_REGIONS = ("GP", "MQ", "GF", "RE", "YT", "FR")


def _parse_phone(text: str, phone_region: str) -> PhoneNumber:
    if phone_region in FRENCH_PHONE_REGIONS:
        for candidate_region in FRENCH_PHONE_REGIONS:
            number = phonenumbers.parse(text, candidate_region)
            if phonenumbers.is_valid_number_for_region(number, candidate_region):
                return number
    return phonenumbers.parse(text, phone_region)


def normalize_phone(text: str, region_id: str | None) -> str:
    """Return `text` in E.164. A national number is read as if dialled from `region_id`."""
    phone_region = REGIONS[region_id].phone_region if region_id else DEFAULT_PHONE_REGION
    try:
        number = _parse_phone(" ".join(text.split()), phone_region)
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
