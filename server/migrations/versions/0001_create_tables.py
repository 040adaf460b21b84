"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "assets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "fiat",
                "token",
                "gas",
                "vault_share",
                name="assetkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("decimals", sa.Integer(), nullable=False),
        sa.Column("network", sa.Text(), nullable=True),
        sa.Column("contract", sa.Text(), nullable=True),
        sa.Column("coingecko_id", sa.Text(), nullable=True),
        sa.Column("peg_currency", sa.Text(), nullable=True),
        sa.Column(
            "disabled_countries",
            postgresql.ARRAY(sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["peg_currency"], ["assets.id"], name=op.f("fk_assets_peg_currency")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
        sa.UniqueConstraint(
            "network", "contract", name=op.f("uq_assets_network_contract")
        ),
    )
    op.create_table(
        "network_cursors",
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column("block_number", sa.BigInteger(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "deferred_transfers",
            postgresql.JSONB(astext_type=sa.Text()),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("network", name=op.f("pk_network_cursors")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("handler_name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "rails",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "local",
                "international",
                "crypto",
                name="railtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("currencies", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("countries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("settlement_days", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_rails")),
    )
    op.create_table(
        "reconciliation_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("discrepancy_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliation_runs")),
    )
    op.create_index(
        op.f("ix_reconciliation_runs_created_at"),
        "reconciliation_runs",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "webhook_events",
        sa.Column("partner", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("partner", "id", name=op.f("pk_webhook_events")),
    )
    op.create_index(
        op.f("ix_webhook_events_created_at"),
        "webhook_events",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "daily_rates",
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("usd_price", sa.Numeric(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("usd_price > 0", name=op.f("ck_daily_rates_positive_price")),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_daily_rates_asset_id")
        ),
        sa.PrimaryKeyConstraint("asset_id", "rate_date", name=op.f("pk_daily_rates")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "individual", "business", name="usertype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("invitation_id", sa.Uuid(), nullable=True),
        sa.Column("display_currency", sa.Text(), nullable=False),
        sa.Column("biometrics_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "kyc_status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="kycstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kyc_reason", sa.Text(), nullable=True),
        sa.Column("legal_name", sa.Text(), nullable=True),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=True),
        sa.Column("hold_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hold_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["display_currency"], ["assets.id"], name=op.f("fk_users_display_currency")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("invitation_id", name=op.f("uq_users_invitation_id")),
    )
    op.create_table(
        "vaults",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column("contract", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("share_asset_id", sa.Text(), nullable=False),
        sa.Column("risk_text", sa.Text(), nullable=False),
        sa.Column("share_price", sa.Numeric(), nullable=False),
        sa.Column("apy", sa.Numeric(), nullable=True),
        sa.Column("apy_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_vaults_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["share_asset_id"], ["assets.id"], name=op.f("fk_vaults_share_asset_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vaults")),
        sa.UniqueConstraint("share_asset_id", name=op.f("uq_vaults_share_asset_id")),
    )
    op.create_table(
        "audit_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("command", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_audit_records_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_records")),
    )
    op.create_index(
        op.f("ix_audit_records_created_at"),
        "audit_records",
        ["created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_records_user_id"), "audit_records", ["user_id"], unique=False
    )
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "confirmed_review_hashes", postgresql.ARRAY(sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_batches_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index(
        op.f("ix_batches_user_id_created_at_id"),
        "batches",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "capabilities",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("rail_code", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum(
                "in",
                "out",
                "both",
                name="capabilitydirection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("corridors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("per_tx_limit", sa.Numeric(), nullable=False),
        sa.Column("daily_limit", sa.Numeric(), nullable=False),
        sa.Column("legacy", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["rail_code"], ["rails.code"], name=op.f("fk_capabilities_rail_code")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_capabilities_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "rail_code", "currency", name=op.f("pk_capabilities")
        ),
    )
    op.create_table(
        "daily_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_out", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum(
                "in", "out", "internal", name="direction", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "awaiting_signature",
                "submitted",
                "processing",
                "completed",
                "failed",
                "returned",
                "cancelled",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("money_in", sa.Numeric(), nullable=False),
        sa.Column("money_out", sa.Numeric(), nullable=False),
        sa.Column("conversion_cost", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_totals_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id",
            "booking_date",
            "asset_id",
            "currency",
            "currency_out",
            "direction",
            "status",
            name=op.f("pk_daily_totals"),
        ),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("is_sign_up_device", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_user_id_secret_hash"),
        "devices",
        ["user_id", "secret_hash"],
        unique=True,
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "used",
                "revoked",
                name="invitationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("fk_invitations_used_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_table(
        "kyc_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "onboarding",
                "email_change",
                name="submissionpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("is_dispatched", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "rejected",
                name="kycstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("registration_number", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_kyc_submissions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_submissions")),
    )
    op.create_index(
        op.f("ix_kyc_submissions_status_created_at"),
        "kyc_submissions",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_kyc_submissions_user_id"), "kyc_submissions", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_kyc_submissions_user_id_purpose"),
        "kyc_submissions",
        ["user_id", "purpose"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "ledger_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "fiat",
                "wallet",
                "vault",
                name="accountkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "frozen",
                "closed",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("balance", sa.Numeric(), nullable=False),
        sa.Column("last_booking_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "balance >= 0 OR kind <> 'fiat'",
            name=op.f("ck_ledger_accounts_no_overdraft"),
        ),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_ledger_accounts_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ledger_accounts_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_accounts")),
    )
    op.create_index(
        op.f("ix_ledger_accounts_user_id"), "ledger_accounts", ["user_id"], unique=False
    )
    op.create_index(
        op.f("ix_ledger_accounts_user_id_asset_id"),
        "ledger_accounts",
        ["user_id", "asset_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.create_table(
        "permitted_senders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_permitted_senders_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "normalized_name", name=op.f("pk_permitted_senders")
        ),
    )
    op.create_table(
        "risk_acknowledgements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vault_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_risk_acknowledgements_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_risk_acknowledgements_vault_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "vault_id", name=op.f("pk_risk_acknowledgements")
        ),
    )
    op.create_table(
        "share_price_samples",
        sa.Column("vault_id", sa.Uuid(), nullable=False),
        sa.Column("sampled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("share_price", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_share_price_samples_vault_id")
        ),
        sa.PrimaryKeyConstraint(
            "vault_id", "sampled_at", name=op.f("pk_share_price_samples")
        ),
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "bank", "crypto", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("swift", sa.Text(), nullable=True),
        sa.Column("bank_asset_id", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("network", sa.Text(), nullable=True),
        sa.Column("stablecoin", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["bank_asset_id"], ["assets.id"], name=op.f("fk_suppliers_bank_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_suppliers_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
    )
    op.create_index(
        op.f("ix_suppliers_user_id_search_text_id"),
        "suppliers",
        ["user_id", "search_text", "id"],
        unique=False,
    )
    op.create_table(
        "wallets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("proven_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_asset_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallets")),
    )
    op.create_index(
        op.f("ix_wallets_user_id"),
        "wallets",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_id", sa.Uuid(), nullable=False),
        sa.Column("previous_refresh_token_id", sa.Uuid(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_auth_sessions_device_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_device_id"), "auth_sessions", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_refreshed_at"),
        "auth_sessions",
        ["refreshed_at"],
        unique=False,
    )
    op.create_table(
        "fiat_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("rail", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("bic", sa.Text(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("swift", sa.Text(), nullable=True),
        sa.Column("partner_ref", sa.Text(), nullable=False),
        sa.Column("last_entry_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["currency"], ["assets.id"], name=op.f("fk_fiat_accounts_currency")
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["ledger_accounts.id"], name=op.f("fk_fiat_accounts_id")
        ),
        sa.ForeignKeyConstraint(
            ["rail"], ["rails.code"], name=op.f("fk_fiat_accounts_rail")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fiat_accounts_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fiat_accounts")),
        sa.UniqueConstraint("partner_ref", name=op.f("uq_fiat_accounts_partner_ref")),
        sa.UniqueConstraint(
            "user_id", "currency", name=op.f("uq_fiat_accounts_user_id_currency")
        ),
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "incoming",
                "payment",
                "conversion",
                "onchain_send",
                "onchain_receive",
                "vault_deposit",
                "vault_withdraw",
                name="transactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum(
                "bank",
                "conversion",
                "wallet",
                "vault",
                name="channel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("from_asset", sa.Text(), nullable=False),
        sa.Column("to_asset", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("destination_account_id", sa.Uuid(), nullable=True),
        sa.Column("amount_in", sa.Numeric(), nullable=False),
        sa.Column("amount_out", sa.Numeric(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("mid_rate", sa.Numeric(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.Column("conversion_cost", sa.Numeric(), nullable=False),
        sa.Column("network_fee", sa.Numeric(), nullable=True),
        sa.Column("network_fee_currency", sa.Text(), nullable=True),
        sa.Column(
            "planned_steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("partner_price_id", sa.Text(), nullable=True),
        sa.Column("arrival_estimate", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rail", sa.Text(), nullable=True),
        sa.Column("limit_currency", sa.Text(), nullable=True),
        sa.Column("limit_amount", sa.Numeric(), nullable=True),
        sa.Column(
            "counterparty", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("charges", sa.Text(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_version", sa.Integer(), nullable=True),
        sa.Column("recipient_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("wallet_id", sa.Uuid(), nullable=True),
        sa.Column("vault_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["ledger_accounts.id"], name=op.f("fk_quotes_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_quotes_destination_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_quotes_supplier_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quotes_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_user_id"), "quotes", ["user_id"], unique=False)
    op.create_table(
        "statements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column(
            "format",
            sa.Enum(
                "pdf",
                "csv",
                "xero",
                "quickbooks",
                "camt053",
                name="statementformat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "ready",
                "failed",
                name="statementstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_statements_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_statements_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statements")),
    )
    op.create_index(
        op.f("ix_statements_user_id_created_at_id"),
        "statements",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "incoming",
                "payment",
                "conversion",
                "onchain_send",
                "onchain_receive",
                "vault_deposit",
                "vault_withdraw",
                name="transactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum(
                "in", "out", "internal", name="direction", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum(
                "bank",
                "conversion",
                "wallet",
                "vault",
                name="channel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rail", sa.Text(), nullable=True),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "awaiting_signature",
                "submitted",
                "processing",
                "completed",
                "failed",
                "returned",
                "cancelled",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("destination_account_id", sa.Uuid(), nullable=True),
        sa.Column("is_debited", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.Column("conversion_cost", sa.Numeric(), nullable=False),
        sa.Column("amount_out", sa.Numeric(), nullable=False),
        sa.Column("currency_out", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=True),
        sa.Column("mid_rate", sa.Numeric(), nullable=True),
        sa.Column("limit_amount", sa.Numeric(), nullable=True),
        sa.Column("limit_currency", sa.Text(), nullable=True),
        sa.Column("counterparty_name", sa.Text(), nullable=True),
        sa.Column(
            "counterparty", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("arrival_estimate", sa.DateTime(timezone=True), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("wallet_id", sa.Uuid(), nullable=True),
        sa.Column("vault_id", sa.Uuid(), nullable=True),
        sa.Column("batch_row_id", sa.Uuid(), nullable=True),
        sa.Column("related_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("charges", sa.Text(), nullable=True),
        sa.Column("uetr", sa.Uuid(), nullable=True),
        sa.Column("tx_hash", sa.Text(), nullable=True),
        sa.Column("payout_tx_hash", sa.Text(), nullable=True),
        sa.Column("network_fee", sa.Numeric(), nullable=True),
        sa.Column("max_network_fee", sa.Numeric(), nullable=True),
        sa.Column("network_fee_currency", sa.Text(), nullable=True),
        sa.Column("funding_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_transactions_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["destination_account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_transactions_destination_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["related_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transactions_related_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_transactions_quote_id")),
    )
    op.create_index(
        op.f("ix_transactions_batch_row_id"),
        "transactions",
        ["batch_row_id"],
        unique=True,
        postgresql_where=sa.text(
            "batch_row_id IS NOT NULL AND status NOT IN ('failed', 'cancelled')"
        ),
    )
    op.create_index(
        "ix_transactions_currency",
        "transactions",
        ["user_id", "currency", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_transactions_currency_out",
        "transactions",
        ["user_id", "currency_out", "created_at", "id", "status", "direction"],
        unique=False,
        postgresql_where=sa.text("currency_out <> currency"),
    )
    op.create_index(
        "ix_transactions_direction",
        "transactions",
        ["user_id", "direction", "created_at", "id", "currency"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_external_id"),
        "transactions",
        ["external_id"],
        unique=True,
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.create_index(
        "ix_transactions_status",
        "transactions",
        ["user_id", "status", "created_at", "id", "direction", "currency"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_supplier_id_created_at"),
        "transactions",
        ["supplier_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("supplier_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transactions_user_id_channel"),
        "transactions",
        ["user_id", "channel"],
        unique=False,
        postgresql_where=sa.text("is_pending"),
    )
    op.create_index(
        op.f("ix_transactions_user_id_created_at_id"),
        "transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "vault_positions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("vault_id", sa.Uuid(), nullable=False),
        sa.Column("average_share_price", sa.Numeric(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_vault_positions_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name=op.f("fk_vault_positions_vault_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_vault_positions")),
    )
    op.create_table(
        "wallet_challenges",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_wallet_challenges_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_wallet_challenges")),
    )
    op.create_table(
        "wallet_proofs",
        sa.Column("wallet_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_wallet_proofs_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_wallet_proofs_wallet_id")
        ),
        sa.PrimaryKeyConstraint(
            "wallet_id", "device_id", name=op.f("pk_wallet_proofs")
        ),
    )
    op.create_table(
        "batch_rows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("recipient", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "import_errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.Column("from_asset", sa.Text(), nullable=True),
        sa.Column("rail", sa.Text(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["batch_id"],
            ["batches.id"],
            name=op.f("fk_batch_rows_batch_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_batch_rows_supplier_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_batch_rows_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batch_rows")),
        sa.UniqueConstraint(
            "batch_id", "row_number", name=op.f("uq_batch_rows_batch_id_row_number")
        ),
    )
    op.create_table(
        "conversion_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.Column("deposit_address", sa.Text(), nullable=True),
        sa.Column("sender_address", sa.Text(), nullable=True),
        sa.Column("refund_tx_hash", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("open_deposit_id", sa.Uuid(), nullable=True),
        sa.Column("is_paid_out", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["transactions.id"], name=op.f("fk_conversion_orders_id")
        ),
        sa.ForeignKeyConstraint(
            ["open_deposit_id"],
            ["transactions.id"],
            name=op.f("fk_conversion_orders_open_deposit_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversion_orders")),
    )
    op.create_index(
        op.f("ix_conversion_orders_deposit_address"),
        "conversion_orders",
        ["deposit_address"],
        unique=False,
        postgresql_where=sa.text("deposit_address IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_conversion_orders_open_deposit_id"),
        "conversion_orders",
        ["open_deposit_id"],
        unique=False,
        postgresql_where=sa.text("open_deposit_id IS NOT NULL"),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("posting_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "credit",
                "debit",
                "network_fee",
                "opening_balance",
                "wallet_removal",
                "reversal",
                "return",
                "refund",
                name="entrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "system_account",
            sa.Enum(
                "clearing", "fees", name="systemaccount", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=False),
        sa.Column("balance", sa.Numeric(), nullable=True),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(account_id IS NULL) <> (system_account IS NULL)",
            name=op.f("ck_ledger_entries_one_account"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["ledger_accounts.id"],
            name=op.f("fk_ledger_entries_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_ledger_entries_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_booking_date_id"),
        "ledger_entries",
        ["account_id", "booking_date", "id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_transaction_id"),
        "ledger_entries",
        ["transaction_id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_transaction_id_type"),
        "ledger_entries",
        ["transaction_id", "type"],
        unique=True,
        postgresql_where=sa.text("account_id IS NOT NULL AND type <> 'network_fee'"),
    )
    op.create_table(
        "steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("step_number", sa.Integer(), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("wallet_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unsigned",
                "pending",
                "succeeded",
                "failed",
                name="stepstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "transfer",
                "reset_approval",
                "approve",
                "deposit",
                "withdraw",
                "redeem",
                name="stepaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column("sender", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("gas_limit", sa.BigInteger(), nullable=False),
        sa.Column("max_fee_per_gas", sa.BigInteger(), nullable=False),
        sa.Column("max_priority_fee_per_gas", sa.BigInteger(), nullable=False),
        sa.Column("max_l1_fee", sa.BigInteger(), nullable=False),
        sa.Column("nonce", sa.BigInteger(), nullable=True),
        sa.Column("tx_hash", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["asset_id"], ["assets.id"], name=op.f("fk_steps_asset_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_steps_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["wallet_id"], ["wallets.id"], name=op.f("fk_steps_wallet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_steps")),
        sa.UniqueConstraint(
            "network", "sender", "nonce", name=op.f("uq_steps_network_sender_nonce")
        ),
        sa.UniqueConstraint(
            "transaction_id",
            "step_number",
            name=op.f("uq_steps_transaction_id_step_number"),
        ),
    )
    op.create_index(
        op.f("ix_steps_wallet_id_network_nonce"),
        "steps",
        ["wallet_id", "network", "nonce"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "signed_transactions",
        sa.Column("tx_hash", sa.Text(), nullable=False),
        sa.Column("step_id", sa.Uuid(), nullable=False),
        sa.Column("raw_transaction", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["step_id"], ["steps.id"], name=op.f("fk_signed_transactions_step_id")
        ),
        sa.PrimaryKeyConstraint("tx_hash", name=op.f("pk_signed_transactions")),
    )


def downgrade() -> None:
    op.drop_table("signed_transactions")
    op.drop_index(
        op.f("ix_steps_wallet_id_network_nonce"),
        table_name="steps",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("steps")
    op.drop_index(
        op.f("ix_ledger_entries_transaction_id_type"),
        table_name="ledger_entries",
        postgresql_where=sa.text("account_id IS NOT NULL AND type <> 'network_fee'"),
    )
    op.drop_index(
        op.f("ix_ledger_entries_transaction_id"),
        table_name="ledger_entries",
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_ledger_entries_account_id_booking_date_id"),
        table_name="ledger_entries",
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.drop_table("ledger_entries")
    op.drop_index(
        op.f("ix_conversion_orders_open_deposit_id"),
        table_name="conversion_orders",
        postgresql_where=sa.text("open_deposit_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_conversion_orders_deposit_address"),
        table_name="conversion_orders",
        postgresql_where=sa.text("deposit_address IS NOT NULL"),
    )
    op.drop_table("conversion_orders")
    op.drop_table("batch_rows")
    op.drop_table("wallet_proofs")
    op.drop_table("wallet_challenges")
    op.drop_table("vault_positions")
    op.drop_index(
        op.f("ix_transactions_user_id_created_at_id"), table_name="transactions"
    )
    op.drop_index(
        op.f("ix_transactions_user_id_channel"),
        table_name="transactions",
        postgresql_where=sa.text("is_pending"),
    )
    op.drop_index(
        op.f("ix_transactions_supplier_id_created_at"),
        table_name="transactions",
        postgresql_where=sa.text("supplier_id IS NOT NULL"),
    )
    op.drop_index("ix_transactions_status", table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_external_id"),
        table_name="transactions",
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.drop_index("ix_transactions_direction", table_name="transactions")
    op.drop_index(
        "ix_transactions_currency_out",
        table_name="transactions",
        postgresql_where=sa.text("currency_out <> currency"),
    )
    op.drop_index("ix_transactions_currency", table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_batch_row_id"),
        table_name="transactions",
        postgresql_where=sa.text(
            "batch_row_id IS NOT NULL AND status NOT IN ('failed', 'cancelled')"
        ),
    )
    op.drop_table("transactions")
    op.drop_index(op.f("ix_statements_user_id_created_at_id"), table_name="statements")
    op.drop_table("statements")
    op.drop_index(op.f("ix_quotes_user_id"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_table("fiat_accounts")
    op.drop_index(op.f("ix_auth_sessions_refreshed_at"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_device_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_wallets_user_id"),
        table_name="wallets",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_table("wallets")
    op.drop_index(op.f("ix_suppliers_user_id_search_text_id"), table_name="suppliers")
    op.drop_table("suppliers")
    op.drop_table("share_price_samples")
    op.drop_table("risk_acknowledgements")
    op.drop_table("permitted_senders")
    op.drop_index(
        op.f("ix_ledger_accounts_user_id_asset_id"),
        table_name="ledger_accounts",
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.drop_index(op.f("ix_ledger_accounts_user_id"), table_name="ledger_accounts")
    op.drop_table("ledger_accounts")
    op.drop_index(
        op.f("ix_kyc_submissions_user_id_purpose"),
        table_name="kyc_submissions",
        postgresql_where=sa.text("is_current"),
    )
    op.drop_index(op.f("ix_kyc_submissions_user_id"), table_name="kyc_submissions")
    op.drop_index(
        op.f("ix_kyc_submissions_status_created_at"), table_name="kyc_submissions"
    )
    op.drop_table("kyc_submissions")
    op.drop_table("invitations")
    op.drop_index(
        op.f("ix_devices_user_id_secret_hash"),
        table_name="devices",
        postgresql_where=sa.text("revoked_at IS NULL"),
    )
    op.drop_table("devices")
    op.drop_table("daily_totals")
    op.drop_table("capabilities")
    op.drop_index(op.f("ix_batches_user_id_created_at_id"), table_name="batches")
    op.drop_table("batches")
    op.drop_index(op.f("ix_audit_records_user_id"), table_name="audit_records")
    op.drop_index(op.f("ix_audit_records_created_at"), table_name="audit_records")
    op.drop_table("audit_records")
    op.drop_table("vaults")
    op.drop_table("users")
    op.drop_table("daily_rates")
    op.drop_index(op.f("ix_webhook_events_created_at"), table_name="webhook_events")
    op.drop_table("webhook_events")
    op.drop_index(
        op.f("ix_reconciliation_runs_created_at"), table_name="reconciliation_runs"
    )
    op.drop_table("reconciliation_runs")
    op.drop_table("rails")
    op.drop_index(
        op.f("ix_outbox_messages_next_attempt_at"), table_name="outbox_messages"
    )
    op.drop_table("outbox_messages")
    op.drop_table("one_time_codes")
    op.drop_table("network_cursors")
    op.drop_table("assets")
