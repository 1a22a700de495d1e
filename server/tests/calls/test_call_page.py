from datetime import UTC, datetime

import pytest

from tests.support.calls import get_own_call, send_call
from tests.support.schedule import update_entry


@pytest.fixture
async def page_url(owner, shoot, member, member_call, read_mails):
    await send_call(owner, shoot)
    [mail] = await read_mails(member.email)
    return mail.button.url


async def test_page_shows_the_call_and_a_button(client, page_url):
    html = (await client.get(page_url)).text

    assert "07:00" in html
    assert "Petit Minou lighthouse" in html
    assert ">Confirm call</button>" in html


async def test_opening_the_page_confirms_nothing(client, shoot, member, page_url):
    await client.get(page_url)

    assert not (await get_own_call(member, shoot))["is_confirmed"]


async def test_button_confirms_without_sign_in(client, shoot, member, page_url):
    response = await client.post(page_url)

    assert "Call confirmed" in response.text
    assert (await get_own_call(member, shoot))["is_confirmed"]


async def test_button_confirms_only_its_recipient(client, editor, shoot, general_call, page_url):
    await client.post(page_url)

    assert not (await get_own_call(editor, shoot))["is_confirmed"]


async def test_outdated_page_shows_the_current_call_with_a_notice(
    client, owner, member_call, page_url
):
    await update_entry(owner, member_call, call_time="06:30")

    html = (await client.get(page_url)).text

    assert "This link is out of date" in html
    assert '<p class="highlight">06:30</p>' in html


async def test_outdated_button_confirms_nothing(
    client, owner, shoot, member, member_call, page_url
):
    await update_entry(owner, member_call, location="Le Conquet")

    await client.post(page_url)

    assert not (await get_own_call(member, shoot))["is_confirmed"]


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_page_reports_a_cancellation(client, owner, member_call, page_url, method):
    await owner.delete(f"/schedule-entries/{member_call['id']}")

    assert "This call was cancelled" in (await client.request(method, page_url)).text


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_page_shows_nothing_to_a_removed_member(
    client, owner, shoot, member, general_call, page_url, method
):
    await owner.delete(f"/shoots/{shoot['id']}/members/{member.id}")

    response = await client.request(method, page_url)

    assert response.status_code == 404
    assert "The Last Keeper" not in response.text


async def test_link_is_invalid_after_archiving(client, owner, shoot, page_url):
    await owner.post(f"/shoots/{shoot['id']}/archive")

    assert (await client.post(page_url)).status_code == 404


async def test_link_is_invalid_after_its_day(client, page_url, time_machine):
    time_machine.move_to(datetime(2090, 3, 9, tzinfo=UTC))

    assert (await client.get(page_url)).status_code == 404


@pytest.mark.parametrize("token", ["0" * 32, "truncated", "%00", "é"])
async def test_unknown_token_shows_the_invalid_link_page(client, token):
    response = await client.get(f"/call/{token}/0")

    assert response.status_code == 404
    assert "This link is no longer valid" in response.text


async def test_page_escapes_the_location(client, owner, member_call, page_url):
    await update_entry(owner, member_call, location="Stage <B> & yard")

    assert "Stage &lt;B&gt; &amp; yard" in (await client.get(page_url)).text
