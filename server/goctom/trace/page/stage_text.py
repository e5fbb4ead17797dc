"""The title and summary line of a stage in the page's timeline."""

from goctom.trace.page.translator import Translator
from goctom.trace.schemas import TraceStage

MAX_NAMED_DISTRICTS = 2


def describe_stage_title(translator: Translator, stage: TraceStage) -> str:
    if stage.min_temp_c is None or stage.max_temp_c is None:
        return translator.translate_key(f"stages.{stage.stage}")
    low, high = map(translator.format_number, (stage.min_temp_c, stage.max_temp_c))
    temperature_range = translator.translate_key("formats.range", low=low, high=high)
    return translator.translate_key(
        "timeline.carried_at", temperature=low if low == high else temperature_range
    )


def describe_stage(translator: Translator, stage: TraceStage) -> str:
    parts = [_describe_facilities(translator, stage)]
    if stage.test_result:
        parts.append(translator.translate_key(f"test_results.{stage.test_result}"))
    if stage.trip_minutes:
        parts.append(translator.format_duration(stage.trip_minutes))
    return " · ".join(parts)


def _describe_facilities(translator: Translator, stage: TraceStage) -> str:
    if stage.facility_count == 1:
        return stage.facility_names[0]
    districts = ", ".join(stage.districts)
    if len(stage.districts) > MAX_NAMED_DISTRICTS:
        districts = translator.translate_key("timeline.districts", len(stage.districts))
    facilities = translator.translate_key(f"facility_counts.{stage.stage}", stage.facility_count)
    return translator.translate_key(
        "timeline.facilities_in", facilities=facilities, districts=districts
    )
