"""The HTML pages that an invitation link shows in a browser."""

from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.api.cache_control import NO_STORE_HEADERS
from app.core.constants import INVITATION_LIFETIME

PAGE_PATH_PREFIX = "/i/"
# The URL contains the code, so a page is never cached, indexed or sent as a referrer.
PAGE_HEADERS = {
    **NO_STORE_HEADERS,
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

templates = Environment(loader=PackageLoader("app"), autoescape=True, undefined=StrictUndefined)


def render_page(template_name: str, status: int = 200, **variables: object) -> HTMLResponse:
    content = templates.get_template(f"{template_name}.html.jinja").render(variables)
    return HTMLResponse(content, status, PAGE_HEADERS)


def render_error_page(status: int) -> HTMLResponse:
    if status == HTTPStatus.NOT_FOUND:
        return render_page("expired", status, lifetime_days=INVITATION_LIFETIME.days)
    return render_page("unavailable", status)
