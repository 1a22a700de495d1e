"""What Celery needs to survive a restart of its broker."""

from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer
from kombu.transport.sqlalchemy import Transport
from sqlalchemy.exc import SQLAlchemyError

from crewlight.core.settings import get_settings


class DatabaseTransport(Transport):
    # Celery exits on any error not listed here, and kombu lists only OperationalError. A lost
    # connection also raises PendingRollbackError, and concurrent table creation IntegrityError.
    connection_errors = (SQLAlchemyError,)  # type: ignore[assignment]  # The stub is narrower.


class ReconnectingScheduler(Scheduler):
    """Sends each task on a new channel. Beat never reopens its own after a failed retry."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))


def build_broker_config() -> dict[str, object]:
    settings = get_settings()
    if settings.celery_broker_url:
        return {"broker_url": settings.celery_broker_url.get_secret_value()}
    return {
        "broker_url": settings.connection_string,
        "broker_transport": "crewlight.tasks.broker.DatabaseTransport",
    }
