"""The business rules of each record kind, behind the `KindRules` interface."""
