def test_unknown_route_has_the_common_error_shape(client):
    response = client.get("/missing")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found", "fields": []}
