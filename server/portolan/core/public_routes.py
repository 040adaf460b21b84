"""Every route needs an access token unless it is marked here."""

from collections.abc import Callable
from inspect import unwrap
from typing import Any, TypeVar

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

public_views: set[Callable[..., Any]] = set()


def allow_anonymous(view: ViewT) -> ViewT:
    public_views.add(unwrap(view))
    return view


def is_public(view: Callable[..., Any]) -> bool:
    return unwrap(view) in public_views
