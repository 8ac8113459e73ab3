"""Creates or drops the database that DATABASE_URL names."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable; start it or set DATABASE_URL ({cause}).")


def manage_database(command: str, database_url: str) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with connect_to_maintenance_database(database_url) as connection:
        if command == "drop":
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        elif not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


if __name__ == "__main__":
    manage_database(sys.argv[1], os.environ["DATABASE_URL"])
