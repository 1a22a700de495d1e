from sqlalchemy import ColumnElement, and_, exists

from crewlight.core.models import load_metadata
from crewlight.files.models import StoredFile


def is_unreferenced() -> ColumnElement[bool]:
    """Build a predicate on StoredFile: no foreign key of any table points to the file."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == StoredFile.id)
            for table in load_metadata().tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is StoredFile.__table__
        )
    )
