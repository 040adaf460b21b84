"""Creates and drops development and test databases on the configured PostgreSQL server."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_database_statement(database_url: str, statement: sql.SQL) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    with psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True
    ) as connection:
        connection.execute(statement.format(database_name))


def create_database(database_url: str) -> None:
    execute_database_statement(
        database_url, sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING UTF8")
    )


def drop_database(database_url: str) -> None:
    execute_database_statement(
        database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    )
