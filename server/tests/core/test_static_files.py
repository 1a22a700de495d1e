import re


async def test_every_font_and_image_of_a_page_is_served(client):
    html = (await client.get("/open", params={"path": "/my-shoots"})).text

    responses = [await client.get(url) for url in re.findall(r'url\("(.+?)"\)', html)]

    assert {response.status_code for response in responses} == {200}


async def test_static_file_may_be_cached(client):
    response = await client.get("/static/coast.svg")

    assert "Cache-Control" not in response.raise_for_status().headers
