import socket

import pytest
from sqlalchemy import make_url

from dev import stack_data
from dev.prerequisites import check_free_ports, check_services
from dev.stack import create_test_settings
from dev.stack_settings import StackSettings


@pytest.fixture
def refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_unreachable_postgresql_ends_with_one_line(refusing_port):
    database_url = f"postgresql://127.0.0.1:{refusing_port}/portolan"

    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL\..*DATABASE_URL.*$"):
        check_services(StackSettings(database_url=database_url))


def test_refused_role_is_named_in_one_line():
    url = make_url(StackSettings().database_url).set(username="portolan_missing_role")

    with pytest.raises(SystemExit, match=r"^Cannot use.*portolan_missing_role.*$"):
        check_services(StackSettings(database_url=str(url)))


def test_unreachable_redis_ends_with_one_line(refusing_port):
    redis_url = f"redis://127.0.0.1:{refusing_port}"

    with pytest.raises(SystemExit, match=r"^Cannot use Redis\..*REDIS_URL.*$"):
        check_services(StackSettings(redis_url=redis_url))


def test_used_port_names_its_variable(refusing_port):
    with pytest.raises(SystemExit, match="API_PORT"):
        check_free_ports(StackSettings(api_port=refusing_port))


def test_reset_refuses_a_database_that_no_stack_created(settings):
    stack_settings = StackSettings(
        database_url=settings.database_url.get_secret_value()
    )

    with pytest.raises(SystemExit, match="holds other data"):
        stack_data.check_database_is_disposable(stack_settings)


def test_data_is_incomplete_until_seeding_ends():
    with create_test_settings() as stack_settings:
        stack_data.create_empty_data(stack_settings)
        assert not stack_data.has_complete_data(stack_settings)

        stack_data.mark_data_complete(stack_settings)

        assert stack_data.has_complete_data(stack_settings)
