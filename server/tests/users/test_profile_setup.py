import pytest

from crewlight.catalog.service import TRADES
from tests.support.users import create_account


def put_profile(client, **fields):
    return client.put("/users/me", json={"display_name": "Gaël", "trades": ["actor"], **fields})


async def test_account_without_profile_is_told_to_set_one_up(app):
    account = await create_account(app)

    assert (await account.get("/users/me")).json()["code"] == "profile_required"


@pytest.mark.parametrize(
    "name",
    [
        "Maël d’Exemple",
        "Awa N'Exemple",
        "Zoé 👩\u200d🎤",
        "李明",
        "100% Prod",
        "studio_42",
        "é" * 60,
        "🎬" * 31,
    ],
)
async def test_valid_display_name_is_stored_unchanged(user, name):
    assert (await put_profile(user, display_name=name)).json()["display_name"] == name


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("E\u0301loi\u0308se Exemple", "Éloïse Exemple"),
        ("e\u0301" * 60, "é" * 60),
        ("  Gaël \n Exemple\x00", "Gaël Exemple"),
    ],
)
async def test_display_name_is_normalized(user, typed_name, expected_name):
    response = await put_profile(user, display_name=typed_name)

    assert response.json()["display_name"] == expected_name


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("display_name", "A", "Use at least 2 characters."),
        ("display_name", "   ", "Use at least 2 characters."),
        ("display_name", "é" * 61, "Use at most 60 characters."),
        ("bio", "a" * 501, "Use at most 500 characters."),
        ("trades", [], "Choose at least 1."),
        ("trades", list(TRADES)[:6], "Choose at most 5."),
        ("trades", ["astronaut"], "Choose an option from the list."),
        ("region", "Atlantis", "Choose an option from the list."),
    ],
)
async def test_invalid_profile_value_is_reported_under_its_field(
    user, field, value, expected_message
):
    assert (await put_profile(user, **{field: value})).json()["fields"] == {field: expected_message}


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("06 39 98 12 34", "+33639981234"),
        ("06.39.98.12.34", "+33639981234"),
        ("06\u202f39\u202f98\u202f12\u202f34", "+33639981234"),
        ("0639981234", "+33639981234"),
        ("+33 6 39 98 12 34", "+33639981234"),
        ("+33 (0)6 39 98 12 34", "+33639981234"),
        ("0033 6 39 98 12 34", "+33639981234"),
        ("\u202d+33 6 39 98 12 34\u202c", "+33639981234"),
        ("\u2068+33639981234\u2069", "+33639981234"),
        ("\u200e0639981234", "+33639981234"),
        ("+1 (202) 555\u20110142", "+12025550142"),
        ("+44 7700 900123", "+447700900123"),
        ("  ", None),
    ],
)
async def test_phone_is_stored_in_e164(user, typed_phone, expected_phone):
    assert (await put_profile(user, phone=typed_phone)).json()["phone"] == expected_phone


async def test_national_phone_takes_country_of_region(user):
    response = await put_profile(user, phone="07700 900123", region="GB")

    assert response.json()["phone"] == "+447700900123"


@pytest.mark.parametrize(
    ("region", "typed_phone", "expected_phone"),
    [
        ("FR-974", "06 12 34 56 78", "+33612345678"),
        ("FR-974", "0692 12 34 56", "+262692123456"),
        ("FR-IDF", "0692 12 34 56", "+262692123456"),
        ("FR-IDF", "0596 30 12 34", "+596596301234"),
        ("FR-972", "0690 00 12 34", "+590690001234"),
        (None, "0694 20 12 34", "+594694201234"),
    ],
)
async def test_french_national_phone_takes_country_code_of_its_prefix(
    user, region, typed_phone, expected_phone
):
    response = await put_profile(user, phone=typed_phone, region=region)

    assert response.json()["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["06", "voir avec mon agent"])
async def test_impossible_phone_is_reported_under_its_field(user, phone):
    assert list((await put_profile(user, phone=phone)).json()["fields"]) == ["phone"]
