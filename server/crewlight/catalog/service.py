"""Trades and regions, loaded once from the model-written CSV files in data/.

Rows store these ids, so never remove or rename one. Labels, synonyms and the order of currencies
are also copied into `users.search_vector` and the search and sort columns of `listings`. After a
change to them, those copies stay stale until the profile or position is next changed, so ship a
data migration that rebuilds them.
"""

import csv
from dataclasses import dataclass
from pathlib import Path

from crewlight.core.i18n import LocalizedText
from crewlight.core.search import normalize_search_text


@dataclass(frozen=True)
class Trade:
    id: str
    label: LocalizedText
    feminine_label_fr: str
    department_id: str
    department_label: LocalizedText
    # Labels and synonyms in both languages, normalized.
    search_text: str


@dataclass(frozen=True)
class Region:
    id: str
    label: LocalizedText
    phone_region: str
    # None for "Elsewhere", whose shoots take their creator's time zone.
    time_zone: str | None
    currency: str
    search_text: str


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with (Path(__file__).parent / "data" / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _build_search_text(row: dict[str, str]) -> str:
    columns = ("label_en", "label_fr", "label_fr_feminine", "synonyms")
    words = normalize_search_text(" ".join(row.get(column, "") for column in columns)).split()
    return " ".join(dict.fromkeys(words))


# In call sheet order: by department, heads of department first.
TRADES = {
    row["id"]: Trade(
        id=row["id"],
        label=LocalizedText(row["label_en"], row["label_fr"]),
        feminine_label_fr=row["label_fr_feminine"],
        department_id=row["department_id"],
        department_label=LocalizedText(row["department_label_en"], row["department_label_fr"]),
        search_text=_build_search_text(row),
    )
    for row in _read_rows("trades.csv")
}

REGIONS = {
    row["code"]: Region(
        id=row["code"],
        label=LocalizedText(row["label_en"], row["label_fr"]),
        phone_region=row["phone_region"],
        time_zone=row["time_zone"] or None,
        currency=row["currency"],
        search_text=_build_search_text(row),
    )
    for row in _read_rows("regions.csv")
}

# In order of first appearance in regions.csv, so EUR comes first.
CURRENCIES = list(dict.fromkeys(region.currency for region in REGIONS.values()))
