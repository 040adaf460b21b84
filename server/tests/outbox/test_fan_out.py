from redis import Redis

from portolan.accounts.tasks import poll_account_entries


def test_polls_wait_in_their_handlers_queue(member, settings):
    poll_account_entries.run()

    with Redis.from_url(settings.redis_url.get_secret_value()) as redis:
        assert redis.llen(f"{settings.redis_key_prefix}:sync_account_entries") == 2


def test_worker_consumes_the_default_queue_and_the_handlers_queues(app):
    queue_names = app.extensions["celery"].amqp.queues.consume_from.keys()

    assert {"celery", "sync_account_entries", "index_network"} <= queue_names
