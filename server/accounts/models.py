from uuid import uuid4

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower


class User(AbstractBaseUser):
    USERNAME_FIELD = "email"

    id = models.UUIDField(primary_key=True, default=uuid4)
    email = models.EmailField(unique=True)

    objects = BaseUserManager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lower_case", condition=models.Q(email=Lower("email"))
            )
        ]


class Session(models.Model):
    """One sign-in. Its tokens are accepted only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField()


class PasswordResetCode(models.Model):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    code_hash = models.TextField()
    expires_at = models.DateTimeField()
