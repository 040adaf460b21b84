"""Two API processes, two workers, beat and a Redis server that belong to this run alone."""

import itertools
import os
import signal
import subprocess
from collections import Counter
from contextlib import ExitStack, contextmanager, suppress

from redis import Redis, RedisError

from dev import processes
from dev.paths import ROOT_DIRECTORY, SERVER_DIRECTORY
from dev.polling import wait_until

LOG_PATH = ROOT_DIRECTORY / ".dev" / "faults.log"


def is_redis_responding(redis_url):
    try:
        with Redis.from_url(redis_url) as redis:
            return redis.ping()
    except RedisError:
        return False


@contextmanager
def run_redis():
    [port] = processes.find_free_ports(1)
    redis_url = f"redis://127.0.0.1:{port}/0"
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with processes.run_process(["redis-server", *options, "--logfile", os.devnull], {}):
        wait_until(lambda: is_redis_responding(redis_url), "starting Redis")
        yield redis_url


class Service:
    """A command in its own process group, so that SIGKILL also reaches its children."""

    def __init__(self, role, command, environment, log_file):
        self.role = role
        self.command = command
        self.environment = environment
        self.log_file = log_file

    def start_process(self):
        self.process = subprocess.Popen(
            self.command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | self.environment,
            stdout=self.log_file,
            stderr=self.log_file,
            process_group=0,
        )

    def kill_process(self):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()


class Cluster:
    def __init__(self, settings, log_file):
        ports = processes.find_free_ports(2)
        commands = [
            ("api", processes.build_api_command("127.0.0.1", ports[0])),
            ("worker", processes.WORKER_COMMAND),
            ("api", processes.build_api_command("127.0.0.1", ports[1])),
            ("worker", processes.WORKER_COMMAND),
            ("beat", processes.build_beat_command(settings)),
        ]
        environment = settings.build_environment()
        self.services = [
            Service(role, command, environment, log_file) for role, command in commands
        ]
        self.api_urls = [f"http://127.0.0.1:{port}" for port in ports]
        self.redis_url = settings.redis_url
        self.fault_counts = Counter()
        self.kill_order = itertools.cycle(
            service for service in self.services if service.role != "beat"
        )

    def kill_next_service(self):
        service = next(self.kill_order)
        service.kill_process()
        service.start_process()
        self.fault_counts[f"{service.role} killed"] += 1

    def flush_redis(self):
        with Redis.from_url(self.redis_url) as redis:
            redis.flushall()
        self.fault_counts["Redis flushed"] += 1


@contextmanager
def run_cluster(settings):
    with LOG_PATH.open("w") as log_file, ExitStack() as exit_stack:
        cluster = Cluster(settings, log_file)
        for service in cluster.services:
            service.start_process()
            exit_stack.callback(service.kill_process)
        wait_until(
            lambda: all(
                processes.is_responding(f"{url}/health/ready")
                for url in cluster.api_urls
            ),
            f"starting the API (see {LOG_PATH})",
            interval_seconds=0.5,
        )
        yield cluster
