"""The demo weather in the formats of IPMA's stations.json and observations.json."""

from datetime import datetime, timedelta

import numpy as np
from pydantic import JsonValue

from dev.weather.scenario import compute_hourly_weather
from enxuto.weather.series import HOUR, floor_time
from enxuto.weather.storage import StationRecord

STATIONS = (
    StationRecord(1200535, "Lisboa (Geofísico)", 38.7191, -9.1497),
    StationRecord(1210580, "Lisboa, Relógio", 38.7618, -9.1254),
    StationRecord(1210762, "Lisboa, Tapada da Ajuda", 38.7096, -9.1828),
    StationRecord(7240919, "Lisboa, Amoreiras (LFCL)", 38.7239, -9.1649),
    StationRecord(6215302, "Lisboa, Carnide (CML)", 38.7751, -9.1855),
    StationRecord(6215360, "Oeiras / Vila Fria (CMO)", 38.7240, -9.2939),
    StationRecord(1210765, "Cabo Raso", 38.7090, -9.4854),
    StationRecord(1210750, "Cabo da Roca", 38.7817, -9.4975),
    StationRecord(1210773, "Almada, P.Rainha", 38.6171, -9.2128),
    StationRecord(1210766, "Barreiro, Lavradio", 38.6745, -9.0477),
    StationRecord(5210758, "Alcochete / Campo Tiro", 38.7627, -8.7825),
    StationRecord(1210770, "Setúbal", 38.5485, -8.8908),
    StationRecord(1240935, "Amadora", 38.7576, -9.2424),
)
OFFLINE_STATION_IDS = {1240935}
STATION_IDS_WITHOUT_RADIATION = {1210580, 7240919, 6215302, 1210765, 5210758}
MISSING_VALUE = -99.0
PUBLICATION_DELAY = timedelta(minutes=35)
HOUR_COUNT = 24


def build_station_list() -> JsonValue:
    return [
        {
            "geometry": {"type": "Point", "coordinates": [station.lon, station.lat]},
            "type": "Feature",
            "properties": {"idEstacao": station.id, "localEstacao": station.name},
        }
        for station in STATIONS
    ]


def build_observations(start_time: datetime, now: datetime) -> JsonValue:
    newest_time = floor_time(now - PUBLICATION_DELAY, HOUR)
    end_times = [newest_time - index * HOUR for index in range(HOUR_COUNT)]
    weather = compute_hourly_weather(
        np.array([station.lat for station in STATIONS]),
        np.array([station.lon for station in STATIONS]),
        np.array([[(end_time - start_time) / HOUR] for end_time in end_times]),
        start_time,
    )
    return {
        f"{end_time:%Y-%m-%dT%H:%M}": {
            str(station.id): build_reading(station, values)
            for station, values in zip(STATIONS, station_values.tolist(), strict=True)
        }
        for end_time, station_values in zip(end_times, np.stack(weather, axis=-1), strict=True)
    }


def build_reading(station: StationRecord, values: list[float]) -> JsonValue:
    if station.id in OFFLINE_STATION_IDS:
        return None
    precipitation_mm, temperature_c, humidity_percent, wind_speed_m_s, radiation_w_m2 = values
    has_radiation = station.id not in STATION_IDS_WITHOUT_RADIATION
    return {
        "intensidadeVentoKM": round(wind_speed_m_s * 3.6, 1),
        "temperatura": round(temperature_c, 1),
        "radiacao": round(radiation_w_m2 * 3.6, 1) if has_radiation else MISSING_VALUE,
        "idDireccVento": 7,
        "precAcumulada": round(precipitation_mm, 1),
        "intensidadeVento": round(wind_speed_m_s, 1),
        "humidade": round(humidity_percent, 0),
        "pressao": MISSING_VALUE,
    }
