from dataclasses import dataclass

from crewlight.core.database import SessionFactory
from crewlight.core.gateways import Gateways
from crewlight.files.store import FileStore


@dataclass(frozen=True)
class JobContext:
    session_factory: SessionFactory
    file_store: FileStore
    gateways: Gateways
