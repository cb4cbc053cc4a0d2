"""The API. Run it with `uvicorn --factory keyday.app:create_app`."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version

from anyio import to_thread
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from keyday.database import POOL_SIZE
from keyday.error_handlers import register_error_handlers
from keyday.middleware import BodyLimitMiddleware, PrivacyHeadersMiddleware, RequestLogMiddleware
from keyday.record_types import JPEG, PDF
from keyday.resources import Resources
from keyday.routes import account, auth, events, files, health, share_page, shares, sync
from keyday.routes.responses import describe_errors
from keyday.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    _configure_logging(settings.log_level)
    app = create_unconfigured_app()
    app.state.resources = Resources(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(PrivacyHeadersMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1, exclude_content_types=(JPEG, PDF))
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def create_unconfigured_app() -> FastAPI:
    """Declares the routes, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Keyday API",
        version=version("keyday"),
        lifespan=_manage_lifespan,
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(
            "bad_request", "body_too_large", "validation_failed", "database_unavailable"
        ),
    )
    for route_module in (auth, account, sync, files, shares, share_page, events, health):
        app.include_router(route_module.router)
    register_error_handlers(app)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A batch allocates thousands of short-lived objects. With the defaults, these trigger repeated
    # collections, some of which traverse every imported module.
    gc.freeze()
    gc.set_threshold(20_000)
    # Further threads would only wait for a connection, each holding a decoded batch in memory.
    to_thread.current_default_thread_limiter().total_tokens = POOL_SIZE
    with closing(app.state.resources):
        yield


def _configure_logging(log_level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("keyday").setLevel(log_level)
    # uvicorn's access log prints URLs, and with them share ids.
    logging.getLogger("uvicorn.access").disabled = True
