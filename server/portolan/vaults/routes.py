from uuid import UUID

from apiflask import APIBlueprint

from portolan.auth.access import get_current_user
from portolan.core.database import db
from portolan.vaults import service
from portolan.vaults.schemas import VaultList, VaultResponse

blueprint = APIBlueprint("vaults", __name__, tag="Vaults")


@blueprint.get("/vaults")
@blueprint.output(VaultList)
def list_vaults() -> VaultList:
    return service.list_vaults(get_current_user())


@blueprint.get("/vaults/<uuid:vault_id>")
@blueprint.output(VaultResponse)
def get_vault(vault_id: UUID) -> VaultResponse:
    return service.describe_vault(get_current_user(), service.get_vault(vault_id))


@blueprint.post("/vaults/<uuid:vault_id>/risk-acknowledgement")
@blueprint.output(VaultResponse)
def acknowledge_vault_risks(vault_id: UUID) -> VaultResponse:
    user, vault = get_current_user(), service.get_vault(vault_id)
    service.acknowledge_risks(user.id, vault)
    db.session.commit()
    return service.describe_vault(user, vault)
