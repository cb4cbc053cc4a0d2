import re
from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import HTMLResponse

from keyday.errors import ApiError
from keyday.localization import negotiate_language
from keyday.routes.dependencies import AppResources, IpAddress, ShareId
from keyday.services import share_access, share_page

router = APIRouter(tags=["shares"])

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
}
# Messengers fetch a link as soon as it is sent, before any recipient has opened it.
LINK_PREVIEW_USER_AGENT = re.compile(
    r"bot\b|facebookexternalhit|preview|viber|vkshare|whatsapp/", re.IGNORECASE
)
HTML_CONTENT = {"content": {"text/html": {"schema": {"type": "string"}}}}


@router.get(
    "/s/{shareId}",
    response_class=Response,
    responses={200: HTML_CONTENT, 410: HTML_CONTENT, 429: HTML_CONTENT},
)
def get_share_page(
    share_id: ShareId,
    resources: AppResources,
    ip_address: IpAddress,
    lang: str = "",
    accept_language: Annotated[str, Header()] = "",
    user_agent: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """The page at `shareUrl`. A supported `lang` overrides the browser's language."""
    language = negotiate_language(f"{lang},{accept_language}")
    is_link_preview = bool(LINK_PREVIEW_USER_AGENT.search(user_agent))
    try:
        snapshot = share_access.open_share(resources, share_id, ip_address, is_link_preview)
    except ApiError as error:
        html = share_page.render_error_page(error.body.error_code, language)
        return HTMLResponse(html, error.status_code, {**PAGE_HEADERS, **(error.headers or {})})
    html = share_page.render_share_page(share_id, snapshot, language)
    return HTMLResponse(html, headers=PAGE_HEADERS)
