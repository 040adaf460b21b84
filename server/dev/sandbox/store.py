"""The sandbox's state: JSON records in SQLite, apart from the server's database."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Lock
from typing import Literal, TypeVar, get_args
from uuid import uuid4

from pydantic import AwareDatetime, ConfigDict, Field
from werkzeug.exceptions import NotFound

from portolan.core.clock import get_now
from portolan.partners.http import PartnerModel

IndexedField = Literal["status", "accountId", "email", "number"]


class Record(PartnerModel):
    model_config = ConfigDict(frozen=False)

    id: str = Field(default_factory=lambda: uuid4().hex)
    created_at: AwareDatetime = Field(default_factory=get_now)


RecordT = TypeVar("RecordT", bound=Record)


class Store:
    def __init__(self, path: Path | Literal[":memory:"]) -> None:
        self.lock = Lock()
        self.connection = sqlite3.connect(path, check_same_thread=False)
        self.connection.executescript("""
            PRAGMA journal_mode = WAL;
            PRAGMA synchronous = NORMAL;
            CREATE TABLE IF NOT EXISTS records (type, id, body, PRIMARY KEY (type, id));
        """)
        for field in get_args(IndexedField):
            self.connection.execute(
                f"CREATE INDEX IF NOT EXISTS ix_{field}"
                f" ON records (type, json_extract(body, '$.{field}'))"
            )

    @contextmanager
    def begin_transaction(self) -> Iterator[None]:
        """Serialize access, and roll back if the block raises."""
        with self.lock, self.connection:
            yield

    def save_record(self, record: RecordT) -> RecordT:
        self.connection.execute(
            "INSERT INTO records VALUES (?, ?, ?)"
            " ON CONFLICT (type, id) DO UPDATE SET body = excluded.body",
            (type(record).__name__, record.id, record.model_dump_json()),
        )
        return record

    def find_record(
        self, record_type: type[RecordT], record_id: object
    ) -> RecordT | None:
        row = self.connection.execute(
            "SELECT body FROM records WHERE type = ? AND id = ?",
            (record_type.__name__, str(record_id)),
        ).fetchone()
        return record_type.model_validate_json(row[0]) if row else None

    def get_record(self, record_type: type[RecordT], record_id: object) -> RecordT:
        record = self.find_record(record_type, record_id)
        if record is None:
            raise NotFound(f"{record_type.__name__} {record_id} does not exist")
        return record

    def list_records(
        self,
        record_type: type[RecordT],
        field: IndexedField,
        value: str,
        after_id: str | None = None,
        limit: int = -1,
    ) -> list[RecordT]:
        """Return the records whose field equals value, oldest first."""
        rows = self.connection.execute(
            f"""
            SELECT body FROM records
            WHERE type = :type AND json_extract(body, '$.{field}') = :value
            AND rowid > coalesce(
                (SELECT rowid FROM records WHERE type = :type AND id = :after_id), 0
            )
            ORDER BY rowid LIMIT :limit
            """,
            {
                "type": record_type.__name__,
                "value": value,
                "after_id": after_id,
                "limit": limit,
            },
        )
        return [record_type.model_validate_json(body) for (body,) in rows]

    def delete_record(self, record: Record) -> None:
        self.connection.execute(
            "DELETE FROM records WHERE type = ? AND id = ?",
            (type(record).__name__, record.id),
        )

    def delete_all_records(self) -> None:
        self.connection.execute("DELETE FROM records")
