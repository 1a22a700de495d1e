from collections.abc import Container
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator

from crewlight.catalog.errors import UnknownOptionError
from crewlight.catalog.service import CURRENCIES, REGIONS, TRADES
from crewlight.core.i18n import Language
from crewlight.core.schemas import Schema


class Genre(StrEnum):
    FICTION = "fiction"
    DOCUMENTARY = "documentary"
    ADVERTISING = "advertising"
    MUSIC_VIDEO = "music_video"
    SHORT_FILM = "short_film"
    FEATURE_FILM = "feature_film"
    OTHER = "other"


def require_option(options: Container[str]) -> AfterValidator:
    def validate_option(value: str) -> str:
        if value not in options:
            raise UnknownOptionError
        return value

    return AfterValidator(validate_option)


TradeId = Annotated[str, require_option(TRADES)]
RegionId = Annotated[str, require_option(REGIONS)]
CurrencyCode = Annotated[str, require_option(CURRENCIES)]


class CatalogTrade(Schema):
    id: str
    label: str
    department_id: str
    department_label: str
    search_text: str


class CatalogRegion(Schema):
    id: str
    label: str
    search_text: str


class Catalog(Schema):
    trades: list[CatalogTrade]
    regions: list[CatalogRegion]
    currencies: list[str]


def build_catalog(language: Language) -> Catalog:
    return Catalog(
        trades=[
            CatalogTrade(
                id=trade.id,
                label=trade.label.translate(language),
                department_id=trade.department_id,
                department_label=trade.department_label.translate(language),
                search_text=trade.search_text,
            )
            for trade in TRADES.values()
        ],
        regions=[
            CatalogRegion(
                id=region.id, label=region.label.translate(language), search_text=region.search_text
            )
            for region in REGIONS.values()
        ],
        currencies=CURRENCIES,
    )
