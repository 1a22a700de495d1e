from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from crewlight.api.dependencies import DatabaseSession
from crewlight.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")
