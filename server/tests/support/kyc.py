from io import BytesIO

from PIL import Image

from tests.support.outbox import process_outbox

KYC_FORM = {
    "legalName": "Maria Keller",
    "dateOfBirth": "1988-04-12",
    "country": "DE",
    "city": "Hamburg",
    "addressLine": "Hafenstraße 12",
    "companyName": "Keller Trading GmbH",
    "registrationNumber": "HRB 123456",
}


def create_photo(size=(640, 400), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def submit_kyc(client, photo=None, **fields):
    """Post KYC_FORM with these changes. A field that is None is omitted."""
    upload = (BytesIO(create_photo() if photo is None else photo), "id.jpg")
    form = KYC_FORM | fields | {"photo": upload}
    return client.post(
        "/kyc", data={name: value for name, value in form.items() if value is not None}
    )


def deliver_decision(sandbox, email, status, reason=None):
    """Dispatch the pending submission, decide it at the partner, and handle the webhook."""
    process_outbox()
    sandbox.set_verification_status(email, status, reason)
    sandbox.deliver_webhooks()
    process_outbox()
