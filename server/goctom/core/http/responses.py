from fastapi import Response

from goctom.core.errors import ApiError, UnauthorizedError


def build_error_response(error: ApiError) -> Response:
    response = Response(
        error.build_reply().model_dump_json(by_alias=True),
        status_code=error.status_code,
        headers=error.headers,
        media_type="application/json",
    )
    if isinstance(error, UnauthorizedError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
