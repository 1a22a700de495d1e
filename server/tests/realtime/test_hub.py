from crewlight.realtime.hub import MAX_QUEUED_MESSAGES, Subscriber
from crewlight.realtime.schemas import CloseCode


def test_queue_overflow_closes_subscriber():
    subscriber = Subscriber()

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        subscriber.enqueue_message("{}")

    assert subscriber.queue.get_nowait() is CloseCode.TRY_AGAIN
