"""Synthetic provider responses, in each provider's format."""

import json
from datetime import UTC, datetime
from functools import cache
from io import BytesIO

from PIL import Image

# In July, Lisbon is one hour ahead of UTC, so a time read as local time fails a test.
NOON = datetime(2027, 7, 10, 12, tzinfo=UTC)
NOW = datetime(2027, 7, 10, 12, 40, tzinfo=UTC)
STATION_ID = 1200535

RAMP_COLORS = {0.1: "#00c6c6", 0.5: "#00a7aa", 2: "#009737", 6: "#01e90b", 20: "#ffe500"}
# Left, top, right and bottom of 40 x 40 pixels around central Lisbon, which is at (611, 1249).
LISBON_BOX = (591, 1229, 631, 1269)


def encode_json(document):
    return json.dumps(document).encode()


def build_station_feature(station_id=STATION_ID, lat=38.7191, lon=-9.1497, name="Lisboa"):
    return {
        "geometry": {"type": "Point", "coordinates": [lon, lat]},
        "type": "Feature",
        "properties": {"idEstacao": station_id, "localEstacao": name},
    }


def build_reading(**overrides):
    return {
        "precAcumulada": 1.2,
        "temperatura": 18.0,
        "humidade": 80.0,
        "intensidadeVento": 10.0,
        "intensidadeVentoKM": 36.0,
        "idDireccVento": 7,
        "radiacao": 1800.0,
        "pressao": 1015.0,
    } | overrides


def build_observations(hour_key="2027-07-10T12:00", **overrides):
    return {hour_key: {str(STATION_ID): build_reading(**overrides)}}


def build_member(suffix="", **overrides):
    series = {
        "precipitation": [0.0, 1.5],
        "temperature_2m": [18.0, 19.0],
        "relative_humidity_2m": [80, 70],
        "wind_speed_10m": [10.0, 5.0],
        "shortwave_radiation": [500.0, 400.0],
    } | overrides
    return {f"{variable}{suffix}": values for variable, values in series.items()}


def build_ensemble(hourly=None, **overrides):
    times = {"time": ["2027-07-10T12:00", "2027-07-10T13:00"]}
    location = {"utc_offset_seconds": 0, "hourly": times | (hourly or build_member())} | overrides
    return [location, *(location | {"location_id": index} for index in range(1, 6))]


def build_radar_index(*clock_times):
    return {
        "Portugal": [
            {"date": f"2027-07-10 {time}", "path": f"pcr-2027-07-10T{time.replace(':', '')}.png"}
            for time in clock_times
        ]
    }


def draw_frame(*rectangles, background="#00000000"):
    """Each rectangle is a colour and a box."""
    frame = Image.new("RGBA", (1500, 2331), background)
    for color, box in rectangles:
        frame.paste(color, box)
    return frame


def encode_png(image, **options):
    buffer = BytesIO()
    image.save(buffer, "PNG", **options)
    return buffer.getvalue()


@cache
def build_palette_png(rain_index=1):
    """Return a frame with 6 mm/h over Lisbon, at palette index 0 or 1."""
    frame = Image.new("P", (1500, 2331), 1 - rain_index)
    frame.putpalette(bytes.fromhex("00000001e90b" if rain_index else "01e90b000000"))
    frame.paste(rain_index, LISBON_BOX)
    return encode_png(frame, transparency=1 - rain_index)
