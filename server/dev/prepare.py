"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import asyncio
import sys

import psycopg
from sqlalchemy.exc import ArgumentError

from dev.database import prepare_database
from dev.environment import load_dev_environment
from dev.seed.run import seed_database

load_dev_environment()
try:
    prepare_database()
except (psycopg.Error, ArgumentError) as error:
    cause = " ".join(str(error).split())
    sys.exit(f"Cannot use PostgreSQL at DATABASE_URL (set it in server/.env): {cause}")
asyncio.run(seed_database())
