from tests.support.files import upload_file


async def test_json_response_is_not_cacheable(user):
    assert (await user.get("/users/me")).headers["Cache-Control"] == "no-store"


async def test_public_image_stays_cacheable(user):
    file = await upload_file(user)

    assert "no-store" not in (await user.get(file["url"])).headers["Cache-Control"]
