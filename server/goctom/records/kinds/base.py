"""The interface through which drafts, commits and corrections apply a kind's rules."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from datetime import date
from typing import ClassVar, Generic, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from goctom.core.errors import RuleError
from goctom.models.facility import FacilityRole
from goctom.models.record import Record, RecordT
from goctom.records.draft_schemas import Draft
from goctom.records.errors import RecordErrorCode

SourceT = TypeVar("SourceT", bound=Record)
DraftT = TypeVar("DraftT", bound=Draft)


class KindRules(ABC, Generic[RecordT, SourceT, DraftT]):
    """The rules of one record and its `sources`, the records that it links to.

    - Save runs `check_draft` and `check_values`.
    - Commit runs both again, then `prepare_commit` and `update_source_statuses`.
    - Correction runs `check_correction`, assigns the values, then runs `check_values`,
      `update_status` and `update_source_statuses`.

    Checks run before the record is flushed, so queries see its previously stored values.
    """

    role: ClassVar[FacilityRole]
    # The request field that holds `record.source_ids`.
    source_field: ClassVar[str | None] = None
    model: type[RecordT]
    source_model: type[SourceT]
    draft_schema: type[DraftT]

    def __init__(self, session: Session, record: RecordT, loaded: Mapping[UUID, Record]) -> None:
        self.session = session
        self.record = record
        self.sources = [self._get_source(loaded, source_id) for source_id in record.source_ids]
        if len(set(record.source_ids)) < len(self.sources):
            raise RuleError(
                RecordErrorCode.DUPLICATE_SOURCE,
                f"{self.source_field} lists a record more than once",
                field=self.source_field,
            )

    def check_draft(self) -> None:
        """Check that the facility may use the sources now, and copy the values they determine."""

    @abstractmethod
    def check_values(self) -> None:
        """Check what must hold for the record's whole life, upstream and downstream."""

    def check_correction(self, corrected: DraftT) -> None:
        """Check the change from the record's current values to `corrected`."""

    def prepare_commit(self) -> None:
        """Set the values that only a sealed record has."""

    def update_status(self) -> None:
        """Recompute the status of the record from its new values."""

    def update_source_statuses(self) -> None:
        """Recompute the statuses of the sources."""

    @abstractmethod
    def get_record_date(self) -> date:
        """Return the date by which lists sort the record."""

    @abstractmethod
    def list_search_terms(self) -> list[str | None]:
        """Return the texts by which a search finds the record."""

    def build_source_error(self, source_id: UUID) -> RuleError:
        """Return the error for a source that is absent or that belongs to another facility."""
        return RuleError(
            RecordErrorCode.SOURCE_NOT_FOUND,
            f"{self.source_field} refers to record {source_id}, which this facility does not have",
            field=self.source_field,
        )

    def _get_source(self, loaded: Mapping[UUID, Record], source_id: UUID) -> SourceT:
        source = loaded.get(source_id)
        if not isinstance(source, self.source_model):
            raise self.build_source_error(source_id)
        if source.is_sealed:
            return source
        if source.facility_id != self.record.facility_id:
            raise self.build_source_error(source_id)
        raise RuleError(
            RecordErrorCode.SOURCE_NOT_SEALED,
            f"{self.source_field} refers to record {source_id}, which is not sealed",
            field=self.source_field,
        )
