def test_response_forbids_caching(member):
    response = member.client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
