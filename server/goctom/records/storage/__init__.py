"""Queries and locks on the record tables, shared by commands, views and other packages."""
