"""Production worker entry: `celery -A crewlight.worker worker`, and one `beat`."""

from crewlight.adapters.smtp_mailer import SmtpMailer
from crewlight.adapters.socket_push_gateway import SocketPushGateway
from crewlight.core.gateways import Gateways
from crewlight.core.settings import get_settings
from crewlight.tasks.celery_app import create_celery_app

settings = get_settings()
mailer = SmtpMailer(settings.smtp_url.get_secret_value(), settings.mail_from)
app = create_celery_app(
    lambda session_factory: Gateways(mailer, SocketPushGateway(session_factory))
)
