from tests.factories import create_spot
from tests.live_server import run_live_server
from tests.reports.requests import post_report

WEBSOCKET_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "AAAAAAAAAAAAAAAAAAAAAA==",
}


def test_uvicorn_logs_requests_without_address_or_device_hash(settings, session, tmp_path):
    log_path = tmp_path / "server.log"

    with run_live_server(settings, log_path) as client:
        post_report(client, create_spot(session), device_hash="device-1")
        client.get("/health", headers=WEBSOCKET_HEADERS)

    assert [line for line in log_path.read_text().splitlines() if '"' in line] == [
        'INFO:     - - "GET /health HTTP/1.1" 204 No Content',
        'INFO:     - - "POST /reports HTTP/1.1" 201 Created',
        'INFO:     - - "WebSocket /health" 403',
    ]
