import json
import re
from base64 import urlsafe_b64encode

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from crewlight.core.search import normalize_search_text
from crewlight.core.text import normalize_multiline_text, normalize_single_line_text
from crewlight.files.names import MAX_NAME_BYTES, normalize_file_name
from crewlight.listings.schemas import ListingSort
from crewlight.users.errors import InvalidPhoneError
from crewlight.users.phones import format_phone, normalize_phone

# The examples of a test can share its fixtures, because they only read.
SETTINGS = settings(
    deadline=None, derandomize=True, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
# Unlike st.text(), this includes lone surrogates, which a JSON body can carry.
ANY_TEXT = st.text(st.characters())
PHONE_TEXT = st.tuples(
    st.sampled_from(["0", "00", "+"]), st.text("0123456789 .()-", min_size=6, max_size=16)
).map("".join)
CURSOR_VALUES = st.one_of(
    st.none(), st.integers(), st.floats(), ANY_TEXT, (st.dates() | st.datetimes()).map(str)
)


@SETTINGS
@given(ANY_TEXT | PHONE_TEXT, st.sampled_from([None, "FR-974", "US-CA"]))
def test_phone_is_refused_or_displayable(text, region_id):
    try:
        phone = normalize_phone(text, region_id)
    except InvalidPhoneError:
        return
    assert re.fullmatch(r"\+[1-9][0-9]+", phone)
    assert format_phone(phone).startswith(phone[:2])


@SETTINGS
@given(st.from_regex(r"06([ .\u00a0\u202f-]?[0-9]){8}", fullmatch=True))
def test_phone_separators_are_ignored(text):
    assert normalize_phone(text, None) == normalize_phone(re.sub(r"\D", "", text), None)


@SETTINGS
@given(ANY_TEXT, st.integers(1, 100))
def test_file_name_is_one_storable_path_segment(text, repeat_count):
    name = normalize_file_name(f"{text}/\\" * repeat_count)

    assert len(name.encode()) <= MAX_NAME_BYTES
    assert not set(name) & set("/\\\x00\r\n")


@SETTINGS
@given(ANY_TEXT, st.integers(1, 100))
def test_file_name_keeps_its_extension(stem, repeat_count):
    assert normalize_file_name(f"{stem * repeat_count}.pdf").endswith(".pdf")


@pytest.mark.parametrize("normalize", [normalize_single_line_text, normalize_multiline_text])
@SETTINGS
@given(ANY_TEXT)
def test_text_normalization_is_idempotent(normalize, text):
    assert normalize(normalize(text)) == normalize(text)


def test_long_run_of_combining_marks_is_truncated():
    assert normalize_multiline_text("x" + "\u0316" * 1000 + "y") == "x" + "\u0316" * 30 + "y"


@SETTINGS
@given(ANY_TEXT)
def test_search_text_contains_no_query_syntax(text):
    assert re.fullmatch(r"([a-z0-9]+( [a-z0-9]+)*)?", normalize_search_text(text))


@SETTINGS
@given(query=st.text(max_size=50))
async def test_any_search_text_is_answered(user, query):
    assert (await user.get("/listings", params={"q": query})).status_code == 200


@SETTINGS
@given(
    sort=st.sampled_from(ListingSort),
    values=st.lists(CURSOR_VALUES, min_size=1, max_size=2),
    row_id=st.uuids(),
)
async def test_any_cursor_is_answered_or_refused(user, sort, values, row_id):
    cursor = urlsafe_b64encode(json.dumps([*values, str(row_id)]).encode()).decode()

    response = await user.get("/listings", params={"sort": sort, "cursor": cursor})

    assert response.status_code in (200, 422)
