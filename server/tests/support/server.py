"""Runs the `goctom` command, in this process or as a server on loopback."""

import contextlib
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from pathlib import Path

import httpx2
from typer.testing import CliRunner, Result

from goctom import cli
from goctom.core.settings import Settings

GOCTOM_EXECUTABLE = Path(sys.executable).with_name("goctom")
TIMEOUT_SECONDS = 120


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def build_environment(settings: Settings, smtp_port: int) -> dict[str, str]:
    """Return the GOCTOM_* variables that reproduce `settings`."""
    return {
        "GOCTOM_DATABASE_URL": settings.database_url,
        "GOCTOM_JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "GOCTOM_LEDGER_KEY": settings.ledger_key.get_secret_value(),
        "GOCTOM_PUBLIC_URL": settings.public_url,
        "GOCTOM_PHOTO_DIRECTORY": str(settings.photo_directory),
        "GOCTOM_SMTP_HOST": "127.0.0.1",
        "GOCTOM_SMTP_PORT": str(smtp_port),
        "GOCTOM_SMTP_SECURITY": "none",
        "GOCTOM_MAIL_FROM": "Gốc Tôm <no-reply@goctom.example>",
    }


def run_command(environment: Mapping[str, str | None], *arguments: str) -> Result:
    """Run `goctom` in this process. A variable set to None is removed from the environment."""
    return CliRunner().invoke(cli.app, arguments, env=environment, catch_exceptions=False)


class LiveServer:
    process: subprocess.Popen[bytes]

    def __init__(self, environment: dict[str, str], log_path: Path) -> None:
        self.environment = environment
        self.log_path = log_path
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        # One connection per request, so that a restart leaves no stale connection behind.
        limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
        self.client = httpx2.Client(
            base_url=self.url, limits=limits, timeout=TIMEOUT_SECONDS, trust_env=False
        )

    def start(self, worker_count: int = 1) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [GOCTOM_EXECUTABLE, "serve", f"--port={self.port}", f"--workers={worker_count}"],
                env=os.environ | self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        wait_until(self._is_ready)

    def kill(self) -> None:
        """Send SIGKILL to the server and its workers."""
        with contextlib.suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def _is_ready(self) -> bool:
        assert self.process.poll() is None, self.log_path.read_text()
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False


@contextlib.contextmanager
def run_live_server(
    environment: dict[str, str], log_path: Path, worker_count: int = 1
) -> Iterator[LiveServer]:
    server = LiveServer(environment, log_path)
    try:
        server.start(worker_count)
        yield server
    finally:
        server.kill()
        server.client.close()
