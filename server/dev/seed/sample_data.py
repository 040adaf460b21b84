"""Invented people and firms. The IBANs are the examples of the IBAN registry."""

from portolan.kyc.schemas import IdentityDetails
from portolan.suppliers.schemas import SupplierRequest
from portolan.users.models import UserType

IDENTITIES = {
    UserType.BUSINESS: IdentityDetails(
        legal_name="Mara Lindqvist",
        date_of_birth="1987-04-12",
        country="DE",
        city="Hamburg",
        address_line="Speicherweg 14",
        company_name="Nordlicht Living GmbH",
        registration_number="HRB 170412",
    ),
    UserType.INDIVIDUAL: IdentityDetails(
        legal_name="Tomas Ferrer",
        date_of_birth="1993-09-30",
        country="ES",
        city="Valencia",
        address_line="Carrer del Far 8",
    ),
}
PENDING_IDENTITY = IdentityDetails(
    legal_name="Noor Visser",
    date_of_birth="1990-02-18",
    country="NL",
    city="Utrecht",
    address_line="Kadelaan 51",
    company_name="Visser Prints BV",
    registration_number="81234567",
)

VAULT_RISK_TEXT = (
    "This vault lends {symbol} to borrowers who pledge crypto as collateral. "
    "If that collateral falls quickly, the vault can lose money, "
    "and withdrawals can be delayed while most of it is lent out."
)

EUR_MARKETPLACE = "Marktplaza Payments BV"
EUR_SHOP = "Kassa Checkout Ltd"
USD_MARKETPLACE = "Craftlane Inc"

CERAMICS = SupplierRequest(
    name="Cerâmica do Vale Lda",
    country="PT",
    city="Aveiro",
    method="bank",
    currency="EUR",
    iban="PT50000201231234567890154",
)
LINEN = SupplierRequest(
    name="Baltic Linen UAB",
    country="LT",
    city="Kaunas",
    method="bank",
    currency="EUR",
    iban="LT121000011101001000",
)
PACKAGING = SupplierRequest(
    name="Kartonpol Sp. z o.o.",
    country="PL",
    city="Poznań",
    method="bank",
    currency="EUR",
    iban="PL61109010140000071219812874",
)
LOGISTICS = SupplierRequest(
    name="Elbkai Logistik GmbH",
    country="DE",
    city="Hamburg",
    method="bank",
    currency="EUR",
    iban="DE89370400440532013000",
)
LIGHTING = SupplierRequest(
    name="Foshan Brightway Lighting Co",
    country="CN",
    city="Foshan",
    method="bank",
    currency="USD",
    account_number="745812093366",
    swift="BKCHCNBJ",
    address="0x7c1e5a90d4b2f36888e0a41c9b57d3f2a6e84b10",
    network="base",
    stablecoin="USDC",
)
RATTAN = SupplierRequest(
    name="An Phu Rattan JSC",
    country="VN",
    city="Da Nang",
    method="bank",
    currency="USD",
    account_number="0041370228915",
    swift="BFTVVNVX",
)
PHOTOGRAPHY = SupplierRequest(
    name="Estudio Lumbre",
    country="AR",
    city="Rosario",
    method="crypto",
    currency="USDC",
    address="0x3f94b6c07a1d58e2c4409d7be1a5f60382cd79e4",
    network="base",
)
SUPPLIERS = [CERAMICS, LINEN, PACKAGING, LOGISTICS, LIGHTING, RATTAN, PHOTOGRAPHY]
