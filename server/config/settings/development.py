"""Settings for a developer's computer, which needs only PostgreSQL."""

from config.settings.base import *

SECRET_KEY = "development-only-key-that-signs-no-production-token"
# Phones reach the server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
DATABASES = {"default": configure_database(env.str("DATABASE_URL", "postgres:///cuachuan"))}

# Daphne replaces `runserver` with one that serves WebSockets.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True

globals().update(env.email_url("EMAIL_URL", default="consolemail://"))
DEFAULT_FROM_EMAIL = "cuachuan@localhost"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
RATE_LIMIT_MULTIPLIER = env.int("RATE_LIMIT_MULTIPLIER", default=1000)
