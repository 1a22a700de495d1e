from crewlight.core.settings import get_settings
from tests.support.invites import create_invite
from tests.support.shoots import create_draft


async def test_page_names_shoot_and_owner(client, invite):
    page = (await client.get(f"/invite/{invite['token']}")).text

    assert "Inès Morvan invites you to join" in page
    assert "<h1>The Last Keeper</h1>" in page


async def test_page_links_to_invite_in_app(client, invite):
    page = (await client.get(f"/invite/{invite['token']}")).text

    assert f'href="{get_settings().app_link_prefix}invite/{invite["token"]}"' in page


async def test_page_escapes_title(client, owner):
    invite = await create_invite(owner, await create_draft(owner, title="<b>Salt & Sun</b>"))

    page = (await client.get(f"/invite/{invite['token']}")).text

    assert "<h1>&lt;b&gt;Salt &amp; Sun&lt;/b&gt;</h1>" in page


async def test_page_follows_request_language(client, invite):
    response = await client.get(f"/invite/{invite['token']}", headers={"Accept-Language": "fr-FR"})

    assert "Inès Morvan vous invite à rejoindre" in response.text


async def test_page_of_revoked_invite_shows_error_instead_of_shoot(client, owner, invite):
    await owner.delete(f"/invites/{invite['token']}")

    response = await client.get(f"/invite/{invite['token']}")

    assert response.status_code == 404
    assert "This invite is no longer valid." in response.text
    assert "The Last Keeper" not in response.text
