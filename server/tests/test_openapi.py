from dev.openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_matches_the_routes(app):
    is_current = OPENAPI_PATH.read_text() == render_openapi(app)

    assert is_current, "openapi.json is out of date: run `npm run generate:api`"
