from apiflask import APIBlueprint

from portolan.auth.access import get_current_device_id, get_current_user
from portolan.conversions import quoting
from portolan.conversions.schemas import ConversionOptionList
from portolan.quotes.builder import QuoteContext

blueprint = APIBlueprint("conversions", __name__, tag="Conversions")


@blueprint.get("/conversion-options")
@blueprint.output(ConversionOptionList)
@blueprint.doc(tags=["Accounts"])
def list_conversion_options() -> ConversionOptionList:
    context = QuoteContext(get_current_user(), get_current_device_id())
    return quoting.list_conversion_options(context)
