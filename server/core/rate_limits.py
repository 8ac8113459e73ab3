"""Fixed-window rate limits. The counters are rows, so all processes share them without Redis."""

from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    def count_request(self, identity: object) -> None:
        """Count one request of `identity`, or raise `Throttled` if its window is full."""
        now = timezone.now()
        with transaction.atomic():
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key=f"{hash_identity(identity)}:{self.name}",
                defaults={"request_count": 0, "expires_at": now + self.window},
            )
            if counter.expires_at <= now:
                counter.request_count = 0
                counter.expires_at = now + self.window
            if counter.request_count >= self.max_request_count * settings.RATE_LIMIT_MULTIPLIER:
                raise Throttled(wait=(counter.expires_at - now).total_seconds())
            counter.request_count += 1
            counter.save()


def hash_identity(identity: object) -> str:
    return salted_hmac("rate-limit", str(identity), algorithm="sha256").hexdigest()


def delete_counters(identity: object) -> None:
    RateLimitCounter.objects.filter(key__startswith=hash_identity(identity)).delete()


def get_client_address(request: Request) -> str:
    """Return the address that the ASGI server took from the socket or from a trusted proxy."""
    return str(request.META.get("REMOTE_ADDR"))
