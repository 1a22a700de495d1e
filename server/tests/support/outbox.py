from crewlight.core.outbox import Mail, enqueue_message

RECIPIENT = "camille@example.org"


def build_mail(**overrides):
    fields = {"recipient": RECIPIENT, "language": "en", "subject": "Your call", "paragraphs": []}
    return Mail(**fields | overrides)


async def enqueue_mail(app, **overrides):
    async with app.state.session_factory.begin() as session:
        enqueue_message(session, build_mail(**overrides))
