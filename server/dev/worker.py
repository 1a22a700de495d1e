"""Development worker entry: mail and push are printed to the terminal."""

from crewlight.tasks.celery_app import create_celery_app
from dev.environment import load_dev_environment
from dev.gateways import create_dev_gateways

load_dev_environment()
app = create_celery_app(create_dev_gateways)
app.conf.update(worker_redirect_stdouts=False)
