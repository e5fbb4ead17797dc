"""Garbage collector settings of the processes that verify thousands of events at a time."""

import gc

ALLOCATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Call this after start-up, so that no full collection rescans the imported modules."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
