from typing import Any

from rest_framework import serializers

from config.limits import MIN_PASSWORD_LENGTH
from core.fields import EmailField, LanguageField, TextField
from core.serializers import ApiSerializer
from workshops.models import Member


class PasswordField(TextField):
    """Normalized like other text, because Vietnamese keyboards differ in how they compose it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, max_length=1024, **kwargs)


class MembershipSerializer(ApiSerializer):
    workshop_id = serializers.UUIDField()
    role = serializers.ChoiceField(Member.Role.values)


class AccountSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = EmailField()
    membership = MembershipSerializer(allow_null=True)


class AccessTokenSerializer(ApiSerializer):
    token = serializers.CharField()


class RefreshTokenSerializer(ApiSerializer):
    refresh_token = serializers.CharField()


class AuthSessionSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    account = AccountSerializer()


class SignUpSerializer(ApiSerializer):
    email = EmailField()
    password = PasswordField(min_length=MIN_PASSWORD_LENGTH)


class SignInSerializer(ApiSerializer):
    email = EmailField()
    password = PasswordField()


class PasswordChangeSerializer(ApiSerializer):
    current_password = PasswordField()
    new_password = PasswordField(min_length=MIN_PASSWORD_LENGTH)


class MailRecipientSerializer(ApiSerializer):
    email = EmailField()
    language = LanguageField()


class PasswordResetSerializer(ApiSerializer):
    email = EmailField()
    code = serializers.CharField(max_length=32, help_text="Eight digits. Spaces are ignored.")
    new_password = PasswordField(min_length=MIN_PASSWORD_LENGTH)


class AccountDeletionSerializer(ApiSerializer):
    password = PasswordField()
    confirm_workshop_deletion = serializers.BooleanField()


class DeletionSummarySerializer(ApiSerializer):
    deletes_workshop = serializers.BooleanField()
    member_count = serializers.IntegerField(help_text="Members other than the caller.")
    project_count = serializers.IntegerField()
