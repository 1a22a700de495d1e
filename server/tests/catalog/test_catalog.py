from crewlight.catalog.service import TRADES


async def test_catalog_labels_follow_accept_language(client):
    response = await client.get("/catalog", headers={"Accept-Language": "fr-CA,fr;q=0.9,en;q=0.8"})

    assert "Bretagne" in [region["label"] for region in response.json()["regions"]]


def test_trade_search_text_includes_unaccented_synonyms():
    assert {"gaffer", "chef", "electro"} <= set(TRADES["gaffer"].search_text.split())
