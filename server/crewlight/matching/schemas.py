from pydantic import Field

from crewlight.catalog.schemas import Genre, RegionId, TradeId
from crewlight.catalog.service import REGIONS, TRADES
from crewlight.core.schemas import Schema


class MatchPreferences(Schema):
    trades: list[TradeId] = Field(max_length=len(TRADES))
    regions: list[RegionId] = Field(max_length=len(REGIONS))
    genres: list[Genre] = Field(max_length=len(Genre))


class MatchPreferencesUpdate(MatchPreferences):
    genres: list[Genre] = Field(default=[], max_length=len(Genre))
