"""Records of every kind, handovers, dispatches and recalls."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _create_record_tables()
    _create_farming_tables()
    _create_lot_tables()
    _create_product_tables()
    _create_handover_table()
    _create_recall_tables()


def _create_record_tables() -> None:
    op.create_table(
        "record",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("record_date", sa.Date, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Index("ix_record_date_order", "record_date", "created_at", "id"),
        sa.Index("ix_record_facility_id_status", "facility_id", "status"),
        sa.Index("ix_record_kind_date_order", "kind", "record_date", "created_at", "id"),
        sa.Index(
            "ix_record_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        sa.Index("ix_record_status", "status"),
    )
    op.create_table(
        "record_listing",
        sa.Column("record_id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), primary_key=True),
        sa.Column("record_date", sa.Date, nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Index(
            "ix_record_listing_date_order", "facility_id", "record_date", "created_at", "record_id"
        ),
    )


def _create_farming_tables() -> None:
    op.create_table(
        "seed_batch",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("batch_code", sa.Text, nullable=False),
        sa.Column("broodstock_origin", sa.Text, nullable=False),
        sa.Column("species", sa.String(32), nullable=False),
        sa.Column("quantity", sa.Integer, nullable=False),
        sa.Column("produced_on", sa.Date, nullable=False),
        sa.Column("test_result", sa.String(32), nullable=False),
        sa.Index(
            "ix_seed_batch_facility_id_batch_code",
            "facility_id",
            "batch_code",
            unique=True,
            postgresql_where=sa.text("status <> 'archived'"),
        ),
        sa.Index("ix_seed_batch_facility_id_status", "facility_id", "status"),
    )
    op.create_table(
        "farm_cycle",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("pond_id", sa.Uuid, sa.ForeignKey("pond.id"), nullable=False),
        sa.Column("seed_batch_id", sa.Uuid, sa.ForeignKey("seed_batch.id"), nullable=False),
        sa.Column("stocked_on", sa.Date, nullable=False),
        sa.Column("stocked_qty", sa.Integer, nullable=False),
        sa.Column("pond_name", sa.Text, nullable=False),
        sa.Column("pond_area_m2", sa.Numeric(12, 2), nullable=False),
        sa.Column("mangrove_cover_pct", sa.Numeric(5, 2)),
        sa.Index("ix_farm_cycle_facility_id", "facility_id"),
        sa.Index("ix_farm_cycle_pond_id", "pond_id"),
        sa.Index("ix_farm_cycle_seed_batch_id_facility_id", "seed_batch_id", "facility_id"),
    )
    op.create_table(
        "pond_log",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("cycle_id", sa.Uuid, sa.ForeignKey("farm_cycle.id"), nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("salinity_ppt", sa.Numeric(3, 1), nullable=False),
        sa.Column("water_level_cm", sa.Numeric(5, 1), nullable=False),
        sa.Column("mortality_pct", sa.Numeric(5, 2), nullable=False),
        sa.Column("note", sa.Text),
        sa.Index("ix_pond_log_cycle_id", "cycle_id"),
    )


def _create_lot_tables() -> None:
    op.create_table(
        "lot",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("holder_facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("code", sa.Text, unique=True),
        sa.Column("species", sa.String(32), nullable=False),
        sa.Column("source_cycle_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("weight_kg", sa.Numeric(13, 3), nullable=False),
        sa.Column("size_count", sa.Integer),
        sa.Column("harvested_on", sa.Date),
        sa.Index("ix_lot_facility_id", "facility_id"),
        sa.Index("ix_lot_holder_facility_id_status", "holder_facility_id", "status"),
        sa.Index(
            "ix_lot_source_cycle_ids",
            "source_cycle_ids",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )
    op.create_table(
        "lot_input",
        sa.Column("record_id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("lot_id", sa.Uuid, sa.ForeignKey("lot.id"), primary_key=True),
        sa.Column("input_index", sa.Integer, nullable=False, server_default="0"),
        sa.Column("weight_kg", sa.Numeric(13, 3), nullable=False),
        sa.Column("used_by_facility_id", sa.Uuid, sa.ForeignKey("facility.id")),
        sa.Index("ix_lot_input_lot_id", "lot_id"),
    )
    op.create_table(
        "lot_code_counter",
        sa.Column("prefix", sa.Text, primary_key=True),
        sa.Column("last_number", sa.Integer, nullable=False),
    )
    op.create_table(
        "trip",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("transporter_facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("lot_id", sa.Uuid, sa.ForeignKey("lot.id"), nullable=False),
        sa.Column("vehicle_plate", sa.Text, nullable=False),
        sa.Column("depart_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrive_at", sa.DateTime(timezone=True)),
        sa.Column("temp_c", sa.Numeric(3, 1)),
        sa.Index("ix_trip_date", sa.text("(timezone('Asia/Ho_Chi_Minh', depart_at)::date)"), "id"),
        sa.Index("ix_trip_lot_id", "lot_id"),
        sa.Index("ix_trip_transporter_facility_id_status", "transporter_facility_id", "status"),
    )


def _create_product_tables() -> None:
    op.create_table(
        "product_lot",
        sa.Column("id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("plant_facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("trace_code", sa.Text, nullable=False, unique=True),
        sa.Column("species", sa.String(32), nullable=False),
        sa.Column("product_type", sa.Text, nullable=False),
        sa.Column("product_form", sa.String(32), nullable=False),
        sa.Column("net_kg", sa.Numeric(13, 3), nullable=False),
        sa.Column("processed_on", sa.Date),
        sa.Column("process_note", sa.Text),
        sa.Column("packed_on", sa.Date, nullable=False),
        sa.Column("expires_on", sa.Date, nullable=False),
        sa.Index(
            "ix_product_lot_plant_status_packed_on", "plant_facility_id", "status", "packed_on"
        ),
    )
    op.create_table(
        "dispatch",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("product_lot_id", sa.Uuid, sa.ForeignKey("product_lot.id"), nullable=False),
        sa.Column("buyer_name", sa.Text, nullable=False),
        sa.Column("dispatched_on", sa.Date, nullable=False),
        sa.Column("weight_kg", sa.Numeric(13, 3), nullable=False),
        sa.Column("document_number", sa.Text),
        sa.Index("ix_dispatch_product_lot_id", "product_lot_id"),
    )


def _create_handover_table() -> None:
    op.create_table(
        "handover",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("subject_type", sa.String(32), nullable=False),
        sa.Column("subject_id", sa.Uuid, sa.ForeignKey("record.id"), nullable=False),
        sa.Column("from_facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("to_facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("sent_qty", sa.Numeric(13, 3), nullable=False),
        sa.Column("received_qty", sa.Numeric(13, 3)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reason", sa.Text),
        sa.Column("note", sa.Text),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True)),
        sa.Index("ix_handover_from_facility_id_decided_at", "from_facility_id", "decided_at"),
        sa.Index("ix_handover_incoming", "to_facility_id", "sent_at", "id"),
        sa.Index("ix_handover_sent", "from_facility_id", "sent_at", "id"),
        sa.Index(
            "ix_handover_shortfall_date",
            sa.text("(timezone('Asia/Ho_Chi_Minh', decided_at)::date)"),
            "id",
            postgresql_where=sa.text("received_qty < sent_qty"),
        ),
        sa.Index("ix_handover_subject_id_to_facility_id", "subject_id", "to_facility_id"),
        sa.Index("ix_handover_to_facility_id_status", "to_facility_id", "status"),
    )


def _create_recall_tables() -> None:
    op.create_table(
        "recall",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("record_id", sa.Uuid, sa.ForeignKey("record.id"), nullable=False),
        sa.Column("facility_id", sa.Uuid, sa.ForeignKey("facility.id"), nullable=False),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("recalled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lifted_at", sa.DateTime(timezone=True)),
        sa.Column("lift_reason", sa.Text),
        sa.Index("ix_recall_record_id", "record_id"),
    )
    op.create_table(
        "recall_scope",
        sa.Column("record_id", sa.Uuid, sa.ForeignKey("record.id"), primary_key=True),
        sa.Column("recall_id", sa.Uuid, sa.ForeignKey("recall.id"), primary_key=True),
        sa.Index("ix_recall_scope_recall_id", "recall_id"),
    )
