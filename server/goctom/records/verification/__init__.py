"""Compares stored rows with the events that sealed them. No result is ever cached."""
