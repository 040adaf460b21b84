"""Makes the partner complete most transfers and orders, and fail or return the rest."""

import random
from datetime import timedelta

from dev.sandbox.orders import OrderRecord
from dev.sandbox.transfers import TransferRecord

PROCESSING_TIME = timedelta(seconds=1)
FAILURE_PROBABILITY = 0.08
RETURN_PROBABILITY = 0.08
RETURN_FEE = 1


def choose_status():
    return "failed" if random.random() < FAILURE_PROBABILITY else "completed"


class PartnerOutcomes:
    def __init__(self, sandbox):
        self.sandbox = sandbox

    def list_due_records(self, record_type):
        with self.sandbox.store.begin_transaction():
            return self.sandbox.list_due_records(
                record_type, "processing", PROCESSING_TIME
            )

    def advance_records(self):
        for order in self.list_due_records(OrderRecord):
            self.sandbox.set_transfer_status(order.key, choose_status())
        for transfer in self.list_due_records(TransferRecord):
            status = choose_status()
            self.sandbox.set_transfer_status(transfer.key, status)
            if status == "completed" and random.random() < RETURN_PROBABILITY:
                amount = transfer.request.amount_in - RETURN_FEE
                self.sandbox.set_transfer_status(transfer.key, "returned", amount)
