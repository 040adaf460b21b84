"""Ends start-up with one line that says what to do."""

import socket
import sys

import psycopg
from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError

from dev.databases import replace_database_name
from dev.paths import NODE_BIN_DIRECTORY
from dev.stack_settings import PORT_FIELDS, StackSettings


def check_services(settings: StackSettings) -> None:
    if not (NODE_BIN_DIRECTORY / "anvil").exists():
        sys.exit("The npm packages are missing. Run: npm ci")
    check_postgresql(settings.database_url)
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot use Redis. Start it, or correct REDIS_URL in .env. ({error})")


def check_postgresql(database_url: str) -> None:
    query = "SELECT rolname FROM pg_roles WHERE rolname = user AND NOT (rolcreatedb OR rolsuper)"
    try:
        server_url = replace_database_name(database_url, "postgres")
        with psycopg.connect(server_url, connect_timeout=5) as connection:
            limited_role = connection.execute(query).fetchone()
    except (psycopg.OperationalError, ArgumentError) as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL. Start it, or correct DATABASE_URL in .env. ({cause})"
        )
    if limited_role:
        statement = f'ALTER ROLE "{limited_role[0]}" CREATEDB'
        sys.exit(f"The role cannot create databases. Run in psql: {statement}")


def check_free_ports(settings: StackSettings) -> None:
    for field in PORT_FIELDS:
        port = getattr(settings, field)
        try:
            socket.create_server(("127.0.0.1", port)).close()
        except OSError:
            sys.exit(
                f"Port {port} is in use. Stop its process, or set {field.upper()} in .env."
            )
