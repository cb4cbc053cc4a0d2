import logging
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from keyday.errors import ApiError, ErrorCode
from keyday.limits import MAX_JSON_BODY_BYTES, MAX_MULTIPART_OVERHEAD_BYTES
from keyday.record_types import FILE_TYPES

logger = logging.getLogger("keyday.requests")

PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


class HttpMiddleware:
    """ASGI middleware that passes WebSocket and lifespan scopes through."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.handle_request if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class BodyLimitMiddleware(HttpMiddleware):
    """Stops reading an oversized body. Starlette's limiter cannot respond with our error body."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        error_code: ErrorCode = "body_too_large"
        limit_bytes, overhead_bytes = MAX_JSON_BODY_BYTES, 0
        for file_type in FILE_TYPES.values():
            if scope["method"] == "PUT" and f"/{file_type.path_segment}/" in scope["path"]:
                error_code = "file_too_large"
                limit_bytes, overhead_bytes = file_type.max_bytes, MAX_MULTIPART_OVERHEAD_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes + overhead_bytes:
                raise ApiError(error_code, f"The request body exceeds max_bytes={limit_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class PrivacyHeadersMiddleware(HttpMiddleware):
    """Every response is private to an account or a share, so none may be cached or indexed."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(PRIVACY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class RequestLogMiddleware(HttpMiddleware):
    """Logs the route template and never the URL, because a share id is a credential."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "method=%s route=%s status=%d duration_ms=%.1f",
                scope["method"],
                scope["route"].path if "route" in scope else "unmatched",
                status_code,
                (time.perf_counter() - start_time) * 1000,
            )
