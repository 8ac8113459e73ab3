"""Runs the server with its production settings on loopback, for tests and benchmarks."""

import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, suppress
from pathlib import Path
from urllib.parse import urlsplit

import httpx

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
START_TIMEOUT_SECONDS = 90
PASSWORD = "production test password"
# Uvicorn trusts this header from loopback, as it would from a TLS proxy.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def get_database_url(database_name):
    """Return the address of another database on the PostgreSQL server of DATABASE_URL."""
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"postgres://{url.netloc}/{database_name}?{url.query}"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_value, timeout_seconds=START_TIMEOUT_SECONDS):
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(ConnectionError, httpx.TransportError):
            if value := get_value():
                return value
        time.sleep(0.05)
    raise TimeoutError(f"The condition did not hold within {timeout_seconds} s.")


def stop_process(process):
    process.kill()
    process.wait()


def open_client(port):
    base_url = f"http://127.0.0.1:{port}"
    return httpx.Client(base_url=base_url, headers=PROXY_HEADERS, timeout=60, trust_env=False)


def create_workshop(client, email):
    """Sign `client` up as the owner of a new workshop, and return its token."""
    response = client.post("/auth/signup", json={"email": email, "password": PASSWORD})
    token = response.raise_for_status().json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    client.post("/workshops", json={"name": "Xưởng A", "kerfMm": 5}).raise_for_status()
    return token


def save_records(client, path, *records):
    body = {"records": [{**record, "baseRevision": None} for record in records]}
    return client.put(path, json=body).raise_for_status().json()


class Deployment(ExitStack):
    """Starts processes, and stops each of them on exit."""

    def __init__(self, *, database_url, directory):
        super().__init__()
        self.directory = directory
        self.mail_directory = directory / "mail"
        self.log_path = directory / "processes.log"
        self.redis_port = find_free_port()
        self.environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": "127.0.0.1",
            "EMAIL_URL": f"filemail:///{self.mail_directory}",
            "DEFAULT_FROM_EMAIL": "cuachuan@example.com",
            "MEDIA_ROOT": str(directory / "media"),
            "STORAGE_BUCKET": "",
        }

    def start_process(self, *command):
        with self.log_path.open("a") as log:
            process = subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log, stderr=log
            )
        self.callback(stop_process, process)
        return process

    def run_command(self, *arguments, environment=None):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment or self.environment,
            capture_output=True,
            text=True,
        )

    def start_redis(self):
        address = ["--bind", "127.0.0.1", "--port", str(self.redis_port)]
        self.redis = self.start_process("redis-server", *address, "--dir", self.directory)
        wait_until(lambda: socket.create_connection(("127.0.0.1", self.redis_port))).close()

    def start_worker(self):
        worker_options = ["worker", "--pool=solo", "--without-mingle", "--loglevel=INFO"]
        self.start_process(sys.executable, "-m", "celery", "--app=config", *worker_options)

    def start_servers(self, server_count):
        """Return the processes by port, once each one answers."""
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--no-access-log"]
        ports = [find_free_port() for _ in range(server_count)]
        servers = {port: self.start_process(*command, f"--port={port}") for port in ports}
        for port in ports:
            with open_client(port) as client:
                wait_until(lambda: client.get("/health").is_success)
        return servers
