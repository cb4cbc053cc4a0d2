from fastapi import APIRouter

from keyday.routes.dependencies import AppResources
from keyday.schemas.health import HealthResponse
from keyday.services import health

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(resources: AppResources) -> HealthResponse:
    return health.check_health(resources)
