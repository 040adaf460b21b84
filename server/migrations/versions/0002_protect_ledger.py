"""Keep the ledger append-only and every posting balanced."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation
            USING MESSAGE = format('ledger_entries is append-only, got %s', TG_OP);
        END $$;

        CREATE TRIGGER reject_ledger_change
        BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
        FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();

        CREATE FUNCTION check_posting_balance() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE unbalanced_id uuid;
        BEGIN
            SELECT posting_id INTO unbalanced_id FROM inserted_entries
            GROUP BY posting_id, asset_id HAVING sum(amount) <> 0;
            IF FOUND THEN
                RAISE integrity_constraint_violation
                USING MESSAGE = format('posting_id=%s does not sum to zero', unbalanced_id);
            END IF;
            RETURN NULL;
        END $$;

        CREATE TRIGGER check_posting_balance
        AFTER INSERT ON ledger_entries REFERENCING NEW TABLE AS inserted_entries
        FOR EACH STATEMENT EXECUTE FUNCTION check_posting_balance();
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_ledger_change, check_posting_balance CASCADE")
