"""Production API entry: `uvicorn crewlight.main:app`."""

import gc
import logging

from crewlight.api.access_log import redact_access_record
from crewlight.api.app import create_app

logging.getLogger("uvicorn.access").addFilter(redact_access_record)
app = create_app()

# Collections skip the objects built at import, and run less often than every 700 allocations.
gc.freeze()
gc.set_threshold(20_000)
