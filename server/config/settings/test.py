from config.settings.development import *

DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres:///cuachuan")}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
RATE_LIMIT_MULTIPLIER = 1
