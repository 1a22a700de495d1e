"""Base classes and field annotations shared by the API schemas."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict

from crewlight.core.errors import DateOutOfRangeError
from crewlight.core.text import normalize_multiline_text, normalize_single_line_text

MIN_YEAR = 1900
MAX_YEAR = 2100


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


def apply_changes(row: object, changes: Schema) -> None:
    """Copy to `row` the fields that the request set, explicit nulls included."""
    for name in changes.model_fields_set:
        setattr(row, name, getattr(changes, name))


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise DateOutOfRangeError(min_year=MIN_YEAR, max_year=MAX_YEAR)
    return value


# Put these after Field(max_length=...) in Annotated, so that the limit applies to normalized text.
SINGLE_LINE = BeforeValidator(
    lambda value: normalize_single_line_text(value) if isinstance(value, str) else value
)
MULTILINE = BeforeValidator(
    lambda value: normalize_multiline_text(value) if isinstance(value, str) else value
)
BLANK_AS_NONE = BeforeValidator(
    lambda value: None if isinstance(value, str) and not normalize_multiline_text(value) else value
)

CalendarDate = Annotated[date, AfterValidator(_validate_year)]
