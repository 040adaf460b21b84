from apiflask import APIBlueprint
from flask import request

from portolan.core.database import db
from portolan.core.public_routes import allow_anonymous
from portolan.webhooks import service

# Partners call these routes, so they are not part of the app's OpenAPI file.
blueprint = APIBlueprint("webhooks", __name__, enable_openapi=False)


@blueprint.post("/webhooks/<any(fiat, verification, conversion):partner>")
@allow_anonymous
def receive_webhook(partner: str) -> tuple[str, int]:
    service.receive_webhook(
        partner, request.get_data(), dict(request.headers.items(lower=True))
    )
    db.session.commit()
    return "", 204
