"""Settings that every environment shares."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from corsheaders.defaults import default_headers

from config.limits import MAX_REQUEST_BYTES

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]


def configure_database(url: str) -> dict[str, Any]:
    """Return the settings for `url`, with a pool because ASGI gives each request a new thread."""
    database: dict[str, Any] = env.db_url_config(url)
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 10,
    }
    return database


INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "workshops",
    "sync",
    "catalog",
    "projects",
    "library",
]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.caching.NoStoreMiddleware",
    # Synchronous and innermost, so Django does not switch threads for each middleware above.
    "core.logging.RequestLogMiddleware",
]
# The largest body is an image, which base64 grows by a third. LimitedJSONParser limits the rest.
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_REQUEST_BYTES * 4 // 3 + 1024
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["accounts.hashers.LowMemoryArgon2Hasher"]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(seconds=env.int("ACCESS_TOKEN_SECONDS", default=3600)),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}
RATE_LIMIT_MULTIPLIER = env.int("RATE_LIMIT_MULTIPLIER", default=1)

CORS_ALLOW_HEADERS = [
    *default_headers,
    "x-mutation-id",
    "x-device-id",
    "x-edited-at",
    "x-sent-at",
    "x-workshop-id",
]
CORS_EXPOSE_HEADERS = ["retry-after"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["workshops.permissions.IsWorkshopMember"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.LimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Cửa Chuẩn API",
    "DESCRIPTION": "Lengths are integer millimetres and amounts are integer VND.",
    "VERSION": "1.0.0",
    "POSTPROCESSING_HOOKS": [],
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}
SYNC_PAGE_SIZE = 500

CELERY_TASK_IGNORE_RESULT = True
# Workers then log through LOGGING, like the other processes.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": timedelta(hours=1)}
    for task in [
        "accounts.tasks.purge_expired_credentials",
        "core.tasks.purge_rate_limit_counters",
        "sync.tasks.purge_deleted_records",
        "sync.tasks.purge_mutation_receipts",
        "workshops.tasks.purge_orphaned_uploads",
    ]
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # RequestLogMiddleware already logs each 4xx reply.
        "django.request": {"level": "ERROR"},
    },
}
