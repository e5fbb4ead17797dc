"""Routes notifications to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from goctom.auth.caller import Member


class Subscription:
    """The topics that one WebSocket has yet to send. Repeats merge, so memory use is bounded."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: str) -> None:
        self._topics.add(topic)
        self._has_topics.set()

    async def wait_for_topics(self) -> set[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class SubscriptionRegistry:
    def __init__(self) -> None:
        # Set while the listener is connected to PostgreSQL.
        self.is_listening = asyncio.Event()
        self._by_recipient: dict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_member(self, member: Member) -> Iterator[Subscription]:
        subscription = Subscription()
        recipient_ids = (str(member.facility_id), member.user_id)
        for recipient_id in recipient_ids:
            self._by_recipient[recipient_id].add(subscription)
        try:
            yield subscription
        finally:
            for recipient_id in recipient_ids:
                self._by_recipient[recipient_id].discard(subscription)
                if not self._by_recipient[recipient_id]:
                    del self._by_recipient[recipient_id]

    def publish_topic(self, topic: str, recipient_id: str) -> None:
        """Queue `topic` for the facility or user with the id `recipient_id`."""
        for subscription in self._by_recipient.get(recipient_id, ()):
            subscription.add_topic(topic)

    def broadcast_topic(self, topic: str) -> None:
        for recipient_id in self._by_recipient:
            self.publish_topic(topic, recipient_id)
