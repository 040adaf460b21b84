"""Keeps a stack's database, Redis keys, sandbox and chains in agreement.

The database's comment and a file in the state directory hold the same random ID. If they
differ, one of the two was deleted or seeding was interrupted.
"""

import shutil
import sys
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.databases import create_database, drop_database, replace_database_name
from dev.stack_settings import StackSettings

DATA_ID_PREFIX = "Portolan development data, format 1: "
DATA_ID_FILE_NAME = "data-id"


def get_database_name(settings: StackSettings) -> str:
    return str(make_url(settings.stack_database_url).database)


def connect_to_database(
    settings: StackSettings, database_name: str
) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(settings.database_url, database_name))


def find_database_comment(settings: StackSettings) -> str | None:
    """Return None if the database does not exist."""
    query = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"
    with connect_to_database(settings, "postgres") as connection:
        row = connection.execute(query, [get_database_name(settings)]).fetchone()
    return (row[0] or "") if row else None


def has_complete_data(settings: StackSettings) -> bool:
    path = settings.state_directory / DATA_ID_FILE_NAME
    return path.exists() and path.read_text() == find_database_comment(settings)


def mark_data_complete(settings: StackSettings) -> None:
    path = settings.state_directory / DATA_ID_FILE_NAME
    path.write_text(str(find_database_comment(settings)))


def create_empty_data(settings: StackSettings) -> None:
    delete_data(settings)
    settings.state_directory.mkdir(parents=True)
    create_database(settings.stack_database_url)
    statement = sql.SQL("COMMENT ON DATABASE {} IS {}").format(
        sql.Identifier(get_database_name(settings)), f"{DATA_ID_PREFIX}{uuid4()}"
    )
    with connect_to_database(settings, "postgres") as connection:
        connection.execute(statement)


def delete_data(settings: StackSettings) -> None:
    check_database_is_disposable(settings)
    drop_database(settings.stack_database_url)
    shutil.rmtree(settings.state_directory, ignore_errors=True)
    delete_redis_keys(settings)


def check_database_is_disposable(settings: StackSettings) -> None:
    """Refuse to drop a database with tables that a local stack did not create."""
    comment = find_database_comment(settings)
    if comment is None or comment.startswith(DATA_ID_PREFIX):
        return
    name = get_database_name(settings)
    with connect_to_database(settings, name) as connection:
        table_count = connection.execute("SELECT FROM pg_stat_user_tables").rowcount
    if comment or table_count:
        sys.exit(
            f'The database "{name}" holds other data. Name a new one in DATABASE_URL.'
        )


def delete_redis_keys(settings: StackSettings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
