from apiflask import APIBlueprint

from portolan.auth.access import get_current_user
from portolan.overview import service
from portolan.overview.schemas import HistoryQuery, Overview, ValueHistory

blueprint = APIBlueprint("overview", __name__, tag="Overview")


@blueprint.get("/overview")
@blueprint.output(Overview)
def get_overview() -> Overview:
    return service.get_overview(get_current_user())


@blueprint.get("/overview/history")
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(ValueHistory)
def get_value_history(query: HistoryQuery) -> ValueHistory:
    return service.get_value_history(get_current_user(), query.period)
