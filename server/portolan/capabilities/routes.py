from apiflask import APIBlueprint

from portolan.assets.networks import get_enabled_networks
from portolan.assets.schemas import AssetList
from portolan.assets.service import get_enabled_assets
from portolan.auth.access import get_current_user
from portolan.capabilities.schemas import CapabilityList
from portolan.capabilities.service import describe_capabilities

blueprint = APIBlueprint("capabilities", __name__, tag="Capabilities")


@blueprint.get("/capabilities")
@blueprint.output(CapabilityList)
def list_capabilities() -> CapabilityList:
    return CapabilityList(items=describe_capabilities(get_current_user()))


@blueprint.get("/assets")
@blueprint.output(AssetList)
def list_assets() -> AssetList:
    assets, networks = get_enabled_assets().values(), get_enabled_networks().values()
    return AssetList.model_validate({"items": list(assets), "networks": list(networks)})
