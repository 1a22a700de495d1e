from tests.support.positions import create_position
from tests.support.shoots import create_shoot


async def create_listing(owner, title="Gaffer", shoot_values=None, **position_values):
    """Create a position on a published shoot of its own."""
    shoot = await create_shoot(owner, **(shoot_values or {}))
    return await create_position(owner, shoot, title=title, **position_values)


async def search_listings(user, **params):
    return (await user.get("/listings", params=params)).raise_for_status().json()["items"]


async def search_titles(user, **params):
    return [listing["title"] for listing in await search_listings(user, **params)]
