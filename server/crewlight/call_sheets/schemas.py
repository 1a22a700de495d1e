from crewlight.core.idempotency import IdempotentCreate
from crewlight.core.schemas import CalendarDate


class CallSheetCreate(IdempotentCreate):
    date: CalendarDate
