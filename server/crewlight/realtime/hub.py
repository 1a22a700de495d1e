"""Routing of events to the sockets of this process."""

import asyncio
from collections import defaultdict
from uuid import UUID

from crewlight.core.events import Audience, EventEnvelope, EventType
from crewlight.realtime.schemas import CloseCode

MAX_QUEUED_MESSAGES = 256

Topic = tuple[Audience, UUID]


class Subscriber:
    """The outgoing side of one socket. A CloseCode in the queue closes it."""

    def __init__(self) -> None:
        self.queue: asyncio.Queue[str | CloseCode] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.topics: set[Topic] = set()
        # Rooms whose membership check is running. A removal during the check cancels the join.
        self.pending_shoot_ids: set[UUID] = set()

    def enqueue_message(self, message: str) -> None:
        try:
            self.queue.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN)

    def request_close(self, close_code: CloseCode) -> None:
        while not self.queue.empty():
            self.queue.get_nowait()
        self.queue.put_nowait(close_code)


class Hub:
    def __init__(self) -> None:
        self._subscribers: defaultdict[Topic, set[Subscriber]] = defaultdict(set)
        # Set while the PostgreSQL listener is connected.
        self.listening = asyncio.Event()

    def add_subscription(self, subscriber: Subscriber, topic: Topic) -> None:
        self._subscribers[topic].add(subscriber)
        subscriber.topics.add(topic)

    def remove_subscription(self, subscriber: Subscriber, topic: Topic) -> None:
        subscriber.topics.discard(topic)
        self._subscribers[topic].discard(subscriber)
        if not self._subscribers[topic]:
            del self._subscribers[topic]

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        for topic in list(subscriber.topics):
            self.remove_subscription(subscriber, topic)

    def close_subscribers(self) -> None:
        for subscriber in set[Subscriber]().union(*self._subscribers.values()):
            subscriber.request_close(CloseCode.TRY_AGAIN)

    def dispatch_envelope(self, envelope: EventEnvelope) -> None:
        event, message = envelope.event, envelope.event.model_dump_json()
        for audience_id in envelope.audience_ids:
            for subscriber in self._subscribers.get((envelope.audience, audience_id), ()):
                subscriber.enqueue_message(message)
                if event.type is EventType.SESSION_ENDED:
                    subscriber.request_close(CloseCode.NOT_AUTHENTICATED)
                elif event.type is EventType.MEMBERSHIP_ENDED and event.shoot_id:
                    subscriber.pending_shoot_ids.discard(event.shoot_id)
                    self.remove_subscription(subscriber, (Audience.SHOOT, event.shoot_id))
