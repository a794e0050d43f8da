"""The HTTP routes of the three weather providers, serving the demo weather."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Response, status
from pydantic import JsonValue
from pydantic_core import to_json

from dev.weather.ensemble import EnsembleQuery, build_ensemble
from dev.weather.radar import build_index, list_frames, render_frame
from dev.weather.stations import build_observations, build_station_list
from enxuto.radar.grid import FRAME_INTERVAL
from enxuto.weather.series import floor_time


def create_json_response(body: JsonValue) -> Response:
    return Response(to_json(body), media_type="application/json")


class WeatherStandIn:
    def __init__(self) -> None:
        self.restart_scenario()
        self.router = APIRouter()
        self.router.add_api_route("/stations.json", self.get_station_list)
        self.router.add_api_route("/observations.json", self.get_observations)
        self.router.add_api_route("/imgs-radar.json", self.get_radar_index)
        self.router.add_api_route("/por/{file_name}", self.get_radar_frame)
        self.router.add_api_route("/v1/ensemble", self.get_ensemble)

    def restart_scenario(self) -> None:
        self.start_time = floor_time(datetime.now(UTC), FRAME_INTERVAL)

    def get_station_list(self) -> Response:
        return create_json_response(build_station_list())

    def get_observations(self) -> Response:
        return create_json_response(build_observations(self.start_time, datetime.now(UTC)))

    def get_radar_index(self) -> Response:
        return create_json_response(build_index(datetime.now(UTC)))

    def get_radar_frame(self, file_name: str) -> Response:
        for time, listed_name in list_frames(datetime.now(UTC)).items():
            if listed_name == file_name:
                return Response(render_frame(time - self.start_time), media_type="image/png")
        raise HTTPException(status.HTTP_404_NOT_FOUND)

    def get_ensemble(self, query: Annotated[EnsembleQuery, Query()]) -> Response:
        return create_json_response(build_ensemble(query, self.start_time, datetime.now(UTC)))
