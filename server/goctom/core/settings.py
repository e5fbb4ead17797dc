"""Configuration, read from GOCTOM_* environment variables."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENVIRONMENT_PREFIX = "GOCTOM_"
MIN_SECRET_LENGTH = 32


def _check_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"at least {MIN_SECRET_LENGTH} characters are required, not {len(secret)}")
    return secret


def _split_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
Secret = Annotated[SecretStr, AfterValidator(_check_secret_length)]
PublicUrl = Annotated[
    str, Field(pattern=r"^https?://[^\s?#]+$"), AfterValidator(lambda url: url.rstrip("/"))
]
CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True
    )


class Settings(EnvironmentSettings):
    database_url: DatabaseUrl
    jwt_secret: Secret
    ledger_key: Secret
    public_url: PublicUrl
    photo_directory: Path
    hourly_codes_per_email: PositiveInt = 5
    # Mobile carriers put many subscribers behind one address.
    hourly_codes_per_address: PositiveInt = 300
    android_certificate_fingerprints: CommaSeparatedList = Field(default_factory=list)
    apple_team_id: str | None = None
    # Inspectors see a flag on each value above its threshold.
    flag_pond_yield_kg_per_ha: Decimal = Decimal(500)
    flag_headless_yield_pct: Decimal = Decimal(72)
    flag_peeled_yield_pct: Decimal = Decimal(62)
    flag_trip_temp_c: Decimal = Decimal(4)
    flag_shortfall_pct: Decimal = Decimal(5)


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str


class MigrationSettings(EnvironmentSettings):
    database_url: DatabaseUrl
    migration_database_url: DatabaseUrl
