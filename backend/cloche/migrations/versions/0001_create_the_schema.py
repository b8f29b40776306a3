"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("service_fee_pct", sa.Numeric(precision=4, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("language", sa.Enum("en", "es", "fr", "pt", name="language"), nullable=False),
        sa.Column("is_setup_dismissed", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("menu_revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 2 AND 60", name=op.f("ck_restaurants_name_length")
        ),
        sa.CheckConstraint(
            "service_fee_pct BETWEEN 0 AND 20", name=op.f("ck_restaurants_fee_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_undelivered", sa.Boolean(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_created_at"),
        "sign_in_codes",
        ["ip_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "invitation_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_invitation_mails_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation_mails")),
    )
    op.create_index(
        op.f("ix_invitation_mails_email_created_at"),
        "invitation_mails",
        ["email", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invitation_mails_restaurant_id_created_at"),
        "invitation_mails",
        ["restaurant_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("manager", "waiter", name="memberrole"), nullable=False),
        sa.Column("status", sa.Enum("invited", "active", name="memberstatus"), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_members_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_email"), "members", ["email"], unique=False)
    op.create_index(
        "uq_members_email",
        "members",
        ["restaurant_id", "email"],
        unique=True,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        "uq_members_user",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_table(
        "menu_categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_categories_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_categories")),
    )
    op.create_index(
        op.f("ix_menu_categories_restaurant_id"), "menu_categories", ["restaurant_id"], unique=False
    )
    op.create_table(
        "option_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("allows_multiple", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_option_groups_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_option_groups")),
    )
    op.create_index(
        op.f("ix_option_groups_restaurant_id"), "option_groups", ["restaurant_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "zones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_zones_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zones")),
    )
    op.create_index(op.f("ix_zones_restaurant_id"), "zones", ["restaurant_id"], unique=False)
    op.create_table(
        "dining_tables",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("zone_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("w", sa.Double(), nullable=False),
        sa.Column("h", sa.Double(), nullable=False),
        sa.Column("shape", sa.Enum("square", "round", name="tableshape"), nullable=False),
        sa.Column("call_token", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "char_length(label) BETWEEN 1 AND 10", name=op.f("ck_dining_tables_label_length")
        ),
        sa.CheckConstraint("w > 0 AND h > 0", name=op.f("ck_dining_tables_size_range")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_dining_tables_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["zone_id"], ["zones.id"], name=op.f("fk_dining_tables_zone_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dining_tables")),
        sa.UniqueConstraint("call_token", name=op.f("uq_dining_tables_call_token")),
    )
    op.create_index(
        "uq_dining_tables_label",
        "dining_tables",
        ["restaurant_id", sa.literal_column("lower(label)")],
        unique=True,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("sold_out", sa.Boolean(), nullable=False),
        sa.Column("print_to_kitchen", sa.Boolean(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("option_group_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("recent_notes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 60", name=op.f("ck_menu_items_name_length")
        ),
        sa.CheckConstraint(
            "price_cents BETWEEN 0 AND 100000000", name=op.f("ck_menu_items_price_range")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["menu_categories.id"], name=op.f("fk_menu_items_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_items_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(
        op.f("ix_menu_items_restaurant_id"), "menu_items", ["restaurant_id"], unique=False
    )
    op.create_table(
        "option_choices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "price_cents BETWEEN 0 AND 100000000", name=op.f("ck_option_choices_price_range")
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["option_groups.id"], name=op.f("fk_option_choices_group_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_option_choices_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_option_choices")),
    )
    op.create_index(
        op.f("ix_option_choices_restaurant_id"), "option_choices", ["restaurant_id"], unique=False
    )
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_socket_connections_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_socket_connections_socket_id")),
    )
    op.create_index(
        op.f("ix_socket_connections_member_id"), "socket_connections", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "tabs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("table_id", sa.Uuid(), nullable=False),
        sa.Column("guests", sa.Integer(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=True),
        sa.Column("allergy_note", sa.Text(), nullable=True),
        sa.Column(
            "status", sa.Enum("open", "checkPrinted", "closed", name="tabstatus"), nullable=False
        ),
        sa.Column("opened_by", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_printed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_call_pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("close_id", sa.Uuid(), nullable=True),
        sa.Column("successor_tab_id", sa.Uuid(), nullable=True),
        sa.Column("table_label_snapshot", sa.Text(), nullable=True),
        sa.Column("service_fee_pct_snapshot", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("fee_cents", sa.BigInteger(), nullable=True),
        sa.Column("total_cents", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)", name=op.f("ck_tabs_closed_at_set")
        ),
        sa.CheckConstraint(
            "(status = 'closed') = (total_cents IS NOT NULL)", name=op.f("ck_tabs_total_set")
        ),
        sa.CheckConstraint(
            "char_length(customer_name) <= 40", name=op.f("ck_tabs_customer_name_length")
        ),
        sa.CheckConstraint("guests >= 1", name=op.f("ck_tabs_guests_range")),
        sa.ForeignKeyConstraint(["opened_by"], ["members.id"], name=op.f("fk_tabs_opened_by")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_tabs_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["successor_tab_id"], ["tabs.id"], name=op.f("fk_tabs_successor_tab_id")
        ),
        sa.ForeignKeyConstraint(["table_id"], ["dining_tables.id"], name=op.f("fk_tabs_table_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tabs")),
    )
    op.create_index(
        op.f("ix_tabs_restaurant_id_closed_at"),
        "tabs",
        ["restaurant_id", "closed_at"],
        unique=False,
    )
    op.create_index(
        "uq_tabs_open_table",
        "tabs",
        ["table_id"],
        unique=True,
        postgresql_where="closed_at IS NULL",
    )
    op.create_table(
        "kitchen_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("round", "cancellation", "transfer", "check", name="ticketkind"),
            nullable=False,
        ),
        sa.Column("round", sa.Integer(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("preceding_ticket_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("pending", "printed", "failed", name="ticketstatus"), nullable=False
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column(
            "failure_cause",
            sa.Enum(
                "unreachable",
                "paperOut",
                "coverOpen",
                "bluetoothOff",
                "permissionDenied",
                "unsupported",
                "noPrinter",
                name="printfailurecause",
            ),
            nullable=True,
        ),
        sa.Column("printing_device_id", sa.Text(), nullable=True),
        sa.Column("printed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissed_by", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_kitchen_tickets_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["dismissed_by"], ["members.id"], name=op.f("fk_kitchen_tickets_dismissed_by")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_kitchen_tickets_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["tab_id"], ["tabs.id"], name=op.f("fk_kitchen_tickets_tab_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kitchen_tickets")),
    )
    op.create_index(op.f("ix_kitchen_tickets_tab_id"), "kitchen_tickets", ["tab_id"], unique=False)
    op.create_index(
        "ix_kitchen_tickets_unprinted",
        "kitchen_tickets",
        ["restaurant_id"],
        unique=False,
        postgresql_where="status <> 'printed' AND dismissed_by IS NULL",
    )
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("origin_label", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_rounds_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["members.id"], name=op.f("fk_rounds_sent_by")),
        sa.ForeignKeyConstraint(["tab_id"], ["tabs.id"], name=op.f("fk_rounds_tab_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rounds")),
        sa.UniqueConstraint("tab_id", "number", name=op.f("uq_rounds_tab_id_number")),
    )
    op.create_table(
        "transfer_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("move", "merge", "lines", name="transferkind"), nullable=False),
        sa.Column("from_table_id", sa.Uuid(), nullable=False),
        sa.Column("to_table_id", sa.Uuid(), nullable=False),
        sa.Column("from_table_label", sa.Text(), nullable=False),
        sa.Column("to_table_label", sa.Text(), nullable=False),
        sa.Column("from_tab_id", sa.Uuid(), nullable=False),
        sa.Column("to_tab_id", sa.Uuid(), nullable=False),
        sa.Column("line_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("by", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["by"], ["members.id"], name=op.f("fk_transfer_logs_by")),
        sa.ForeignKeyConstraint(
            ["from_tab_id"], ["tabs.id"], name=op.f("fk_transfer_logs_from_tab_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_table_id"], ["dining_tables.id"], name=op.f("fk_transfer_logs_from_table_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_transfer_logs_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_tab_id"], ["tabs.id"], name=op.f("fk_transfer_logs_to_tab_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_table_id"], ["dining_tables.id"], name=op.f("fk_transfer_logs_to_table_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfer_logs")),
    )
    op.create_index(
        op.f("ix_transfer_logs_from_tab_id"), "transfer_logs", ["from_tab_id"], unique=False
    )
    op.create_index(
        op.f("ix_transfer_logs_to_tab_id"), "transfer_logs", ["to_tab_id"], unique=False
    )
    op.create_table(
        "waiter_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("table_id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.Enum("open", "attended", name="callstatus"), nullable=False),
        sa.Column("request", sa.Enum("check", "water", "menu", name="guestrequest"), nullable=True),
        sa.Column("repeat_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attended_by", sa.Uuid(), nullable=True),
        sa.Column("attended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["attended_by"], ["members.id"], name=op.f("fk_waiter_calls_attended_by")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_waiter_calls_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["tab_id"], ["tabs.id"], name=op.f("fk_waiter_calls_tab_id")),
        sa.ForeignKeyConstraint(
            ["table_id"], ["dining_tables.id"], name=op.f("fk_waiter_calls_table_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waiter_calls")),
    )
    op.create_index(
        op.f("ix_waiter_calls_restaurant_id_attended_at"),
        "waiter_calls",
        ["restaurant_id", "attended_at"],
        unique=False,
    )
    op.create_index(op.f("ix_waiter_calls_tab_id"), "waiter_calls", ["tab_id"], unique=False)
    op.create_index(
        "uq_waiter_calls_open",
        "waiter_calls",
        ["table_id"],
        unique=True,
        postgresql_where="status = 'open'",
    )
    op.create_table(
        "tab_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("tab_id", sa.Uuid(), nullable=False),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("menu_item_id", sa.Uuid(), nullable=True),
        sa.Column("name_snapshot", sa.Text(), nullable=False),
        sa.Column("price_cents_snapshot", sa.BigInteger(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("print_to_kitchen", sa.Boolean(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("seat", sa.Integer(), nullable=True),
        sa.Column("status", sa.Enum("sent", "cancelled", name="linestatus"), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancellation_id", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'cancelled') = (cancel_reason IS NOT NULL)",
            name=op.f("ck_tab_lines_reason_set"),
        ),
        sa.CheckConstraint("char_length(note) <= 120", name=op.f("ck_tab_lines_note_length")),
        sa.CheckConstraint("price_cents_snapshot >= 0", name=op.f("ck_tab_lines_price_range")),
        sa.CheckConstraint("qty BETWEEN 1 AND 99", name=op.f("ck_tab_lines_qty_range")),
        sa.ForeignKeyConstraint(["added_by"], ["members.id"], name=op.f("fk_tab_lines_added_by")),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["members.id"], name=op.f("fk_tab_lines_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["menu_item_id"], ["menu_items.id"], name=op.f("fk_tab_lines_menu_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_tab_lines_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["tab_id", "round"],
            ["rounds.tab_id", "rounds.number"],
            name=op.f("fk_tab_lines_tab_id_round"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tab_lines")),
    )
    op.create_index(
        op.f("ix_tab_lines_restaurant_id_created_at"),
        "tab_lines",
        ["restaurant_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_tab_lines_tab_id"), "tab_lines", ["tab_id"], unique=False)
