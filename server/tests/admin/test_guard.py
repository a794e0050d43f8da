def test_correct_secret_is_accepted(admin_client):
    assert admin_client.get("/admin/session").status_code == 204


def test_non_ascii_token_is_refused(client):
    response = client.get("/admin/session", headers={"Authorization": "Bearer ação🛹".encode()})

    assert response.status_code == 401
