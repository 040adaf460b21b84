"""Six months of a homeware seller and a freelancer. Days count back from today, which is 0."""

from random import Random

from dev.sandbox.service import Sandbox
from dev.seed import sample_data as data
from dev.seed.activity import SampleMember
from dev.seed.logins import LOGINS
from portolan.accounts.senders import permit_sender
from portolan.core.clock import get_now
from portolan.users.models import UserType

HISTORY_DAY_COUNT = 183


class SampleHistory:
    def __init__(self, sandbox: Sandbox) -> None:
        self.random = Random(1)
        self.business = SampleMember(sandbox, LOGINS.business.email, UserType.BUSINESS)
        self.individual = SampleMember(
            sandbox, LOGINS.individual.email, UserType.INDIVIDUAL
        )
        for member in (self.business, self.individual):
            permit_sender(member.user, data.USD_MARKETPLACE)
        for supplier in data.SUPPLIERS:
            self.business.add_supplier(supplier)
        holder_name = str(self.business.user.holder_name)
        self.business.receive_deposit("18000.00", "EUR", holder_name, "Working capital")
        self.business.receive_deposit("7500.00", "USD", holder_name, "Working capital")

    def generate_amount(self, minimum: int, maximum: int) -> str:
        return (
            f"{self.random.randrange(minimum, maximum)}.{self.random.randrange(100):02}"
        )

    def add_day(self, days_ago: int) -> None:
        self.add_income(days_ago)
        self.add_regular_payments(days_ago)
        self.add_exceptional_payments(days_ago)

    def add_income(self, days_ago: int) -> None:
        week = f"{get_now():%G-W%V}"
        growth = (HISTORY_DAY_COUNT - days_ago) * 6
        if days_ago % 7 == 1:
            amount = self.generate_amount(1800 + growth, 3200 + growth)
            self.business.receive_deposit(
                amount, "EUR", data.EUR_MARKETPLACE, f"Payout {week}"
            )
        if days_ago % 7 == 4:
            amount = self.generate_amount(500, 1400)
            self.business.receive_deposit(
                amount, "EUR", data.EUR_SHOP, f"Shop sales {week}"
            )
        if days_ago % 14 == 2:
            amount = self.generate_amount(3400, 5200)
            self.business.receive_deposit(
                amount, "USD", data.USD_MARKETPLACE, f"Payout {week}"
            )
        if days_ago % 21 == 5:
            amount = self.generate_amount(600, 1100)
            self.individual.receive_deposit(
                amount, "USD", data.USD_MARKETPLACE, f"Payout {week}"
            )
        if days_ago % 30 == 9:
            amount = self.generate_amount(250, 700)
            self.individual.receive_deposit(
                amount, "EUR", data.EUR_SHOP, f"Print sales {week}"
            )

    def add_regular_payments(self, days_ago: int) -> None:
        pay_supplier = self.business.pay_supplier
        number = 1400 - days_ago
        if days_ago % 7 == 3:
            pay_supplier(data.LOGISTICS, self.generate_amount(280, 640), f"RE-{number}")
        match days_ago % 30:
            case 5:
                pay_supplier(
                    data.CERAMICS, self.generate_amount(2400, 4800), f"FT {number}"
                )
            case 11:
                pay_supplier(
                    data.LIGHTING, self.generate_amount(3200, 5600), f"PI-{number}"
                )
            case 14:
                self.business.convert_currency("3000.00", "USD", "EUR")
            case 16:
                pay_supplier(
                    data.LINEN, self.generate_amount(1200, 2900), f"BL-{number}"
                )
            case 22:
                pay_supplier(
                    data.PACKAGING, self.generate_amount(400, 950), f"FV/{number}"
                )
            case 27:
                amount = self.generate_amount(1800, 3400)
                pay_supplier(data.RATTAN, amount, f"AP-{number}", source="EUR")

    def add_exceptional_payments(self, days_ago: int) -> None:
        business = self.business
        match days_ago:
            case 100 | 25:
                self.individual.convert_currency("1500.00", "USD", "EUR")
            case 40:
                business.receive_deposit(
                    "640.00", "USD", "Harper Interiors LLC", "Order 2291"
                )
            case 19:
                transaction_id = business.start_payment(
                    data.PACKAGING, "512.40", "FV/1381"
                )
                business.set_outcome(transaction_id, "failed")
            case 18:
                business.pay_supplier(data.PACKAGING, "512.40", "FV/1381")
            case 12:
                self.returned_payment_id = business.pay_supplier(
                    data.RATTAN, "900.00", "Samples"
                )
            case 8:
                business.set_outcome(
                    self.returned_payment_id, "returned", amount="875.00"
                )
            case 0:
                transaction_id = business.start_payment(
                    data.LIGHTING, "2480.00", "PI-1400 deposit"
                )
                business.sandbox.hold_record(transaction_id)
