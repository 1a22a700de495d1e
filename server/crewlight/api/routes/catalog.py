from fastapi import APIRouter

from crewlight.api.dependencies import RequestLanguage
from crewlight.catalog.schemas import Catalog, build_catalog

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def get_catalog(language: RequestLanguage) -> Catalog:
    return build_catalog(language)
