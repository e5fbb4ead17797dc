"""The page's text, numbers and dates in one language."""

import tomllib
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Any

from goctom.core.calendar import VIETNAM_TIME_ZONE
from goctom.models.account import Locale

# A longer period is shown in months.
MAX_DAY_PERIOD_DAYS = 31

DATE_FIELDS = {
    "producedOn",
    "stockedOn",
    "date",
    "harvestedOn",
    "processedOn",
    "packedOn",
    "expiresOn",
}
TIMESTAMP_FIELDS = {"departAt", "arriveAt"}
FIELD_UNITS = {
    "quantity": "",
    "stockedQty": "",
    "sentQty": "",
    "receivedQty": "",
    "pondAreaM2": " m²",
    "mangroveCoverPct": "%",
    "salinityPpt": "‰",
    "waterLevelCm": " cm",
    "mortalityPct": "%",
    "weightKg": " kg",
    "netKg": " kg",
    "tempC": " °C",
}


@dataclass(frozen=True)
class Translator:
    messages: dict[str, Any]

    def translate_key(self, key: str, count: int | None = None, **values: object) -> str:
        """Return the message at the dotted `key`. `count` selects its `one` or `other` form."""
        message: Any = self.messages
        for name in key.split("."):
            message = message[name]
        if count is not None:
            message = message["one" if count == 1 and "one" in message else "other"]
            values["count"] = self.format_number(count)
        return str(message).format(**values)

    def format_number(self, number: Decimal | int) -> str:
        formats = self.messages["formats"]
        symbols = {",": formats["group_separator"], ".": formats["decimal_separator"], "-": "−"}
        return f"{Decimal(number).normalize():,f}".translate(str.maketrans(symbols))

    def format_date(self, day: date, style: str = "date") -> str:
        month = self.messages["formats"]["months"].split()[day.month - 1]
        return self.translate_key(f"formats.{style}", day=day.day, month=month, year=day.year)

    def format_period(self, start: date | None, end: date | None) -> str:
        if start is None or end is None:
            return ""
        if start == end:
            return self.format_date(end)
        if (end - start).days <= MAX_DAY_PERIOD_DAYS:
            return f"{self.format_date(start, 'day')} – {self.format_date(end)}"
        return f"{self.format_date(start, 'month')} – {self.format_date(end, 'month')}"

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        hours_text = self.translate_key("formats.hours", hours=hours) if hours else ""
        minutes_text = self.translate_key("formats.minutes", minutes=minutes) if minutes else ""
        return f"{hours_text} {minutes_text}".strip()

    def format_field(self, field: str, value: str | None) -> str:
        """Format the sealed text form of `field`. A tampered `value` is returned unchanged."""
        if value is None:
            return self.translate_key("formats.empty")
        try:
            return self._format_valid_field(field, value)
        except (ValueError, ArithmeticError):
            return value

    def _format_valid_field(self, field: str, value: str) -> str:
        if field in FIELD_UNITS:
            return self.format_number(Decimal(value)) + FIELD_UNITS[field]
        if field in DATE_FIELDS:
            return self.format_date(date.fromisoformat(value))
        if field in TIMESTAMP_FIELDS:
            local_time = datetime.fromisoformat(value).astimezone(VIETNAM_TIME_ZONE)
            return f"{self.format_date(local_time.date())}, {local_time:%H:%M}"
        return str(self.messages["values"].get(field, {}).get(value, value))


@cache
def load_translator(locale: Locale) -> Translator:
    return Translator(read_messages(__package__, locale))


def read_messages(package: str, locale: Locale) -> dict[str, Any]:
    path = files(package) / "messages" / f"{locale}.toml"
    return tomllib.loads(path.read_text(encoding="utf-8"))
