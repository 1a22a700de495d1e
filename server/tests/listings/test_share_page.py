from crewlight.core.settings import get_settings
from tests.support.positions import create_position


async def test_share_url_serves_page_that_opens_app(client, user, position):
    share_url = (await user.get(f"/listings/{position['id']}")).json()["share_url"]

    response = await client.get(share_url)

    assert f'href="{get_settings().app_link_prefix}listing/{position["id"]}"' in response.text


async def test_page_summarizes_listing(client, position):
    html = (await client.get(f"/listing/{position['id']}")).text

    for text in ["<h1>Gaffer</h1>", "The Last Keeper", "Brest", "€320"]:
        assert text in html


async def test_page_follows_language_of_reader(client, position):
    response = await client.get(f"/listing/{position['id']}", headers={"Accept-Language": "fr"})

    assert "par jour" in response.text


async def test_page_escapes_title(client, owner, shoot):
    position = await create_position(owner, shoot, title="<b>Gaffer</b>")

    response = await client.get(f"/listing/{position['id']}")

    assert "<h1>&lt;b&gt;Gaffer&lt;/b&gt;</h1>" in response.text


async def test_page_of_closed_position_shows_its_status(client, owner, position):
    await owner.post(f"/positions/{position['id']}/close")

    response = await client.get(f"/listing/{position['id']}")

    assert "This position is no longer open." in response.text


async def test_page_of_private_shoot_reveals_nothing(client, owner, shoot, position):
    await owner.patch(f"/shoots/{shoot['id']}", json={"visibility": "private"})

    response = await client.get(f"/listing/{position['id']}")

    assert response.status_code == 404
    assert shoot["title"] not in response.text


async def test_truncated_link_gets_not_found_page(client, position):
    response = await client.get(f"/listing/{position['id'][:20]}")

    assert response.status_code == 404
    assert "<h1>This listing is no longer available.</h1>" in response.text
