from fastapi import APIRouter

router = APIRouter(tags=["call-sheets"])
