from collections import Counter
from http.client import HTTPConnection
from uuid import uuid4

from sqlalchemy import event, text

from tests.concurrency import run_concurrently
from tests.live_server import run_live_server
from tests.photos.images import create_jpeg
from tests.reports.requests import build_report_request, list_reports, post_report


def count_concurrent_statuses(send_request):
    return Counter(response.status_code for response in run_concurrently(send_request, 20))


def test_20_concurrent_posts_with_one_id_store_one_report(client, spot):
    fields = {"id": uuid4(), "note": "Dry", "photos": [create_jpeg()]}

    statuses = count_concurrent_statuses(lambda: post_report(client, spot, **fields))

    assert statuses == {201: 1, 200: 19}
    assert [len(report["photos"]) for report in list_reports(client, spot)] == [1]


def test_20_concurrent_posts_with_one_id_from_different_devices_store_one_report(client, spot):
    report_id = uuid4()

    statuses = count_concurrent_statuses(
        lambda: post_report(client, spot, id=report_id, device_hash=uuid4().hex)
    )

    assert statuses == {201: 1, 200: 19}


def test_20_concurrent_posts_from_one_device_with_different_ids_store_one_report(client, spot):
    statuses = count_concurrent_statuses(lambda: post_report(client, spot))

    assert statuses == {201: 1, 429: 19}
    assert len(list_reports(client, spot)) == 1


def test_20_concurrent_posts_from_different_devices_are_all_stored(client, spot):
    statuses = count_concurrent_statuses(lambda: post_report(client, spot, device_hash=uuid4().hex))

    assert statuses == {201: 20}
    assert len(list_reports(client, spot)) == 20


def test_retry_after_a_disconnect_mid_upload_stores_the_report_for_the_first_time(
    client, spot, settings, tmp_path
):
    fields = {"id": uuid4(), "photos": [create_jpeg(), create_jpeg()]}
    log_path = tmp_path / "server.log"
    with run_live_server(settings, log_path) as live_client:
        request = build_report_request(live_client, spot, **fields)
        connection = HTTPConnection(request.url.host, request.url.port)
        connection.request("POST", "/reports", request.read()[:-100], dict(request.headers))
        connection.close()
        live_client.get("/health")

    response = post_report(client, spot, **fields)

    assert (response.status_code, len(response.json()["photos"])) == (201, 2)
    assert "Traceback" not in log_path.read_text()


def test_retry_after_a_connection_drop_at_commit_stores_the_report_for_the_first_time(
    client, spot, engine
):
    def terminate_backend(connection):
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    fields = {"id": uuid4(), "photos": [create_jpeg()]}
    event.listen(engine, "commit", terminate_backend, once=True)

    statuses = [post_report(client, spot, **fields).status_code for _ in range(2)]

    assert statuses == [503, 201]


def test_slow_upload_does_not_delay_the_observation_time(client, spot, time_machine):
    request = build_report_request(client, spot, ageSeconds=0)

    def generate_delayed_body():
        time_machine.shift(120)
        yield request.read()

    response = client.post("/reports", content=generate_delayed_body(), headers=request.headers)

    assert response.json()["observedAt"] == "2027-07-10T14:00:00Z"
    assert response.json()["createdAt"] == "2027-07-10T14:02:00Z"
