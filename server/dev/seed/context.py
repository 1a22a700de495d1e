import csv
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path

from fastapi import FastAPI

from crewlight.core.clock import get_local_date
from crewlight.core.database import SessionFactory
from dev.api_client import ApiClient

SEED_DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class SeededShoot:
    id: str
    owner: ApiClient


@dataclass
class SeedContext:
    """What earlier seed steps created, by the `key` columns of the CSV files."""

    app: FastAPI
    session_factory: SessionFactory
    users: dict[str, ApiClient] = field(default_factory=dict)
    shoots: dict[str, SeededShoot] = field(default_factory=dict)


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (SEED_DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def format_relative_date(day_offset: int) -> str:
    return (get_local_date("Europe/Paris") + timedelta(days=day_offset)).isoformat()
