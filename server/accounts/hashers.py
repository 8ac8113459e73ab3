from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2Hasher(Argon2PasswordHasher):
    """Argon2id at the cost that OWASP advises. Django's takes 100 MB per sign-in."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
