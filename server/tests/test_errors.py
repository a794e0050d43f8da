from sqlalchemy import create_engine

from enxuto.database import create_session_factory


def test_unknown_route_has_the_common_error_shape(client):
    response = client.get("/missing")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found", "fields": []}


def test_database_error_is_logged_in_one_line(app, client, tmp_path, caplog):
    unreachable_engine = create_engine(f"postgresql+psycopg:///enxuto?host={tmp_path}")
    app.state.session_factory = create_session_factory(unreachable_engine)

    client.get("/spots")

    [line] = caplog.text.splitlines()
    assert "Database error: (psycopg.OperationalError) connection" in line
