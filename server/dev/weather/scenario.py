"""The demo weather: a front that is leaving the region eastwards, and two later showers.

`hours` counts from the scenario's start, when the coast has dried and the east is still in the
rain. All arguments broadcast, so stations, radar pixels and members sample the same functions.
"""

from dataclasses import dataclass
from datetime import datetime

import numpy as np

from enxuto.drying.inputs import FloatArray
from enxuto.geography import Position
from enxuto.weather.series import WeatherVariables

ORIGIN = Position(38.72, -9.15)
KM_PER_DEGREE_LAT = 111.2
KM_PER_DEGREE_LON = 86.8

# By distance along the front's track: when its rain peaks, and the peak rate.
FRONT_TRACK_KM = (-90, -25, -8, -3, 1, 7, 12, 22, 70)
FRONT_PEAK_HOURS = (-14.0, -9.0, -7.5, -2.8, -1.9, -1.45, -0.8, -0.2, 1.0)
FRONT_PEAK_RATES_MM_H = (1.0, 1.2, 1.5, 2.0, 7.5, 7.5, 5.5, 4.0, 2.0)
FRONT_WIDTH_H = 0.42

# The peak hour, peak rate in mm/h and width in hours of each later shower.
SHOWERS = ((12.5, 2.8, 0.9), (38.0, 0.6, 0.8))
SHOWER_SPEED_KM_H = 35.0

CELL_SPEED_EAST_KM_H = 22.0
CELL_SPEED_NORTH_KM_H = 16.0
NOISE_SIZE = 512
NOISE_PIXELS_PER_KM = 2.5
MIN_RATE_MM_H = 0.2
SAMPLES_PER_HOUR = 6


@dataclass(frozen=True)
class Perturbation:
    """How ensemble members differ from the observed weather, in standard deviations."""

    timing: FloatArray | float = 0.0
    intensity: FloatArray | float = 0.0
    moisture: FloatArray | float = 0.0


OBSERVED = Perturbation()


def create_noise() -> FloatArray:
    """Return a tileable fractal texture with mean 0 and standard deviation 1."""
    frequencies = np.fft.fftfreq(NOISE_SIZE)
    amplitudes = (np.hypot(*np.meshgrid(frequencies, frequencies)) + 0.025) ** -2.6
    white_noise = np.random.default_rng(seed=3).normal(size=amplitudes.shape)
    noise = np.fft.ifft2(np.fft.fft2(white_noise) * amplitudes).real
    return np.asarray((noise - noise.mean()) / noise.std())


NOISE = create_noise()


def sample_noise(east_km: FloatArray, north_km: FloatArray) -> FloatArray:
    columns = np.floor(east_km * NOISE_PIXELS_PER_KM).astype(int) % NOISE_SIZE
    rows = np.floor(north_km * NOISE_PIXELS_PER_KM).astype(int) % NOISE_SIZE
    return np.asarray(NOISE[rows, columns])


def compute_gaussian(offset: FloatArray, width: float) -> FloatArray:
    return np.exp(-0.5 * (offset / width) ** 2)


def project_to_km(lat: FloatArray, lon: FloatArray) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return the distances from ORIGIN eastwards, northwards and along the front's track."""
    east_km = (lon - ORIGIN.lon) * KM_PER_DEGREE_LON
    north_km = (lat - ORIGIN.lat) * KM_PER_DEGREE_LAT
    return east_km, north_km, east_km - 0.3 * north_km


def compute_rain_rate_mm_h(
    lat: FloatArray, lon: FloatArray, hours: FloatArray, perturbation: Perturbation = OBSERVED
) -> FloatArray:
    east_km, north_km, track_km = project_to_km(lat, lon)
    member_hours = hours + 0.45 * np.sqrt(hours.clip(min=0)) * perturbation.timing
    cell_east_km = east_km - CELL_SPEED_EAST_KM_H * member_hours
    cell_north_km = north_km - CELL_SPEED_NORTH_KM_H * member_hours
    cells = sample_noise(cell_east_km, cell_north_km)
    # The front meanders least at the spots' latitude, which keeps their states predictable.
    meander_km = 0.8 + np.abs(north_km + 3) / 6
    track_km = track_km + meander_km * sample_noise(cell_north_km / 2, cell_east_km / 2)
    front_hours = member_hours - np.interp(track_km, FRONT_TRACK_KM, FRONT_PEAK_HOURS)
    peak_rate = np.interp(track_km, FRONT_TRACK_KM, FRONT_PEAK_RATES_MM_H)
    rate = peak_rate * compute_gaussian(front_hours, FRONT_WIDTH_H)
    for peak_hour, shower_rate, width_h in SHOWERS:
        shower_hours = member_hours - peak_hour - track_km / SHOWER_SPEED_KM_H
        member_rate = np.maximum(shower_rate + 1.3 * perturbation.intensity, 0)
        rate = rate + member_rate * compute_gaussian(shower_hours, width_h)
    # Scattered cells pass north and south of the spots.
    rate = rate + (cells - 0.7).clip(min=0) * (np.abs(north_km + 5) / 15 - 1.1).clip(0, 1)
    rate = rate * np.exp(0.45 * cells - 0.1)
    return np.where(rate < MIN_RATE_MM_H, 0.0, rate)


def compute_cloud_fraction(lat: FloatArray, lon: FloatArray, hours: FloatArray) -> FloatArray:
    *_, track_km = project_to_km(lat, lon)
    cloud = compute_gaussian(hours - np.interp(track_km, FRONT_TRACK_KM, FRONT_PEAK_HOURS), 2.6)
    for peak_hour, _, width_h in SHOWERS:
        cloud = cloud + compute_gaussian(hours - peak_hour - 1, 3 * width_h)
    return np.minimum(1.15 * cloud, 1)


def compute_hourly_weather(
    lat: FloatArray,
    lon: FloatArray,
    end_hours: FloatArray,
    start_time: datetime,
    perturbation: Perturbation = OBSERVED,
) -> WeatherVariables:
    """Return the weather of the hours that end at `end_hours`."""
    sample_offsets = (np.arange(SAMPLES_PER_HOUR) + 0.5) / SAMPLES_PER_HOUR
    rates = [
        compute_rain_rate_mm_h(lat, lon, end_hours - offset, perturbation)
        for offset in sample_offsets
    ]
    cloud = compute_cloud_fraction(lat, lon, end_hours)
    moisture_anomaly = perturbation.moisture * end_hours.clip(0, 1)
    utc_hours = start_time.hour + start_time.minute / 60 + end_hours
    diurnal_cycle = np.cos((utc_hours - 15) * np.pi / 12)
    sun_height = np.cos((utc_hours - 13) * np.pi / 12).clip(min=0)
    # Nights stay windy and free of dew, so that the ground dries at any time of day.
    return WeatherVariables(
        precipitation_mm=np.mean(rates, axis=0),
        temperature_c=14.5 + 3 * diurnal_cycle - cloud - 0.7 * moisture_anomaly,
        humidity_percent=(100 - (30 - 25 * cloud) * np.exp(-0.4 * moisture_anomaly)).clip(40, 96),
        wind_speed_m_s=5.2 + 1.4 * np.cos(end_hours / 9) + 0.8 * cloud - 0.5 * moisture_anomaly,
        radiation_w_m2=380 * sun_height * (1 - 0.85 * cloud) * (1 - 0.15 * moisture_anomaly),
    )
