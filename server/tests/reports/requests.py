"""Requests to the report routes, with defaults for every field that a test does not set."""

from uuid import uuid4


def build_report_parts(spot, photos=(), tags=(), **overrides):
    defaults = {"id": uuid4(), "spotId": spot.id, "state": "dry", "ageSeconds": 0, "noteLang": "en"}
    fields = [*(defaults | overrides).items(), *(("tags", tag) for tag in tags)]
    return [
        *((name, (None, str(value))) for name, value in fields if value is not None),
        *(("photos", ("photo.jpg", photo, "image/jpeg")) for photo in photos),
    ]


def build_report_request(client, spot, device_hash="device-1", **fields):
    parts = build_report_parts(spot, **fields)
    headers = {"X-Device-Hash": device_hash}
    return client.build_request("POST", "/reports", files=parts, headers=headers)


def post_report(client, spot, **fields):
    return client.send(build_report_request(client, spot, **fields))


def list_reports(client, spot, **params):
    return client.get(f"/spots/{spot.id}/reports", params=params).json()["items"]


def post_flag(client, report_id, device_hash="device-1"):
    return client.post(f"/reports/{report_id}/flags", headers={"X-Device-Hash": device_hash})


def get_translated_notes(client, spot, lang="pt"):
    return {item["note"]: item["translatedNote"] for item in list_reports(client, spot, lang=lang)}
