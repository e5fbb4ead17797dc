"""Alembic's entry script. `goctom.migrations.runner` passes in the connection."""

from alembic import context

from goctom.migrations.runner import load_metadata

context.configure(
    connection=context.config.attributes["connection"], target_metadata=load_metadata()
)
context.run_migrations()
