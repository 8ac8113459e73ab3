import gc
import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# The consumer imports models, which need the application registry that the call above loads.
from sync.consumers import SyncConsumer  # noqa: E402

# django-stubs types `path` for HTTP views only.
socket_routes: list[Any] = [path("sync/socket", SyncConsumer.as_asgi())]  # type: ignore[arg-type]
application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(socket_routes)})

# The default threshold starts the garbage collector several times in each request.
gc.set_threshold(20_000)
